import pytest

from testing.clients import create_client
from testing.factories import (
    EventFactory,
    FileItemFactory,
    FolderFactory,
    LabelFactory,
    MessageFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.chat.models import Message
from threadwork.files.models import FileItem, Folder
from threadwork.sessions.models import Session
from threadwork.tasks.models import Section

pytestmark = pytest.mark.django_db


def patch_session(session, **body):
    return create_client(session.owner).patch(f"/sessions/{session.id}", body)


def delete_session(session):
    return create_client(session.owner).delete(f"/sessions/{session.id}")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("name", "Q4"),
        ("description", "Pricing"),
        ("status", "on_hold"),
        ("type", "chat"),
        ("archived", True),
    ],
)
def test_changed_field_is_saved(field, value):
    session = patch_session(SessionFactory(), **{field: value}).json()

    assert session[field] == value


@pytest.mark.parametrize(
    ("body", "expected_text"),
    [
        ({"name": "Q4"}, "renamed this session to “Q4”"),
        ({"description": "Pricing"}, "updated the description"),
        ({"status": "on_hold"}, "put this session on hold"),
        ({"type": "chat"}, "converted this to a Chat session"),
        ({"archived": True}, "archived this session"),
    ],
)
def test_change_posts_a_system_message(body, expected_text):
    message = patch_session(SessionFactory(), **body).json()["lastMessage"]

    assert (message["kind"], message["body"]) == ("system", expected_text)


def test_unchanged_values_publish_no_event(events):
    session = SessionFactory()

    patch_session(session, name=session.name, status="active", labelIds=[], archived=False)

    assert events.list_names(session.owner) == []


def test_labels_are_replaced():
    session = SessionFactory()
    old_label, new_label = LabelFactory.create_batch(2, account=session.account)
    session.session_labels.create(label=old_label)

    response = patch_session(session, labelIds=[new_label.id])

    assert [label["name"] for label in response.json()["labels"]] == [new_label.name]


def test_status_change_notifies_every_participant_except_the_owner():
    session = SessionFactory()
    user = create_participant(session)

    patch_session(session, status="done")

    assert list(user.notifications.values_list("kind", "outcome")) == [("status_changed", "done")]
    assert session.owner.notifications.count() == 0


@pytest.mark.parametrize("method", ["patch", "delete"])
def test_editor_cannot_change_or_delete_the_session(method):
    session = SessionFactory()
    client = create_client(create_participant(session))

    response = getattr(client, method)(f"/sessions/{session.id}", {"name": "Q4"})

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("body", "expected_status"),
    [
        ({"name": "Q4"}, 403),
        ({"status": "done"}, 403),
        ({"type": "chat"}, 403),
        ({"labelIds": []}, 403),
        ({"archived": False}, 200),
    ],
)
def test_archived_session_only_accepts_unarchiving(body, expected_status):
    assert patch_session(SessionFactory(archived=True), **body).status_code == expected_status


@pytest.mark.parametrize(
    ("factory", "expected_text"), [(TaskFactory, "1 task"), (EventFactory, "1 event")]
)
def test_conversion_to_chat_is_blocked_by_tasks_and_events(factory, expected_text):
    response = patch_session(factory().session, type="chat")

    assert expected_text in response.json()["fieldErrors"]["type"][0]


def test_rejected_conversion_saves_no_other_field():
    session = TaskFactory(session__name="Q3").session

    patch_session(session, name="Q4", type="chat")

    assert Session.objects.get().name == "Q3"


def test_conversion_to_chat_deletes_sections_and_folders():
    session = SessionFactory()
    SectionFactory(session=session)
    FolderFactory(session=session, parent=FolderFactory(session=session))

    patch_session(session, type="chat")

    assert (Section.objects.count(), Folder.objects.count()) == (0, 0)


def test_conversion_to_chat_gives_every_file_a_message():
    session = SessionFactory()
    folder = FolderFactory(session=session)
    file, _ = FileItemFactory.create_batch(2, session=session, folder=folder)
    create_client(session.owner).delete(f"/messages/{file.message_id}")

    patch_session(session, type="chat")

    assert FileItem.objects.filter(folder=None, message__deleted=False).count() == 2


def test_conversion_to_full_keeps_the_messages():
    message = MessageFactory(session__type="chat")

    response = patch_session(message.session, type="full")

    assert response.json()["type"] == "full"
    assert Message.objects.filter(id=message.id, deleted=False).exists()


def test_deleting_an_archived_session_publishes_session_delete(events):
    session = SessionFactory(archived=True)
    user = create_participant(session)

    delete_session(session)

    assert events.list_payloads(user, "session:delete") == [
        {"sessionId": str(session.id), "reason": "deleted"}
    ]
