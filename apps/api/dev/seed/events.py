"""Calendar events."""

from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple

from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.events.services import create_event


class SeedEvent(NamedTuple):
    created_at: datetime
    creator: str
    title: str
    # Days from today.
    start_day: int
    # "09:00-10:00" in UTC, or None for an all-day event.
    hours: str | None = None
    day_count: int = 1
    notes: str = ""
    location: str = ""
    # An RRULE, in UTC.
    rule: str | None = None
    attendees: tuple[str, ...] = ()
    reminder_minutes: int | None = None


# fmt: off
EVENTS = {
    "launch": [
        SeedEvent(get_past_time(34, "10:10"), "ana", "Kickoff", -33, "10:00-11:30"),
        SeedEvent(get_past_time(27, "10:30"), "ben", "Beta week", -18, day_count=5),
        SeedEvent(get_past_time(20, "09:40"), "chen", "Pairing with support", -17, "13:00-15:00"),
        SeedEvent(get_past_time(20, "09:45"), "ana", "Weekly check-in", -6, "09:00-09:30",
                  rule="FREQ=WEEKLY"),
        SeedEvent(get_past_time(17, "11:55"), "dana", "Press briefing", -3, "15:00-15:45",
                  notes="Under embargo. Twenty minutes of demo, then questions."),
        SeedEvent(get_past_time(13, "15:30"), "ben", "Pricing workshop", 0, "10:00-11:30",
                  notes="Decide the annual discount."),
        SeedEvent(get_past_time(13, "15:35"), "chen", "Checkout demo", 0, "11:00-12:00",
                  location="meet.example.com/checkout", attendees=("ana", "chen")),
        SeedEvent(get_past_time(13, "15:40"), "ben", "Call with the Sydney reseller", 0,
                  "23:00-23:45", location="meet.example.com/reseller"),
        SeedEvent(get_past_time(10, "10:40"), "dana", "Tour recording", 1, "11:00-14:00",
                  location="Studio, 2nd floor", attendees=("ana", "dana")),
        SeedEvent(get_past_time(10, "10:45"), "ana", "Launch day", 8),
        SeedEvent(get_past_time(10, "10:50"), "ana", "Launch party", 8, "18:00-22:00",
                  notes="Top floor of the Canal House. Partners are welcome."),
        SeedEvent(get_past_time(6, "14:15"), "chen", "Code freeze", 2, day_count=3,
                  notes="Only fixes that block the launch."),
        SeedEvent(get_past_time(6, "14:20"), "ben", "Support training", 3, "09:30-11:00"),
        SeedEvent(get_past_time(4, "10:15"), "ana", "Stand-up", 5, "09:00-10:00"),
        SeedEvent(get_past_time(4, "10:20"), "ana", "Retrospective", 14, "15:00-16:00"),
        SeedEvent(get_past_time(2, "11:05"), "ben", "Partner call", 5, "14:30-16:00"),
        SeedEvent(get_recent_time(30), "dana", "Go / no-go review", 5, "14:00-15:00",
                  notes="Each lead gives a yes or a no: checkout, pricing, press and support. "
                        "Dial in at meet.example.com/launch",
                  location="12 Example Street, Lisbon", rule="FREQ=WEEKLY;INTERVAL=2;COUNT=4",
                  attendees=("ana", "ben", "dana"), reminder_minutes=15),
    ],
    "website": [
        SeedEvent(get_past_time(25, "14:50"), "dana", "Usability tests", -20, day_count=2),
        SeedEvent(get_past_time(9, "10:00"), "dana", "Design critique", 1, "10:00-11:00"),
        SeedEvent(get_past_time(5, "16:00"), "gael", "Photo shoot", 6, "08:30-12:30",
                  notes="Bring something plain to wear."),
    ],
}
# fmt: on


def list_steps(studio: Studio) -> list[Step]:
    return [
        Step(event.created_at, partial(_create_seed_event, studio, session_key, event))
        for session_key, events in EVENTS.items()
        for event in events
    ]


def _create_seed_event(studio: Studio, session_key: str, event: SeedEvent) -> None:
    if event.hours is None:
        start_at = get_past_time(-event.start_day, "00:00")
        end_at = start_at + timedelta(days=event.day_count)
    else:
        start_at, end_at = (get_past_time(-event.start_day, t) for t in event.hours.split("-"))
    create_event(
        user=studio.users[event.creator],
        session_id=studio.sessions[session_key].id,
        title=event.title,
        start_at=start_at,
        end_at=end_at,
        all_day=event.hours is None,
        notes=event.notes,
        location=event.location,
        recurrence={"rule": event.rule, "timeZone": "UTC"} if event.rule else None,
        attendee_ids=[studio.users[name].id for name in event.attendees],
        reminder_minutes=event.reminder_minutes,
    )
