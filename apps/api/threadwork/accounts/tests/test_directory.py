from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    MessageFactory,
    SessionFactory,
    UserFactory,
)
from threadwork.sessions.models import Level

pytestmark = pytest.mark.django_db

RELATIONS = {
    "co-member": lambda session, user: AccountMemberFactory(account=session.account, user=user),
    "participant": lambda session, user: GrantFactory(session=session, user=user),
    "past author": lambda session, user: MessageFactory(session=session, author=user),
    "past mention": lambda session, user: MessageFactory(session=session, mentions=[user.id]),
    "past reader": lambda session, user: session.read_markers.create(user=user),
    "requester": lambda session, user: session.access_requests.create(user=user, level=Level.READ),
}


@pytest.mark.parametrize("relation", RELATIONS)
def test_directory_returns_related_users_only(relation):
    session, related, unrelated_user = (
        SessionFactory(),
        UserFactory(display_name="Ben"),
        UserFactory(),
    )
    RELATIONS[relation](session, related)
    RELATIONS[relation](SessionFactory(), unrelated_user)

    response = create_client(session.owner).get(f"/users?ids={related.id},{unrelated_user.id}")

    assert response.json()["results"] == [
        {"id": str(related.id), "displayName": "Ben", "avatarUrl": None}
    ]


@pytest.mark.parametrize(
    "ids", ["", "x", ",".join(str(uuid4()) for _ in range(101))], ids=["none", "invalid", "101"]
)
def test_invalid_id_list_is_rejected(ids):
    assert create_client(UserFactory()).get(f"/users?ids={ids}").status_code == 422
