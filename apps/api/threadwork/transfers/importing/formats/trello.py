"""Trello's board export. A card's `status` is the name of its list."""

from collections import defaultdict
from typing import Protocol

from threadwork.core import limits
from threadwork.core.text import has_visible_character
from threadwork.transfers.importing.formats.subtasks import add_subtask
from threadwork.transfers.importing.reading import trello_board as trello
from threadwork.transfers.importing.sources import (
    Comment,
    Person,
    Source,
    SourceTask,
    format_details,
)
from threadwork.transfers.importing.text import convert_markdown, shorten_line
from threadwork.transfers.models import ImportFormat

MAX_EXPORTED_ACTION_COUNT = 1000
UNTITLED_CARD_TITLE = "Untitled card"
_DEFAULT_CHECKLIST_NAMES = ("", "Checklist")
_COMMENT_ACTION_TYPES = ("commentCard", "copyCommentCard")


class Positioned(Protocol):
    pos: float | None


def map_trello(board: trello.Board, source: Source) -> None:
    source.format, source.name = ImportFormat.TRELLO, board.name
    source.description = convert_markdown(board.desc or "").strip()
    if len(board.actions or []) == MAX_EXPORTED_ACTION_COUNT:
        source.report.add_entry("missing_comments")

    mapper = CardMapper(board, source)
    lists = {board_list.id: board_list for board_list in sorted(board.lists, key=_get_position)}
    list_indexes = {list_id: index for index, list_id in enumerate(lists)}
    cards = sorted(board.cards, key=_get_position)
    for card in sorted(cards, key=lambda card: list_indexes.get(card.id_list, len(lists))):
        board_list = lists.get(card.id_list)
        if card.closed or (board_list and board_list.closed):
            source.report.add_entry("archived", card.name)
        else:
            source.tasks.append(mapper.map_card(card))


class CardMapper:
    """Joins a card with the parts that the export lists beside the cards."""

    def __init__(self, board: trello.Board, source: Source) -> None:
        self._report = source.report
        self._comments: dict[str, list[Comment]] = defaultdict(list)
        self._checklists: dict[str, list[trello.Checklist]] = defaultdict(list)
        self._names = {member.id: _get_name(member) for member in board.members or []}
        fields = board.custom_fields or []
        self._list_names = {row.id: _shorten_name(row.name) for row in board.lists}
        self._field_names = {field.id: _shorten_name(field.name) for field in fields}
        self._options = {
            option.id: _shorten_name(_format_field_value(option.value))
            for field in fields
            for option in field.options or []
        }
        for checklist in sorted(board.checklists or [], key=_get_position):
            self._checklists[checklist.id_card].append(checklist)
        for action in sorted(board.actions or [], key=lambda action: action.date):
            data, author = action.data, action.member_creator or trello.Member()
            # The only record of someone who has left the board.
            self._names.setdefault(author.id, _get_name(author))
            if action.type in _COMMENT_ACTION_TYPES and data and data.card and data.text:
                comment = Comment(data.text, _get_name(author), action.date)
                self._comments[data.card.id].append(comment)

    def map_card(self, card: trello.Card) -> SourceTask:
        title = card.name if has_visible_character(card.name) else UNTITLED_CARD_TITLE
        members = [self._get_member(member_id) for member_id in card.id_members or []]
        checklists = self._checklists.pop(card.id, [])
        checklist_names = [
            row.name for row in checklists if row.name not in _DEFAULT_CHECKLIST_NAMES
        ]
        details = {
            "Other members": ", ".join(member.name for member in members[1:]),
            "Labels": ", ".join(label.name or label.color or "" for label in card.labels or []),
            "Start": card.start and card.start.partition("T")[0],
            "Location": ", ".join(filter(None, [card.location_name, card.address])),
            "Checklists": ", ".join(checklist_names),
        }
        task = SourceTask(
            location=f"“{title[:60]}”",
            title=title,
            description=convert_markdown(card.desc or "").strip(),
            status=self._list_names.get(card.id_list, ""),
            completed="Yes" if card.due_complete else "",
            assignee=members[0] if members else None,
            due=card.due or "",
            comments=self._comments.pop(card.id, []),
            details=format_details(details) + self._list_field_values(card),
        )
        for attachment in card.attachments or []:
            parts = dict.fromkeys(filter(None, [attachment.name, attachment.url]))
            task.details.append(f"Attachment: {' '.join(parts)}")
            self._report.add_entry("attachment", f"{task.location}: {attachment.name or ''}")
        for checklist in checklists:
            self._add_check_items(task, checklist)
        return task

    def _add_check_items(self, task: SourceTask, checklist: trello.Checklist) -> None:
        for item in sorted(checklist.check_items or [], key=_get_position):
            subtask = SourceTask(
                location=task.location,
                title=item.name,
                completed="Yes" if item.state == "complete" else "",
                assignee=self._get_member(item.id_member) if item.id_member else None,
                due=(item.due or "").partition("T")[0],
            )
            add_subtask(task, subtask, self._report)

    def _get_member(self, member_id: str) -> Person:
        return Person(self._names.get(member_id) or "Former member")

    def _list_field_values(self, card: trello.Card) -> list[str]:
        lines = []
        for item in card.custom_field_items or []:
            if text := _format_field_value(item.value) or self._options.get(item.id_value or ""):
                lines.append(f"{self._field_names.get(item.id_custom_field, 'Field')}: {text}")
        return lines


def _get_position(row: Positioned) -> float:
    return row.pos or 0


def _get_name(member: trello.Member) -> str:
    return _shorten_name(member.full_name or member.username or "")


def _shorten_name(name: str) -> str:
    """For a name that the export stores once, and that any number of cards can repeat."""
    return shorten_line(name, limits.IMPORT_VALUE)


def _format_field_value(value: trello.FieldValue | None) -> str:
    return str(value.text or value.number or value.date or value.checked or "") if value else ""
