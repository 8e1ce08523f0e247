"""The JSON files of an archive."""

from collections.abc import Iterable, Iterator, Mapping
from typing import Any
from uuid import UUID

import orjson

from threadwork.checklists.serializers import ChecklistSerializer
from threadwork.core.rows import select_rows, serialize_rows
from threadwork.core.serializers import CamelCaseSerializer, Payload, serialize_output
from threadwork.files.serializers import FileItemSerializer, FolderSerializer
from threadwork.tasks.serializers import SectionSerializer, TaskSerializer
from threadwork.transfers.exporting.batches import iterate_batches
from threadwork.transfers.exporting.content import Content, People, iterate_messages
from threadwork.transfers.exporting.serializers import (
    ArchivedEventSerializer,
    ArchivedMessageSerializer,
)

_USER_ID_KEYS = (
    "authorId",
    "creatorId",
    "uploaderId",
    "assigneeId",
    "approverId",
    "approvalRequesterId",
    "approvalDeciderId",
)

Batches = Iterator[list[Payload]]


def encode_document(value: object) -> bytes:
    return orjson.dumps(value, option=orjson.OPT_INDENT_2 | orjson.OPT_APPEND_NEWLINE)


def encode_array(batches: Iterable[list[Payload]]) -> Iterator[bytes]:
    """One JSON array with an element on each line."""
    yield b"["
    separator = b"\n"
    for batch in filter(None, batches):
        yield separator + b",\n".join(map(orjson.dumps, batch))
        separator = b",\n"
    yield b"\n]\n"


def serialize_batches(
    batches: Iterable[list[Any]], serializer_class: type[CamelCaseSerializer]
) -> Batches:
    return ([serialize_output(serializer_class, row) for row in batch] for batch in batches)


def list_item_documents(
    content: Content, people: People, file_paths: Mapping[UUID, str | None]
) -> dict[str, Iterator[bytes]]:
    """Lazy documents by file name. Reading one adds the users whom it refers to to `people`."""
    messages = iterate_messages(
        select_rows(content.messages, ArchivedMessageSerializer), content.message_session_ids
    )
    tasks = iterate_batches(select_rows(content.tasks, TaskSerializer))
    checklists = iterate_batches(content.checklists.prefetch_related("items"))
    batches_by_name: dict[str, Batches] = {
        "messages": (serialize_rows(batch, ArchivedMessageSerializer()) for batch in messages),
        "tasks": (serialize_rows(batch, TaskSerializer()) for batch in tasks),
        "sections": serialize_batches(iterate_batches(content.sections), SectionSerializer),
        "events": serialize_batches(iterate_batches(content.events), ArchivedEventSerializer),
        "checklists": serialize_batches(checklists, ChecklistSerializer),
        "folders": serialize_batches(iterate_batches(content.folders), FolderSerializer),
        "files": _serialize_files(content, file_paths),
    }
    return {
        f"{name}.json": encode_array(_collect_people(batches, people))
        for name, batches in batches_by_name.items()
    }


def encode_people(people: People) -> Iterator[bytes]:
    payloads = [{"id": user_id, "displayName": name} for user_id, name in people.names.items()]
    return encode_array([payloads])


def _serialize_files(content: Content, file_paths: Mapping[UUID, str | None]) -> Batches:
    for batch in iterate_batches(content.files):
        # A file that is not in `file_paths` was uploaded after the bytes were written.
        yield [
            {**serialize_output(FileItemSerializer, file), "path": file_paths[file.id]}
            for file in batch
            if file.id in file_paths
        ]


def _collect_people(batches: Batches, people: People) -> Batches:
    for batch in batches:
        user_ids = {user_id for payload in batch for user_id in _list_user_ids(payload)}
        people.load_names(UUID(str(user_id)) for user_id in user_ids if user_id)
        yield batch


def _list_user_ids(payload: Payload) -> Iterator[UUID | str | None]:
    yield from map(payload.get, _USER_ID_KEYS)
    yield from payload.get("mentions", ())
    yield from payload.get("attendeeIds", ())
    for reaction in payload.get("reactions", ()):
        yield from reaction["userIds"]
