from datetime import date
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from django.db import connection, transaction
from django.db.models import Q

from threadwork.accounts.locks import lock_account, lock_user
from threadwork.accounts.models import Role, User
from threadwork.accounts.selectors import find_outsider_ids
from threadwork.chat.services import post_system_message
from threadwork.core.errors import ForbiddenError
from threadwork.duplication.content import load_content
from threadwork.duplication.copies import copy_content
from threadwork.duplication.date_shifts import create_shift
from threadwork.events.attendees import drop_attendees
from threadwork.sessions.access import get_levels, get_session, require_not_direct
from threadwork.sessions.models import Grant, Level, Session, SessionLabel
from threadwork.sessions.tombstones import find_existing_by_id
from threadwork.sessions.writes import SessionWrite, lock_session
from threadwork.sharing.access_changes import apply_access_change
from threadwork.tasks.unassignment import unassign_tasks


@transaction.atomic
def duplicate_session(
    *,
    user: User,
    session_id: UUID,
    name: str,
    start_date: date,
    copy_id: UUID | None = None,
    include_people: bool = False,
    keep_own_assignments: bool = False,
) -> Session:
    """The original is only read, so it is not locked, and may be archived.

    `include_people` omits users outside the account: a copy is often for another client.
    `keep_own_assignments` keeps `user` as assignee and attendee, without copying any grant.
    """
    # The lock serializes repeats of the request.
    user = lock_user(user.id)
    if existing := find_existing_by_id(Session, copy_id, owner_id=user.id):
        return existing
    original = get_session(user, session_id, Level.EDIT)
    require_not_direct(original)
    is_member = user.memberships.filter(account=original.account_id).exists()
    if include_people and original.owner_id != user.id:
        raise ForbiddenError("Only the session's owner can bring its people along.")
    if include_people and not is_member:
        raise ForbiddenError(
            "You're outside this session's account, so you can't bring its people along."
        )
    content = load_content(original)
    shift = create_shift(content, start_date=start_date, zone=ZoneInfo(user.time_zone))

    account_id = original.get_account().id if is_member else user.current_account_id
    copy = Session.objects.create(
        id=copy_id or uuid4(),
        account_id=account_id,
        owner=user,
        name=name,
        type=original.type,
        description=original.description,
    )
    with lock_session(user, copy.id, Level.OWNER) as write:
        levels = _get_member_levels(original) if include_people else {}
        if keep_own_assignments:
            levels[user.id] = Level.OWNER
        copy_content(write, content, shift, levels=levels)
        # Without the original's name, because the copy can be shared with other people.
        post_system_message(write, phrase="made this session as a copy")
        # The commit would otherwise check the deferred foreign keys under the account lock.
        connection.check_constraints()

        # A concurrent change of members or teams locks only the sessions that already exist.
        # No other transaction can wait for the uncommitted copy, so this order cannot deadlock.
        lock_account(user, account_id, Role.MEMBER)
        _copy_labels(write, original)
        if include_people:
            _copy_grants(write, original)
        write.publish_session_update()
    return write.session


def _get_member_levels(session: Session) -> dict[UUID, int]:
    levels = get_levels(session.id)
    outsider_ids = find_outsider_ids(session.get_account().id, levels)
    return {user_id: level for user_id, level in levels.items() if user_id not in outsider_ids}


def _copy_labels(write: SessionWrite, original: Session) -> None:
    labels = original.session_labels.filter(label__account=write.session.account_id)
    SessionLabel.objects.bulk_create(
        SessionLabel(session=write.session, label_id=label_id)
        for label_id in labels.values_list("label", flat=True)
    )


def _copy_grants(write: SessionWrite, original: Session) -> None:
    is_internal = Q(user=None) | Q(user__memberships__account=original.account_id)
    grants = original.grants.filter(is_internal).values("user_id", "team_id", "account_id", "level")
    Grant.objects.bulk_create(Grant(session=write.session, **fields) for fields in grants)
    apply_access_change(write)
    # The content can name a user who lost access to the original while it was being written.
    unassign_tasks(write)
    drop_attendees(write)
