from datetime import timedelta

from django.utils import timezone

from threadwork.chat.models import Cancellation
from threadwork.core.pruning import delete_in_batches
from threadwork.core.scheduling import run_every

# Far longer than a request can stay in flight.
CANCELLATION_RETENTION = timedelta(days=7)


@run_every(timedelta(hours=1))
def delete_expired_cancellations() -> None:
    cutoff = timezone.now() - CANCELLATION_RETENTION
    delete_in_batches(Cancellation.objects.filter(created_at__lt=cutoff))
