"""After the migrations, writes continue from the release's data."""

import pytest

from tests.upgrade.releases import RELEASES

DELETED_CREATES = [
    pytest.param(release, create, id=f"{release.name} {create['path'].rpartition('/')[2]}")
    for release in RELEASES
    for create in release.manifest["deletedCreates"]
]


@pytest.fixture
def session_path(release):
    return f"/sessions/{release.manifest['sessionId']}"


def list_recorded(release, path):
    return release.get_recorded_body("ann", path)["results"]


@pytest.mark.parametrize(("release", "create"), DELETED_CREATES)
def test_deleted_id_cannot_be_created_again(server, create):
    response = server.send_request("ann", "POST", create["path"], json=create["body"])

    assert response.status_code == 404


def test_deleted_file_cannot_be_uploaded_again(server, release, session_path):
    fields = {"id": release.manifest["deletedFileId"]}
    files = {"file": ("deleted.txt", b"Text")}

    response = server.send_request("ann", "POST", f"{session_path}/files", data=fields, files=files)

    assert response.status_code == 404


def test_deleted_checklist_item_cannot_be_added_again(server, release):
    deleted = release.manifest["deletedChecklistItem"]
    path = f"/checklists/{deleted['checklistId']}"
    item = {"id": deleted["item"]["id"], "text": "Restored"}

    checklist = server.send_request("ann", "PATCH", path, json={"items": [item]}).json()

    assert item["id"] not in [entry["id"] for entry in checklist["items"]]


def test_message_that_the_release_stored_is_not_stored_twice(server, release, session_path):
    path = f"{session_path}/messages"
    stored = next(message for message in list_recorded(release, path) if message["editedAt"])

    response = server.send_request("ann", "POST", path, json={"id": stored["id"], "body": "Again"})

    assert response.status_code == 201
    assert (response.json()["sequence"], response.json()["body"]) == (
        stored["sequence"],
        stored["body"],
    )


def test_new_message_continues_the_sequence_and_revision(server, session_path):
    path = f"{session_path}/messages"
    previous = server.send_request("ann", "GET", path).json()["results"][0]
    revision = server.send_request("ann", "GET", session_path).json()["revision"]

    message = server.send_request("mei", "POST", path, json={"body": "Upgraded"}).json()

    assert (message["sequence"], message["revision"]) == (previous["sequence"] + 1, revision + 1)


def test_pending_approval_can_be_decided(server, release, session_path):
    tasks = list_recorded(release, f"{session_path}/tasks")
    task = next(task for task in tasks if task["approval"] == "requested")
    decision = {"approval": "approved"}

    response = server.send_request("ann", "POST", f"/tasks/{task['id']}/approval", json=decision)

    assert response.json()["approval"] == "approved"


def test_new_file_can_be_stored_in_a_released_folder(server, release, session_path):
    fields = {"folderId": list_recorded(release, f"{session_path}/folders")[0]["id"]}
    files = {"file": ("new.txt", b"New")}

    response = server.send_request("ann", "POST", f"{session_path}/files", data=fields, files=files)

    assert server.send_request("ann", "GET", f"/files/{response.json()['id']}").content == b"New"


def test_new_session_can_use_a_released_label(server, release):
    account_id = release.get_recorded_body("ann", "/me")["accountId"]
    label_ids = [label["id"] for label in list_recorded(release, f"/accounts/{account_id}/labels")]
    session = {"name": "Upgraded", "type": "full", "labelIds": label_ids}

    response = server.send_request("ann", "POST", "/sessions", json=session)

    assert [label["id"] for label in response.json()["labels"]] == label_ids


def test_read_only_grant_still_rejects_a_message(server, session_path):
    response = server.send_request("guest", "POST", f"{session_path}/messages", json={"body": "Hi"})

    assert response.status_code == 403
