from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from threadwork.accounts.views.base import SignedInView, SignedInViewSet
from threadwork.chat.cancellations import cancel_item
from threadwork.chat.message_edits import delete_message, update_message
from threadwork.chat.message_pages import list_mentions, list_pins, list_replies, render_messages
from threadwork.chat.models import Message
from threadwork.chat.pins import set_pinned
from threadwork.chat.reactions import add_reaction, remove_reaction
from threadwork.chat.read_state import mark_read, mark_unread
from threadwork.chat.sending import send_message
from threadwork.chat.serializers import (
    CancellationSerializer,
    MessageCreateSerializer,
    MessagePageSerializer,
    MessageQuerySerializer,
    MessageSerializer,
    MessageUpdateSerializer,
    ReadMarkerSerializer,
    SessionReadSerializer,
    UnreadCountQuerySerializer,
    UnreadCountSerializer,
    UnreadMarkerSerializer,
)
from threadwork.chat.unread_counts import count_unread
from threadwork.core.pagination import PageQuerySerializer
from threadwork.core.serializers import serialize_output, validate_input
from threadwork.sessions.access import get_item


class MessageViewSet(SignedInViewSet):
    lookup_url_kwarg = "message_id"

    @extend_schema(
        operation_id="list_messages",
        parameters=[MessageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def list(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(MessageQuerySerializer, request.query_params)
        return Response(render_messages(user=self.user, session_id=session_id, **query))

    @extend_schema(
        operation_id="send_message",
        request=MessageCreateSerializer,
        responses={201: MessageSerializer},
    )
    def create(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(MessageCreateSerializer, request.data)
        message = send_message(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(MessageSerializer, message), status=201)

    @extend_schema(operation_id="get_message", responses=MessageSerializer)
    def retrieve(self, request: Request, message_id: UUID) -> Response:
        message = get_item(self.user, Message.objects.select_related("reply_to"), message_id)
        return Response(serialize_output(MessageSerializer, message))

    @extend_schema(
        operation_id="update_message", request=MessageUpdateSerializer, responses=MessageSerializer
    )
    def partial_update(self, request: Request, message_id: UUID) -> Response:
        fields = validate_input(MessageUpdateSerializer, request.data)
        message = update_message(user=self.user, message_id=message_id, **fields)
        return Response(serialize_output(MessageSerializer, message))

    @extend_schema(operation_id="delete_message", responses={200: MessageSerializer})
    def destroy(self, request: Request, message_id: UUID) -> Response:
        message = delete_message(user=self.user, message_id=message_id)
        return Response(serialize_output(MessageSerializer, message))

    @extend_schema(
        operation_id="list_replies",
        parameters=[PageQuerySerializer],
        responses=MessagePageSerializer,
    )
    @action(detail=True, url_path="replies")
    def list_replies(self, request: Request, message_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_replies(user=self.user, message_id=message_id, **query)
        return Response(serialize_output(MessagePageSerializer, page))

    @extend_schema(operation_id="add_reaction", request=None, responses=MessageSerializer)
    @action(detail=True, methods=["put"], url_path="reactions/<str:emoji>")
    def add_reaction(self, request: Request, message_id: UUID, emoji: str) -> Response:
        message = add_reaction(user=self.user, message_id=message_id, emoji=emoji)
        return Response(serialize_output(MessageSerializer, message))

    @extend_schema(operation_id="remove_reaction", responses={200: MessageSerializer})
    @add_reaction.mapping.delete
    def remove_reaction(self, request: Request, message_id: UUID, emoji: str) -> Response:
        message = remove_reaction(user=self.user, message_id=message_id, emoji=emoji)
        return Response(serialize_output(MessageSerializer, message))

    @extend_schema(operation_id="pin_message", request=None, responses=MessageSerializer)
    @action(detail=True, methods=["put"], url_path="pin")
    def pin_message(self, request: Request, message_id: UUID) -> Response:
        message = set_pinned(user=self.user, message_id=message_id, is_pinned=True)
        return Response(serialize_output(MessageSerializer, message))

    @extend_schema(operation_id="unpin_message", responses={200: MessageSerializer})
    @pin_message.mapping.delete
    def unpin_message(self, request: Request, message_id: UUID) -> Response:
        message = set_pinned(user=self.user, message_id=message_id, is_pinned=False)
        return Response(serialize_output(MessageSerializer, message))


class CancellationView(SignedInView):
    @extend_schema(
        operation_id="cancel_message_or_upload",
        request=CancellationSerializer,
        responses={204: None},
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(CancellationSerializer, request.data)
        cancel_item(user=self.user, session_id=session_id, **fields)
        return Response(status=204)


class MentionListView(SignedInView):
    @extend_schema(
        operation_id="list_mentions",
        parameters=[PageQuerySerializer],
        responses=MessagePageSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_mentions(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(MessagePageSerializer, page))


class PinListView(SignedInView):
    @extend_schema(
        operation_id="list_pins", parameters=[PageQuerySerializer], responses=MessagePageSerializer
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(PageQuerySerializer, request.query_params)
        page = list_pins(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(MessagePageSerializer, page))


class ReadMarkerView(SignedInView):
    @extend_schema(
        operation_id="mark_read", request=ReadMarkerSerializer, responses=SessionReadSerializer
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(ReadMarkerSerializer, request.data)
        marker = mark_read(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(SessionReadSerializer, marker))


class UnreadView(SignedInView):
    @extend_schema(
        operation_id="count_unread",
        parameters=[UnreadCountQuerySerializer],
        responses=UnreadCountSerializer,
    )
    def get(self, request: Request, session_id: UUID) -> Response:
        query = validate_input(UnreadCountQuerySerializer, request.query_params)
        result = count_unread(user=self.user, session_id=session_id, **query)
        return Response(serialize_output(UnreadCountSerializer, result))

    @extend_schema(
        operation_id="mark_unread", request=UnreadMarkerSerializer, responses=SessionReadSerializer
    )
    def post(self, request: Request, session_id: UUID) -> Response:
        fields = validate_input(UnreadMarkerSerializer, request.data)
        marker = mark_unread(user=self.user, session_id=session_id, **fields)
        return Response(serialize_output(SessionReadSerializer, marker))
