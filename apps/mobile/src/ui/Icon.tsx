import type { LucideIcon } from "lucide-react-native";

import { useTheme } from "../theme/ThemeProvider";
import type { ColorRole } from "../theme/themes";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorRole;
}

export function Icon({ icon: Glyph, size = 20, color = "text" }: IconProps) {
  const { colors } = useTheme();
  return <Glyph size={size} color={colors[color]} aria-hidden />;
}
