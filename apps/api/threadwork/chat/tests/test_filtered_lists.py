import pytest
from django.utils import timezone

from testing.assertions import assert_constant_statement_count
from testing.clients import create_client
from testing.factories import (
    MessageFactory,
    TaskFactory,
    UserFactory,
    create_participant,
)
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db

for_each_list = pytest.mark.parametrize(
    "route",
    [
        "/sessions/{message.session_id}/mentions",
        "/sessions/{message.session_id}/pins",
        "/messages/{message.id}/replies",
    ],
)


def create_listed_messages(message, user, count):
    """Messages that are in all three lists: pinned replies to `message` that mention `user`."""
    return MessageFactory.create_batch(
        count,
        session=message.session,
        reply_to=message,
        mentions=[user.id],
        pinned_at=timezone.now(),
    )


def list_ids(page):
    return [message["id"] for message in page["results"]]


@for_each_list
def test_list_contains_only_the_matching_messages(route):
    message = MessageFactory()
    reader = create_participant(message.session, Level.READ)
    [matching_message] = create_listed_messages(message, reader, 1)
    MessageFactory(session=message.session, mentions=[message.session.owner_id])
    create_listed_messages(MessageFactory(), reader, 1)

    page = create_client(reader).get(route.format(message=message)).json()

    assert list_ids(page) == [str(matching_message.id)]


@for_each_list
def test_list_is_paginated_newest_first(route):
    message = MessageFactory()
    reader = create_participant(message.session, Level.READ)
    listed = create_listed_messages(message, reader, 3)
    client, path = create_client(reader), route.format(message=message)

    first_page = client.get(path, {"limit": 2}).json()
    last_page = client.get(path, {"limit": 2, "cursor": first_page["nextCursor"]}).json()

    assert list_ids(first_page) + list_ids(last_page) == [str(row.id) for row in listed[::-1]]
    assert last_page["nextCursor"] is None


@for_each_list
def test_list_is_readable_in_an_archived_session(route):
    message = MessageFactory(session__archived=True)
    reader = create_participant(message.session, Level.READ)
    [matching_message] = create_listed_messages(message, reader, 1)

    page = create_client(reader).get(route.format(message=message)).json()

    assert list_ids(page) == [str(matching_message.id)]


@for_each_list
def test_statement_count_does_not_grow_with_the_list(route):
    message = TaskFactory().message
    owner = message.session.owner
    client, path = create_client(owner), route.format(message=message)
    create_listed_messages(message, owner, 1)
    small = client.get(path)
    create_listed_messages(message, owner, 10)

    large = client.get(path)

    assert len(large.json()["results"]) == 11
    assert_constant_statement_count(small.statements, large.statements)


@for_each_list
def test_list_is_not_found_without_access(route):
    response = create_client(UserFactory()).get(route.format(message=MessageFactory()))

    assert response.status_code == 404
