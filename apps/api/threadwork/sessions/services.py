from collections.abc import Sequence
from uuid import UUID, uuid4

from django.db import transaction
from django.utils import timezone

from threadwork.accounts.locks import lock_user
from threadwork.accounts.models import User
from threadwork.core.errors import InvalidFieldError
from threadwork.sessions.models import Label, Level, Session, SessionLabel
from threadwork.sessions.tombstones import find_existing_by_id
from threadwork.sessions.writes import SessionWrite, lock_session


@transaction.atomic
def create_session(
    *,
    user: User,
    name: str,
    session_type: str,
    session_id: UUID | None = None,
    description: str = "",
    label_ids: Sequence[UUID] = (),
) -> Session:
    # The lock serializes repeats, and yields the current account as of this transaction.
    owner = lock_user(user.id)
    if existing := find_existing_by_id(Session, session_id, owner_id=owner.id):
        return existing

    session = Session.objects.create(
        id=session_id or uuid4(),
        account_id=owner.current_account_id,
        owner=owner,
        name=name,
        type=session_type,
        description=description,
    )
    with lock_session(owner, session.id, Level.OWNER) as write:
        set_labels(write, label_ids=label_ids)
        write.publish_session_update()
    return write.session


def save_session(write: SessionWrite) -> None:
    """Store and publish changes made to the fields of `write.session`."""
    write.session.updated_at = timezone.now()
    write.session.save()
    write.publish_session_update()


def set_labels(write: SessionWrite, *, label_ids: Sequence[UUID]) -> None:
    session = write.session
    labels = Label.objects.filter(id__in=label_ids, account=session.account)
    if labels.count() != len(label_ids):
        raise InvalidFieldError("labelIds", "One of these labels no longer exists.")
    session.session_labels.all().delete()
    SessionLabel.objects.bulk_create(
        SessionLabel(session=session, label_id=label_id) for label_id in label_ids
    )
