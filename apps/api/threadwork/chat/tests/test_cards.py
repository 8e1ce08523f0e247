import pytest

from testing.clients import run_commit_hooks
from testing.factories import MessageFactory, TaskFactory
from threadwork.chat.cards import detach_card, detach_cards
from threadwork.chat.models import Message
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_session

pytestmark = pytest.mark.django_db


def test_item_is_published_before_its_card(events):
    with run_commit_hooks():
        task = TaskFactory()

    assert events.list_names(task.creator) == ["task:update", "message:new"]


def test_card_preview_is_not_searchable():
    task = TaskFactory(title="Lock Pricing")

    assert (task.search_text, task.message.search_text) == ("lock pricing", "")


for_each_detach_function = pytest.mark.parametrize(
    "detach_by_id",
    [
        lambda write, card_id: detach_card(write, message_id=card_id),
        lambda write, card_id: detach_cards(write, message_ids=[card_id]),
    ],
    ids=["single", "bulk"],
)


@for_each_detach_function
def test_detaching_clears_the_reference_and_body_of_the_card(detach_by_id):
    task = TaskFactory()

    with lock_session(task.creator, task.session_id, Level.EDIT) as write:
        detach_by_id(write, task.message_id)

    card = Message.objects.get()
    assert (card.ref_id, card.body) == (None, "")


@for_each_detach_function
def test_detaching_raises_the_revision_of_the_replies(detach_by_id):
    task = TaskFactory()
    reply = MessageFactory(session=task.session, reply_to=task.message)

    with lock_session(task.creator, task.session_id, Level.EDIT) as write:
        detach_by_id(write, task.message_id)

    assert Message.objects.get(id=reply.id).revision > reply.revision
