"""Transfers or moves the sessions of an owner who leaves their account. No user gains access.

Call these functions after deleting the owner's memberships and grants.
"""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from django.db.models import Exists, F, Max, OuterRef, Q, QuerySet, Window
from django.db.models.functions import Coalesce, Greatest
from django.utils import timezone

from threadwork.accounts.models import Account, AccountMember, User
from threadwork.chat.services import post_owner_messages
from threadwork.core.expressions import IsAnyOf, IsAnyPairOf
from threadwork.core.models import INSERT_BATCH_SIZE
from threadwork.invitations.changes import delete_invitations
from threadwork.invitations.models import Invitation
from threadwork.sessions.access import get_levels_by_session
from threadwork.sessions.batches import SessionBatch, save_session_fields
from threadwork.sessions.models import AccessRequest, Grant, Level, Session, SessionLabel
from threadwork.sessions.writes import select_for_write
from threadwork.sharing.access_changes import notify_shared


def transfer_shared_sessions(batch: SessionBatch, *, owner: User) -> list[Session]:
    """Give each shared session of `owner` to the user with the highest level and oldest access.

    Returns the sessions of `owner` that are not shared, unchanged.
    """
    owned_sessions = [row for row in batch.sessions.values() if row.owner_id == owner.id]
    successor_ids = _select_successor_ids(_list_grantees(owned_sessions), "-highest_level")
    shared_sessions = [session for session in owned_sessions if session.id in successor_ids]
    _assign_owners(shared_sessions, successor_ids)
    _move_sessions_of_nonmembers(shared_sessions)
    notify_shared(batch.sessions, dict.fromkeys(successor_ids.items(), Level.OWNER), owner.id)
    post_owner_messages(batch, shared_sessions, phrase="became the owner of this session")
    return [session for session in owned_sessions if session.id not in successor_ids]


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
    is_member = Exists(account.members.filter(user=OuterRef("grantee_id")))
    grantees = _list_grantees(sessions).alias(is_member=is_member)
    successor_ids = _select_successor_ids(grantees, "-is_member", "-highest_level")
    _assign_owners([session for session in sessions if session.id in successor_ids], successor_ids)
    _move_sessions_of_nonmembers(sessions)


def _assign_owners(sessions: Collection[Session], owner_ids: dict[UUID, UUID]) -> None:
    if not sessions:
        return
    for session in sessions:
        session.owner_id = owner_ids[session.id]
    save_session_fields(sessions, ["owner"])
    is_of_owner = IsAnyPairOf("session", "user", owner_ids.items())
    Grant.objects.filter(is_of_owner).delete()
    AccessRequest.objects.filter(is_of_owner).delete()
    delete_invitations(Invitation.objects.filter(IsAnyOf("session", [row.id for row in sessions])))


def _move_sessions_of_nonmembers(sessions: Collection[Session]) -> None:
    """An owner sees the members and teams of the session's account, so must be a member of it."""
    if not sessions:
        return
    keys = {(row.account_id, row.owner_id) for row in sessions if row.account_id is not None}
    members = AccountMember.objects.filter(IsAnyPairOf("account", "user", keys))
    member_keys = set(members.values_list("account_id", "user_id"))
    _move_to_personal_accounts(
        [row for row in sessions if (row.account_id, row.owner_id) not in member_keys]
    )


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


def _select_successor_ids(grantees: QuerySet[Any], *ordering: str) -> dict[UUID, UUID]:
    """By session id, the first of `grantees` in `ordering`, and on a tie the oldest access.

    Access starts when both the grant and the membership that it applies through exist.
    """
    starts_at = Greatest("created_at", "joined_at")
    grantees = grantees.order_by("session_id", *ordering, starts_at, "joined_at", "grantee_id")
    successors = grantees.distinct("session_id")
    return dict(successors.values_list("session_id", "grantee_id"))
