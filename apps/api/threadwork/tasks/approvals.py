"""The approval state machine. No other module assigns `Task.approval`."""

from uuid import UUID

from threadwork.core.errors import ApplicationError, ForbiddenError, InvalidFieldError
from threadwork.sessions.models import Level
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Approval, Task, TaskStatus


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
    elif task.approval == Approval.REQUESTED and previous.approval != Approval.REQUESTED:
        task.approval_requester_id = write.actor_id


def apply_decision(task: Task, *, user_id: UUID, approval: str) -> None:
    """Record the approver's decision. `approval` is APPROVED or REJECTED."""
    if task.needs_approval and task.approver_id != user_id:
        raise ForbiddenError("Only the approver can approve or reject this task.")
    if task.approval != Approval.REQUESTED:
        raise ApplicationError("This task isn't awaiting approval.", code="not_requested")
    task.approval = approval
    if approval == Approval.REJECTED:
        task.status = TaskStatus.WIP


def _authorize_settings_change(write: SessionWrite, previous: Task, task: Task) -> None:
    is_privileged = (
        write.actor_id == previous.approver_id or write.levels[write.actor_id] == Level.OWNER
    )
    if not previous.needs_approval or is_privileged:
        return
    if not task.needs_approval:
        raise ForbiddenError("Only the approver or the owner can turn approval off.")
    if task.approver_id != previous.approver_id:
        raise ForbiddenError("Only the approver or the owner can change the approver.")


def _get_next_approval(previous: Task, task: Task) -> str:
    if not task.needs_approval:
        return Approval.NONE
    if task.status == TaskStatus.COMPLETED:
        _require_approved(previous)
        return Approval.APPROVED
    if previous.approval == Approval.APPROVED and previous.status != TaskStatus.COMPLETED:
        return Approval.APPROVED
    if task.status == TaskStatus.PENDING:
        return Approval.REQUESTED
    return Approval.REJECTED if previous.approval == Approval.REJECTED else Approval.NONE


def _require_approved(previous: Task) -> None:
    if previous.approval == Approval.APPROVED:
        return
    if previous.status == TaskStatus.COMPLETED:
        message = "Reopen this task before asking for approval."
        raise InvalidFieldError("needsApproval", message, code="already_completed")
    if previous.approval == Approval.REQUESTED:
        raise InvalidFieldError("status", "Awaiting approval", code="awaiting_approval")
    raise InvalidFieldError("status", "Needs approval first", code="needs_approval")
