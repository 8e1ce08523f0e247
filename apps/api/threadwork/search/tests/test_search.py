from datetime import UTC, datetime

import pytest

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    ChecklistFactory,
    EventFactory,
    FileItemFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.search import candidates, selectors
from threadwork.sessions.models import Level
from threadwork.tasks.models import Task

pytestmark = pytest.mark.django_db

KINDS = ["sessions", "messages", "tasks", "files", "events", "checklists"]


def get_search_response(user, text, **parameters):
    return create_client(user).get("/search", {"q": text, **parameters})


def count_hits(user, text, **parameters):
    results = get_search_response(user, text, **parameters).json()
    return [len(results[kind]["results"]) for kind in KINDS]


def create_one_match_per_kind(text, **session_fields):
    session = SessionFactory(name=text, **session_fields)
    MessageFactory(session=session, body=text)
    TaskFactory(session=session, title=text)
    FileItemFactory(session=session, name=text)
    EventFactory(session=session, title=text)
    ChecklistFactory(session=session, title=text)
    return session


@pytest.mark.parametrize(
    ("text", "query"),
    [
        ("ÉCOLE", "ecole"),
        ("ÉCOLE", "école"),
        ("école", "E\u0301COLE"),
        ("Relaunch", "launch"),
        ("50% done", "50%"),
        ("Отчёт 100%.pdf", "отчет 100%"),
        ("Straße", "STRASSE"),
        ("下周讨论预算", "预算"),
        ("مَدْرَسَة", "مدرسة"),
        ("Ship it 🚀", "🚀"),
        ("Plan B", "b"),
        ("Press kit", "  press \n kit "),
        ("C:\\files", ":\\f"),
        ("The venue contract for Lisbon", "lisbon contract"),
        ("The venue contract for Lisbon", "tract lis"),
        ("The venue contract for Lisbon", '"venue contract"'),
        ("The venue contract for Lisbon", "“venue contract” lisbon"),
        ("Budget for Q3", "q3 budget"),
        ("下周讨论Q3预算", "预算 q3 下周"),
    ],
)
def test_query_matches_each_kind(text, query):
    session = create_one_match_per_kind(text)

    assert count_hits(session.owner, query) == [1, 1, 1, 1, 1, 1]


@pytest.mark.parametrize(
    ("text", "query"), [("500", "50%"), ("a-b", "a_b"), ("abc", "a.c"), ("école", "\u0301")]
)
def test_wildcards_and_bare_accents_match_nothing(text, query):
    session = create_one_match_per_kind(text)

    assert count_hits(session.owner, query) == [0, 0, 0, 0, 0, 0]


@pytest.mark.parametrize(
    "query", ["venue porto", '"contract venue"', "“contract venue”", "venue q3"]
)
def test_missing_word_or_reordered_phrase_matches_nothing(query):
    session = create_one_match_per_kind("The venue contract")

    assert count_hits(session.owner, query) == [0, 0, 0, 0, 0, 0]


def test_sessions_without_access_are_not_searched():
    create_one_match_per_kind("Launch")

    assert count_hits(SessionFactory().owner, "launch") == [0, 0, 0, 0, 0, 0]


def test_common_term_is_not_found_in_sessions_without_access(monkeypatch):
    monkeypatch.setattr(candidates, "COMMON_TERM_ITEM_COUNT", 2)
    create_one_match_per_kind("Launch")

    assert count_hits(SessionFactory().owner, "launch") == [0, 0, 0, 0, 0, 0]


def test_task_moved_to_a_session_without_access_during_the_search_is_not_found(monkeypatch):
    user = TaskFactory(title="Launch").session.owner
    private_session = SessionFactory()

    def find_candidates_and_move_task(*arguments):
        result = candidates.find_candidates(*arguments)
        Task.objects.update(session=private_session)
        return result

    monkeypatch.setattr(selectors, "find_candidates", find_candidates_and_move_task)

    assert get_search_response(user, "launch").json()["tasks"]["results"] == []


def test_session_filter_does_not_bypass_the_access_check():
    session = create_one_match_per_kind("Launch")

    assert count_hits(SessionFactory().owner, "launch", sessionId=session.id) == [0, 0, 0, 0, 0, 0]


def test_reader_searches_an_archived_session():
    session = create_one_match_per_kind("Launch", archived=True)

    assert count_hits(create_participant(session, Level.READ), "launch") == [1, 1, 1, 1, 1, 1]


def test_deleted_message_is_not_found():
    message = MessageFactory(body="Launch")
    create_client(message.author).delete(f"/messages/{message.id}")

    assert count_hits(message.author, "launch") == [0, 0, 0, 0, 0, 0]


def test_edited_message_is_found_by_its_new_text_only():
    message = MessageFactory(body="Launch")
    create_client(message.author).patch(f"/messages/{message.id}", {"body": "Budget"})

    assert [count_hits(message.author, text)[1] for text in ("launch", "budget")] == [0, 1]


@pytest.mark.parametrize(
    ("parameters", "expected_counts"),
    [
        ({"kind": "files"}, [0, 0, 0, 1, 0, 0]),
        ({"status": ["created", "wip"]}, [0, 0, 1, 0, 0, 0]),
        ({"status": "blocked"}, [0, 0, 0, 0, 0, 0]),
        ({"priority": "medium"}, [0, 0, 1, 0, 0, 0]),
        ({"priority": "critical"}, [0, 0, 0, 0, 0, 0]),
        ({"createdFrom": "2027-03-12T09:00:00Z"}, [1, 1, 1, 1, 1, 1]),
        ({"createdFrom": "2027-03-12T09:00:01Z"}, [0, 0, 0, 0, 0, 0]),
        ({"createdTo": "2027-03-12T09:00:01Z"}, [1, 1, 1, 1, 1, 1]),
        ({"createdTo": "2027-03-12T09:00:00Z"}, [0, 0, 0, 0, 0, 0]),
    ],
)
@pytest.mark.parametrize("text", ["launch", ""])
def test_filter_selects_hits(text, parameters, expected_counts, time_machine):
    time_machine.move_to(datetime(2027, 3, 12, 9, tzinfo=UTC), tick=False)
    session = create_one_match_per_kind("Launch")

    assert count_hits(session.owner, text, **parameters) == expected_counts


def test_session_filter_excludes_other_sessions():
    session = create_one_match_per_kind("Launch")
    create_one_match_per_kind("Launch", owner=session.owner)

    assert count_hits(session.owner, "launch", sessionId=session.id) == [1, 1, 1, 1, 1, 1]


def test_person_filter_selects_authors_assignees_attendees_creators_and_uploaders():
    session = create_one_match_per_kind("Launch")
    participant = create_participant(session)
    MessageFactory(session=session, body="Launch", author=participant)
    TaskFactory(session=session, title="Launch", assignee=participant)
    TaskFactory(session=session, title="Launch", creator=participant)
    FileItemFactory(session=session, name="Launch", uploader=participant)
    EventFactory(session=session, title="Launch", creator=participant)
    EventFactory(session=session, title="Launch", attendee_ids=[participant.id])
    ChecklistFactory(session=session, title="Launch", creator=participant)

    assert count_hits(session.owner, "launch", personId=participant.id) == [0, 1, 2, 1, 2, 1]


@pytest.mark.parametrize("kind", KINDS)
def test_each_group_pages_newest_first(kind):
    user = UserFactory()
    sessions = [create_one_match_per_kind("Launch", owner=user) for _ in range(2)]
    first_page = get_search_response(user, "launch", limit=1).json()[kind]

    second_page = get_search_response(
        user, "launch", kind=kind, cursor=first_page["nextCursor"]
    ).json()[kind]

    hits = first_page["results"] + second_page["results"]
    session_ids = [hit.get("sessionId", hit["id"]) for hit in hits]
    assert session_ids == [str(session.id) for session in reversed(sessions)]
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("text", "parameters", "field"),
    [
        (" ", {}, "q"),
        ("a" * 201, {}, "q"),
        ("a\x00", {}, "q"),
        ("a", {"cursor": "abc"}, "kind"),
        ("a", {"kind": "messages", "cursor": "abc"}, "cursor"),
    ],
)
def test_invalid_parameter_is_reported_on_its_field(text, parameters, field):
    response = get_search_response(SessionFactory().owner, text, **parameters)

    assert list(response.json()["fieldErrors"]) == [field]


def test_statement_count_does_not_grow_with_the_hits():
    session = create_one_match_per_kind("Launch")
    MessageFactory(session=session, body="Launch", reply_to=MessageFactory(session=session))
    small = get_search_response(session.owner, "launch")
    create_one_match_per_kind("Launch", owner=session.owner)
    MessageFactory(session=session, body="Launch", reply_to=MessageFactory(session=session))

    large = get_search_response(session.owner, "launch")

    assert [len(large.json()[kind]["results"]) for kind in KINDS] == [2, 4, 2, 2, 2, 2]
    assert_constant_statement_count(small.statements, large.statements)
