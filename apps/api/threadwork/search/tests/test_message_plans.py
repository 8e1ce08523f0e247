from datetime import UTC, datetime, timedelta

import pytest
from django.db import connection
from django.db.models import Q

from testing.clients import capture_statements, create_client
from testing.factories import FileItemFactory, SessionFactory, TaskFactory
from threadwork.chat.models import Message
from threadwork.search import candidates, messages
from threadwork.search.candidates import Frequency
from threadwork.search.queries import SearchQuery
from threadwork.search.selectors import search_content

pytestmark = pytest.mark.django_db

START = datetime(2027, 3, 12, tzinfo=UTC)


@pytest.fixture(autouse=True)
def use_small_steps(monkeypatch):
    monkeypatch.setattr(messages, "RECENT_MESSAGE_COUNT", 4)
    monkeypatch.setattr(messages, "MAX_UNSORTED_MATCHES", 4)


def create_messages(bodies, interval=timedelta(days=10)):
    """Oldest first. Three messages share each `created_at`, so steps and pages split ties."""
    session = SessionFactory()
    return Message.objects.bulk_create(
        Message(
            session=session,
            author=session.owner,
            sequence=index + 1,
            body=body,
            created_at=START + interval * (index // 3),
        )
        for index, body in enumerate(bodies)
    )


def fetch_search_page(user, text, cursor=None):
    query = SearchQuery(text=text, kind="messages", limit=2, cursor=cursor)
    return search_content(user=user, query=query).messages


@pytest.mark.parametrize(
    "text", ["launch", "q3", "7", "预算", "🚀", "%_", "launch q3", '"a b"', 'launch "a b"']
)
@pytest.mark.parametrize(
    "match_indexes",
    [range(30), range(5), range(25, 30), range(0, 30, 7), [0, 29], []],
    ids=["all", "oldest", "newest", "sparse", "ends", "none"],
)
def test_pages_contain_every_match_once_in_order(text, match_indexes):
    rows = create_messages([text if index in match_indexes else "b a" for index in range(30)])
    expected = sorted(
        (rows[index] for index in match_indexes),
        key=lambda message: (message.created_at, message.id),
        reverse=True,
    )

    pages = [fetch_search_page(rows[0].author, text)]
    while pages[-1].next_cursor is not None:
        pages.append(fetch_search_page(rows[0].author, text, pages[-1].next_cursor))

    found_ids = [message.id for page in pages for message in page.results]
    assert found_ids == [message.id for message in expected]


@pytest.mark.parametrize("frequency", Frequency)
@pytest.mark.parametrize(
    "match_indexes",
    [range(30), range(5), range(0, 30, 7), [0, 1, 29], [0, 29], []],
    ids=["all", "oldest", "sparse", "one over the limit", "ends", "none"],
)
def test_frequency_estimate_does_not_change_the_page(frequency, match_indexes):
    rows = create_messages(["launch" if index in match_indexes else "b" for index in range(30)])
    expected = sorted(((rows[i].created_at, rows[i].id) for i in match_indexes), reverse=True)

    page = messages.search_messages(SearchQuery(text="launch", limit=2), Q(), frequency)

    assert [(row.created_at, row.id) for row in page.results] == expected[:2]
    assert (page.next_cursor is not None) == (len(expected) > 2)


def test_rare_term_reads_the_messages_with_one_statement():
    rows = create_messages(["venue"] + ["other"] * 400)

    with capture_statements() as statements:
        results = search_content(user=rows[0].author, query=SearchQuery(text="venue"))

    assert [row.id for row in results.messages.results] == [rows[0].id]
    assert sum("chat_message" in statement for statement in statements) == 1


def test_term_that_is_common_in_items_is_read_from_the_newest_weeks_without_a_sample(monkeypatch):
    monkeypatch.setattr(candidates, "COMMON_TERM_ITEM_COUNT", 2)
    rows = create_messages(["venue"] * 6 + ["other"] * 12, timedelta(hours=1))
    TaskFactory.create_batch(
        2, session=SessionFactory(owner=rows[0].author), title="Book the venue"
    )

    with capture_statements() as statements:
        results = search_content(user=rows[0].author, query=SearchQuery(text="venue", limit=2))

    assert len(results.messages.results) == 2
    assert not any("OVER ()" in statement for statement in statements)


def test_common_query_reads_only_the_recent_messages():
    rows = create_messages(["launch"] * 30)

    with capture_statements() as statements:
        fetch_search_page(rows[0].author, "launch")

    assert not any("LIKE" in statement for statement in statements)


@pytest.mark.parametrize("text", ["launch", "q3", "7", "预算", "🚀", "launch q3"])
def test_query_that_is_common_only_in_old_messages_uses_the_text_index(text):
    rows = create_messages([text] * 50 + ["other"] * 3000, timedelta(hours=1))
    with connection.cursor() as cursor:
        cursor.execute("SELECT gin_clean_pending_list('message_search')")
        cursor.execute("ANALYZE chat_message")

        with capture_statements() as statements:
            fetch_search_page(rows[0].author, text)

        # The planner settings of the search last until the test's transaction ends.
        statement = next(statement for statement in statements if "search_week" in statement)
        cursor.execute(f"EXPLAIN {statement}")
        assert "Bitmap Index Scan on message_search" in str(cursor.fetchall())


def test_phrase_of_short_words_reads_no_message_that_only_has_its_words():
    rows = create_messages(["launch toe bed"] * 200 + ["other"] * 3000)
    with connection.cursor() as cursor:
        cursor.execute("SELECT gin_clean_pending_list('message_search')")
        cursor.execute("ANALYZE chat_message")

        with capture_statements() as statements:
            fetch_search_page(rows[0].author, 'launch "to be"')

        statement = next(statement for statement in statements if "search_bigrams" in statement)
        cursor.execute(f"EXPLAIN (ANALYZE, COSTS off, TIMING off) {statement}")
        assert "Scan on message_search (actual rows=0 " in str(cursor.fetchall())


def test_index_scan_over_the_timeout_is_reported_on_the_query(monkeypatch):
    [message] = create_messages(["venue"])
    monkeypatch.setattr(messages, "INDEX_SCAN_TIMEOUT_MS", 50)

    def delay_index_scan(execute, statement, parameters, many, context):
        if "search_bigrams" in statement:
            execute("SELECT pg_sleep(5)", None, many, context)
        return execute(statement, parameters, many, context)

    with connection.execute_wrapper(delay_index_scan):
        response = create_client(message.author).get("/search", {"q": "q3"})

    assert (response.status_code, response.json()["code"]) == (422, "search_timeout")


def test_repeated_search_prepares_no_text_matching_statement():
    [message] = create_messages(["venue"])

    for _ in range(5):
        search_content(user=message.author, query=SearchQuery(text="venue"))

    with connection.cursor() as cursor:
        cursor.execute("SELECT statement FROM pg_prepared_statements")
        statements = [statement for (statement,) in cursor.fetchall()]
    assert any("session_access" in statement for statement in statements)
    assert not any('"search_text"::text LIKE' in statement for statement in statements)


def test_kind_without_the_term_is_not_read():
    task = TaskFactory(title="Book the venue")

    with capture_statements() as statements:
        results = search_content(user=task.session.owner, query=SearchQuery(text="venue"))

    assert [row.id for row in results.tasks.results] == [task.id]
    assert not any("events_event" in statement for statement in statements)


def test_kind_with_the_term_only_in_unreachable_sessions_is_not_read():
    TaskFactory(title="Book the venue")
    user = SessionFactory().owner

    with capture_statements() as statements:
        search_content(user=user, query=SearchQuery(text="venue"))

    assert not any("tasks_task" in statement for statement in statements)


def test_term_that_is_common_in_one_kind_is_found_in_another(monkeypatch):
    monkeypatch.setattr(candidates, "COMMON_TERM_ITEM_COUNT", 2)
    file = FileItemFactory(name="venue.pdf")
    TaskFactory.create_batch(2, title="Book the venue")

    results = search_content(user=file.session.owner, query=SearchQuery(text="venue"))

    assert [row.id for row in results.files.results] == [file.id]
