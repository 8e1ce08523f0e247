import json
import re
from datetime import date

import pytest

from testing import factories
from testing.assertions import assert_constant_statement_count
from testing.clients import capture_statements, create_client
from threadwork.sessions.models import Grant
from threadwork.transfers.exporting import content
from threadwork.transfers.tests.exports import (
    create_stored_file,
    export_csv,
    export_session,
    export_user,
)

pytestmark = pytest.mark.django_db

MARKUP = '<script>alert("x")</script>'
SECRET = "Confidential"

# kind: a function that creates a row with `text` and further fields
CREATE_ROW = {
    "message": lambda text, **fields: factories.MessageFactory(body=text, **fields),
    "task": lambda text, **fields: factories.TaskFactory(title=text, **fields),
    "event": lambda text, **fields: factories.EventFactory(title=text, **fields),
    "checklist": lambda text, **fields: factories.ChecklistFactory(title=text, **fields),
    "file": lambda text, **fields: create_stored_file(name=text, **fields),
}
for_each_kind = pytest.mark.parametrize("kind", CREATE_ROW)
for_each_archive = pytest.mark.parametrize(
    "export_archive",
    [export_session, lambda session: export_user(session.owner)],
    ids=["session", "user"],
)


@pytest.fixture
def session():
    return factories.SessionFactory(name="Launch")


@for_each_archive
@for_each_kind
def test_row_is_in_its_document_and_on_its_page(session, export_archive, kind):
    row = CREATE_ROW[kind]("Venue ☂", session=session)

    archive = export_archive(session)

    assert [payload["id"] for payload in archive.read_json(f"{kind}s")] == [str(row.id)]
    assert "Venue ☂" in archive.read_text(f"pages/{kind}s-1.html")


@for_each_archive
@for_each_kind
def test_deleted_row_is_nowhere_in_the_archive(session, export_archive, kind):
    row = CREATE_ROW[kind](SECRET, session=session)
    factories.MessageFactory(session=session, reply_to=row if kind == "message" else row.message)
    create_client(session.owner).delete(f"/{kind}s/{row.id}")

    assert SECRET not in export_archive(session).read_everything()


@for_each_archive
def test_content_of_a_trashed_folder_is_nowhere_in_the_archive(session, export_archive):
    folder = factories.FolderFactory(session=session, name=SECRET)
    child = factories.FolderFactory(session=session, parent=folder, name=SECRET)
    create_stored_file(session=session, folder=child, name=SECRET)
    create_client(session.owner).delete(f"/folders/{folder.id}")

    assert SECRET not in export_archive(session).read_everything()


@for_each_archive
def test_subtasks_of_a_trashed_task_are_nowhere_in_the_archive(session, export_archive):
    task, client = factories.TaskFactory(session=session), create_client(session.owner)
    client.patch(f"/tasks/{task.id}/subtasks", {"items": [{"text": SECRET}]})
    assert SECRET in export_archive(session).read_text("data/checklists.json")

    client.delete(f"/tasks/{task.id}")

    assert SECRET not in export_archive(session).read_everything()


@for_each_kind
def test_markup_stays_text_on_every_page(kind):
    session = factories.SessionFactory(name=MARKUP, description=MARKUP, owner__display_name=MARKUP)
    CREATE_ROW[kind](MARKUP, session=session)

    archive = export_session(session)

    pages = [archive.read_text(name) for name in archive.namelist() if name.endswith(".html")]
    assert all("&lt;script&gt;" in page and "<script" not in page for page in pages)


def test_archive_holds_the_csv(session):
    factories.TaskFactory(session=session)

    assert export_session(session).read("tasks.csv") == export_csv(session)


def test_long_chat_is_whole_and_in_order_across_linked_pages(session, monkeypatch):
    monkeypatch.setattr(content, "MESSAGE_BATCH_SIZE", 2)
    bodies = [message.body for message in factories.MessageFactory.create_batch(5, session=session)]

    archive = export_session(session)

    pages = [archive.read_text(f"pages/messages-{number}.html") for number in (1, 2, 3)]
    assert [message["body"] for message in archive.read_json("messages")] == bodies
    assert re.findall(r"Message \d+", "".join(pages)) == bodies
    assert ['rel="next"' in page for page in pages] == [True, True, False]


def test_index_links_to_every_page(session):
    for create_row in CREATE_ROW.values():
        create_row("Venue", session=session)

    archive = export_session(session)

    links = re.findall(r'href="(.*?)"', archive.read_text("index.html"))
    assert links == [name for name in archive.namelist() if name.startswith("pages/")]


def test_page_names_only_the_users_whom_a_message_mentions(session):
    ben = factories.create_participant(session, display_name="Ben")
    stranger = factories.UserFactory(display_name=SECRET)
    factories.MessageFactory(
        session=session, body=f"<@{ben.id}> <@{stranger.id}>", mentions=[ben.id]
    )

    assert "@Ben @someone" in export_session(session).read_text("pages/messages-1.html")


def test_people_include_an_author_who_has_left(session):
    author = factories.UserFactory(display_name="Cleo")
    factories.MessageFactory(session=session, author=author)

    people = export_session(session).read_json("people")

    assert {"id": str(author.id), "displayName": "Cleo"} in people


def test_series_lists_the_dates_that_it_skips(session):
    recurrence = {"rule": "FREQ=DAILY", "timeZone": "UTC"}
    factories.EventFactory(
        session=session, recurrence=recurrence, excluded_dates=[date(2027, 3, 13)]
    )

    assert export_session(session).read_json("events")[0]["excludedDates"] == ["2027-03-13"]


def test_files_with_one_name_keep_their_own_bytes_in_their_folder(session):
    folder = factories.FolderFactory(session=session, name="Q1/Q2")
    for stored_bytes in (b"first", b""):
        create_stored_file(stored_bytes, session=session, folder=folder, name="plan.pdf")

    archive = export_session(session)

    assert {file["path"]: archive.read(file["path"]) for file in archive.read_json("files")} == {
        "files/Q1_Q2/plan.pdf": b"first",
        "files/Q1_Q2/plan (2).pdf": b"",
    }


def test_chat_links_to_the_file(session):
    create_stored_file(session=session, name="a #1.pdf")

    page = export_session(session).read_text("pages/messages-1.html")

    assert 'href="../files/a%20%231.pdf"' in page


def test_file_without_stored_bytes_is_reported(session):
    file = factories.FileItemFactory(session=session)

    archive = export_session(session)

    assert json.loads(archive.read("manifest.json"))["missingFileIds"] == [str(file.id)]
    assert "1 file was missing" in archive.read_text("index.html")


@for_each_archive
def test_statement_count_does_not_grow_within_a_batch(export_archive):
    def capture_export(row_count):
        session = factories.SessionFactory()
        for create_row in list(CREATE_ROW.values()) * row_count:
            create_row("Venue", session=session)
        with capture_statements() as statements:
            export_archive(session)
        return statements

    assert_constant_statement_count(capture_export(1), capture_export(3))


def test_own_data_holds_the_profile_and_accounts(session):
    profile = export_user(session.owner).read_json("profile")

    assert profile["email"] == session.owner.email
    assert [account["id"] for account in profile["accounts"]] == [str(session.account_id)]


@for_each_kind
def test_own_data_omits_the_rows_of_others(session, kind):
    user = factories.create_participant(session)
    row = CREATE_ROW[kind](SECRET, session=session)
    parent = row if kind == "message" else row.message
    factories.MessageFactory(session=session, author=user, reply_to=parent)

    assert SECRET not in export_user(user).read_everything()


def test_own_data_omits_a_session_that_the_user_can_no_longer_read():
    session = factories.SessionFactory(name=SECRET)
    user = factories.create_participant(session)
    factories.TaskFactory(session=session, creator=user, title=SECRET)
    factories.MessageFactory(session=session, author=user, body=SECRET)
    Grant.objects.filter(user=user).delete()

    assert SECRET not in export_user(user).read_everything()


def test_own_files_are_in_a_directory_for_each_session(session):
    create_stored_file(b"plan", session=session, name="plan.pdf")

    assert export_user(session.owner).read("files/Launch/plan.pdf") == b"plan"
