import pytest

from threadwork.core import limits
from threadwork.events.models import Event
from threadwork.events.tests.helpers import MONDAYS, build_recurrence, build_times

TUESDAYS = ["03-02", "03-09", "03-16", "03-23", "03-30"]
EVERY_TUESDAY = build_recurrence("FREQ=WEEKLY;BYDAY=TU")
SCOPES = ["this", "following", "all"]


@pytest.mark.parametrize(
    ("scope", "expected"), [("this", "AABAA"), ("following", "AABBB"), ("all", "BBBBB")]
)
def test_edit_applies_to_its_scope(calendar, scope, expected):
    calendar.update_event(calendar.create_series(title="A"), scope, "03-15", title="B")

    assert calendar.list_values("title") == list(expected)


def test_moved_occurrence_is_listed_once(calendar):
    calendar.update_event(calendar.create_series(), "this", "03-15", **build_times("03-24"))

    assert calendar.list_days() == ["03-01", "03-08", "03-22", "03-24", "03-29"]


@pytest.mark.parametrize("scope", SCOPES)
def test_edit_publishes_the_series_with_a_higher_revision(calendar, events, scope):
    series = calendar.create_series()

    calendar.update_event(series, scope, "03-15", title="B")

    assert Event.objects.get(id=series["id"]).revision > series["revision"]
    assert "event:update" in events.list_names(calendar.session.owner)


@pytest.mark.parametrize(
    ("rule", "scope", "day", "new_day", "new_rule"),
    [
        ("FREQ=WEEKLY;COUNT=5", "this", "03-15", "03-16", None),
        ("FREQ=WEEKLY;COUNT=5", "following", "03-15", "03-16", None),
        ("FREQ=WEEKLY;COUNT=5", "following", "03-15", "03-22", None),
        ("FREQ=WEEKLY;COUNT=5", "all", "03-15", "03-16", None),
        ("FREQ=WEEKLY;BYDAY=MO;COUNT=5", "following", "03-15", "03-16", "BYDAY=TU;COUNT=5"),
        ("FREQ=DAILY;COUNT=5", "all", "03-03", "03-04", None),
        ("FREQ=DAILY;COUNT=5", "all", "03-01", "03-02", None),
        ("FREQ=DAILY;COUNT=5", "all", "03-01", "02-28", None),
    ],
)
def test_retried_move_changes_nothing(calendar, rule, scope, day, new_day, new_rule):
    series = calendar.create_series(rule)
    body = {**build_times(new_day, hour=11), "previous": build_times(day)}
    if new_rule:
        body["recurrence"] = build_recurrence(f"FREQ=WEEKLY;{new_rule}")
    first_response = calendar.update_event(series, scope, day, **body)
    expected_rows = calendar.list_march()

    assert calendar.update_event(series, scope, day, **body) == first_response
    assert calendar.list_march() == expected_rows


@pytest.mark.parametrize("rule", [None, "FREQ=WEEKLY;COUNT=4", "FREQ=WEEKLY;BYDAY=MO;COUNT=4"])
def test_split_keeps_the_total_count(calendar, rule):
    series = calendar.create_series("FREQ=WEEKLY;COUNT=4")
    fields = {"recurrence": build_recurrence(rule)} if rule else {}

    calendar.update_event(series, "following", "03-15", title="B", **fields)

    assert calendar.list_days() == MONDAYS[:4]


def test_new_count_in_a_split_counts_from_the_split(calendar):
    series = calendar.create_series("FREQ=WEEKLY;COUNT=9")

    calendar.update_event(
        series, "following", "03-15", recurrence=build_recurrence("FREQ=WEEKLY;COUNT=2")
    )

    assert calendar.list_days() == MONDAYS[:4]


def test_following_from_the_first_occurrence_does_not_split(calendar):
    series = calendar.create_series()

    assert calendar.update_event(series, "following", "03-01", title="B")["id"] == series["id"]


def test_new_time_for_all_is_a_wall_clock_time_on_both_sides_of_a_clock_change(calendar):
    recurrence = build_recurrence("FREQ=WEEKLY;COUNT=3", "America/New_York")
    series = calendar.create_event(recurrence=recurrence, **build_times("03-01", hour=14))

    calendar.update_event(series, "all", "03-15", **build_times("03-15", hour=15))

    assert calendar.list_starts() == ["03-01T16", "03-08T16", "03-15T15"]


def test_series_becomes_all_day_on_its_local_dates(calendar):
    recurrence = build_recurrence("FREQ=WEEKLY;BYDAY=MO", "America/Los_Angeles")
    series = calendar.create_event(recurrence=recurrence, **build_times("03-02", hour=3))

    calendar.update_event(
        series, "all", "03-15", allDay=True, startAt="2027-03-15T00:00Z", endAt="2027-03-16T00:00Z"
    )

    assert calendar.list_starts() == [f"{day}T00" for day in MONDAYS]


def test_move_to_a_day_that_the_rule_excludes_is_rejected(calendar):
    response = calendar.patch_event(
        calendar.create_series(), "all", "03-15", **build_times("03-16")
    )

    assert list(response.json()["fieldErrors"]) == ["recurrence"]


def test_new_rule_for_one_occurrence_is_rejected(calendar):
    series = calendar.create_series()

    response = calendar.patch_event(series, "this", "03-15", recurrence=EVERY_TUESDAY)

    assert list(response.json()["fieldErrors"]) == ["recurrence"]


@pytest.mark.parametrize("scope", ["this", "following"])
def test_partial_scope_requires_a_date(calendar, scope):
    response = calendar.patch_event(calendar.create_series(), scope, title="B")

    assert list(response.json()["fieldErrors"]) == ["occurrenceDate"]


def test_override_above_the_limit_is_rejected(calendar, monkeypatch):
    monkeypatch.setattr(limits, "EVENT_EXCEPTIONS", 1)
    series = calendar.create_series()
    calendar.update_event(series, "this", "03-08", title="B")

    assert (
        calendar.patch_event(series, "this", "03-15", title="B").json()["code"] == "limit_reached"
    )


@pytest.mark.parametrize("scope", SCOPES)
def test_stale_schedule_conflicts_with_the_times_of_the_occurrence(calendar, scope):
    series = calendar.create_series()
    calendar.update_event(series, **build_times("03-01", hour=10))

    response = calendar.patch_event(
        series, scope, "03-15", **build_times("03-15", hour=12), previous=build_times("03-15")
    )

    [conflict] = response.json()["conflicts"]
    assert conflict["stored"] == {**build_times("03-15", hour=10), "allDay": False}


def test_stale_location_conflicts_with_the_override(calendar):
    series = calendar.create_series(location="A")
    calendar.update_event(series, "this", "03-15", location="B")

    response = calendar.patch_event(
        series, "this", "03-15", location="C", previous={"location": "A"}
    )

    assert response.json()["conflicts"][0]["stored"] == {"location": "B"}


def test_override_inherits_only_the_fields_that_it_has_not_changed(calendar):
    series = calendar.create_series()
    calendar.update_event(series, "this", "03-15", title="Own")

    calendar.update_event(series, title="New", location="Room 2", **build_times("03-01", hour=11))

    override = calendar.get_occurrence(series, "03-15").json()
    expected = {"title": "Own", "location": "Room 2", **build_times("03-15", hour=11)}
    assert override.items() >= expected.items()


def test_edit_of_all_from_an_override_changes_the_override_too(calendar):
    override = calendar.update_event(calendar.create_series(), "this", "03-15", title="Own")

    calendar.update_event(override, "all", title="New")

    assert set(calendar.list_values("title")) == {"New"}


@pytest.mark.parametrize(
    ("scope", "expected_days"),
    [("all", [*TUESDAYS[:4]]), ("following", [MONDAYS[0], *TUESDAYS[1:4]])],
)
def test_edited_and_deleted_occurrences_move_with_the_series(calendar, scope, expected_days):
    series = calendar.create_series()
    calendar.update_event(series, "this", "03-22", title="Own")
    calendar.delete_event(series, "this", "03-29")

    calendar.update_event(series, scope, "03-08", recurrence=EVERY_TUESDAY, **build_times("03-09"))

    assert calendar.list_days() == expected_days
    assert calendar.list_values("title")[-1] == "Own"


def test_moved_occurrence_keeps_its_time_when_the_series_moves(calendar):
    series = calendar.create_series()
    calendar.update_event(series, "this", "03-15", **build_times("03-18"))

    calendar.update_event(series, recurrence=EVERY_TUESDAY, **build_times("03-02"))

    assert calendar.list_days() == ["03-02", "03-09", "03-18", "03-23", "03-30"]


def test_postponing_the_following_from_an_override_lists_it_once(calendar):
    override = calendar.update_event(calendar.create_series(), "this", "03-15", title="Own")

    calendar.update_event(override, "following", **build_times("03-22"))

    assert calendar.list_days() == ["03-01", "03-08", "03-22", "03-29"]


def test_override_whose_date_no_longer_occurs_becomes_a_single_event(calendar):
    series = calendar.create_series()
    override = calendar.update_event(series, "this", "03-22", notes="Typed text")

    calendar.update_event(series, recurrence=build_recurrence("FREQ=WEEKLY;COUNT=1"))

    event = calendar.client.get(f"/events/{override['id']}").json()
    assert (event["notes"], event["seriesId"]) == ("Typed text", None)


@pytest.mark.parametrize("is_edited", [False, True])
@pytest.mark.parametrize(("scope", "expected"), [("all", ["03-15"]), ("following", MONDAYS[:3])])
def test_removing_the_repeat_keeps_the_edited_occurrence(calendar, scope, expected, is_edited):
    series = calendar.create_series()
    if is_edited:
        calendar.update_event(series, "this", "03-15", title="Own")

    calendar.update_event(series, scope, "03-15", recurrence=None)

    assert calendar.list_days() == expected


@pytest.mark.parametrize("scope", ["following", "all"])
def test_retried_removal_of_the_repeat_from_an_override_returns_the_same_event(calendar, scope):
    override = calendar.update_event(calendar.create_series(), "this", "03-15", title="Own")
    changes = {"recurrence": None, "title": "Last", "previous": {"title": "Own"}}
    event = calendar.update_event(override, scope, **changes)

    assert calendar.update_event(override, scope, **changes) == event


def test_single_event_becomes_a_series(calendar):
    calendar.update_event(calendar.create_event(), recurrence=build_recurrence("FREQ=WEEKLY"))

    assert calendar.list_days() == MONDAYS


def test_activity_of_an_override_lists_its_changes(calendar):
    changes = {"location": "Room 2", "reminderMinutes": 5}
    override = calendar.update_event(calendar.create_series(), "this", "03-15", **changes)

    entries = calendar.client.get(f"/events/{override['id']}/activity").json()["results"]

    assert {entry["field"]: entry["after"] for entry in entries} == {
        "location": {"location": "Room 2"},
        "reminder": {"reminderMinutes": 5},
    }


def test_move_of_the_following_occurrences_is_in_the_activity_of_the_new_part(calendar):
    series = calendar.create_series()

    later_part = calendar.update_event(series, "following", "03-15", **build_times("03-15", 11))

    entries = calendar.client.get(f"/events/{later_part['id']}/activity").json()["results"]
    assert [(row["field"], row["actorId"]) for row in entries] == [
        ("schedule", str(calendar.session.owner_id))
    ]
