"""The parts of openapi.yaml that no single view declares: errors, limits and socket events."""

from typing import Any

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.utils import Direction
from rest_framework.generics import GenericAPIView
from rest_framework.serializers import Serializer

from threadwork.accounts.serializers import AccountUpdateSerializer, UserSerializer
from threadwork.chat.serializers import MessageSerializer, SessionReadSerializer
from threadwork.core import limits
from threadwork.core.serializers import ErrorSerializer, to_camel_case
from threadwork.notifications.serializers import (
    FeedEntrySerializer,
    NotificationRenewalSerializer,
    NotificationUpdateSerializer,
    SessionPreferencesSerializer,
)
from threadwork.realtime.serializers import (
    MessageAckSerializer,
    OutgoingMessageSerializer,
    SessionRoomSerializer,
    TypingSerializer,
)
from threadwork.sessions.items import list_item_types
from threadwork.sessions.models import ItemKind
from threadwork.sessions.serializers import (
    DeletionSerializer,
    SessionDeleteSerializer,
    SessionUpdateSerializer,
)
from threadwork.sharing.serializers import AccessRequestUpdateSerializer
from threadwork.tasks.serializers import TaskDeleteEventSerializer, TaskUpdateEventSerializer
from threadwork.trash.serializers import TrashUpdateSerializer

SerializerClass = type[Serializer[Any]]

SERVER_EVENTS: dict[str, SerializerClass] = {
    "message:new": MessageSerializer,
    **{f"{item_type.kind}:update": item_type.serializer for item_type in list_item_types()},
    # A deleted message stays as a placeholder, so its deletion is a `message:update`.
    **{f"{kind}:delete": DeletionSerializer for kind in ItemKind if kind != ItemKind.MESSAGE},
    "task:update": TaskUpdateEventSerializer,
    "task:delete": TaskDeleteEventSerializer,
    "session:update": SessionUpdateSerializer,
    "session:delete": SessionDeleteSerializer,
    "session:read": SessionReadSerializer,
    "session:preferences": SessionPreferencesSerializer,
    "notification:new": FeedEntrySerializer,
    "notification:update": NotificationUpdateSerializer,
    "notification:renew": NotificationRenewalSerializer,
    "account:update": AccountUpdateSerializer,
    "access-request:update": AccessRequestUpdateSerializer,
    "user:update": UserSerializer,
    "trash:update": TrashUpdateSerializer,
    "typing": TypingSerializer,
}
CLIENT_EVENTS: dict[str, SerializerClass] = {
    "message:send": OutgoingMessageSerializer,
    "session:join": SessionRoomSerializer,
    "session:leave": SessionRoomSerializer,
    "typing": SessionRoomSerializer,
}


def add_shared_definitions(
    result: dict[str, Any], generator: SchemaGenerator, **_: Any
) -> dict[str, Any]:
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.view = GenericAPIView(request=None, format_kwarg=None)
    inspector.method = "GET"

    def get_reference(serializer: SerializerClass, direction: Direction = "response") -> Any:
        return inspector.resolve_serializer(serializer(), direction).ref

    error_response = {
        "description": "A client error: 401, 403, 404, 408, 409, 413, 422 or 429.",
        "content": {"application/json": {"schema": get_reference(ErrorSerializer)}},
    }
    for operations in result["paths"].values():
        for operation in operations.values():
            operation["responses"]["4XX"] = error_response

    result["x-socket-events"] = {
        "serverToClient": {
            **{name: get_reference(payload) for name, payload in SERVER_EVENTS.items()},
            "invitation:update": {"type": "object"},
        },
        "clientToServer": {
            name: get_reference(payload, "request") for name, payload in CLIENT_EVENTS.items()
        },
        "acknowledgements": {"message:send": get_reference(MessageAckSerializer)},
    }
    result["x-limits"] = {
        to_camel_case(name.lower()): value for name, value in vars(limits).items() if name.isupper()
    }
    result["components"] = generator.registry.build({})
    return result
