"""Factories. Session content is written through `SessionWrite`, so it has real revisions."""

from datetime import UTC, datetime, timedelta

import factory
from factory.django import DjangoModelFactory

from threadwork.accounts.models import AccountMember, Team, TeamMember, User
from threadwork.accounts.services import create_user
from threadwork.chat.cards import post_card
from threadwork.chat.models import Message
from threadwork.chat.services import append_message
from threadwork.checklists.models import Checklist, ChecklistItem
from threadwork.events.models import Event
from threadwork.files.models import FileItem, Folder
from threadwork.sessions.direct_sessions import get_or_create_direct_session
from threadwork.sessions.items import get_item_type
from threadwork.sessions.models import Grant, Label, Level, Session, SessionType
from threadwork.sessions.writes import lock_sessions
from threadwork.tasks.models import Section, Task


class UserFactory(DjangoModelFactory):
    """A user with a personal account, as after a first sign-in."""

    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"User {index}")

    @classmethod
    def _create(cls, model_class, email, **fields):
        users = User.objects.filter(id=create_user(email=email).id)
        users.update(**fields)
        return users.get()


class AccountMemberFactory(DjangoModelFactory):
    class Meta:
        model = AccountMember

    user = factory.SubFactory(UserFactory)


class TeamFactory(DjangoModelFactory):
    class Meta:
        model = Team

    name = factory.Sequence(lambda index: f"Team {index}")


class TeamMemberFactory(DjangoModelFactory):
    class Meta:
        model = TeamMember

    user = factory.SubFactory(UserFactory)


class LabelFactory(DjangoModelFactory):
    class Meta:
        model = Label

    name = factory.Sequence(lambda index: f"Label {index}")
    color = "#1264a3"


class SessionFactory(DjangoModelFactory):
    class Meta:
        model = Session

    owner = factory.SubFactory(UserFactory)
    account = factory.SelfAttribute("owner.account")
    name = factory.Sequence(lambda index: f"Session {index}")
    type = SessionType.FULL


class GrantFactory(DjangoModelFactory):
    """Pass `session` and one of `user`, `team` and `account`."""

    class Meta:
        model = Grant

    level = Level.EDIT


def create_participant(session, level=Level.EDIT, **user_fields):
    """A new member of the session's account with a direct grant."""
    user = UserFactory(**user_fields)
    AccountMemberFactory(account=session.account, user=user)
    GrantFactory(session=session, user=user, level=level)
    return user


def create_direct_session(**peer_fields):
    """Between two members of one account, who are its `owner` and its `peer`."""
    user, peer = UserFactory(), UserFactory(**peer_fields)
    AccountMemberFactory(account=user.account, user=peer)
    return get_or_create_direct_session(user=user, peer_id=peer.id)


class SyncedItemFactory(DjangoModelFactory):
    """The creator defaults to the session's owner. Kinds that have a card get one."""

    class Meta:
        abstract = True

    session = factory.SubFactory(SessionFactory)

    @classmethod
    def _create(cls, model_class, session, **fields):
        creator = fields.setdefault(model_class.creator_field, session.owner)
        item = model_class(**fields)
        with lock_sessions(Session.objects.filter(id=session.id), actor_id=creator.id) as [write]:
            if model_class is Message:
                append_message(write, item)
            elif get_item_type(item.item_kind).card_kind:
                preview = fields.get("title") or fields["name"]
                post_card(write, item, preview=preview)
            else:
                write.save_item(item)
        session.refresh_from_db(fields=["revision", "last_sequence", "updated_at"])
        return item


class MessageFactory(SyncedItemFactory):
    class Meta:
        model = Message

    body = factory.Sequence(lambda index: f"Message {index}")


class SectionFactory(SyncedItemFactory):
    class Meta:
        model = Section

    name = factory.Sequence(lambda index: f"Section {index}")
    order = factory.Sequence(int)


class TaskFactory(SyncedItemFactory):
    class Meta:
        model = Task

    title = factory.Sequence(lambda index: f"Task {index}")
    board_order = factory.Sequence(float)


class EventFactory(SyncedItemFactory):
    class Meta:
        model = Event

    title = factory.Sequence(lambda index: f"Event {index}")
    start_at = datetime(2027, 3, 12, 9, tzinfo=UTC)
    end_at = factory.LazyAttribute(lambda event: event.start_at + timedelta(hours=1))


class ChecklistFactory(SyncedItemFactory):
    class Meta:
        model = Checklist

    title = factory.Sequence(lambda index: f"Checklist {index}")


class ChecklistItemFactory(DjangoModelFactory):
    class Meta:
        model = ChecklistItem

    checklist = factory.SubFactory(ChecklistFactory)
    text = factory.Sequence(lambda index: f"Item {index}")
    order = factory.Sequence(int)


class FolderFactory(SyncedItemFactory):
    class Meta:
        model = Folder

    name = factory.Sequence(lambda index: f"Folder {index}")


class FileItemFactory(SyncedItemFactory):
    """The row only: nothing is stored at `storage_path`."""

    class Meta:
        model = FileItem

    name = factory.Sequence(lambda index: f"file-{index}.pdf")
    mime = "application/pdf"
    size_bytes = 1
    storage_path = factory.Sequence(lambda index: f"files/{index}")
    was_in_folder = factory.LazyAttribute(lambda file: file.folder is not None)
    folder = None
