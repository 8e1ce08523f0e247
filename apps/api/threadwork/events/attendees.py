"""Keeps each event's attendees within the users who have access to its session."""

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, IntegerField, OuterRef

from threadwork.events.models import Event
from threadwork.sessions.batches import SessionBatch
from threadwork.sessions.models import SessionAccess
from threadwork.sessions.writes import SessionWrite


def drop_attendees(write: SessionWrite | SessionBatch) -> None:
    """Call after users lost access. A trashed event drops them when it is restored."""
    position = Func(
        OuterRef("attendee_ids"), "user", function="array_position", output_field=IntegerField()
    )
    remaining_ids = ArraySubquery(
        SessionAccess.objects.filter(session=OuterRef("session"))
        .alias(position=position)
        .filter(position__isnull=False)
        .order_by("position")
        .values("user")
    )
    events = Event.objects.filter(attendee_ids__len__gt=0)
    write.update_items(
        events.exclude(attendee_ids__contained_by=remaining_ids), attendee_ids=remaining_ids
    )
