import type { LucideIcon } from "lucide-react-native";
import Calendar from "lucide-react-native/icons/calendar";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import File from "lucide-react-native/icons/file";
import ListChecks from "lucide-react-native/icons/list-checks";

import type { Message } from "../../api/types";
import type { LinkedItemKind } from "../../client/items";

const PHOTO_NAME_PATTERN = /\.(jpe?g|png|gif|webp|heic)$/i;

/** The item kinds that have a screen, and a card in the chat. */
export type CardKind = Exclude<LinkedItemKind, "message">;

type ScreenParams = ReactNavigation.RootParamList;
type ScreenRoute = {
  [Name in keyof ScreenParams]: { name: Name; params: ScreenParams[Name] };
}[keyof ScreenParams];

interface ItemPresentation {
  label: string;
  icon: LucideIcon;
  getRoute: (sessionId: string, itemId: string) => ScreenRoute;
  /** The `kind` of the messages that show this kind's card. */
  messageKind: Message["kind"];
  /** Follows the author's name in a preview. `title` is null once the item is deleted. */
  formatPreview: (title: string | null) => string;
  /** Shown before the card's message is deleted. */
  cardDeleteWarning: string;
  /** The kind's entry in the composer's "+" menu. */
  addAction?: {
    icon: LucideIcon;
    description: string;
    isFullOnly: boolean;
    /** The editor of a new item. A task has none here, because it opens quick add. */
    getRoute?: (sessionId: string) => ScreenRoute;
  };
}

function appendTitle(phrase: string, title: string | null): string {
  return title === null ? phrase : `${phrase}: ${title}`;
}

/** How each kind is named, opened and previewed. The "+" menu follows this order. */
export const ITEM_PRESENTATIONS: Record<CardKind, ItemPresentation> = {
  task: {
    label: "Task",
    icon: CircleCheckBig,
    getRoute: (sessionId, taskId) => ({ name: "Task", params: { sessionId, taskId } }),
    messageKind: "task_card",
    formatPreview: (title) => appendTitle("created a task", title),
    cardDeleteWarning: "The card leaves the chat. The task and its discussion stay.",
    addAction: {
      icon: CircleCheckBig,
      description: "Assign work and track it on the board",
      isFullOnly: true,
    },
  },
  event: {
    label: "Event",
    icon: Calendar,
    getRoute: (sessionId, eventId) => ({ name: "Event", params: { sessionId, eventId } }),
    messageKind: "event_card",
    formatPreview: (title) => appendTitle("scheduled an event", title),
    cardDeleteWarning: "The card leaves the chat. The event stays on the calendar.",
    addAction: {
      icon: CalendarPlus,
      description: "Put a time on the calendar",
      isFullOnly: true,
      getRoute: (sessionId) => ({ name: "EventEditor", params: { sessionId } }),
    },
  },
  checklist: {
    label: "Checklist",
    icon: ListChecks,
    getRoute: (sessionId, checklistId) => ({
      name: "Checklist",
      params: { sessionId, checklistId },
    }),
    messageKind: "checklist_card",
    formatPreview: (title) => appendTitle("added a checklist", title),
    cardDeleteWarning: "The card leaves the chat. The checklist stays in ToDo.",
    addAction: {
      icon: ListChecks,
      description: "A quick list to tick off together",
      isFullOnly: false,
      getRoute: (sessionId) => ({ name: "Checklist", params: { sessionId } }),
    },
  },
  file: {
    label: "File",
    icon: File,
    getRoute: (sessionId, fileId) => ({ name: "File", params: { sessionId, fileId } }),
    messageKind: "file",
    formatPreview(fileName) {
      if (fileName === null) return "shared a file";
      return `shared ${PHOTO_NAME_PATTERN.test(fileName) ? "a photo" : fileName}`;
    },
    cardDeleteWarning: "The file moves to Trash too, unless you keep it in a folder.",
  },
};

const CARD_KINDS = Object.keys(ITEM_PRESENTATIONS) as CardKind[];

/** Undefined for text and system messages, and for a kind that only a newer server knows. */
export function findCardKind(messageKind: Message["kind"]): CardKind | undefined {
  return CARD_KINDS.find((kind) => ITEM_PRESENTATIONS[kind].messageKind === messageKind);
}
