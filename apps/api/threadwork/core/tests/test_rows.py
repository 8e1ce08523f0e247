from datetime import UTC, datetime
from types import SimpleNamespace

import orjson
import pytest
from rest_framework import serializers

from testing.clients import create_client
from testing.factories import (
    EventFactory,
    FileItemFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
)
from threadwork.chat.serializers import MessageSerializer
from threadwork.core.rows import RowListField, select_rows
from threadwork.events.serializers import EventSerializer
from threadwork.files.serializers import FileItemSerializer
from threadwork.sessions.models import Session
from threadwork.tasks.serializers import TaskSerializer

pytestmark = pytest.mark.django_db

DUE_AT = datetime(2027, 3, 12, 9, 0, 0, 123_456, UTC)


def fetch_first_result(item, list_name):
    response = create_client(item.session.owner).get(f"/sessions/{item.session_id}/{list_name}")
    return response.json()["results"][0]


def serialize_item(serializer_class, item):
    return orjson.loads(orjson.dumps(serializer_class(item).data))


@pytest.mark.parametrize(
    ("factory", "fields", "list_name", "serializer_class"),
    [
        (TaskFactory, {"due_at": DUE_AT}, "tasks", TaskSerializer),
        (FileItemFactory, {}, "files", FileItemSerializer),
        (FileItemFactory, {"thumbnail_path": "thumbnails/a"}, "files", FileItemSerializer),
    ],
)
def test_listed_row_equals_the_serialized_item(factory, fields, list_name, serializer_class):
    item = factory(**fields)

    assert fetch_first_result(item, list_name) == serialize_item(serializer_class, item)


def test_listed_occurrence_equals_the_serialized_event_with_its_first_times():
    event = EventFactory()
    payload = serialize_item(EventSerializer, event)

    first_times = {"firstStartAt": payload["startAt"], "firstEndAt": payload["endAt"]}
    assert fetch_first_result(event, "events") == payload | first_times


def test_listed_reply_with_reactions_equals_the_serialized_message():
    quote = MessageFactory(body="x" * 300)
    reply = MessageFactory(
        session=quote.session,
        reply_to=quote,
        mentions=[quote.author_id],
        reactions=[{"emoji": "👍", "user_ids": [str(quote.author_id)]}],
    )

    assert fetch_first_result(reply, "messages") == serialize_item(MessageSerializer, reply)


def test_listed_reply_has_a_quote_from_outside_its_page():
    quote = MessageFactory(body="x" * 300)
    reply = MessageFactory(session=quote.session, reply_to=quote)

    listed_reply = fetch_first_result(reply, "messages?limit=1")

    assert listed_reply == serialize_item(MessageSerializer, reply)


def test_write_only_field_is_not_listed():
    class NameSerializer(serializers.Serializer):
        name = serializers.CharField()
        description = serializers.CharField(write_only=True)

    SessionFactory(name="Launch")
    rows = select_rows(Session.objects.all(), NameSerializer)

    assert RowListField(child=NameSerializer()).to_representation(rows) == [{"name": "Launch"}]


def test_row_values_are_matched_to_fields_by_name():
    class ReorderedSerializer(serializers.Serializer):
        description = serializers.CharField()
        name = serializers.CharField()

    SessionFactory(name="Launch", description="In May")
    rows = Session.objects.values_list("name", "description", named=True)

    payloads = RowListField(child=ReorderedSerializer()).to_representation(rows)

    assert payloads == [{"name": "Launch", "description": "In May"}]


def test_field_of_a_row_receives_the_context():
    class PrefixedField(serializers.CharField):
        def to_representation(self, value):
            return self.context["prefix"] + value

    class NameSerializer(serializers.Serializer):
        name = PrefixedField()

    class NamePageSerializer(serializers.Serializer):
        results = RowListField(child=NameSerializer())

    SessionFactory(name="Launch")
    page = {"results": select_rows(Session.objects.all(), NameSerializer)}

    payload = NamePageSerializer(page, context={"prefix": "#"}).data

    assert payload["results"] == [{"name": "#Launch"}]


def test_serializer_that_overrides_to_representation_is_rejected():
    class RedactingSerializer(serializers.Serializer):
        name = serializers.CharField()

        def to_representation(self, instance):
            return {"name": ""}

    with pytest.raises(TypeError, match="RedactingSerializer overrides to_representation"):
        RowListField(child=RedactingSerializer()).to_representation([])


def test_row_field_follows_a_dotted_source():
    class NestedSourceSerializer(serializers.Serializer):
        name = serializers.CharField(source="session.name")

    row = SimpleNamespace(session=SimpleNamespace(name="Launch"))

    assert RowListField(child=NestedSourceSerializer()).serialize_row(row) == {"name": "Launch"}
