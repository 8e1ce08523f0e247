from unittest.mock import patch
from uuid import uuid4

import pytest

from testing.clients import ApiClient, create_token
from testing.factories import MessageFactory, SessionFactory, UserFactory, create_participant
from testing.live_server import HandshakeRejectedError
from threadwork.realtime import sockets
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_session


def build_message(session):
    return {"id": str(uuid4()), "sessionId": str(session.id), "body": "Hello", "mentions": []}


def test_handshake_with_a_bad_token_is_unauthorized(connect_socket):
    with pytest.raises(HandshakeRejectedError, match="unauthorized"):
        connect_socket("unknown")


def test_handshake_during_a_server_fault_is_not_unauthorized(connect_socket):
    token = create_token(UserFactory())

    with (
        patch("threadwork.accounts.authentication.hash_token", side_effect=OSError),
        pytest.raises(HandshakeRejectedError, match="unavailable"),
    ):
        connect_socket(token)


def test_handshake_over_the_users_socket_limit_is_throttled(connect_socket, monkeypatch):
    monkeypatch.setattr(sockets, "MAX_SOCKETS_PER_USER", 1)
    user = UserFactory()
    connect_socket(create_token(user))

    with pytest.raises(HandshakeRejectedError, match="throttled"):
        connect_socket(create_token(user))


def test_another_users_sockets_do_not_count_against_the_limit(connect_socket, monkeypatch):
    monkeypatch.setattr(sockets, "MAX_SOCKETS_PER_USER", 1)
    session = SessionFactory()
    connect_socket(create_token(UserFactory()))

    socket = connect_socket(create_token(session.owner))

    assert socket.call("session:join", {"sessionId": str(session.id)}) == {}


def test_sent_message_is_acknowledged_and_delivered(connect_socket):
    session = SessionFactory()
    sender = connect_socket(create_token(session.owner))
    reader = connect_socket(create_token(create_participant(session, Level.READ)))

    ack = sender.call("message:send", build_message(session))

    assert reader.read_event() == ("message:new", ack["message"])


def test_duplicate_send_on_a_new_connection_returns_the_same_message(connect_socket):
    session = SessionFactory()
    token, message = create_token(session.owner), build_message(session)

    first_ack = connect_socket(token).call("message:send", message)
    second_ack = connect_socket(token).call("message:send", message)

    assert second_ack == first_ack


@pytest.mark.parametrize("payload", [None, ("two", "arguments"), {"sessionId": "\x00"}])
def test_malformed_payload_is_acknowledged_with_an_error(connect_socket, payload):
    socket = connect_socket(create_token(UserFactory()))

    assert socket.call("message:send", payload)["error"]["status"] == 422


def test_server_fault_is_acknowledged_with_an_error(connect_socket):
    session = SessionFactory()
    socket = connect_socket(create_token(session.owner))

    with patch("threadwork.realtime.send_queue.send_messages", side_effect=OSError):
        ack = socket.call("message:send", build_message(session))

    assert ack["error"]["status"] == 500


@pytest.mark.parametrize("event", ["message:send", "session:join", "typing"])
def test_user_without_access_gets_not_found(connect_socket, event):
    socket = connect_socket(create_token(UserFactory()))

    assert socket.call(event, build_message(SessionFactory()))["error"]["code"] == "not_found"


def test_typing_reaches_the_session_room(connect_socket):
    session = SessionFactory()
    room = {"sessionId": str(session.id)}
    viewer = connect_socket(create_token(create_participant(session)))
    viewer.call("session:join", room)

    connect_socket(create_token(session.owner)).call("typing", room)

    assert viewer.read_event() == ("typing", {**room, "userId": str(session.owner_id)})


def test_typing_skips_the_socket_that_sent_it(connect_socket):
    session = SessionFactory()
    room = {"sessionId": str(session.id)}
    socket = connect_socket(create_token(session.owner))
    socket.call("session:join", room)

    socket.call("typing", room)
    socket.call("message:send", build_message(session))

    assert socket.read_event()[0] == "message:new"


def test_failed_command_does_not_stop_later_events(connect_socket, events):
    session = SessionFactory()
    socket = connect_socket(create_token(session.owner))

    with patch.object(sockets.server, "close_room", side_effect=OSError):
        events.close_rooms(["session:1"])
        socket.call("message:send", build_message(session))

    assert socket.read_event()[0] == "message:new"


def test_no_event_of_a_session_arrives_after_access_is_lost(connect_socket):
    session = SessionFactory()
    user = create_participant(session)
    room = {"sessionId": str(session.id)}
    viewer, owner = connect_socket(create_token(user)), connect_socket(create_token(session.owner))
    viewer.call("session:join", room)
    with lock_session(session.owner, session.id, Level.OWNER) as write:
        session.grants.all().delete()
        write.refresh_access()
    viewer.wait_for_event("session:delete")

    owner.call("typing", room)
    owner.call("message:send", build_message(session))
    MessageFactory(session__owner=user, body="In another session")

    assert viewer.read_event()[1]["body"] == "In another session"


def test_sign_out_disconnects_only_that_tokens_sockets(connect_socket):
    session = SessionFactory()
    token = create_token(session.owner)
    phone, tablet = connect_socket(token), connect_socket(create_token(session.owner))

    ApiClient(token).post("/auth/signout")

    assert phone.read_event() == ("disconnect", "server disconnect")
    assert "message" in tablet.call("message:send", build_message(session))
