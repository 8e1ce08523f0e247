from datetime import timedelta
from io import BytesIO

import pytest
from django.utils import timezone
from PIL import Image

from testing.clients import create_client, run_commit_hooks
from testing.factories import FileItemFactory, SessionFactory
from threadwork.files import images, jobs
from threadwork.files.models import FileItem
from threadwork.files.tests.helpers import encode_image, list_stored_paths, post_upload, read_body

pytestmark = pytest.mark.django_db


@pytest.fixture
def lose_jobs(monkeypatch):
    """Drops thumbnail jobs, as a broker outage does, until `monkeypatch.undo()`."""
    monkeypatch.setattr(jobs.create_thumbnail, "delay", lambda file_id: None)


def download_thumbnail(session, file):
    response = create_client(session.owner).get(f"/files/{file['id']}/thumbnail")
    return Image.open(BytesIO(read_body(response)))


def test_photo_with_orientation_6_is_upright():
    session = SessionFactory()

    file = post_upload(session, encode_image((4032, 3024), orientation=6)).json()

    assert (file["width"], file["height"]) == (3024, 4032)
    assert download_thumbnail(session, file).size == (540, 720)


@pytest.mark.parametrize(
    ("image_format", "mode", "expected_mime"),
    [
        ("JPEG", "CMYK", "image/jpeg"),
        ("PNG", "RGBA", "image/png"),
        ("PNG", "I;16", "image/png"),
        ("GIF", "P", "image/gif"),
        ("WEBP", "RGB", "image/webp"),
    ],
)
def test_image_is_recognized_by_its_content(image_format, mode, expected_mime):
    session = SessionFactory()

    file = post_upload(session, encode_image((40, 30), image_format, mode=mode)).json()

    assert (file["isImage"], file["mime"]) == (True, expected_mime)
    assert download_thumbnail(session, file).size == (40, 30)


def test_finished_thumbnail_is_published(events):
    session = SessionFactory()

    post_upload(session, encode_image())

    payloads = events.list_payloads(session.owner, "file:update")
    assert [payload["hasThumbnail"] for payload in payloads] == [False, True]


@pytest.mark.parametrize(
    "content",
    [b"not an image", encode_image((800, 600))[:-4000], encode_image(image_format="TIFF")],
    ids=["text", "truncated", "unsupported"],
)
def test_undecodable_image_stays_an_ordinary_file(content):
    post_upload(SessionFactory(), content, mime="image/jpeg")

    file = FileItem.objects.get()
    assert (file.is_image, file.width, file.has_thumbnail) == (False, None, False)
    assert [path.read_bytes() for path in list_stored_paths()] == [content]


def test_image_over_the_pixel_limit_stays_an_ordinary_file():
    content = encode_image((8000, images.MAX_PIXEL_COUNT // 8000 + 1), "PNG", mode="1")

    assert post_upload(SessionFactory(), content).json()["isImage"] is False


@pytest.mark.usefixtures("lose_jobs")
def test_lost_job_is_recovered(monkeypatch):
    post_upload(SessionFactory(), encode_image())
    FileItem.objects.update(created_at=timezone.now() - timedelta(minutes=6))
    monkeypatch.undo()

    jobs.enqueue_missing_thumbnails()

    assert FileItem.objects.get().has_thumbnail


@pytest.mark.usefixtures("lose_jobs")
def test_file_deleted_during_rendering_leaves_no_thumbnail(monkeypatch):
    session = SessionFactory()
    file_id = post_upload(session, encode_image()).json()["id"]

    def delete_file_and_render(content):
        create_client(session.owner).delete(f"/files/{file_id}")
        return images.render_thumbnail(content)

    monkeypatch.setattr(jobs, "render_thumbnail", delete_file_and_render)

    with run_commit_hooks():
        jobs.create_thumbnail(file_id)

    assert list_stored_paths() == []


def test_media_lists_only_images_newest_first_in_pages():
    session = SessionFactory()
    older, _, newer = (
        FileItemFactory(session=session, is_image=is_image) for is_image in [True, False, True]
    )
    client, path = create_client(session.owner), f"/sessions/{session.id}/media"

    first_page = client.get(path, {"limit": 1}).json()
    last_page = client.get(path, {"cursor": first_page["nextCursor"]}).json()

    file_ids = [file["id"] for file in first_page["results"] + last_page["results"]]
    assert file_ids == [str(newer.id), str(older.id)]
