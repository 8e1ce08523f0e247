"""What happens to the sessions and open tasks of a departing user. A preview shows the same plan
that the departure applies."""

import hashlib
from collections.abc import Collection, Mapping, Sequence
from dataclasses import dataclass, field
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Q, QuerySet

from threadwork.accounts.models import AccountMember, User
from threadwork.accounts.selectors import annotate_visible_email
from threadwork.core import limits
from threadwork.core.errors import ContentChangedError, InvalidFieldError
from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.access import get_levels_by_session
from threadwork.sessions.models import Session, SessionAccess
from threadwork.sharing.ownership import (
    Successor,
    select_default_successors,
    select_task_successor_ids,
)
from threadwork.sharing.serializers import HandoverOutcome
from threadwork.tasks.models import Task, TaskStatus


@dataclass(frozen=True)
class HandoverChoices:
    """They apply only to the sessions that the caller can reach."""

    # Takes each session to which they have access.
    successor_id: UUID | None = None
    # Overrides `successor_id`.
    successor_ids_by_session: Mapping[UUID, UUID] = field(default_factory=dict)
    reassign_tasks: bool = False
    preview_version: str | None = None


DEFAULT_CHOICES = HandoverChoices()


@dataclass
class SessionHandover:
    session: Session
    outcome: HandoverOutcome
    # None for a session that only the departing user can reach.
    successor_id: UUID | None
    leaves_account: bool
    assigned_task_count: int
    approver_task_count: int
    # Whether the caller can reach the session.
    is_visible: bool


@dataclass(frozen=True)
class HandoverPreview:
    version: str
    assigned_task_count: int
    approver_task_count: int
    sessions: list[SessionHandover]
    unlisted_session_count: int
    candidates: list[User]


def preview_handover(
    sessions: Collection[Session],
    *,
    departing_user: User,
    caller: User,
    successor_id: UUID | None,
    private_outcome: HandoverOutcome = HandoverOutcome.MOVED,
) -> HandoverPreview:
    """Holds nothing, not even a count, of the `sessions` that `caller` cannot reach."""
    plan = _create_plan(sessions, departing_user, caller, successor_id, private_outcome)
    visible = [handover for handover in plan if handover.is_visible]
    shared = [handover for handover in visible if handover.successor_id]
    return HandoverPreview(
        version=_compute_version(plan),
        assigned_task_count=sum(handover.assigned_task_count for handover in shared),
        approver_task_count=sum(handover.approver_task_count for handover in shared),
        sessions=visible[: limits.HANDOVER_SESSIONS],
        unlisted_session_count=len(visible[limits.HANDOVER_SESSIONS :]),
        candidates=_list_candidates(shared, departing_user, caller),
    )


def plan_handover(
    sessions: Collection[Session],
    *,
    departing_user: User,
    caller: User,
    choices: HandoverChoices,
    private_outcome: HandoverOutcome = HandoverOutcome.MOVED,
) -> list[SessionHandover]:
    """Call with `sessions` locked, before the access of `departing_user` ends."""
    plan = _create_plan(sessions, departing_user, caller, choices.successor_id, private_outcome)
    if choices.preview_version not in (None, _compute_version(plan)):
        raise ContentChangedError("Something has changed since you looked. Check it again.")
    _apply_session_choices(plan, choices.successor_ids_by_session, departing_user)
    return plan


def list_open_tasks(session_ids: Collection[UUID]) -> QuerySet[Task]:
    return Task.objects.filter(IsAnyOf("session", session_ids)).exclude(status=TaskStatus.COMPLETED)


def _create_plan(
    sessions: Collection[Session],
    departing_user: User,
    caller: User,
    successor_id: UUID | None,
    private_outcome: HandoverOutcome,
) -> list[SessionHandover]:
    """One entry for each session in which `departing_user` is the owner or has an open task."""
    session_ids = [session.id for session in sessions]
    task_counts = _count_open_tasks(session_ids, departing_user)
    owned_sessions = [session for session in sessions if session.owner_id == departing_user.id]
    default_successors = select_default_successors(owned_sessions, owner=departing_user)
    task_successor_ids = select_task_successor_ids(
        [row for row in sessions if row.id in task_counts and row.owner_id != departing_user.id],
        departing_user=departing_user,
    )
    eligible_ids = _filter_eligible_ids([successor_id] if successor_id else [], departing_user)
    levels = get_levels_by_session(session_ids, [caller.id, *eligible_ids])

    plan = []
    for session in sorted(sessions, key=lambda session: (session.name.casefold(), session.id)):
        if session.id in default_successors:
            outcome, default = HandoverOutcome.TRANSFERRED, default_successors[session.id]
        elif session.owner_id == departing_user.id:
            outcome, default = private_outcome, None
        elif session.id in task_successor_ids:
            outcome = HandoverOutcome.KEPT
            default = Successor(task_successor_ids[session.id], is_member=True)
        else:
            continue
        is_visible = caller.id in levels[session.id]
        is_chosen = is_visible and successor_id in eligible_ids & levels[session.id].keys()
        assigned_task_count, approver_task_count = task_counts.get(session.id, (0, 0))
        plan.append(
            SessionHandover(
                session=session,
                outcome=outcome,
                successor_id=successor_id if is_chosen else default.user_id if default else None,
                leaves_account=default is not None and not default.is_member,
                assigned_task_count=assigned_task_count,
                approver_task_count=approver_task_count,
                is_visible=is_visible,
            )
        )
    return plan


def _count_open_tasks(session_ids: Collection[UUID], user: User) -> dict[UUID, tuple[int, int]]:
    """By session id, the counts of the tasks with `user` as assignee and as approver."""
    is_assignee, is_approver = Q(assignee=user), Q(approver=user, needs_approval=True)
    rows = (
        list_open_tasks(session_ids)
        .filter(is_assignee | is_approver)
        .values("session")
        .annotate(
            assigned=Count("id", filter=is_assignee), approver_of=Count("id", filter=is_approver)
        )
    )
    return {row["session"]: (row["assigned"], row["approver_of"]) for row in rows}


def _filter_eligible_ids(user_ids: Collection[UUID], departing_user: User) -> set[UUID]:
    if not user_ids:
        return set()
    users = User.objects.filter(IsAnyOf("id", user_ids), is_active=True)
    return set(users.exclude(id=departing_user.id).values_list("id", flat=True))


def _apply_session_choices(
    plan: Sequence[SessionHandover], successor_ids: Mapping[UUID, UUID], departing_user: User
) -> None:
    """Ignores a session that the caller cannot reach, like one that does not exist."""
    chosen = [row for row in plan if row.is_visible and row.session.id in successor_ids]
    if not chosen:
        return
    eligible_ids = _filter_eligible_ids(successor_ids.values(), departing_user)
    levels = get_levels_by_session([handover.session.id for handover in chosen], eligible_ids)
    for handover in chosen:
        session = handover.session
        if successor_ids[session.id] not in levels[session.id]:
            message = f"The person you chose has no access to “{session.name}”. Choose again."
            raise InvalidFieldError("sessions", message)
        handover.successor_id = successor_ids[session.id]


def _compute_version(plan: Sequence[SessionHandover]) -> str:
    entries = sorted(
        f"{row.session.id} {row.outcome} {row.successor_id} {row.leaves_account} "
        f"{row.assigned_task_count} {row.approver_task_count}"
        for row in plan
        if row.is_visible
    )
    return hashlib.sha256("\n".join(entries).encode()).hexdigest()


def _list_candidates(
    handovers: Sequence[SessionHandover], departing_user: User, caller: User
) -> list[User]:
    """Those with access to any of the sessions, annotated for `SuccessorCandidateSerializer`."""
    session_ids = [handover.session.id for handover in handovers]
    access = SessionAccess.objects.filter(IsAnyOf("session_id", session_ids))
    session_counts = dict(access.values_list("user_id").annotate(Count("session_id")))
    account_ids = {handover.session.account_id for handover in handovers}
    memberships = AccountMember.objects.filter(account__in=account_ids, user=OuterRef("id"))
    users = User.objects.filter(IsAnyOf("id", session_counts), is_active=True)
    users = users.exclude(id=departing_user.id).annotate(is_outside=~Exists(memberships))
    candidates = list(annotate_visible_email(users, viewer=caller).order_by("display_name", "id"))
    for candidate in candidates:
        vars(candidate)["session_count"] = session_counts[candidate.id]
    return candidates
