from uuid import uuid4

import pytest

from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    LabelFactory,
    SessionFactory,
    UserFactory,
    create_participant,
)

pytestmark = pytest.mark.django_db


def post_label(user, account, **fields):
    body = {"name": "Design", "color": "#1264a3", **fields}
    return create_client(user).post(f"/accounts/{account.id}/labels", body)


def create_labeled_session():
    session = SessionFactory()
    label = LabelFactory(account=session.account)
    session.session_labels.create(label=label)
    return session, label


def test_any_member_creates_a_label_for_the_account():
    admin = UserFactory()
    member = AccountMemberFactory(account=admin.account).user

    label = post_label(member, admin.account).json()

    page = create_client(admin).get(f"/accounts/{admin.account_id}/labels").json()
    assert page["results"] == [label]


@pytest.mark.parametrize("name", ["Design", " design ", "DESIGN"])
def test_duplicate_name_is_rejected_on_the_field(name):
    user = UserFactory()
    post_label(user, user.account, name="Design")

    response = post_label(user, user.account, name=name)

    assert list(response.json()["fieldErrors"]) == ["name"]


def test_duplicate_create_returns_the_same_label():
    user, label_id = UserFactory(), uuid4()
    first = post_label(user, user.account, id=label_id)

    assert post_label(user, user.account, id=label_id).json() == first.json()


def test_label_can_change_the_case_of_its_own_name():
    user = UserFactory()
    label = LabelFactory(account=user.account, name="design")

    response = create_client(user).patch(f"/labels/{label.id}", {"name": "Design"})

    assert response.json()["name"] == "Design"


def test_rename_is_published_to_the_participants_of_labeled_sessions(events):
    session, label = create_labeled_session()
    user = create_participant(session)

    create_client(session.owner).patch(f"/labels/{label.id}", {"name": "Brand"})

    assert "session:update" in events.list_names(user)


def test_labeled_session_returns_the_renamed_label():
    session, label = create_labeled_session()
    user = create_participant(session)

    create_client(session.owner).patch(f"/labels/{label.id}", {"name": "Brand"})

    assert create_client(user).get(f"/sessions/{session.id}").json()["labels"][0]["name"] == "Brand"


def test_deleted_label_is_removed_from_its_sessions():
    session, label = create_labeled_session()
    client = create_client(session.owner)

    client.delete(f"/labels/{label.id}")

    assert client.get(f"/sessions/{session.id}").json()["labels"] == []


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/accounts/{label.account_id}/labels"),
        ("post", "/accounts/{label.account_id}/labels"),
        ("patch", "/labels/{label.id}"),
        ("delete", "/labels/{label.id}"),
    ],
)
def test_labels_are_not_found_for_a_non_member(method, path):
    label = LabelFactory(account=UserFactory().account)
    send_request = getattr(create_client(UserFactory()), method)

    response = send_request(path.format(label=label), {"name": "Brand", "color": "#1264a3"})

    assert response.status_code == 404
