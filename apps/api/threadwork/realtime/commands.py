"""What a broker carries to each worker, and how the worker applies it to its own sockets."""

import logging
from collections.abc import Iterable

import engineio
import socketio
from msgspec import Struct

from threadwork.core.realtime import TOKEN_ROOM_PREFIX
from threadwork.core.serializers import Payload

logger = logging.getLogger(__name__)

NAMESPACE = "/"


class EmitCommand(Struct, tag=True):
    # An encoded Socket.IO packet.
    packet: str
    rooms: list[str]
    skipped_socket_id: str | None


class CloseRoomsCommand(Struct, tag=True):
    """Closing a token's room also disconnects its members."""

    rooms: list[str]


Command = EmitCommand | CloseRoomsCommand


def encode_event(event: str, payload: Payload) -> str:
    packet = socketio.packet.Packet(socketio.packet.EVENT, [event, payload], binary=False)
    return str(packet.encode())


async def apply_commands(server: socketio.AsyncServer, commands: Iterable[Command]) -> None:
    """A failed command is logged, and does not affect the others."""
    for command in commands:
        try:
            if isinstance(command, EmitCommand):
                await _queue_packet(server, command)
            else:
                await _close_rooms(server, command.rooms)
        except Exception:
            logger.exception("%s failed", type(command).__name__)


async def _queue_packet(server: socketio.AsyncServer, command: EmitCommand) -> None:
    """`server.emit` starts and awaits a task for each socket.

    This never suspends, so the events of one commit are all queued before a socket's writer runs,
    and share one system call.
    """
    packet = engineio.packet.Packet(engineio.packet.MESSAGE, command.packet)
    for socket_id, connection_id in server.manager.get_participants(NAMESPACE, command.rooms):
        if socket_id != command.skipped_socket_id:
            await server.eio.send_packet(connection_id, packet)


async def _close_rooms(server: socketio.AsyncServer, rooms: list[str]) -> None:
    for room in rooms:
        if room.startswith(TOKEN_ROOM_PREFIX):
            for socket_id, _ in list(server.manager.get_participants(NAMESPACE, room)):
                await server.disconnect(socket_id)
        await server.close_room(room)
