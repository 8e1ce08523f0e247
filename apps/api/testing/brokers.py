from dev.brokers import InProcessBroker
from threadwork.core.realtime import get_user_room


class RecordingBroker(InProcessBroker):
    def __init__(self):
        super().__init__()
        self.clear()

    def clear(self):
        self.emitted = []
        self.closed_rooms = []

    def emit(self, event, payload, rooms, skipped_socket_id=None):
        self.emitted.append((event, payload, rooms))
        super().emit(event, payload, rooms, skipped_socket_id)

    def close_rooms(self, rooms):
        self.closed_rooms += rooms
        super().close_rooms(rooms)

    def list_names(self, user):
        """The names of the events sent to `user`, in order."""
        return [name for name, _, rooms in self.emitted if get_user_room(user.id) in rooms]

    def list_payloads(self, user, event):
        room = get_user_room(user.id)
        return [payload for name, payload, rooms in self.emitted if name == event and room in rooms]
