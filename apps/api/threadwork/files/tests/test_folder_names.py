from functools import partial

import pytest

from testing.clients import create_client
from testing.concurrency import run_concurrently
from testing.factories import FolderFactory, SessionFactory
from threadwork.core import limits
from threadwork.files.folders import assign_available_name
from threadwork.files.models import Folder

pytestmark = pytest.mark.django_db

DUPLICATE_ERROR = ["There's already a folder named “Logos” in this location."]


def post_folder(session, **body):
    return create_client(session.owner).post(f"/sessions/{session.id}/folders", body)


def patch_folder(folder, **body):
    return create_client(folder.session.owner).patch(f"/folders/{folder.id}", body)


@pytest.mark.parametrize("sibling_name", ["Logos", "LOGOS"])
def test_create_rejects_the_name_of_a_sibling(sibling_name):
    sibling = FolderFactory(name=sibling_name)

    response = post_folder(sibling.session, name="Logos")

    assert response.json()["fieldErrors"] == {"name": DUPLICATE_ERROR}


def test_create_rejects_a_sibling_name_in_another_unicode_form():
    sibling = FolderFactory(name="Caf\u00e9")

    response = post_folder(sibling.session, name="Cafe\u0301")

    assert response.status_code == 422


def test_create_accepts_a_name_that_another_parent_holds():
    parent = FolderFactory(name="Logos")

    response = post_folder(parent.session, name="Logos", parentId=parent.id)

    assert response.json()["name"] == "Logos"


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_of_one_name_store_one_folder():
    request = partial(post_folder, SessionFactory(), name="Logos")

    run_concurrently(request, request)

    assert Folder.objects.count() == 1


def test_rename_rejects_the_name_of_a_sibling():
    folder = FolderFactory(session=FolderFactory(name="Logos").session)

    response = patch_folder(folder, name="Logos")

    assert response.json()["fieldErrors"] == {"name": DUPLICATE_ERROR}


def test_move_rejects_a_parent_that_holds_the_name():
    parent = FolderFactory(name="Logos")
    child = FolderFactory(session=parent.session, parent=parent, name="Logos")

    response = patch_folder(child, parentId=None)

    assert response.json()["fieldErrors"] == {"parentId": DUPLICATE_ERROR}


@pytest.mark.parametrize("name", ["Logos", "LOGOS", "Icons"])
def test_stored_duplicate_can_be_saved_or_renamed(name):
    duplicate = FolderFactory(session=FolderFactory(name="Logos").session, name="Logos")

    response = patch_folder(duplicate, name=name, parentId=None)

    assert response.json()["name"] == name


@pytest.mark.parametrize(
    ("name", "sibling_names", "expected_name"),
    [
        ("Logos", ["Icons"], "Logos"),
        ("Logos", ["logos", "Logos (2)"], "Logos (3)"),
        (
            "x" * limits.FOLDER_NAME,
            ["x" * limits.FOLDER_NAME],
            "x" * (limits.FOLDER_NAME - 4) + " (2)",
        ),
    ],
    ids=["available", "taken", "longest"],
)
def test_assign_available_name_numbers_a_taken_name(name, sibling_names, expected_name):
    folder = FolderFactory(name=name)
    for sibling_name in sibling_names:
        FolderFactory(session=folder.session, name=sibling_name)

    assign_available_name(folder)

    assert folder.name == expected_name
