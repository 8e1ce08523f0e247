import Eye from "lucide-react-native/icons/eye";
import MessageSquare from "lucide-react-native/icons/message-square";
import Pencil from "lucide-react-native/icons/pencil";

import { LEVELS, type GrantLevel } from "../people/levels";

const LEVEL_ICONS = { read: Eye, comment: MessageSquare, edit: Pencil };

export function toLevelOptions(levels: GrantLevel[]) {
  return levels.map((value) => ({ ...LEVELS[value], value, icon: LEVEL_ICONS[value] }));
}
