from zlib import crc32

import pytest
from django.db import transaction

from testing import factories
from testing.clients import create_client
from testing.factories import create_participant
from threadwork.accounts.services import publish_account_update
from threadwork.core.models import EventCount
from threadwork.realtime.jobs import merge_event_counts
from threadwork.sessions.models import Level, SessionType

pytestmark = pytest.mark.django_db


def fetch_sync(user, digests=(0,)):
    return create_client(user).get("/sync", {"digests": ",".join(map(str, digests))}).json()


def fetch_digests(user, bucket_count):
    buckets = fetch_sync(user, [1] * bucket_count)["buckets"]
    return [crc32(",".join(bucket["fingerprints"]).encode()) for bucket in buckets]


def send_message(user, session):
    create_client(user).post(f"/sessions/{session.id}/messages", {"body": "Hello"})


def test_fingerprint_has_the_documented_format():
    session = factories.SessionFactory(type=SessionType.FULL, revision=7)

    [bucket] = fetch_sync(session.owner)["buckets"]

    assert bucket == {"index": 0, "fingerprints": [f"{session.id}:7:owner:0:0:0:relevant:0"]}


def test_matching_digests_return_no_bucket():
    owner = factories.UserFactory()
    factories.SessionFactory.create_batch(5, owner=owner)

    assert fetch_sync(owner, fetch_digests(owner, 4))["buckets"] == []


def test_changed_session_returns_only_its_bucket():
    owner = factories.UserFactory()
    session, *_ = factories.SessionFactory.create_batch(10, owner=owner)
    digests = fetch_digests(owner, 4)

    send_message(owner, session)

    indexes = [bucket["index"] for bucket in fetch_sync(owner, digests)["buckets"]]
    assert indexes == [crc32(str(session.id).encode()) % 4]


def test_sessions_of_other_users_are_not_listed():
    factories.SessionFactory()

    assert fetch_sync(factories.UserFactory())["buckets"] == []


@pytest.mark.parametrize("digests", ["a", "1,,2", "-1", str(2**32), ",".join("0" * 257)])
def test_invalid_digests_are_rejected(digests):
    response = create_client(factories.UserFactory()).get("/sync", {"digests": digests})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["digests"])


def test_check_takes_three_statements_and_the_token(django_assert_num_queries):
    owner = factories.UserFactory()
    factories.SessionFactory.create_batch(3, owner=owner)
    client = create_client(owner)

    with django_assert_num_queries(4):
        client.get("/sync")


def create_notified_reader():
    session = factories.SessionFactory(type=SessionType.CHAT)
    reader = create_participant(session, Level.READ)
    send_message(session.owner, session)
    return session, reader


def test_feed_digest_has_the_documented_format():
    _, reader = create_notified_reader()
    [entry] = create_client(reader).get("/notifications").json()["results"]

    expected = crc32(f"1,{entry['id']}:{entry['refId']}:0".encode())
    assert fetch_sync(reader)["feedDigest"] == expected


def test_renewed_notification_changes_the_feed_digest():
    session, reader = create_notified_reader()
    digest = fetch_sync(reader)["feedDigest"]

    send_message(session.owner, session)

    assert fetch_sync(reader)["feedDigest"] != digest


def test_reading_notifications_changes_the_feed_digest_and_no_version():
    _, reader = create_notified_reader()
    before = fetch_sync(reader)

    create_client(reader).post("/notifications/read")

    after = fetch_sync(reader)
    assert after["feedDigest"] != before["feedDigest"]
    assert after["versions"] == before["versions"]


def test_message_send_stores_no_event_count():
    session = factories.SessionFactory(type=SessionType.CHAT)
    create_participant(session, Level.READ)
    EventCount.objects.all().delete()

    send_message(session.owner, session)
    send_message(session.owner, session)

    assert not EventCount.objects.exists()


def test_rolled_back_write_keeps_the_versions():
    user = factories.UserFactory()
    versions = fetch_sync(user)["versions"]

    with transaction.atomic():
        publish_account_update(user.account.id)
        transaction.set_rollback(True)

    assert fetch_sync(user)["versions"] == versions


def test_merging_counts_keeps_the_versions_in_one_row():
    user = factories.UserFactory()
    for _ in range(3):
        publish_account_update(user.account.id)
    versions = fetch_sync(user)["versions"]

    merge_event_counts()

    assert fetch_sync(user)["versions"] == versions
    assert EventCount.objects.filter(user_id=user.id, event="account:update").count() == 1
