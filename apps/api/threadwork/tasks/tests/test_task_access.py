import pytest

from testing.clients import create_client
from testing.factories import (
    SectionFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db

WRITE_REQUESTS = [
    ("post", "/sessions/{session_id}/tasks", {"title": "A"}),
    ("patch", "/tasks/{task_id}", {"title": "A"}),
    ("delete", "/tasks/{task_id}", None),
    ("post", "/sessions/{session_id}/sections", {"name": "A"}),
    ("patch", "/sections/{section_id}", {"name": "A"}),
    ("delete", "/sections/{section_id}", None),
]
APPROVAL_REQUEST = ("post", "/tasks/{task_id}/approval", {"approval": "approved"})
READ_REQUESTS = [
    ("get", "/sessions/{session_id}/tasks", None),
    ("get", "/tasks/{task_id}", None),
    ("get", "/sessions/{session_id}/sections", None),
    ("get", "/sections/{section_id}", None),
]


def send_request(user, session, request_template):
    method, path, body = request_template
    task, section = TaskFactory(session=session), SectionFactory(session=session)
    url = path.format(session_id=session.id, task_id=task.id, section_id=section.id)
    return getattr(create_client(user), method)(url, body)


@pytest.mark.parametrize("request_template", READ_REQUESTS)
def test_reader_can_read(request_template):
    session = SessionFactory()
    reader = create_participant(session, Level.READ)

    assert send_request(reader, session, request_template).status_code == 200


@pytest.mark.parametrize("request_template", WRITE_REQUESTS)
def test_commenter_cannot_write(request_template):
    session = SessionFactory()
    commenter = create_participant(session, Level.COMMENT)

    assert send_request(commenter, session, request_template).status_code == 403


@pytest.mark.parametrize("request_template", [*READ_REQUESTS, *WRITE_REQUESTS, APPROVAL_REQUEST])
def test_route_is_not_found_without_access(request_template):
    assert send_request(UserFactory(), SessionFactory(), request_template).status_code == 404


@pytest.mark.parametrize("request_template", [*WRITE_REQUESTS, APPROVAL_REQUEST])
def test_archived_session_rejects_writes(request_template):
    session = SessionFactory(archived=True)

    assert send_request(session.owner, session, request_template).json()["code"] == "archived"
