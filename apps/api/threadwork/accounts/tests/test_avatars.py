from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from testing.clients import create_client
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.core import limits
from threadwork.files.images import AVATAR_EDGE
from threadwork.files.tests.helpers import encode_image, list_stored_paths, read_body

pytestmark = pytest.mark.django_db


def put_avatar(user, content=None):
    body = {"file": SimpleUploadedFile("me.jpg", content or encode_image())}
    return create_client(user).put("/me/avatar", body, format="multipart")


def test_avatar_is_a_square_without_metadata():
    user = UserFactory()

    avatar_url = put_avatar(user, encode_image((900, 600), orientation=6)).json()["avatarUrl"]

    avatar = Image.open(BytesIO(read_body(create_client(user).get(avatar_url))))
    assert (avatar.size, dict(avatar.getexif())) == ((AVATAR_EDGE, AVATAR_EDGE), {})


def test_new_avatar_reaches_people_in_a_shared_session(events):
    session = SessionFactory()
    participant = create_participant(session)

    put_avatar(session.owner)

    [payload] = events.list_payloads(participant, "user:update")
    assert create_client(participant).get(payload["avatarUrl"]).status_code == 200


def test_avatar_is_hidden_from_a_stranger():
    avatar_url = put_avatar(UserFactory()).json()["avatarUrl"]

    assert create_client(UserFactory()).get(avatar_url).status_code == 404


def test_replacement_has_a_new_url_and_removes_the_old_bytes():
    user = UserFactory()

    avatar_urls = {put_avatar(user).json()["avatarUrl"], put_avatar(user).json()["avatarUrl"]}

    assert (len(avatar_urls), len(list_stored_paths())) == (2, 1)


def test_deleting_the_avatar_removes_its_bytes():
    user = UserFactory()
    put_avatar(user)

    response = create_client(user).delete("/me/avatar")

    assert (response.json()["avatarUrl"], list_stored_paths()) == (None, [])


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(10, 422), (limits.AVATAR_BYTES + 1, 413)]
)
def test_refused_upload_keeps_the_current_avatar(size_bytes, expected_status):
    user = UserFactory()
    avatar_url = put_avatar(user).json()["avatarUrl"]

    response = put_avatar(user, bytes(size_bytes))

    assert response.status_code == expected_status
    assert create_client(user).get(avatar_url).status_code == 200
