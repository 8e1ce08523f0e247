import pytest

from threadwork.chat.models import Message
from threadwork.events.models import Event
from threadwork.events.tests.helpers import MONDAYS, build_recurrence, build_times

SCOPES = ["this", "following", "all"]


@pytest.mark.parametrize(
    ("scope", "expected_days"),
    [("this", ["03-01", "03-08", "03-22", "03-29"]), ("following", MONDAYS[:2]), ("all", [])],
)
def test_deletion_applies_to_its_scope_including_overrides(calendar, scope, expected_days):
    series = calendar.create_series()
    calendar.update_event(series, "this", "03-22", title="Own")

    calendar.delete_event(series, scope, "03-15")

    assert calendar.list_days() == expected_days


@pytest.mark.parametrize("day", ["03-15", "03-22"])
@pytest.mark.parametrize("scope", SCOPES)
def test_restore_returns_every_deleted_occurrence(calendar, scope, day):
    series = calendar.create_series("FREQ=WEEKLY;COUNT=5")
    calendar.update_event(series, "this", "03-22", title="Own")
    calendar.delete_event(series, "this", "03-29")
    expected = (calendar.list_days(), calendar.list_values("title"))

    calendar.restore_event(calendar.delete_event(series, scope, day))

    assert (calendar.list_days(), calendar.list_values("title")) == expected


@pytest.mark.parametrize("scope", SCOPES)
def test_retried_restore_succeeds(calendar, scope):
    deletion = calendar.delete_event(calendar.create_series(), scope, "03-15")
    calendar.restore_event(deletion)

    calendar.restore_event(deletion)

    assert calendar.list_days() == MONDAYS


@pytest.mark.parametrize("scope", SCOPES)
def test_retried_deletion_deletes_nothing_more(calendar, scope):
    series = calendar.create_series()
    calendar.delete_event(series, scope, "03-15")
    expected_days = calendar.list_days()

    url = f"/events/{series['id']}?scope={scope}&occurrenceDate=2027-03-15"

    assert (calendar.client.delete(url).status_code, calendar.list_days()) == (404, expected_days)


def test_restore_of_the_following_rejoins_the_series(calendar):
    series = calendar.create_series("FREQ=WEEKLY;COUNT=5")
    calendar.restore_event(calendar.delete_event(series, "following", "03-15"))

    updated = calendar.update_event(series, title="New")

    assert updated["recurrence"] == series["recurrence"]
    assert calendar.list_values("title") == ["New"] * 5


def test_restore_of_the_following_stays_separate_from_a_series_that_changed(calendar):
    series = calendar.create_series(title="A")
    deletion = calendar.delete_event(series, "following", "03-15")
    calendar.update_event(series, title="B")

    calendar.restore_event(deletion)

    assert calendar.list_values("title") == list("BBAAA")


def test_restored_occurrence_has_moved_with_its_series(calendar):
    series = calendar.create_series("FREQ=WEEKLY;COUNT=2")
    deletion = calendar.delete_event(series, "this", "03-08")
    calendar.update_event(series, **build_times("03-02", hour=11))

    calendar.restore_event(deletion)

    assert calendar.list_starts() == ["03-02T11", "03-09T11"]


def test_occurrence_of_a_deleted_series_is_restored_as_a_single_event(calendar):
    series = calendar.create_series()
    deletion = calendar.delete_event(series, "this", "03-15")
    calendar.delete_event(series)

    calendar.restore_event(deletion)

    assert calendar.list_values("seriesId") == [None]


@pytest.mark.parametrize(("scope", "row_count"), [("this", 2), ("following", 1), ("all", 0)])
def test_erased_occurrences_stay_deleted(calendar, scope, row_count):
    series = calendar.create_series()
    calendar.update_event(series, "this", "03-22", title="Own")
    deletion = calendar.delete_event(series, scope, "03-15")

    calendar.client.delete(f"/trash/{deletion['id']}")

    assert "03-15" not in calendar.list_days()
    assert Event.with_trash.count() == row_count


@pytest.mark.parametrize(
    ("scope", "has_card"), [("this", True), ("following", True), ("all", False)]
)
def test_card_is_blanked_only_with_the_whole_series(calendar, scope, has_card):
    series = calendar.create_series()

    calendar.delete_event(series, scope, "03-15")

    assert bool(Message.objects.get(id=series["messageId"]).ref_id) == has_card


@pytest.mark.parametrize("scope", ["this", "following"])
def test_deleting_the_last_remaining_occurrence_deletes_the_series(calendar, scope):
    series = calendar.create_series("FREQ=WEEKLY;COUNT=2")
    calendar.delete_event(series, "this", "03-01")

    assert calendar.delete_event(series, scope, "03-08")["id"] == series["id"]


def test_deleting_a_date_of_a_former_series_keeps_the_single_event(calendar):
    series = calendar.create_event(recurrence=build_recurrence("FREQ=WEEKLY"))
    calendar.update_event(series, recurrence=None)

    response = calendar.client.delete(f"/events/{series['id']}?occurrenceDate=2027-03-15")

    assert (response.status_code, calendar.list_days()) == (404, ["03-01"])


def test_trash_names_the_deleted_dates(calendar):
    series = calendar.create_series()
    calendar.delete_event(series, "this", "03-08")
    calendar.delete_event(series, "following", "03-22")

    titles = {entry["title"] for entry in calendar.client.get("/trash").json()["results"]}

    assert titles == {"Stand-up (8 Mar 2027)", "Stand-up (from 22 Mar 2027)"}
