"""Selects what an export holds. The querysets are lazy, and exclude the trash in each batch."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import Case, OuterRef, Q, QuerySet, Subquery, Value, When

from threadwork.accounts.models import User
from threadwork.chat.models import Message, MessageKind
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.events.models import Event
from threadwork.files.models import FileItem, Folder
from threadwork.sessions.access import list_reachable_session_ids
from threadwork.sessions.items import list_card_types
from threadwork.sessions.models import Session
from threadwork.tasks.models import Section, Task, TaskStatus
from threadwork.transfers.exporting.batches import (
    MESSAGE_BATCH_SIZE,
    iterate_batches,
    iterate_sorted_batches,
)

_STATUS_INDEX = Case(
    *(When(status=status, then=Value(index)) for index, status in enumerate(TaskStatus))
)


@dataclass(frozen=True, kw_only=True)
class Content:
    messages: QuerySet[Message]
    # The sessions that `messages` are in.
    message_session_ids: Iterable[UUID]
    tasks: QuerySet[Task]
    sections: QuerySet[Section]
    events: QuerySet[Event]
    checklists: QuerySet[Checklist]
    folders: QuerySet[Folder]
    files: QuerySet[FileItem]


def select_session_content(session: Session) -> Content:
    # A card repeats the name of its item, and can keep it until the item's deletion job has run.
    is_shown = Q(kind__in=[MessageKind.TEXT, MessageKind.SYSTEM])
    for card_type in list_card_types():
        # A lookup per card. For IN or EXISTS, PostgreSQL reads all the items again in each batch.
        item = card_type.get_queryset().filter(id=OuterRef("ref_id"), session=session)
        is_shown |= Q(kind=card_type.card_kind, ref_id=Subquery(item.values("id")))
    return Content(
        messages=Message.objects.filter(
            is_shown, session=session, deleted=False, sequence__lte=session.last_sequence
        ),
        message_session_ids=[session.id],
        tasks=Task.objects.filter(session=session),
        sections=Section.objects.filter(session=session),
        events=Event.objects.filter(session=session),
        checklists=Checklist.objects.filter(session=session, task__trash_entry=None),
        folders=Folder.objects.filter(session=session),
        files=FileItem.objects.filter(session=session),
    )


def select_user_content(user: User) -> Content:
    """What `user` created or is assigned, in the sessions that they can read at each batch."""
    is_readable = Q(session__in=list_reachable_session_ids(user))
    tasks = Task.objects.filter(is_readable, Q(creator=user) | Q(assignee=user))
    messages = Message.objects.filter(
        is_readable, author=user, kind=MessageKind.TEXT, deleted=False
    )
    session_ids = messages.order_by("session_id").values_list("session_id", flat=True).distinct()
    return Content(
        messages=messages,
        message_session_ids=session_ids,
        tasks=tasks,
        sections=Section.objects.filter(id__in=tasks.values("section")),
        events=Event.objects.filter(is_readable, creator=user),
        checklists=Checklist.objects.filter(
            is_readable, Q(creator=user, task=None) | Q(task__in=tasks)
        ),
        folders=Folder.objects.none(),
        files=FileItem.objects.filter(is_readable, uploader=user),
    )


def iterate_messages(
    messages: QuerySet[Message, Any], session_ids: Iterable[UUID]
) -> Iterator[list[Any]]:
    """One session at a time, because only then does an index bound a batch by `sequence`."""
    for session_id in session_ids:
        yield from iterate_batches(
            messages.filter(session=session_id),
            ordering=["sequence"],
            batch_size=MESSAGE_BATCH_SIZE,
        )


def iterate_board(tasks: QuerySet[Task]) -> Iterator[list[Task]]:
    """By status, then in board order, with each task's section and people."""
    tasks = tasks.prefetch_related("section", "assignee", "approver")
    return iterate_sorted_batches(tasks, "session_id", _STATUS_INDEX, "board_order")


def load_subtasks(tasks: Iterable[Task]) -> defaultdict[UUID, list[tuple[str, bool]]]:
    """Each task's `(text, done)` pairs in order, by task id."""
    items = ChecklistItem.objects.filter(checklist__task__in=tasks)
    subtasks = defaultdict(list)
    for task_id, text, done in items.values_list("checklist__task", "text", "done"):
        subtasks[task_id].append((text, done))
    return subtasks


class People:
    """The display names of the users whom an archive refers to."""

    def __init__(self) -> None:
        self.names: dict[UUID, str] = {}

    def load_names(self, user_ids: Iterable[UUID]) -> None:
        if new_ids := set(user_ids) - self.names.keys():
            self.names.update(User.objects.filter(id__in=new_ids).values_list("id", "display_name"))

    def get_name(self, user_id: UUID) -> str:
        return self.names.get(user_id) or "Someone"
