import type { LucideIcon } from "lucide-react-native";
import CircleCheck from "lucide-react-native/icons/circle-check";
import ListChecks from "lucide-react-native/icons/list-checks";
import Sheet from "lucide-react-native/icons/sheet";
import SquareKanban from "lucide-react-native/icons/square-kanban";

import type { TaskImport } from "../../../client/mutations/imports";
import type { Tone } from "../../../theme/themes";

interface Source {
  name: string;
  /** How to get the file. */
  instructions: string;
  icon: LucideIcon;
  tone: Tone;
}

export const SOURCES: Record<TaskImport["format"], Source> = {
  trello: {
    name: "Trello",
    instructions: "Board menu › Print, export, and share › Export as JSON",
    icon: SquareKanban,
    tone: "accent",
  },
  asana: {
    name: "Asana",
    instructions: "The arrow beside the project's name › Export › CSV",
    icon: CircleCheck,
    tone: "danger",
  },
  todoist: {
    name: "Todoist",
    instructions: "The project's ••• menu › Manage data › Export as CSV",
    icon: ListChecks,
    tone: "warning",
  },
  spreadsheet: {
    name: "A spreadsheet",
    instructions: "Save it as .xlsx or CSV, with one task in each row",
    icon: Sheet,
    tone: "success",
  },
};
