import unicodedata
from collections import defaultdict
from typing import TypedDict, Unpack
from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.activity.last_changes import record_text_edits
from threadwork.chat.cards import post_cards
from threadwork.core import limits
from threadwork.core.errors import InvalidFieldError
from threadwork.files.folder_contents import require_no_restoration
from threadwork.files.models import FileItem, Folder
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite, lock_item, lock_session


class FolderChanges(TypedDict, total=False):
    name: str
    parent_id: UUID | None


def get_folder(write: SessionWrite, field: str, folder_id: UUID | None) -> Folder | None:
    """The folder that the input `field` refers to. None is the top level."""
    return write.get_related(field, Folder, folder_id) if folder_id else None


def find_folder(folder_id: UUID | None) -> Folder | None:
    """None, which is the top level, if the folder is in the trash."""
    return Folder.objects.filter(id=folder_id).first() if folder_id else None


def create_folder(
    *,
    user: User,
    session_id: UUID,
    name: str,
    folder_id: UUID | None = None,
    parent_id: UUID | None = None,
) -> Folder:
    with lock_session(user, session_id, Level.EDIT) as write:
        if existing := write.find_existing_by_id(Folder, folder_id):
            return existing
        write.require_full_session()
        parent = get_folder(write, "parentId", parent_id)
        folder = Folder(
            id=folder_id or uuid4(), session=write.session, creator=user, name=name, parent=parent
        )
        _require_unique_name(folder, field="name")
        write.save_item(folder)
        return folder


def update_folder(
    *, user: User, folder_id: UUID, previous: Values | None = None, **changes: Unpack[FolderChanges]
) -> Folder:
    with lock_item(user, Folder, folder_id, Level.EDIT) as (write, folder):
        check_edit_conflicts(folder, changes, previous)
        record_text_edits(write, [(folder, changes)])
        original_path = (folder.parent_id, _normalize_name(folder.name))
        folder.name = changes.get("name", folder.name)
        if "parent_id" in changes:
            if changes["parent_id"] in list_subtree_ids(folder):
                raise InvalidFieldError("parentId", "A folder can't move into itself.")
            folder.parent = get_folder(write, "parentId", changes["parent_id"])
        # Version 1 allowed siblings of one name, so an unchanged path is not checked.
        if (folder.parent_id, _normalize_name(folder.name)) != original_path:
            _require_unique_name(folder, field="name" if "name" in changes else "parentId")
        write.save_item(folder)
        return folder


def assign_available_name(folder: Folder) -> None:
    """Append " (2)", " (3)" and so on to `folder.name` if a sibling has it. Does not save."""
    sibling_names = _get_sibling_names(folder)
    base_name, number = folder.name, 1
    while _normalize_name(folder.name) in sibling_names:
        number += 1
        suffix = f" ({number})"
        folder.name = base_name[: limits.FOLDER_NAME - len(suffix)] + suffix


def flatten_folders(write: SessionWrite) -> None:
    """For a conversion to Chat: drop the folders, and give every file a message."""
    require_no_restoration(write)
    files = FileItem.objects.filter(session=write.session)
    write.update_items(files.exclude(folder=None), folder=None)
    write.delete_items(Folder.objects.all())
    post_cards(write, files.filter(message=None).order_by("created_at"), preview_field="name")


def _require_unique_name(folder: Folder, *, field: str) -> None:
    if _normalize_name(folder.name) in _get_sibling_names(folder):
        message = f"There's already a folder named “{folder.name}” in this location."
        raise InvalidFieldError(field, message)


def _get_sibling_names(folder: Folder) -> set[str]:
    """The normalized names of the other folders in `folder.parent`."""
    siblings = Folder.objects.filter(session_id=folder.session_id, parent_id=folder.parent_id)
    return {
        _normalize_name(name)
        for name in siblings.exclude(id=folder.id).values_list("name", flat=True)
    }


def _normalize_name(name: str) -> str:
    """Ignores case, and whether an accent is encoded as a separate code point."""
    return unicodedata.normalize("NFD", name).casefold()


def list_subtree_ids(root: Folder) -> list[UUID]:
    """The ids of `root` and its descendants."""
    folders = Folder.objects.filter(session_id=root.session_id)
    child_ids = defaultdict(list)
    for folder_id, parent_id in folders.values_list("id", "parent_id"):
        child_ids[parent_id].append(folder_id)
    subtree_ids, unvisited_ids = [], [root.id]
    while unvisited_ids:
        subtree_ids.append(unvisited_ids.pop())
        unvisited_ids += child_ids[subtree_ids[-1]]
    return subtree_ids
