from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from testing.clients import create_client
from testing.factories import SessionFactory, UserFactory, create_participant
from threadwork.core import limits
from threadwork.files.images import AVATAR_EDGE_PIXELS
from threadwork.files.tests.helpers import encode_image, list_stored_paths, read_body

pytestmark = pytest.mark.django_db


def put_avatar(user, content=None):
    body = {"file": SimpleUploadedFile("me.jpg", content or encode_image())}
    return create_client(user).put("/me/avatar", body, format="multipart")


def download_avatar(user, avatar_url):
    return Image.open(BytesIO(read_body(create_client(user).get(avatar_url))))


def test_avatar_is_cropped_to_a_square():
    user = UserFactory()

    avatar_url = put_avatar(user, encode_image((900, 600), orientation=6)).json()["avatarUrl"]

    assert download_avatar(user, avatar_url).size == (AVATAR_EDGE_PIXELS, AVATAR_EDGE_PIXELS)


def test_avatar_has_no_exif_metadata():
    user = UserFactory()

    avatar_url = put_avatar(user, encode_image((900, 600), orientation=6)).json()["avatarUrl"]

    assert dict(download_avatar(user, avatar_url).getexif()) == {}


def test_participant_can_download_the_published_avatar(events):
    session = SessionFactory()
    participant = create_participant(session)

    put_avatar(session.owner)

    [payload] = events.list_payloads(participant, "user:update")
    assert create_client(participant).get(payload["avatarUrl"]).status_code == 200


def test_avatar_is_not_found_for_an_unrelated_user():
    avatar_url = put_avatar(UserFactory()).json()["avatarUrl"]

    assert create_client(UserFactory()).get(avatar_url).status_code == 404


def test_replaced_avatar_has_a_new_url():
    user = UserFactory()
    previous_url = put_avatar(user).json()["avatarUrl"]

    assert put_avatar(user).json()["avatarUrl"] != previous_url


def test_replacing_the_avatar_removes_the_previous_bytes():
    user = UserFactory()
    put_avatar(user)

    put_avatar(user)

    assert len(list_stored_paths()) == 1


def test_deleting_the_avatar_removes_its_bytes():
    user = UserFactory()
    put_avatar(user)

    response = create_client(user).delete("/me/avatar")

    assert (response.json()["avatarUrl"], list_stored_paths()) == (None, [])


@pytest.mark.parametrize(
    ("size_bytes", "expected_status"), [(10, 422), (limits.AVATAR_BYTES + 1, 413)]
)
def test_rejected_upload_keeps_the_current_avatar(size_bytes, expected_status):
    user = UserFactory()
    avatar_url = put_avatar(user).json()["avatarUrl"]

    response = put_avatar(user, bytes(size_bytes))

    assert response.status_code == expected_status
    assert create_client(user).get(avatar_url).status_code == 200
