from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.chat.pins import set_pinned
from threadwork.chat.reactions import add_reaction, remove_reaction
from threadwork.chat.serializers import (
    MessageSerializer,
    ReadMarkerSerializer,
    SessionReadSerializer,
)
from threadwork.chat.services import mark_read


class ReadMarkerView(SignedInView):
    @extend_schema(
        operation_id="mark_read", request=ReadMarkerSerializer, responses=SessionReadSerializer
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = ReadMarkerSerializer.parse(request.data)
        marker = mark_read(user=self.user, session_id=session_id, **fields)
        return Response(SessionReadSerializer.serialize(marker))


class ReactionView(SignedInView):
    @extend_schema(operation_id="add_reaction", request=None, responses=MessageSerializer)
    def put(self, request: Request, message_id: UUID, emoji: str) -> Response:
        message = add_reaction(user=self.user, message_id=message_id, emoji=emoji)
        return Response(MessageSerializer.serialize(message))

    @extend_schema(operation_id="remove_reaction", responses={200: MessageSerializer})
    def delete(self, request: Request, message_id: UUID, emoji: str) -> Response:
        message = remove_reaction(user=self.user, message_id=message_id, emoji=emoji)
        return Response(MessageSerializer.serialize(message))


class PinView(SignedInView):
    @extend_schema(operation_id="pin_message", request=None, responses=MessageSerializer)
    def put(self, request: Request, message_id: UUID) -> Response:
        message = set_pinned(user=self.user, message_id=message_id, is_pinned=True)
        return Response(MessageSerializer.serialize(message))

    @extend_schema(operation_id="unpin_message", responses={200: MessageSerializer})
    def delete(self, request: Request, message_id: UUID) -> Response:
        message = set_pinned(user=self.user, message_id=message_id, is_pinned=False)
        return Response(MessageSerializer.serialize(message))
