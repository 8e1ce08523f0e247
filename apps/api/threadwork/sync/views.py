from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.base_views import SignedInView
from threadwork.chat.models import Message
from threadwork.chat.serializers import (
    MessageCreateSerializer,
    MessageSerializer,
    MessageUpdateSerializer,
)
from threadwork.core.pagination import PageQuerySerializer
from threadwork.sessions.access import get_item
from threadwork.sync.changes import get_changes
from threadwork.sync.message_pages import list_mentions, list_messages, list_pins, list_replies
from threadwork.sync.serializers import (
    ChangesQuerySerializer,
    ChangesSerializer,
    MessagePageSerializer,
    MessageQuerySerializer,
)
from threadwork.sync.services import delete_message, send_message, update_message


class MessageListView(SignedInView):
    @extend_schema(
        operation_id="list_messages",
        parameters=[MessageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = MessageQuerySerializer.parse(request.query_params)
        page = list_messages(user=self.user, session_id=session_id, **query)
        return Response(MessagePageSerializer.serialize(page))

    @extend_schema(
        operation_id="send_message",
        request=MessageCreateSerializer,
        responses={201: MessageSerializer},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = MessageCreateSerializer.parse(request.data)
        message = send_message(user=self.user, session_id=session_id, **fields)
        return Response(MessageSerializer.serialize(message), status=201)


class MessageView(SignedInView):
    @extend_schema(operation_id="get_message", responses=MessageSerializer)
    def get(self, request: Request, message_id: UUID) -> Response:
        message = get_item(self.user, Message.objects.select_related("reply_to"), message_id)
        return Response(MessageSerializer.serialize(message))

    @extend_schema(
        operation_id="update_message", request=MessageUpdateSerializer, responses=MessageSerializer
    )
    def patch(self, request: Request, message_id: UUID) -> Response:
        fields = MessageUpdateSerializer.parse(request.data)
        message = update_message(user=self.user, message_id=message_id, **fields)
        return Response(MessageSerializer.serialize(message))

    @extend_schema(operation_id="delete_message", responses={200: MessageSerializer})
    def delete(self, request: Request, message_id: UUID) -> Response:
        message = delete_message(user=self.user, message_id=message_id)
        return Response(MessageSerializer.serialize(message))


class MentionListView(SignedInView):
    @extend_schema(
        operation_id="list_mentions",
        parameters=[PageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        page = list_mentions(user=self.user, session_id=session_id, **query)
        return Response(MessagePageSerializer.serialize(page))


class PinListView(SignedInView):
    @extend_schema(
        operation_id="list_pins", parameters=[PageQuerySerializer], responses=MessagePageSerializer
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        page = list_pins(user=self.user, session_id=session_id, **query)
        return Response(MessagePageSerializer.serialize(page))


class ReplyListView(SignedInView):
    @extend_schema(
        operation_id="list_replies",
        parameters=[PageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request, message_id: UUID) -> Response:
        query = PageQuerySerializer.parse(request.query_params)
        page = list_replies(user=self.user, message_id=message_id, **query)
        return Response(MessagePageSerializer.serialize(page))


class ChangesView(SignedInView):
    @extend_schema(
        operation_id="get_changes", parameters=[ChangesQuerySerializer], responses=ChangesSerializer
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = ChangesQuerySerializer.parse(request.query_params)
        changes = get_changes(user=self.user, session_id=session_id, **query)
        return Response(ChangesSerializer.serialize(changes))
