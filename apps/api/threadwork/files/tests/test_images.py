from datetime import timedelta
from io import BytesIO
from unittest.mock import patch

import pytest
from django.utils import timezone
from PIL import Image, ImageChops

from testing.clients import create_client, run_commit_hooks
from testing.factories import FileItemFactory, SessionFactory
from threadwork.files import images, jobs
from threadwork.files.models import FileItem
from threadwork.files.tests.helpers import encode_image, list_stored_paths, post_upload, read_body

pytestmark = pytest.mark.django_db

FORMATS_AND_MODES = [
    ("JPEG", "CMYK"),
    ("PNG", "RGBA"),
    ("PNG", "I;16"),
    ("GIF", "P"),
    ("WEBP", "RGB"),
]


def upload_image_and_drop_its_job(session):
    """Returns the file's id. The thumbnail job is never enqueued, as in a broker outage."""
    with patch.object(jobs.create_thumbnail, "apply_async"):
        return post_upload(session, encode_image()).json()["id"]


def download_thumbnail(session, file):
    response = create_client(session.owner).get(f"/files/{file['id']}/thumbnail")
    return Image.open(BytesIO(read_body(response)))


def test_dimensions_follow_the_exif_orientation():
    file = post_upload(SessionFactory(), encode_image((4032, 3024), orientation=6)).json()

    assert (file["width"], file["height"]) == (3024, 4032)


def test_thumbnail_follows_the_exif_orientation():
    session = SessionFactory()

    file = post_upload(session, encode_image((4032, 3024), orientation=6)).json()

    assert download_thumbnail(session, file).size == (540, 720)


@pytest.mark.parametrize(("image_format", "mode"), FORMATS_AND_MODES)
def test_image_is_recognized_by_its_content(image_format, mode):
    file = post_upload(SessionFactory(), encode_image((40, 30), image_format, mode=mode)).json()

    assert (file["isImage"], file["mime"]) == (True, f"image/{image_format.lower()}")


@pytest.mark.parametrize(("image_format", "mode"), FORMATS_AND_MODES)
def test_thumbnail_is_rendered_for_each_format_and_mode(image_format, mode):
    session = SessionFactory()

    file = post_upload(session, encode_image((40, 30), image_format, mode=mode)).json()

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
def test_undecodable_image_is_stored_as_a_non_image_file(content):
    post_upload(SessionFactory(), content, mime="image/jpeg")

    file = FileItem.objects.get()
    assert (file.is_image, file.width, file.has_thumbnail) == (False, None, False)
    assert [path.read_bytes() for path in list_stored_paths()] == [content]


def test_image_over_the_pixel_limit_is_stored_as_a_non_image_file():
    content = encode_image((8000, images.MAX_PIXEL_COUNT // 8000 + 1), "PNG", mode="1")

    assert post_upload(SessionFactory(), content).json()["isImage"] is False


@pytest.mark.parametrize(
    ("size", "image_format"), [((images.MAX_EDGE_PIXELS + 1, 1), "PNG"), ((40, 30), "WEBP")]
)
def test_image_over_a_decoder_limit_is_not_an_image(monkeypatch, size, image_format):
    monkeypatch.setattr(images, "MAX_WEBP_PIXEL_COUNT", 1000)

    assert images.read_image_info(BytesIO(encode_image(size, image_format))) is None


@pytest.mark.parametrize(
    ("render", "source_box"),
    [(images.render_thumbnail, (0, 0, 2999, 3601)), (images.render_avatar, (0, 301, 2999, 3300))],
)
def test_image_reduced_in_strips_matches_a_direct_resize(render, source_box):
    source, content = Image.radial_gradient("L").resize((2999, 3601)), BytesIO()
    source.save(content, "PNG", compress_level=1)

    rendered = Image.open(BytesIO(render(content))).convert("L")

    expected = source.resize(rendered.size, box=source_box)
    assert ImageChops.difference(rendered, expected).getextrema()[1] < 16


def test_thumbnail_of_a_thin_image_is_one_pixel_high():
    thumbnail = images.render_thumbnail(BytesIO(encode_image((3000, 1), "PNG")))

    assert Image.open(BytesIO(thumbnail)).size == (720, 1)


def test_thumbnail_keeps_a_palettes_transparency():
    content = BytesIO()
    Image.new("P", (3000, 2000)).save(content, "PNG", transparency=0)

    thumbnail = Image.open(BytesIO(images.render_thumbnail(content)))

    assert thumbnail.getchannel("A").getextrema() == (0, 0)


def test_dropped_thumbnail_job_is_enqueued_again():
    upload_image_and_drop_its_job(SessionFactory())
    FileItem.objects.update(created_at=timezone.now() - timedelta(minutes=6))
    assert not FileItem.objects.get().has_thumbnail

    jobs.enqueue_missing_thumbnails()

    assert FileItem.objects.get().has_thumbnail


def test_file_deleted_during_rendering_leaves_no_thumbnail(monkeypatch):
    session = SessionFactory()
    file_id = upload_image_and_drop_its_job(session)

    def delete_file_and_render(content):
        create_client(session.owner).delete(f"/files/{file_id}")
        create_client(session.owner).delete(f"/trash/{file_id}")
        return images.render_thumbnail(content)

    monkeypatch.setattr(jobs, "render_thumbnail", delete_file_and_render)

    with run_commit_hooks():
        jobs.create_thumbnail(file_id)

    assert list_stored_paths() == []


def test_media_list_contains_only_images():
    session = SessionFactory()
    image = FileItemFactory(session=session, is_image=True)
    FileItemFactory(session=session, is_image=False)

    page = create_client(session.owner).get(f"/sessions/{session.id}/media").json()

    assert [file["id"] for file in page["results"]] == [str(image.id)]


def test_media_list_is_paginated_newest_first():
    session = SessionFactory()
    older, newer = FileItemFactory.create_batch(2, session=session, is_image=True)
    client, path = create_client(session.owner), f"/sessions/{session.id}/media"

    first_page = client.get(path, {"limit": 1}).json()
    last_page = client.get(path, {"cursor": first_page["nextCursor"]}).json()

    file_ids = [file["id"] for file in first_page["results"] + last_page["results"]]
    assert file_ids == [str(newer.id), str(older.id)]
