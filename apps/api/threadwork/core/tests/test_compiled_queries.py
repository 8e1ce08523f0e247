import pytest
from django.db.models.functions import Length

from testing.factories import MessageFactory
from threadwork.chat.models import Message
from threadwork.core.compiled_queries import compile_model_query, compile_values_query
from threadwork.core.expressions import IsAnyOf

pytestmark = pytest.mark.django_db


@compile_model_query
def select_message(message_id):
    messages = Message.objects.filter(id=message_id).select_related("reply_to")
    return messages.annotate(length=Length("body"))


@compile_values_query
def select_sequences(body):
    return Message.objects.filter(body=body).values_list("sequence")


def get_columns(message):
    return {name: value for name, value in vars(message).items() if name != "_state"}


def test_instance_equals_the_querysets():
    message = MessageFactory(reactions=[{"emoji": "👍", "user_ids": []}])

    [loaded] = select_message(message_id=message.id)

    assert get_columns(loaded) == get_columns(Message.objects.annotate(length=Length("body")).get())


def test_related_instance_needs_no_further_query(django_assert_num_queries):
    quoted = MessageFactory(body="Question")
    reply = MessageFactory(session=quoted.session, reply_to=quoted)

    with django_assert_num_queries(1):
        assert select_message(message_id=reply.id)[0].reply_to.body == "Question"


def test_missing_related_instance_is_none():
    assert select_message(message_id=MessageFactory().id)[0].reply_to is None


def test_each_call_reads_the_current_rows():
    message = MessageFactory(body="Draft")
    select_sequences(body="Draft")

    Message.objects.filter(id=message.id).update(body="Final")

    assert select_sequences(body="Draft") == []


def test_argument_is_bound_as_a_value():
    MessageFactory(body="100% o'clock %s")

    assert select_sequences(body="100% o'clock %s") == [(1,)]


def test_nested_select_related_is_refused():
    with pytest.raises(ValueError, match="direct relations"):
        compile_model_query(lambda: Message.objects.select_related("session__owner"))


@pytest.mark.parametrize("message_count", [0, 2])
def test_list_argument_matches_its_ids(message_count):
    messages = MessageFactory.create_batch(3)[:message_count]
    select_messages = compile_model_query(lambda ids: Message.objects.filter(IsAnyOf("id", ids)))

    assert set(select_messages(ids=[message.id for message in messages])) == set(messages)
