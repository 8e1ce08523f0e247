"""Writes ZIP archives. The format is in docs/api/export.md."""

import logging
from collections import defaultdict
from collections.abc import Generator, Iterable, Iterator, Mapping
from functools import partial
from pathlib import PurePosixPath
from uuid import UUID
from zoneinfo import ZoneInfo

from django.core.files.storage import default_storage
from django.db.models import QuerySet
from django.utils import timezone
from zipstream import ZIP_DEFLATED, ZipStream

from threadwork.accounts.models import User
from threadwork.accounts.serializers import MeSerializer
from threadwork.core.fields import TimestampField
from threadwork.core.serializers import Payload, serialize_output
from threadwork.files.downloads import CHUNK_BYTES
from threadwork.files.models import Folder
from threadwork.notifications.selectors import get_device
from threadwork.notifications.serializers import DeviceSerializer
from threadwork.sessions.access import list_reachable_session_ids, list_reachable_sessions
from threadwork.sessions.direct_names import personalize_sessions
from threadwork.sessions.models import Session
from threadwork.sharing.serializers import AccessRequestSerializer
from threadwork.transfers.exporting import serializers
from threadwork.transfers.exporting.batches import iterate_batches
from threadwork.transfers.exporting.content import (
    Content,
    People,
    select_session_content,
    select_user_content,
)
from threadwork.transfers.exporting.documents import (
    encode_array,
    encode_document,
    encode_people,
    list_item_documents,
)
from threadwork.transfers.exporting.entries import EntryReader
from threadwork.transfers.exporting.pages import render_pages
from threadwork.transfers.exporting.paths import PathAllocator
from threadwork.transfers.exporting.task_csv import write_task_csv

logger = logging.getLogger(__name__)

FORMAT_VERSION = 1
FASTEST_COMPRESSION = 1
FILES_DIRECTORY = PurePosixPath("files")


def write_session_archive(*, user: User, session: Session) -> Iterator[bytes]:
    """`session` is the result of `get_session`, personalized for `user`."""
    content = select_session_content(session)
    writer = ArchiveWriter(user, content, session_names={})
    payload = serialize_output(serializers.ArchivedSessionSerializer, session)
    yield from writer.write_entry("data/session.json", encode_document(payload))
    yield from writer.write_entry("tasks.csv", write_task_csv(content.tasks, user=user))
    writer.people.load_names(session.access.values_list("user_id", flat=True))
    yield from writer.write_content(
        kind="session", title=session.name, description=session.description
    )


def write_user_archive(*, user: User) -> Iterator[bytes]:
    session_names: dict[UUID, str] = {}

    def serialize_sessions() -> Iterator[list[Payload]]:
        sessions = list_reachable_sessions(user).prefetch_related("session_labels__label")
        for batch in iterate_batches(sessions):
            named_sessions = personalize_sessions(batch, user.id)
            session_names.update({session.id: session.name for session in named_sessions})
            yield list(serializers.ArchivedSessionSerializer(named_sessions, many=True).data)

    writer = ArchiveWriter(user, select_user_content(user), session_names=session_names)
    yield from writer.write_entry("data/profile.json", encode_document(_serialize_profile(user)))
    yield from writer.write_entry("data/sessions.json", encode_array(serialize_sessions()))
    if user.avatar.name:
        yield from writer.write_stored_bytes("avatar.webp", user.avatar.name)
    yield from writer.write_content(
        kind="user",
        title=user.display_name or "Your data",
        description="What you wrote, created and uploaded, and the tasks assigned to you.",
    )


def _serialize_profile(user: User) -> Payload:
    memberships = user.memberships.select_related("account")
    team_memberships = user.team_memberships.select_related("team")
    preferences = user.session_preferences.filter(session__in=list_reachable_session_ids(user))
    return {
        **serialize_output(MeSerializer, user),
        "accounts": serializers.ArchivedAccountSerializer(memberships, many=True).data,
        "teams": serializers.ArchivedTeamSerializer(team_memberships, many=True).data,
        "notificationSettings": serialize_output(DeviceSerializer, get_device(user)),
        "sessionPreferences": serializers.ArchivedPreferenceSerializer(preferences, many=True).data,
        "accessRequests": AccessRequestSerializer(user.access_requests.all(), many=True).data,
    }


class ArchiveWriter:
    """Each `write_` method yields the next bytes of one archive. `write_content` ends it."""

    def __init__(self, user: User, content: Content, *, session_names: Mapping[UUID, str]) -> None:
        """`session_names` is empty for one session. Otherwise each has a directory for files."""
        self.people = People()
        self._user = user
        self._content = content
        self._session_names = session_names
        self._zip = ZipStream(compress_type=ZIP_DEFLATED, compress_level=FASTEST_COMPRESSION)
        self._allocator = PathAllocator()
        # None for a file whose bytes are not in the storage.
        self._file_paths: dict[UUID, str | None] = {}

    def write_entry(self, path: str, data: str | bytes | Iterable[bytes]) -> Iterator[bytes]:
        self._zip.add(data, path)
        yield from self._zip.all_files()

    def write_stored_bytes(self, path: str, storage_path: str) -> Generator[bytes, None, bool]:
        """Returns False, and writes nothing, if the storage has no such path."""
        try:
            stored_file = default_storage.open(storage_path)
        except FileNotFoundError:
            return False
        with stored_file:
            chunks = iter(partial(stored_file.read, CHUNK_BYTES), b"")
            # Most uploads are already compressed. ZIP_STORED would break sequential readers,
            # because a streamed entry has no size in its header.
            self._zip.add(chunks, path, size=stored_file.size, compress_level=0)
            yield from self._zip.all_files()
        return True

    def write_content(self, *, kind: str, title: str, description: str) -> Iterator[bytes]:
        exported_at = timezone.now()
        time_zone = ZoneInfo(self._user.time_zone)
        # The files come first, because the documents and pages refer to their paths.
        yield from self._write_files()
        missing_ids = [file_id for file_id, path in self._file_paths.items() if path is None]
        if missing_ids:
            logger.warning(
                "%d files have no stored bytes, such as %s", len(missing_ids), missing_ids[0]
            )

        for name, data in list_item_documents(self._content, self.people, self._file_paths).items():
            yield from self.write_entry(f"data/{name}", data)
        yield from self.write_entry("data/people.json", encode_people(self.people))

        reader = EntryReader(
            content=self._content,
            people=self.people,
            time_zone=time_zone,
            file_paths=self._file_paths,
            session_names=self._session_names,
        )
        context = {
            "title": title,
            "description": description,
            "exported_on": exported_at.astimezone(time_zone).date(),
            "time_zone": time_zone.key,
            "missing_file_count": len(missing_ids),
        }
        for path, html in render_pages(reader, context):
            yield from self.write_entry(path, html)

        manifest = {
            "formatVersion": FORMAT_VERSION,
            "kind": kind,
            "exportedAt": TimestampField().to_representation(exported_at),
            "exporterId": self._user.id,
            "missingFileIds": missing_ids,
        }
        yield from self.write_entry("manifest.json", encode_document(manifest))
        yield from self._zip.footer()

    def _write_files(self) -> Iterator[bytes]:
        folder_paths = self._allocate_folders(self._content.folders)
        for path in sorted(set(folder_paths.values())):
            self._zip.mkdir(str(path))
        session_paths = {
            session_id: self._allocator.allocate_directory(FILES_DIRECTORY, name)
            for session_id, name in self._session_names.items()
        }
        for batch in iterate_batches(self._content.files):
            for file in batch:
                root = session_paths.get(file.session_id, FILES_DIRECTORY)
                directory = folder_paths.get(file.folder_id, root)
                file_path = str(self._allocator.allocate_path(directory, file.name))
                is_written = yield from self.write_stored_bytes(file_path, file.storage_path)
                self._file_paths[file.id] = file_path if is_written else None

    def _allocate_folders(self, folders: QuerySet[Folder]) -> dict[UUID, PurePosixPath]:
        children: dict[UUID | None, list[tuple[UUID, str]]] = defaultdict(list)
        rows = folders.order_by("created_at", "id").values_list("parent_id", "id", "name")
        for row_parent_id, folder_id, name in rows:
            children[row_parent_id].append((folder_id, name))
        paths = {}
        pending: list[tuple[UUID | None, PurePosixPath]] = [(None, FILES_DIRECTORY)]
        while pending:
            parent_id, parent_path = pending.pop()
            for folder_id, name in children[parent_id]:
                paths[folder_id] = self._allocator.allocate_directory(parent_path, name)
                pending.append((folder_id, paths[folder_id]))
        return paths
