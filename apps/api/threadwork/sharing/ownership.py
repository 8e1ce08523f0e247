"""Changes the owner or the account of sessions. No user gains access."""

from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Exists, F, Max, OuterRef, Q, QuerySet, Window
from django.db.models.functions import Coalesce, Greatest
from django.utils import timezone

from threadwork.accounts.models import Account, AccountMember, User
from threadwork.core.expressions import IsAnyOf, IsAnyPairOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.invitations.changes import delete_invitations
from threadwork.invitations.models import Invitation
from threadwork.sessions.access import get_levels_by_session
from threadwork.sessions.batches import SessionBatch, save_session_fields
from threadwork.sessions.models import (
    AccessRequest,
    Grant,
    Level,
    Session,
    SessionAccess,
    SessionLabel,
)
from threadwork.sessions.writes import select_for_write


class Successor(NamedTuple):
    user_id: UUID
    # Whether the user is a member of the session's account.
    is_member: bool


def select_default_successors(
    sessions: Collection[Session], *, owner: User
) -> dict[UUID, Successor]:
    """By session id, for those of `sessions` that `owner` shares, including trashed ones.

    Members of the session's account come first, then users who can sign in, the highest level and
    the oldest access. Access starts when both the grant and the membership that it applies through
    exist.
    """
    if not sessions:
        return {}
    grantee_id = OuterRef("grantee_id")
    members = AccountMember.objects.filter(account=OuterRef("session__account"), user=grantee_id)
    grantees = (
        _list_grantees(sessions)
        .exclude(grantee_id=owner.id)
        .annotate(
            is_member=Exists(members),
            is_active=Exists(User.objects.filter(id=grantee_id, is_active=True)),
        )
    )
    starts_at = Greatest("created_at", "joined_at")
    ordering = ("-is_member", "-is_active", "-highest_level", starts_at, "joined_at", "grantee_id")
    successors = grantees.order_by("session_id", *ordering).distinct("session_id")
    rows = successors.values_list("session_id", "grantee_id", "is_member")
    return {session_id: Successor(user_id, is_member) for session_id, user_id, is_member in rows}


def select_task_successor_ids(
    sessions: Collection[Session], *, departing_user: User
) -> dict[UUID, UUID]:
    """By session id, its owner. A member with access replaces an owner outside the account."""
    successors = select_default_successors(
        _filter_sessions_of_non_members(sessions), owner=departing_user
    )
    member_ids = {
        session_id: row.user_id for session_id, row in successors.items() if row.is_member
    }
    return {session.id: member_ids.get(session.id, session.owner_id) for session in sessions}


def move_unshared_sessions(batch: SessionBatch, sessions: Collection[Session]) -> None:
    _move_to_personal_accounts(sessions)
    for session in sessions:
        session.updated_at = timezone.now()
    batch.publish_session_updates(session.id for session in sessions)


def reassign_trashed_sessions(account: Account, *, owner: User) -> None:
    """Call after `owner` has left `account`, so that a restore cannot give them access again.

    The permission view has no rows for a trashed session, so its team and account grants cannot
    become direct ones. It therefore leaves `account` only if no member has access.
    """
    trashed_sessions = Session.with_trash.filter(account=account, owner=owner, is_trashed=True)
    sessions = list(select_for_write(trashed_sessions))
    successors = select_default_successors(sessions, owner=owner)
    owner_ids = {session_id: successor.user_id for session_id, successor in successors.items()}
    assign_owners([session for session in sessions if session.id in owner_ids], owner_ids)
    move_sessions_without_members(sessions)


def assign_owners(sessions: Collection[Session], owner_ids: dict[UUID, UUID]) -> None:
    if not sessions:
        return
    for session in sessions:
        session.owner_id = owner_ids[session.id]
    save_session_fields(sessions, ["owner"])
    is_of_owner = IsAnyPairOf("session", "user", owner_ids.items())
    Grant.objects.filter(is_of_owner).delete()
    AccessRequest.objects.filter(is_of_owner).delete()
    delete_invitations(Invitation.objects.filter(IsAnyOf("session", [row.id for row in sessions])))


def move_sessions_without_members(sessions: Collection[Session]) -> None:
    """Move those that no member of their account can reach to their owner's personal account."""
    candidates = _filter_sessions_of_non_members(sessions)
    if not candidates:
        return
    member_access = SessionAccess.objects.filter(
        IsAnyOf("session_id", [session.id for session in candidates]),
        user__memberships__account=F("session__account"),
    )
    kept_ids = set(member_access.values_list("session_id", flat=True))
    _move_to_personal_accounts([session for session in candidates if session.id not in kept_ids])


def _filter_sessions_of_non_members(sessions: Collection[Session]) -> list[Session]:
    """Those whose owner is not a member of their account."""
    if not sessions:
        return []
    keys = {(row.account_id, row.owner_id) for row in sessions if row.account_id is not None}
    members = AccountMember.objects.filter(IsAnyPairOf("account", "user", keys))
    member_keys = set(members.values_list("account_id", "user_id"))
    return [row for row in sessions if (row.account_id, row.owner_id) not in member_keys]


def _move_to_personal_accounts(sessions: Collection[Session]) -> None:
    """Labels and teams stay in the old account, so each user's level becomes a direct grant."""
    if not sessions:
        return
    session_ids = [session.id for session in sessions]
    direct_grants = [
        Grant(session_id=session_id, user_id=user_id, level=level)
        for session_id, levels in get_levels_by_session(session_ids).items()
        for user_id, level in levels.items()
        if level != Level.OWNER
    ]
    SessionLabel.objects.filter(IsAnyOf("session", session_ids)).delete()
    Grant.objects.filter(IsAnyOf("session", session_ids), user=None).delete()
    Grant.objects.bulk_create(
        direct_grants,
        batch_size=INSERT_BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["session", "user"],
        update_fields=["level"],
    )

    owner_ids = {session.owner_id for session in sessions}
    accounts = Account.objects.filter(IsAnyOf("owner", owner_ids), is_personal=True)
    account_ids = dict(accounts.values_list("owner_id", "id"))
    for session in sessions:
        session.account_id = account_ids[session.owner_id]
    save_session_fields(sessions, ["account"])


def _list_grantees(sessions: Collection[Session]) -> QuerySet[Any]:
    """One row per grant and `grantee_id`, without deleted users."""
    grants = Grant.objects.filter(IsAnyOf("session", [session.id for session in sessions]))
    grants = grants.filter(Q(user=None) | Q(user__email__isnull=False)).annotate(
        grantee_id=Coalesce("user_id", "team__members__user_id", "account__members__user_id"),
        joined_at=Coalesce(
            "team__members__created_at", "account__members__created_at", "created_at"
        ),
    )
    highest_level = Window(Max("level"), partition_by=[F("session_id"), F("grantee_id")])
    return grants.filter(grantee_id__isnull=False).alias(highest_level=highest_level)
