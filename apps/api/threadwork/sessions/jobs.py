from datetime import timedelta

from django.db import transaction
from django.db.models import IntegerField, Max, QuerySet
from django.db.models.functions import Greatest
from django.utils import timezone

from threadwork.core import limits, pruning
from threadwork.core.expressions import IsAnyOf, ValueById
from threadwork.core.scheduling import run_every
from threadwork.sessions.models import AccessRequest, AccessRequestState, Session, Tombstone
from threadwork.sessions.writes import select_for_write


@run_every(timedelta(hours=6))
def delete_expired_tombstones() -> None:
    cutoff = timezone.now() - timedelta(days=limits.TOMBSTONE_DAYS)
    tombstones = Tombstone.objects.filter(created_at__lt=cutoff)
    while row_ids := list(tombstones.values_list("id", flat=True)[: pruning.BATCH_SIZE]):
        _delete_tombstones(tombstones.filter(IsAnyOf("id", row_ids)))


@run_every(timedelta(hours=6))
def delete_expired_access_requests() -> None:
    """Expiring only the requests for missing sessions would reveal which sessions exist."""
    cutoff = timezone.now() - timedelta(days=limits.ACCESS_REQUEST_DAYS)
    requests = AccessRequest.objects.filter(state=AccessRequestState.PENDING)
    pruning.delete_in_batches(requests.filter(created_at__lt=cutoff))


@transaction.atomic
def _delete_tombstones(tombstones: QuerySet[Tombstone]) -> None:
    """Also raises `Session.pruned_revision`, so that a client that missed one of them reloads."""
    synced_tombstones = tombstones.exclude(session=None)
    revisions = dict(synced_tombstones.values_list("session_id").annotate(Max("revision")))
    sessions = Session.with_trash.filter(IsAnyOf("id", revisions))
    list(select_for_write(sessions).values_list("id"))
    sessions.update(
        pruned_revision=Greatest("pruned_revision", ValueById("id", revisions, IntegerField()))
    )
    tombstones.delete()
