"""The Socket.IO server and the events that clients send to it."""

import asyncio
import logging
from collections.abc import Awaitable, Callable
from functools import cache
from typing import Any
from uuid import UUID

import socketio
from knox.models import AuthToken
from rest_framework.exceptions import AuthenticationFailed

from threadwork.accounts.authentication import BearerAuthentication, find_revoked_digests
from threadwork.accounts.models import User
from threadwork.chat.sending import MessageDraft
from threadwork.core import limits
from threadwork.core.error_handling import convert_exception
from threadwork.core.errors import ApplicationError, MalformedRequestError, ServerError
from threadwork.core.realtime import (
    TOKEN_ROOM_PREFIX,
    get_broker,
    get_session_room,
    get_token_room,
    get_user_room,
)
from threadwork.core.serializers import Payload, serialize_output, validate_input
from threadwork.core.throttling import SocketRateLimit
from threadwork.realtime.commands import NAMESPACE, CloseRoomsCommand, apply_commands
from threadwork.realtime.database import call_with_database
from threadwork.realtime.handshakes import mark_unauthenticated, verify_handshake
from threadwork.realtime.send_queue import SendQueue
from threadwork.realtime.serializers import (
    OutgoingMessageSerializer,
    SessionRoomSerializer,
    TypingSerializer,
)
from threadwork.sessions.access import get_session, require_access, require_unarchived
from threadwork.sessions.models import Level

logger = logging.getLogger(__name__)

TOKEN_CHECK_INTERVAL_SECONDS = 10
# Per process. Sockets count against its connection limit, which one user must not exhaust.
MAX_SOCKETS_PER_USER = 100

Handler = Callable[[str, User, dict[str, Any]], Awaitable[Payload]]

server = socketio.AsyncServer(
    async_mode="asgi",
    # Polling would need sticky routing between workers.
    transports=["websocket"],
    # The handshake carries a token and no cookie, so a foreign origin gains nothing.
    cors_allowed_origins="*",
    max_http_buffer_size=limits.JSON_BODY_BYTES,
)

_send_queue = SendQueue()
_typing_rate_limit = SocketRateLimit("typing")


def _handle_event(event: str) -> Callable[[Handler], Handler]:
    """Register a handler that always acknowledges: with its result, or with `{error}`."""

    def register_handler(handler: Handler) -> Handler:
        async def acknowledge(socket_id: str, data: object = None, *_: object) -> Payload:
            if not isinstance(data, dict):
                return _create_error_ack(MalformedRequestError())
            try:
                user = (await server.get_session(socket_id))["user"]
                return await handler(socket_id, user, data)
            except Exception as exception:
                error = convert_exception(exception)
                if error is None:
                    logger.exception("Socket event %r failed", event)
                return _create_error_ack(error or ServerError())

        server.on(event, acknowledge)
        return handler

    return register_handler


def _create_error_ack(error: ApplicationError) -> Payload:
    return {"error": {"status": error.status, **error.to_payload()}}


async def _authenticate_handshake(auth: object) -> tuple[User, AuthToken]:
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    authenticate = BearerAuthentication().authenticate_credentials
    try:
        return await call_with_database(authenticate, token.encode(errors="replace"))
    except AuthenticationFailed:
        raise socketio.exceptions.ConnectionRefusedError("unauthorized") from None
    except Exception:
        # Clients sign out on "unauthorized" and retry on anything else.
        logger.exception("Socket handshake failed")
        raise socketio.exceptions.ConnectionRefusedError("unavailable") from None


async def handle_connect(socket_id: str, environ: dict[str, Any], auth: object = None) -> None:
    _start_background_tasks()
    with verify_handshake(environ):
        user, auth_token = await _authenticate_handshake(auth)
        user_room = get_user_room(user.id)
        if len(list(server.manager.get_participants(NAMESPACE, user_room))) >= MAX_SOCKETS_PER_USER:
            raise socketio.exceptions.ConnectionRefusedError("throttled")
    await server.save_session(socket_id, {"user": user})
    await server.enter_room(socket_id, user_room)
    await server.enter_room(socket_id, get_token_room(auth_token.digest))


async def handle_disconnect(socket_id: str, reason: str) -> None:
    # A disconnection ends the Socket.IO session, and leaves it to the client to close its socket.
    if environ := server.get_environ(socket_id):
        mark_unauthenticated(environ)


@cache
def _start_background_tasks() -> list[asyncio.Task[None]]:
    """The cache keeps the tasks, to which the event loop has only weak references."""
    return [
        asyncio.create_task(get_broker().deliver_events(server)),
        asyncio.create_task(_check_tokens_periodically()),
    ]


async def _check_tokens_periodically() -> None:
    """Disconnect the sockets whose token expired, or was revoked while Redis was down."""
    while True:
        await asyncio.sleep(TOKEN_CHECK_INTERVAL_SECONDS)
        digests = {
            room.removeprefix(TOKEN_ROOM_PREFIX)
            for room in server.manager.rooms.get(NAMESPACE, {})
            if room and room.startswith(TOKEN_ROOM_PREFIX)
        }
        if not digests:
            continue
        try:
            revoked_digests = await call_with_database(find_revoked_digests, digests)
            rooms = [get_token_room(digest) for digest in revoked_digests]
            await apply_commands(server, [CloseRoomsCommand(rooms)])
        except Exception:
            logger.exception("Socket token check failed")


server.on("connect", handle_connect)
server.on("disconnect", handle_disconnect)


@_handle_event("message:send")
async def handle_message_send(socket_id: str, user: User, data: dict[str, Any]) -> Payload:
    fields = validate_input(OutgoingMessageSerializer, data)
    session_id = fields.pop("session_id")
    return {"message": await _send_queue.send(session_id, MessageDraft(user=user, **fields))}


@_handle_event("session:join")
async def handle_session_join(socket_id: str, user: User, data: dict[str, Any]) -> Payload:
    session_id = validate_input(SessionRoomSerializer, data)["session_id"]
    room = get_session_room(session_id)
    await call_with_database(require_access, user, session_id)
    await server.enter_room(socket_id, room)
    # A revocation between the two lines above closed the room before this socket entered it.
    try:
        await call_with_database(require_access, user, session_id)
    except Exception:
        await server.leave_room(socket_id, room)
        raise
    return {}


@_handle_event("session:leave")
async def handle_session_leave(socket_id: str, user: User, data: dict[str, Any]) -> Payload:
    session_id = validate_input(SessionRoomSerializer, data)["session_id"]
    await server.leave_room(socket_id, get_session_room(session_id))
    return {}


@_handle_event("typing")
async def handle_typing(socket_id: str, user: User, data: dict[str, Any]) -> Payload:
    session_id = validate_input(SessionRoomSerializer, data)["session_id"]
    _typing_rate_limit.count_event(user.id)
    await call_with_database(_publish_typing, socket_id, user, session_id)
    return {}


def _publish_typing(socket_id: str, user: User, session_id: UUID) -> None:
    require_unarchived(get_session(user, session_id, Level.COMMENT))
    payload = serialize_output(TypingSerializer, {"session_id": session_id, "user_id": user.id})
    get_broker().emit("typing", payload, [get_session_room(session_id)], socket_id)
