"""Erases an entry's rows and stored bytes, in batches that each commit. A rerun resumes.

No session lock is needed, because nothing else reads or writes the rows of an erasing entry.
"""

from typing import Any
from uuid import UUID

from django.db import models, transaction
from django.db.models import ManyToOneRel, QuerySet

from threadwork.accounts.account_deletion import delete_account_if_unused
from threadwork.accounts.models import Account
from threadwork.chat.models import Message
from threadwork.files.deletion import delete_stored_bytes
from threadwork.files.models import FileItem
from threadwork.sessions.models import Session
from threadwork.trash.models import TrashEntry, TrashKind
from threadwork.trash.selectors import list_trashable_models

BATCH_SIZE = 1000


@transaction.atomic
def erase_next_batch(entry_id: UUID) -> bool:
    """Returns False once the entry is erased, or while another worker is erasing it."""
    entries = TrashEntry.objects.select_for_update(skip_locked=True)
    entry = entries.filter(id=entry_id, is_erasing=True).first()
    if entry is None:
        return False
    is_session = entry.kind == TrashKind.SESSION
    querysets = _list_session_rows(entry) if is_session else _list_item_rows(trash_entry=entry)
    if any(_delete_batch(rows) for rows in querysets):
        return True
    if is_session:
        _delete_empty_session(entry.session)
    else:
        entry.delete()
    return False


def _list_item_rows(**filters: object) -> list[QuerySet[Any]]:
    # Files precede folders, whose deletion would first update each of their files.
    files_first = sorted(list_trashable_models(), key=lambda model: model is not FileItem)
    return [model.with_trash.filter(**filters) for model in files_first]


def _list_session_rows(entry: TrashEntry) -> list[QuerySet[Any]]:
    """The rows of every table that refers to the session, ordered so that no reference dangles."""
    session_id = entry.session_id
    ordered_models = {*list_trashable_models(), TrashEntry, Message}
    other_rows = [
        relation.related_model._base_manager.filter(**{relation.field.name: session_id})
        for relation in Session._meta.get_fields(include_hidden=True)
        if isinstance(relation, ManyToOneRel)
        and relation.on_delete is models.CASCADE
        and relation.related_model not in ordered_models
    ]
    return [
        *_list_item_rows(session=session_id),
        *other_rows,
        TrashEntry.objects.filter(session=session_id).exclude(id=entry.id),
        # A reply refers to an earlier message.
        Message.objects.filter(session=session_id).order_by("-sequence"),
    ]


def _delete_batch(rows: QuerySet[Any]) -> bool:
    """Delete at most BATCH_SIZE of `rows`. Returns whether there were any."""
    primary_keys = list(rows.values_list("pk", flat=True)[:BATCH_SIZE])
    if not primary_keys:
        return False
    batch = rows.filter(pk__in=primary_keys)
    if rows.model is FileItem:
        delete_stored_bytes(batch)
    batch.delete()
    return True


def _delete_empty_session(session: Session) -> None:
    if session.account_id is None:
        session.delete()
        return
    # Locked before the session's row, in the order of `accounts.locks`.
    account = Account.objects.select_for_update(no_key=True).get(id=session.account_id)
    session.delete()
    delete_account_if_unused(account)
