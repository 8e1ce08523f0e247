"""An import's states: preview → running → done → undoing → undone, or running → failed.

Requests only read the file and change the state. `insertion` and `undo` run as jobs.
"""

from typing import Any
from uuid import UUID, uuid4

from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.utils import timezone

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core import limits
from threadwork.core.connections import release_connection
from threadwork.core.errors import ApplicationError, InvalidFieldError
from threadwork.core.scheduling import enqueue_job
from threadwork.sessions.tombstones import find_existing_by_id
from threadwork.transfers.importing.corrections import (
    Corrections,
    dump_corrections,
    load_corrections,
)
from threadwork.transfers.importing.plans import Plan, build_plan
from threadwork.transfers.importing.reading.documents import UnreadableFileError, decode_document
from threadwork.transfers.importing.reading.reader_process import read_in_child_process
from threadwork.transfers.importing.selectors import get_import, get_target_session, load_document
from threadwork.transfers.importing.targets import Target, load_target
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.jobs import run_import_job
from threadwork.transfers.models import (
    ACTIVE_STATES,
    EDITABLE_STATES,
    Import,
    ImportContent,
    ImportState,
)


def create_import(
    *,
    user: User,
    session_id: UUID | None,
    upload: "UploadedFile[Any]",
    import_id: UUID | None = None,
) -> Import:
    """Without `session_id`, the import goes into a new session in the user's current account."""
    release_connection()
    content = read_in_child_process(upload.read())
    return create_preview(
        user=user,
        session_id=session_id,
        file_name=shorten_line(upload.name or "", limits.FILE_NAME),
        content=content,
        import_id=import_id,
    )


def create_preview(
    *,
    user: User,
    session_id: UUID | None,
    file_name: str,
    content: bytes,
    import_id: UUID | None = None,
) -> Import:
    """`content` is an encoded `Document`."""
    task_import = Import(
        id=import_id or uuid4(),
        user=user,
        session_id=session_id,
        account_id=None if session_id else user.current_account_id,
        file_name=file_name,
    )
    target = load_target(task_import)
    release_connection()
    plan = build_plan(decode_document(content), Corrections(), target, file_name=file_name)
    # An answer or another column can still make such a file importable.
    if plan.content_error and plan.blocker == plan.content_error:
        raise UnreadableFileError(plan.content_error)
    task_import.preview = plan.build_preview()

    with transaction.atomic():
        lock_user(user.id)
        if existing := find_existing_by_id(Import, import_id, user_id=user.id):
            return get_import(user, existing.id)
        task_import.save(force_insert=True)
        ImportContent.objects.create(task_import=task_import, data=content)
        previews = user.imports.filter(state__in=EDITABLE_STATES)
        oldest_ids = previews.order_by("-created_at").values("id")[limits.IMPORT_PREVIEWS :]
        _delete_previews(user, [row["id"] for row in oldest_ids])
    return task_import


@transaction.atomic
def correct_import(*, user: User, import_id: UUID, changes: dict[str, Any]) -> Import:
    task_import = get_import(user, import_id, for_update=True)
    if task_import.state not in EDITABLE_STATES:
        raise ApplicationError("This import has already started.", code="import_started")
    _apply_changes(task_import, load_corrections(task_import.corrections), changes)
    task_import.save(update_fields=["corrections", "preview", "updated_at"])
    return task_import


@transaction.atomic
def confirm_import(*, user: User, import_id: UUID, changes: dict[str, Any]) -> None:
    """Repeating it, as after a lost response, changes nothing unless the import failed."""
    task_import = get_import(user, import_id, for_update=True)
    if task_import.state not in EDITABLE_STATES:
        return
    if user.imports.filter(state__in=ACTIVE_STATES).count() >= limits.ACTIVE_IMPORTS:
        raise ApplicationError("Your other imports are still running. Try again in a minute.")
    corrections = load_corrections(task_import.corrections)
    # Someone who joined after the user saw the preview must not be matched, or be given access.
    corrections.people = _list_shown_people(task_import)
    plan = _apply_changes(task_import, corrections, changes)
    if plan.blocker:
        raise ApplicationError(plan.blocker, code="import_blocked")
    corrections.people = _list_shown_people(task_import)
    task_import.corrections = dump_corrections(corrections)
    _start_job(task_import, ImportState.RUNNING)


@transaction.atomic
def undo_import(*, user: User, import_id: UUID) -> None:
    """Does nothing for an import that has no tasks: one that is undone, failed or unconfirmed."""
    task_import = get_import(user, import_id, for_update=True)
    if task_import.session_id is not None:
        get_target_session(user, task_import.session_id)
    if task_import.state == ImportState.RUNNING:
        raise ApplicationError("This import is still running.", code="import_running")
    if task_import.state == ImportState.DONE:
        _start_job(task_import, ImportState.UNDOING)


@transaction.atomic
def discard_import(*, user: User, import_id: UUID) -> None:
    """Does nothing once the import is confirmed."""
    _delete_previews(user, [get_import(user, import_id, for_update=True).id])


def _delete_previews(user: User, import_ids: list[UUID]) -> None:
    previews = user.imports.filter(id__in=import_ids, state__in=EDITABLE_STATES)
    # The lock makes the filter see a confirmation that commits meanwhile.
    locked_ids = list(previews.select_for_update().values_list("id", flat=True))
    Import.objects.filter(id__in=locked_ids).delete()


def _apply_changes(task_import: Import, corrections: Corrections, changes: dict[str, Any]) -> Plan:
    """Set the import's corrections and preview, unsaved."""
    target = load_target(task_import)
    _validate_people(changes, target)
    corrections.apply_changes(changes)
    document = load_document(task_import)
    plan = build_plan(document, corrections, target, file_name=task_import.file_name)

    # Dropping what no longer applies bounds the stored corrections.
    names = {mapping.name for mapping in plan.mappings.people.values()}
    corrections.people = {name: corrections.people[name] for name in names & {*corrections.people}}
    values = plan.mappings.statuses.keys() & corrections.statuses.keys()
    corrections.statuses = {value: corrections.statuses[value] for value in values}
    corrections.answers = {
        question.kind.value: question.answer
        for question in plan.source.questions
        if question.answer
    }
    task_import.corrections = dump_corrections(corrections)
    task_import.preview = plan.build_preview()
    task_import.updated_at = timezone.now()
    return plan


def _validate_people(changes: dict[str, Any], target: Target) -> None:
    user_ids = {row["user_id"] for row in changes.get("people", [])} - {None}
    if not user_ids <= {candidate.id for candidate in target.candidates}:
        people = "with access to this session" if target.session_name else "of this account"
        raise InvalidFieldError("people", f"Choose people {people}.")


def _list_shown_people(task_import: Import) -> dict[str, UUID | None]:
    return {
        row["name"]: UUID(row["user_id"]) if row["user_id"] else None
        for row in task_import.preview["people"]
    }


def _start_job(task_import: Import, state: ImportState) -> None:
    task_import.state, task_import.error = state, None
    task_import.progress = task_import.attempt_count = 0
    task_import.updated_at = timezone.now()
    task_import.save()
    enqueue_job(run_import_job, str(task_import.id))
