"""The approval state machine. No other module assigns `Task.approval`."""

from uuid import UUID

from django.db.models import Case, F, QuerySet, Value, When
from django.utils import timezone

from threadwork.core.errors import (
    ApplicationError,
    ContentChangedError,
    ForbiddenError,
    InvalidFieldError,
)
from threadwork.sessions.batches import SessionBatch
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Approval, Task, TaskStatus

_NO_DECISION = {"approval_decider": None, "approval_decided_at": None, "approval_reason": ""}


def apply_approval_rules(write: SessionWrite, *, previous: Task, task: Task) -> None:
    """Reject the change from `previous` to `task`, or set the approval fields that follow from it.

    For a creation, `previous` is a task with default values.
    """
    if task.needs_approval and task.approver_id is None:
        task.approver_id = write.session.owner_id
    _authorize_settings_change(write, previous, task)

    task.approval = _get_next_approval(previous, task)
    if task.approval == Approval.NONE:
        task.approval_requester_id = None
    elif task.approval == Approval.REQUESTED and not _continues_request(previous):
        task.approval_requester_id = write.actor_id
    if task.approval in (Approval.NONE, Approval.REQUESTED):
        for name, value in _NO_DECISION.items():
            setattr(task, name, value)


def apply_approval_rules_to_move(
    source: SessionWrite, target: SessionWrite, *, previous: Task, task: Task
) -> None:
    """The owner of `target` replaces an approver who is below Comment there."""
    if task.approver_id and target.levels.get(task.approver_id, 0) < Level.COMMENT:
        if task.needs_approval and not _can_change_settings(source, previous):
            raise ForbiddenError(
                "Its approver can't comment in that session, "
                "so only the approver or the owner can move it there."
            )
        task.approver_id = target.session.owner_id if task.needs_approval else None
    apply_approval_rules(source, previous=previous, task=task)


def apply_imported_approval(write: SessionWrite, task: Task, approval: str) -> None:
    """For a new `task` whose file states `approval`. A decision is recorded as the actor's own,
    because a file cannot prove who made it.
    """
    if not task.needs_approval:
        return
    task.approver_id = task.approver_id or write.session.owner_id
    is_pending = task.status == TaskStatus.PENDING
    if approval == Approval.APPROVED or (approval == Approval.REJECTED and not is_pending):
        task.approval = approval
        task.approval_decider_id, task.approval_decided_at = write.actor_id, timezone.now()
        task.approval_reason = "Imported from a file"
    elif is_pending:
        task.approval = Approval.REQUESTED
    if task.approval != Approval.NONE:
        task.approval_requester_id = write.actor_id


def reset_approvals(write: SessionWrite | SessionBatch, tasks: QuerySet[Task]) -> None:
    """The bulk form of the reset that follows a change of content or approver."""
    write.update_items(
        tasks.filter(approval=Approval.APPROVED).exclude(status=TaskStatus.COMPLETED),
        approval=Case(
            When(status=TaskStatus.PENDING, then=Value(Approval.REQUESTED)),
            default=Value(Approval.NONE),
        ),
        approval_requester=Case(When(status=TaskStatus.PENDING, then=F("approval_requester"))),
        **_NO_DECISION,
    )


def apply_decision(
    task: Task, *, user_id: UUID, approval: str, reason: str, content_version: int | None
) -> None:
    """Record the approver's decision. `approval` is APPROVED or REJECTED."""
    if task.needs_approval and task.approver_id != user_id:
        raise ForbiddenError("Only the approver can approve or reject this task.")
    if task.approval != Approval.REQUESTED:
        raise ApplicationError("This task isn't awaiting approval.", code="not_requested")
    if content_version not in (None, task.content_version):
        raise ContentChangedError()
    task.approval = approval
    task.approval_decider_id = user_id
    task.approval_decided_at = timezone.now()
    task.approval_reason = reason
    if approval == Approval.REJECTED:
        task.status = TaskStatus.WIP


def _can_change_settings(write: SessionWrite, task: Task) -> bool:
    return write.actor_id == task.approver_id or write.levels[write.actor_id] == Level.OWNER


def _authorize_settings_change(write: SessionWrite, previous: Task, task: Task) -> None:
    if not previous.needs_approval or _can_change_settings(write, previous):
        return
    if not task.needs_approval:
        raise ForbiddenError("Only the approver or the owner can turn approval off.")
    if task.approver_id != previous.approver_id:
        raise ForbiddenError("Only the approver or the owner can change the approver.")


def _get_next_approval(previous: Task, task: Task) -> str:
    if not task.needs_approval:
        return Approval.NONE
    if previous.approval == Approval.APPROVED and _keeps_approval(previous, task):
        return Approval.APPROVED
    if task.status == TaskStatus.COMPLETED:
        raise _create_completion_error(previous)
    if task.status == TaskStatus.PENDING:
        return Approval.REQUESTED
    return Approval.REJECTED if previous.approval == Approval.REJECTED else Approval.NONE


def _keeps_approval(previous: Task, task: Task) -> bool:
    """A completed task keeps its approval until reopened, and an open one while it is unchanged."""
    if previous.status == TaskStatus.COMPLETED:
        return task.status == TaskStatus.COMPLETED
    return (
        task.content_version == previous.content_version
        and task.approver_id == previous.approver_id
    )


def _continues_request(previous: Task) -> bool:
    """Whether the task was in Pending on someone's request, granted or not."""
    return previous.status == TaskStatus.PENDING and previous.approval_requester_id is not None


def _create_completion_error(previous: Task) -> InvalidFieldError:
    if previous.status == TaskStatus.COMPLETED:
        message = "Reopen this task before asking for approval."
        return InvalidFieldError("needsApproval", message, code="already_completed")
    if previous.approval == Approval.REQUESTED:
        return InvalidFieldError("status", "Awaiting approval", code="awaiting_approval")
    if previous.approval == Approval.APPROVED:
        message = "Your changes need a new approval. Save them first."
        return InvalidFieldError("status", message, code="needs_approval")
    return InvalidFieldError("status", "Needs approval first", code="needs_approval")
