"""Seeded sequences of edits, deletions and restores, in every scope."""

from datetime import datetime, timedelta
from random import Random

import pytest

from threadwork.events.tests.helpers import build_recurrence

RULES = [
    "FREQ=WEEKLY",
    "FREQ=WEEKLY;BYDAY=MO,WE",
    "FREQ=WEEKLY;BYDAY=TU,TH;COUNT=7",
    "FREQ=DAILY;INTERVAL=3;UNTIL=20270325",
    "FREQ=MONTHLY;BYDAY=2TU,4TU",
]
STEP_COUNT = 12


def choose_recurrence(random):
    return build_recurrence(random.choice(RULES), "America/New_York")


def choose_changes(random, row):
    start_at = datetime.fromisoformat(row["startAt"])
    start_at += timedelta(days=random.choice([-1, 0, 1, 7]), hours=random.choice([0, 1]))
    times = {"startAt": start_at, "endAt": start_at + timedelta(hours=1), "allDay": False}
    midnight = start_at.replace(hour=0)
    whole_day = {"startAt": midnight, "endAt": midnight + timedelta(days=1), "allDay": True}
    repeat = {"recurrence": choose_recurrence(random)}
    title = {"title": f"Title {random.randrange(1000)}"}
    return random.choice(
        [title, title, times, times, whole_day, repeat, times | repeat, {"recurrence": None}]
    )


def list_contents(calendar):
    return sorted((row["startAt"], row["endAt"], row["title"]) for row in calendar.list_march())


@pytest.mark.parametrize("seed", range(4))
def test_edits_and_undone_deletions_neither_duplicate_nor_lose_an_occurrence(calendar, seed):
    random = Random(seed)
    calendar.create_event(recurrence=choose_recurrence(random))

    for _ in range(STEP_COUNT):
        rows = calendar.list_march() or [calendar.create_event()]
        row, scope = random.choice(rows), random.choice(["this", "this", "following", "all"])
        day = row["occurrenceDate"] and row["occurrenceDate"][5:]
        contents = list_contents(calendar)
        calendar.restore_event(calendar.delete_event(row, scope, day))
        assert list_contents(calendar) == contents

        response = calendar.patch_event(row, scope, day, **choose_changes(random, row))
        assert response.status_code == 200 or "recurrence" in response.json()["fieldErrors"]
        keys = [
            (row["seriesId"] or row["id"], row["occurrenceDate"]) for row in calendar.list_march()
        ]
        assert len(keys) == len(set(keys))
