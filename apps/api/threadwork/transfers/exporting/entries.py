"""Describes each message and item as plain text, for the pages of an archive."""

from collections.abc import Iterable, Iterator, Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import quote
from uuid import UUID
from zoneinfo import ZoneInfo

from django.template.defaultfilters import filesizeformat

from threadwork.chat.models import MessageKind
from threadwork.chat.plain_text import MENTION_TOKEN
from threadwork.core import limits
from threadwork.events.models import Event
from threadwork.tasks.models import Approval, Priority, Task
from threadwork.transfers.exporting.batches import iterate_batches, iterate_sorted_batches
from threadwork.transfers.exporting.content import (
    Content,
    People,
    iterate_board,
    iterate_messages,
    load_subtasks,
)
from threadwork.transfers.exporting.task_csv import format_status, get_active_rule

_DATE_FORMAT = "%d %b %Y"
_MESSAGE_COLUMNS = (
    *("id", "session_id", "sequence", "author_id", "kind", "body", "mentions", "ref_id"),
    *("reply_to_id", "reactions", "pinned_at", "edited_at", "created_at"),
)
_CARD_LABELS = {
    MessageKind.TASK_CARD: "Task: ",
    MessageKind.EVENT_CARD: "Event: ",
    MessageKind.CHECKLIST_CARD: "Checklist: ",
}


@dataclass(kw_only=True, slots=True)
class Entry:
    title: str
    details: str
    # The index labels each page with the `index_label` of its entries.
    index_label: str = ""
    quote: str = ""
    text: str = ""
    # Relative to the archive's root. The entry then links to it, with `file_name` as the text.
    file_url: str = ""
    file_name: str = ""
    # (text, done)
    items: Sequence[tuple[str, bool]] = ()


@dataclass(kw_only=True)
class EntryReader:
    content: Content
    people: People
    time_zone: ZoneInfo
    file_paths: Mapping[UUID, str | None]
    # Empty unless the archive spans sessions.
    session_names: Mapping[UUID, str]

    def iterate_chat(self) -> Iterator[list[Entry]]:
        messages = self.content.messages.values_list(*_MESSAGE_COLUMNS, named=True)
        for batch in iterate_messages(messages, self.content.message_session_ids):
            parent_ids = {message.reply_to_id for message in batch} - {None}
            parents = {parent.id: parent for parent in messages.filter(id__in=parent_ids)}
            self.people.load_names(
                user_id
                for message in [*batch, *parents.values()]
                for user_id in [message.author_id, *message.mentions]
            )
            yield [self._describe_message(row, parents.get(row.reply_to_id)) for row in batch]

    def iterate_tasks(self) -> Iterator[list[Entry]]:
        for batch in iterate_board(self.content.tasks):
            subtasks = load_subtasks(batch)
            yield [self._describe_task(task, subtasks[task.id]) for task in batch]

    def iterate_events(self) -> Iterator[list[Entry]]:
        for batch in iterate_sorted_batches(self.content.events, "start_at"):
            self.people.load_names(user_id for event in batch for user_id in event.attendee_ids)
            yield [self._describe_event(event) for event in batch]

    def iterate_checklists(self) -> Iterator[list[Entry]]:
        checklists = self.content.checklists.filter(task=None).prefetch_related("items")
        for batch in iterate_batches(checklists):
            yield [
                Entry(
                    title=checklist.title,
                    details=self._join_details(checklist, self._format_time(checklist.created_at)),
                    index_label=self._format_date(checklist.created_at),
                    items=[(item.text, item.done) for item in checklist.ordered_items],
                )
                for checklist in batch
            ]

    def iterate_files(self) -> Iterator[list[Entry]]:
        for batch in iterate_batches(self.content.files):
            self.people.load_names(file.uploader_id for file in batch)
            yield [
                Entry(
                    title=file.name,
                    details=self._join_details(
                        file,
                        filesizeformat(file.size_bytes),
                        self.people.get_name(file.uploader_id),
                        self._format_time(file.created_at),
                        not self.file_paths.get(file.id) and "Not in this archive",
                    ),
                    index_label=self._format_date(file.created_at),
                    file_url=self._get_file_url(file.id),
                    file_name=self.file_paths.get(file.id) or "",
                )
                for file in batch
            ]

    def _describe_message(self, message: Any, parent: Any) -> Entry:
        file_url = self._get_file_url(message.ref_id) if message.kind == MessageKind.FILE else ""
        return Entry(
            title=self.people.get_name(message.author_id),
            details=self._join_details(
                message,
                self._format_time(message.created_at),
                message.edited_at and "Edited",
                message.pinned_at and "Pinned",
                *(f"{row['emoji']} {len(row['user_ids'])}" for row in message.reactions),
            ),
            index_label=self.session_names.get(message.session_id)
            or self._format_date(message.created_at),
            quote=self._format_quote(parent) if parent else "",
            text="" if file_url else self._format_body(message),
            file_url=file_url,
            file_name=message.body,
        )

    def _describe_task(self, task: Task, subtasks: list[tuple[str, bool]]) -> Entry:
        rule = get_active_rule(task)
        return Entry(
            title=task.title,
            details=self._join_details(
                task,
                format_status(task),
                task.priority != Priority.MEDIUM and f"{task.get_priority_display()} priority",
                task.section and task.section.name,
                task.assignee and task.assignee.display_name,
                task.due_at and f"Due {self._format_time(task.due_at, all_day=task.due_all_day)}",
                rule and f"Repeats: {rule}",
                task.approval != Approval.NONE and f"Approval: {task.approval}",
            ),
            index_label=self.session_names.get(task.session_id) or format_status(task),
            text=task.description,
            items=subtasks,
        )

    def _describe_event(self, event: Event) -> Entry:
        # The end of an all-day event is exclusive.
        end_at = event.end_at - timedelta(days=1) if event.all_day else event.end_at
        start = self._format_time(event.start_at, all_day=event.all_day)
        end = self._format_time(end_at, all_day=event.all_day)
        return Entry(
            title=event.title,
            details=self._join_details(
                event,
                format_range(start, end),
                event.recurrence and f"Repeats: {event.recurrence['rule']}",
                event.location,
                ", ".join(map(self.people.get_name, event.attendee_ids)),
            ),
            index_label=start,
            text=event.notes,
        )

    def _format_body(self, message: Any) -> str:
        # A token outside `mentions` can name a user whom the reader may not know.
        names = {str(user_id): self.people.get_name(user_id) for user_id in message.mentions}
        text = MENTION_TOKEN.sub(lambda token: f"@{names.get(token[1], 'someone')}", message.body)
        return _CARD_LABELS.get(message.kind, "") + text

    def _format_quote(self, message: Any) -> str:
        text = self._format_body(message)
        if len(text) > limits.MESSAGE_PREVIEW:
            text = f"{text[: limits.MESSAGE_PREVIEW]}…"
        return f"{self.people.get_name(message.author_id)}: {text}"

    def _get_file_url(self, file_id: UUID) -> str:
        return quote(self.file_paths.get(file_id) or "")

    def _format_date(self, instant: datetime) -> str:
        return instant.astimezone(self.time_zone).strftime(_DATE_FORMAT)

    def _format_time(self, instant: datetime, *, all_day: bool = False) -> str:
        if all_day:
            return instant.strftime(_DATE_FORMAT)
        return instant.astimezone(self.time_zone).strftime(f"{_DATE_FORMAT}, %H:%M")

    def _join_details(self, item: Any, *details: object) -> str:
        """Skips the falsy `details`."""
        parts: Iterable[object] = [self.session_names.get(item.session_id), *details]
        return " · ".join(str(part) for part in parts if part)


def format_range(first: str, last: str) -> str:
    return first if first == last else f"{first} to {last}"
