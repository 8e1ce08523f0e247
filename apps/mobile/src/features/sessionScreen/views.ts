import type { LucideIcon } from "lucide-react-native";
import AtSign from "lucide-react-native/icons/at-sign";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Folder from "lucide-react-native/icons/folder";
import Image from "lucide-react-native/icons/image";
import ListChecks from "lucide-react-native/icons/list-checks";
import MessageCircle from "lucide-react-native/icons/message-circle";
import SquareKanban from "lucide-react-native/icons/square-kanban";
import type { ComponentType } from "react";

import type { Session } from "../../api/types";
import { CalendarView } from "../calendar/CalendarView";
import { ChatView } from "../chat/ChatView";
import { MentionsView } from "../chat/MentionsView";
import { TodoView } from "../checklists/TodoView";
import { FilesView } from "../files/FilesView";
import { MediaView } from "../files/MediaView";
import type { SessionViewName, SessionViewProps } from "../items/sessionViews";
import { TasksView } from "../tasks/TasksView";

export interface SessionView {
  value: SessionViewName;
  label: string;
  icon: LucideIcon;
  Component: ComponentType<SessionViewProps>;
  isFullOnly?: boolean;
  /** The pager does not swipe on a view that scrolls sideways itself. */
  hasHorizontalGestures?: boolean;
}

const FULL_VIEWS: SessionView[] = [
  { value: "chat", label: "Chat", icon: MessageCircle, Component: ChatView },
  {
    value: "tasks",
    label: "Tasks",
    icon: SquareKanban,
    Component: TasksView,
    isFullOnly: true,
    hasHorizontalGestures: true,
  },
  {
    value: "calendar",
    label: "Calendar",
    icon: CalendarDays,
    Component: CalendarView,
    isFullOnly: true,
    hasHorizontalGestures: true,
  },
  { value: "files", label: "Files", icon: Folder, Component: FilesView, isFullOnly: true },
  { value: "media", label: "Media", icon: Image, Component: MediaView },
  { value: "todo", label: "ToDo", icon: ListChecks, Component: TodoView },
  { value: "mentions", label: "Mentions", icon: AtSign, Component: MentionsView },
];

const CHAT_VIEWS = FULL_VIEWS.filter((view) => !view.isFullOnly);

export function getSessionViews(type: Session["type"] | undefined): SessionView[] {
  return type === "full" ? FULL_VIEWS : CHAT_VIEWS;
}
