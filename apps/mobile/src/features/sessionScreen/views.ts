import type { ComponentType } from "react";

import type { Session } from "../../api/types";
import { CalendarView } from "../calendar/CalendarView";
import { ChatView } from "../chat/ChatView";
import { MentionsView } from "../chat/MentionsView";
import { TodoView } from "../checklists/TodoView";
import { FilesView } from "../files/FilesView";
import { MediaView } from "../files/MediaView";
import type { SessionViewName, SessionViewProps } from "../items/sessionViews";
import { BoardView } from "../tasks/BoardView";

export interface SessionView {
  value: SessionViewName;
  label: string;
  Component: ComponentType<SessionViewProps>;
  isFullOnly?: boolean;
  /** The pager does not swipe on a view that scrolls sideways itself. */
  hasHorizontalGestures?: boolean;
}

const FULL_VIEWS: SessionView[] = [
  { value: "chat", label: "Chat", Component: ChatView },
  {
    value: "tasks",
    label: "Tasks",
    Component: BoardView,
    isFullOnly: true,
    hasHorizontalGestures: true,
  },
  {
    value: "calendar",
    label: "Calendar",
    Component: CalendarView,
    isFullOnly: true,
    hasHorizontalGestures: true,
  },
  { value: "files", label: "Files", Component: FilesView, isFullOnly: true },
  { value: "media", label: "Media", Component: MediaView },
  { value: "todo", label: "ToDo", Component: TodoView },
  { value: "mentions", label: "Mentions", Component: MentionsView },
];

const CHAT_VIEWS = FULL_VIEWS.filter((view) => !view.isFullOnly);

export function getSessionViews(type: Session["type"] | undefined): SessionView[] {
  return type === "full" ? FULL_VIEWS : CHAT_VIEWS;
}
