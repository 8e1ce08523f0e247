from contextlib import contextmanager, suppress

import pytest

from testing.clients import run_commit_hooks
from testing.factories import SectionFactory, SessionFactory, create_participant
from threadwork.core.errors import ApplicationError
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import lock_session
from threadwork.tasks.models import Section

pytestmark = pytest.mark.django_db


@contextmanager
def write_as_owner(session):
    with run_commit_hooks(), lock_session(session.owner, session.id, Level.OWNER) as write:
        yield write
    session.refresh_from_db()


def test_each_event_has_the_next_revision(events):
    section = SectionFactory()

    with write_as_owner(section.session) as write:
        write.save_item(section)
        write.delete_item(section)

    assert [(name, payload["revision"]) for name, payload, _ in events.emitted] == [
        ("section:update", 2),
        ("section:delete", 3),
    ]


def test_failed_write_publishes_no_event(events):
    section = SectionFactory()

    with suppress(ApplicationError), write_as_owner(section.session) as write:
        write.save_item(section)
        raise ApplicationError("Rejected")

    assert events.emitted == []


def test_bulk_update_gives_every_item_the_same_revision():
    session = SessionFactory()
    SectionFactory.create_batch(2, session=session)

    with write_as_owner(session) as write:
        write.update_items(Section.objects.all(), order=0)

    assert [section.revision for section in Section.objects.all()] == [3, 3]


def test_bulk_update_publishes_session_update_after_a_revision_gap(events):
    session = SessionFactory()
    SectionFactory.create_batch(2, session=session)

    with write_as_owner(session) as write:
        write.update_items(Section.objects.all(), order=0)

    assert [(name, payload["revision"]) for name, payload, _ in events.emitted] == [
        ("session:update", 4)
    ]


def test_bulk_delete_affects_the_locked_session_only():
    deleted, kept = SectionFactory(), SectionFactory()

    with write_as_owner(deleted.session) as write:
        write.delete_items(Section.objects.all())

    assert (Tombstone.objects.get().id, Section.objects.get().id) == (deleted.id, kept.id)


def test_duplicate_create_does_not_restore_a_deleted_item():
    section = SectionFactory()

    with write_as_owner(section.session) as write:
        write.delete_item(section)
        with pytest.raises(ApplicationError, match="deleted"):
            write.find_existing_by_id(Section, section.id)


def test_lost_access_publishes_only_session_delete(events):
    session = SessionFactory()
    user = create_participant(session)

    with write_as_owner(session) as write:
        session.grants.all().delete()
        write.refresh_access()

    assert events.list_names(user) == ["session:delete"]


def test_lost_access_closes_the_session_room(events):
    session = SessionFactory()
    create_participant(session)

    with write_as_owner(session) as write:
        session.grants.all().delete()
        write.refresh_access()

    assert events.closed_rooms == [f"session:{session.id}"]
