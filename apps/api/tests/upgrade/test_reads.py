"""After the migrations, today's API returns what the release returned, to the same tokens."""

from hashlib import sha256

import pytest

from tests.upgrade.releases import RELEASES

# The API defines no order for other lists of objects, such as the users that a page includes.
ORDERED_LISTS = ("results", "items")
# Version 1 counted each card of a group as unread. These are today's counts, by user and session.
GROUPED_UNREAD_COUNTS = {
    ("gael", "Launch 🚀"): 10,
    ("mei", "Launch 🚀"): 11,
    ("guest", "Launch 🚀"): 15,
}
# Version 1 left the address out of a pending access request's preview. By the request's note.
REQUESTER_ADDRESSES = {"請給我權限": "mei@example.com"}


def list_cases(field):
    """One (release, recorded response) parameter set per response that has `field`."""
    return [
        pytest.param(release, recorded, id=f"{release.name} {recorded['user']} {recorded['path']}")
        for release in RELEASES
        for recorded in release.responses
        if field in recorded
    ]


def sort_unordered_lists(value, key=None):
    if isinstance(value, dict):
        return {name: sort_unordered_lists(child, name) for name, child in value.items()}
    if not isinstance(value, list):
        return value
    entries = [sort_unordered_lists(entry) for entry in value]
    if key not in ORDERED_LISTS and all(isinstance(row, dict) and "id" in row for row in entries):
        entries.sort(key=lambda row: row["id"])
    return entries


def omit_added_fields(actual, expected):
    """`actual` without the object keys that `expected` lacks, at any depth."""
    if isinstance(actual, dict) and isinstance(expected, dict):
        return {
            key: omit_added_fields(actual[key], expected[key]) for key in actual if key in expected
        }
    if isinstance(actual, list) and isinstance(expected, list) and len(actual) == len(expected):
        return [omit_added_fields(*pair) for pair in zip(actual, expected, strict=True)]
    return actual


def add_session_names(feed):
    """Version 1 omitted the session from a task's preview that had a due date or "completed"."""
    for entry in feed["results"]:
        has_name = entry["kind"] == "due_soon" or entry["preview"].endswith(entry["sessionName"])
        if entry["refKind"] == "task" and not has_name:
            entry["preview"] += f" · {entry['sessionName']}"


def add_requester_addresses(feed):
    for entry in feed["results"]:
        if address := REQUESTER_ADDRESSES.get(entry["preview"]):
            entry["preview"] = f"{address} · {entry['preview']}"


@pytest.mark.parametrize(("release", "recorded"), list_cases("body"))
def test_response_contains_the_released_one(server, recorded):
    expected = sort_unordered_lists(recorded["body"])
    if recorded["path"].startswith("/notifications"):
        add_session_names(expected)
        add_requester_addresses(expected)
    for session in expected["results"] if recorded["path"] == "/sessions" else []:
        key = (recorded["user"], session["name"])
        session["unreadCount"] = GROUPED_UNREAD_COUNTS.get(key, session["unreadCount"])

    response = server.send_request(recorded["user"], "GET", recorded["path"])

    assert response.status_code == 200
    assert omit_added_fields(sort_unordered_lists(response.json()), expected) == expected


@pytest.mark.parametrize(("release", "recorded"), list_cases("sha256"))
def test_download_has_the_released_bytes(server, recorded):
    response = server.send_request(recorded["user"], "GET", recorded["path"])

    assert response.status_code == 200
    assert response.headers["Content-Type"] == recorded["contentType"]
    assert sha256(response.content).hexdigest() == recorded["sha256"]


def test_token_of_a_deleted_user_stays_revoked(server):
    assert server.send_request("deleted", "GET", "/me").status_code == 401
