import pytest

from testing import factories
from testing.factories import MessageFactory, SectionFactory, SessionFactory
from testing.responses import fetch_changes
from threadwork.chat.message_edits import delete_message, update_message
from threadwork.core import limits
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_session

pytestmark = pytest.mark.django_db


def test_reconnecting_client_gets_sends_edits_and_deletions_in_order():
    session = SessionFactory()
    edited, deleted, _unchanged = MessageFactory.create_batch(3, session=session)
    offline_revision = session.revision
    MessageFactory(session=session, body="m1")
    update_message(user=session.owner, message_id=edited.id, body="edited")
    delete_message(user=session.owner, message_id=deleted.id)
    MessageFactory(session=session, body="m2")

    changes = fetch_changes(session, offline_revision)

    assert [message["body"] for message in changes["messages"]] == ["m1", "edited", "", "m2"]
    assert (changes["revision"], changes["isComplete"]) == (offline_revision + 4, True)


def test_edit_also_returns_the_replies_that_quote_the_message():
    quoted = MessageFactory()
    reply = MessageFactory(session=quoted.session, reply_to=quoted)
    update_message(user=quoted.author, message_id=quoted.id, body="edited")

    _, changed_reply = fetch_changes(quoted.session, reply.revision)["messages"]

    assert changed_reply["replyTo"]["body"] == "edited"


@pytest.mark.parametrize(
    ("factory", "kind"),
    [
        (factories.TaskFactory, "tasks"),
        (factories.SectionFactory, "sections"),
        (factories.EventFactory, "events"),
        (factories.ChecklistFactory, "checklists"),
        (factories.FolderFactory, "folders"),
        (factories.FileItemFactory, "files"),
    ],
)
def test_changes_hold_this_sessions_items_of_each_kind(factory, kind):
    item, _foreign_item = factory.create_batch(2)

    assert [row["id"] for row in fetch_changes(item.session, 0)[kind]] == [str(item.id)]


def test_deleted_item_is_returned_as_a_deletion():
    section = SectionFactory()
    with lock_session(section.creator, section.session_id, Level.EDIT) as write:
        write.delete_item(section)

    [deletion] = fetch_changes(section.session, 1)["deletions"]

    assert (deletion["id"], deletion["kind"]) == (str(section.id), "section")


def test_too_many_changes_are_reported_as_incomplete(monkeypatch):
    monkeypatch.setattr(limits, "CHANGED_ITEMS", 2)
    session = SessionFactory()
    MessageFactory.create_batch(3, session=session)

    changes = fetch_changes(session, 0)

    assert (changes["isComplete"], changes["messages"]) == (False, [])


@pytest.mark.parametrize(("after_revision", "expected"), [(1, True), (2, False)])
def test_only_a_client_ahead_of_the_server_must_reload(after_revision, expected):
    assert fetch_changes(MessageFactory().session, after_revision)["isComplete"] is expected
