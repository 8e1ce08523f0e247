"""A write that changes a list also changes the part of `/sync` that makes the app refetch it."""

import pytest

from testing.clients import create_client
from tests.openapi import WRITES
from tests.scenario import create_scenario
from tests.valid_requests import create_permitted_client, send_valid_request

pytestmark = pytest.mark.django_db

# The sessions' fingerprints and the feed's digest. Every other signal is the version of an event.
SESSIONS = "sessions"
FEED = "feed"
# For each list, the signals that its query in the app names.
SIGNALS = {
    "getMe": ["account:update", "user:update"],
    "listAccessRequests": [SESSIONS, "access-request:update", "account:update"],
    "listAccountInvitations": ["invitation:update", "account:update"],
    "listAccounts": ["account:update"],
    "listGrants": [SESSIONS, "account:update", "user:update"],
    "listLabels": ["account:update"],
    "listMembers": ["account:update", "user:update"],
    "listMyInvitations": ["invitation:update"],
    "listMyTasks": [SESSIONS],
    "listNotifications": [SESSIONS, FEED, "notification:update", "user:update"],
    "listPeople": [SESSIONS, "account:update", "user:update"],
    "listSessionInvitations": ["invitation:update", "account:update"],
    "listSessions": [SESSIONS],
    "listTeams": ["account:update"],
    "listTrash": [SESSIONS, "trash:update"],
}


def fetch_signals(client):
    body = client.get("/sync").json()
    return {SESSIONS: body.get("buckets"), FEED: body.get("feedDigest"), **body.get("versions", {})}


def fetch_lists(client, scenario):
    responses = {name: send_valid_request(client, scenario, name) for name in SIGNALS}
    bodies = {name: row.json() if row.status_code == 200 else {} for name, row in responses.items()}
    # The app takes the names in `users` from its directory, which follows `user:update`.
    bodies["listSessions"].pop("users", None)
    return bodies


def list_changed_keys(before, after):
    return {key for key in before if before[key] != after.get(key)}


@pytest.mark.parametrize("operation_id", WRITES)
def test_write_changes_a_signal_of_each_list_that_it_changes(operation_id):
    scenario = create_scenario()
    clients = {role: create_client(scenario.users[role]) for role in ["owner", "read"]}
    signals = {role: fetch_signals(client) for role, client in clients.items()}
    lists = {role: fetch_lists(client, scenario) for role, client in clients.items()}

    send_valid_request(create_permitted_client(scenario, operation_id), scenario, operation_id)

    undetected = []
    for role, client in clients.items():
        changed_signals = list_changed_keys(signals[role], fetch_signals(client))
        changed_lists = list_changed_keys(lists[role], fetch_lists(client, scenario))
        undetected += [
            (role, name) for name in changed_lists if changed_signals.isdisjoint(SIGNALS[name])
        ]
    assert undetected == []
