"""An account's labels, which any of its members manages."""

from uuid import UUID, uuid4

from django.db import transaction

from threadwork.accounts.models import User
from threadwork.accounts.selectors import get_membership
from threadwork.accounts.services import publish_account_update
from threadwork.core.errors import InvalidFieldError, NotFoundError
from threadwork.sessions.batches import lock_session_batch
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Label, Session
from threadwork.sessions.tombstones import create_tombstones, find_existing_by_id
from threadwork.sessions.writes import select_for_write


@transaction.atomic
def create_label(
    *, user: User, account_id: UUID, name: str, color: str, label_id: UUID | None = None
) -> Label:
    account = get_membership(user, account_id).account
    if existing := find_existing_by_id(Label, label_id, account_id=account.id):
        return existing
    label = Label(id=label_id or uuid4(), account=account, name=name, color=color)
    _require_unique_name(label)
    label.save()
    publish_account_update(account.id)
    return label


@transaction.atomic
def update_label(
    *, user: User, label_id: UUID, previous: Values | None = None, **fields: str
) -> Label:
    """`fields` holds `name`, `color` or both."""
    label = _lock_label(user, label_id)
    _publish_label_change(label)
    check_edit_conflicts(label, fields, previous)
    for field, value in fields.items():
        setattr(label, field, value)
    _require_unique_name(label)
    Label.objects.filter(id=label.id).update(**fields)
    return label


@transaction.atomic
def delete_label(*, user: User, label_id: UUID) -> None:
    label = _lock_label(user, label_id)
    _publish_label_change(label)
    create_tombstones([label.id])
    label.delete()


def _lock_label(user: User, label_id: UUID) -> Label:
    """Lock the label's sessions, then the label, in the order of every other write.

    FOR UPDATE blocks the foreign key check of a write that adds the label to another session. That
    write therefore commits after this one, or early enough for `_publish_label_change` to see it.
    """
    labels = Label.objects.filter(id=label_id, account__members__user=user)
    sessions = Session.objects.filter(session_labels__label__in=labels)
    list(select_for_write(sessions).values_list("id"))
    label = labels.select_for_update(of=["self"]).first()
    if label is None:
        raise NotFoundError()
    return label


def _require_unique_name(label: Label) -> None:
    others = Label.objects.filter(account_id=label.account_id).exclude(id=label.id)
    if others.filter(name__iexact=label.name).exists():
        message = "A label with this name already exists."
        raise InvalidFieldError("name", message, code="conflict")


def _publish_label_change(label: Label) -> None:
    """Sessions embed their labels, so each one that has `label` gets a new revision."""
    with lock_session_batch(Session.objects.filter(session_labels__label=label)) as batch:
        batch.publish_session_updates(batch.sessions)
    publish_account_update(label.account_id)
