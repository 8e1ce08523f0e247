"""Transfers or moves a session whose owner leaves its account. No user gains access."""

from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.db.models.functions import Coalesce, Greatest

from threadwork.accounts.models import Account, AccountMember, User
from threadwork.chat.services import post_system_message
from threadwork.sessions.access import get_levels
from threadwork.sessions.models import Grant, Level, Session
from threadwork.sessions.services import save_session
from threadwork.sessions.writes import SessionWrite, select_for_write
from threadwork.sharing.access_changes import apply_access_change, notify_shared


def is_shared(write: SessionWrite) -> bool:
    return len(write.levels) > 1


def transfer_session(write: SessionWrite) -> None:
    """Transfer a shared session to the user with the highest level and the oldest access."""
    session = write.session
    successor_id = _find_successor_id(write)
    session.owner_id = successor_id
    save_session(write)
    session.grants.filter(user_id=successor_id).delete()
    session.access_requests.filter(user_id=successor_id).delete()
    # An owner sees the members and teams of the session's account, so must be a member of it.
    successor = AccountMember.objects.filter(account=session.account, user_id=successor_id)
    if not successor.exists():
        move_to_personal_account(write)
    apply_access_change(write)
    notify_shared(write, user_ids=[successor_id])
    write.actor_id = successor_id
    post_system_message(write, phrase="became the owner of this session")


def move_to_personal_account(write: SessionWrite) -> None:
    """Labels and teams stay in the old account, so each user's level becomes a direct grant."""
    session = write.session
    levels = get_levels(session.id)
    _leave_account(session)
    Grant.objects.bulk_create(
        [
            Grant(session=session, user_id=user_id, level=level)
            for user_id, level in levels.items()
            if level != Level.OWNER
        ],
        update_conflicts=True,
        unique_fields=["session", "user"],
        update_fields=["level"],
    )
    save_session(write)


def reassign_trashed_sessions(account: Account, *, owner: User) -> None:
    """Call after `owner` has left `account`, so that a restore cannot give them access again.

    The permission view has no rows for a trashed session, so successors come from its grants.
    """
    member_ids = set(account.members.values_list("user_id", flat=True))
    sessions = Session.with_trash.filter(account=account, owner=owner, is_trashed=True)
    for session in select_for_write(sessions):
        grants = _list_grantees_oldest_first(session).exclude(grantee_id=None)
        levels = grants.values_list("grantee_id", "level")
        # Of equal keys, `max` returns the first, which is the oldest access.
        successor = max(levels, key=lambda row: (row[0] in member_ids, row[1]), default=None)
        session.owner_id = successor[0] if successor else owner.id
        session.grants.filter(user=session.owner_id).delete()
        session.access_requests.filter(user=session.owner_id).delete()
        if session.owner_id not in member_ids:
            # No member has access, so the team and account grants reach nobody.
            _leave_account(session)
        session.save(update_fields=["owner", "account"])


def _leave_account(session: Session) -> None:
    """Drop the labels and grants of the old account, and set `session.account`, unsaved."""
    session.session_labels.all().delete()
    session.grants.filter(user=None).delete()
    session.account = Account.objects.get(owner_id=session.owner_id, is_personal=True)


def _find_successor_id(write: SessionWrite) -> UUID:
    highest_level = max(level for level in write.levels.values() if level != Level.OWNER)
    candidate_ids = [user_id for user_id, level in write.levels.items() if level == highest_level]
    grants = _list_grantees_oldest_first(write.session).filter(grantee_id__in=candidate_ids)
    successor_id: UUID = grants.values_list("grantee_id", flat=True)[0]
    return successor_id


def _list_grantees_oldest_first(session: Session) -> QuerySet[Any]:
    """One row per grant and `grantee_id`.

    Access starts when both the grant and the membership that it applies through exist.
    """
    grants = session.grants.annotate(
        grantee_id=Coalesce("user_id", "team__members__user_id", "account__members__user_id"),
        joined_at=Coalesce(
            "team__members__created_at", "account__members__created_at", "created_at"
        ),
    )
    return grants.order_by(Greatest("created_at", "joined_at"), "joined_at", "grantee_id")
