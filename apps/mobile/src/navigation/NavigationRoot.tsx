import { NavigationContainer } from "@react-navigation/native";
import type { ReactNode } from "react";

import { useServices } from "../platform/services";
import { getNavigationTheme } from "../theme/navigationTheme";
import { useTheme } from "../theme/ThemeProvider";
import { UiProvider } from "../ui/UiProvider";

/** Hosts one navigator with its sheets and toasts, and replaces the splash screen once ready. */
export function NavigationRoot({ children }: { children: ReactNode }) {
  const { hideSplashScreen } = useServices();
  const theme = getNavigationTheme(useTheme());
  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <UiProvider>{children}</UiProvider>
    </NavigationContainer>
  );
}
