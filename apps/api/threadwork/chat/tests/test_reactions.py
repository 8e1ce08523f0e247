from urllib.parse import quote

import pytest

from testing.clients import create_client
from testing.factories import MessageFactory, UserFactory, create_participant
from threadwork.core import limits
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db


def get_reaction_path(message, emoji="👍"):
    return f"/messages/{message.id}/reactions/{quote(emoji)}"


def test_reactions_are_grouped_by_emoji_in_order_of_first_use():
    message = MessageFactory()
    owner, commenter = message.session.owner, create_participant(message.session, Level.COMMENT)
    create_client(owner).put(get_reaction_path(message, "🎉"))
    create_client(owner).put(get_reaction_path(message, "👍"))

    response = create_client(commenter).put(get_reaction_path(message, "🎉"))

    assert response.json()["reactions"] == [
        {"emoji": "🎉", "userIds": [str(owner.id), str(commenter.id)]},
        {"emoji": "👍", "userIds": [str(owner.id)]},
    ]


def test_duplicate_reaction_is_applied_once(events):
    message = MessageFactory()
    client = create_client(message.session.owner)

    responses = [client.put(get_reaction_path(message)) for _ in range(2)]

    assert [len(response.json()["reactions"]) for response in responses] == [1, 1]
    assert events.list_names(message.session.owner) == ["message:update"]


def test_duplicate_removal_is_applied_once(events):
    message = MessageFactory()
    client = create_client(message.session.owner)
    client.put(get_reaction_path(message))
    events.clear()

    responses = [client.delete(get_reaction_path(message)) for _ in range(2)]

    assert [len(response.json()["reactions"]) for response in responses] == [0, 0]
    assert events.list_names(message.session.owner) == ["message:update"]


def test_removal_keeps_the_reactions_of_other_users():
    message = MessageFactory()
    owner, commenter = message.session.owner, create_participant(message.session, Level.COMMENT)
    create_client(owner).put(get_reaction_path(message))
    create_client(commenter).put(get_reaction_path(message))

    response = create_client(commenter).delete(get_reaction_path(message))

    assert response.json()["reactions"] == [{"emoji": "👍", "userIds": [str(owner.id)]}]


def test_variation_selector_does_not_create_a_second_reaction():
    message = MessageFactory()
    client = create_client(message.session.owner)
    client.put(get_reaction_path(message, "❤\ufe0f"))

    response = client.put(get_reaction_path(message, "❤"))

    assert len(response.json()["reactions"]) == 1


@pytest.mark.parametrize(
    ("emoji", "expected_status"),
    [
        ("👍🏽", 200),
        ("👩\u200d👩\u200d👧", 200),
        ("🇵🇹", 200),
        ("#\ufe0f\u20e3", 200),
        ("ok", 422),
        ("1", 422),
        ("👍👍", 422),
        ("\x00", 422),
        ("\u200d".join("👍" * limits.EMOJI), 422),
    ],
)
def test_reaction_is_exactly_one_emoji(emoji, expected_status):
    message = MessageFactory()

    response = create_client(message.session.owner).put(get_reaction_path(message, emoji))

    assert response.status_code == expected_status


@pytest.mark.parametrize(("emoji", "expected_status"), [("😀", 200), ("👍", 422)])
def test_message_at_the_limit_accepts_only_its_existing_emojis(emoji, expected_status):
    user_ids = [str(UserFactory().id)]
    emojis = [chr(ord("😀") + offset) for offset in range(limits.MESSAGE_REACTIONS)]
    message = MessageFactory(reactions=[{"emoji": used, "user_ids": user_ids} for used in emojis])

    response = create_client(message.session.owner).put(get_reaction_path(message, emoji))

    assert response.status_code == expected_status


def test_deleted_message_rejects_a_reaction():
    message = MessageFactory(deleted=True, body="")

    assert create_client(message.session.owner).put(get_reaction_path(message)).status_code == 422


@pytest.mark.parametrize("method", ["put", "delete"])
@pytest.mark.parametrize(
    ("level", "archived", "expected_code"),
    [(None, False, "not_found"), (Level.READ, False, "forbidden"), (Level.EDIT, True, "archived")],
)
def test_reaction_requires_comment_level_and_an_unarchived_session(
    method, level, archived, expected_code
):
    message = MessageFactory(session__archived=archived)
    user = create_participant(message.session, level) if level else UserFactory()

    response = getattr(create_client(user), method)(get_reaction_path(message))

    assert response.json()["code"] == expected_code
