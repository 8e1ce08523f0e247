"""One session with an item of every kind, and a user at every level."""

from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from django.core import mail
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db import transaction
from knox.models import AuthToken

from testing import factories
from testing.factories import create_participant
from threadwork.accounts.models import Role, User
from threadwork.accounts.sign_in_emails import send_sign_in_code
from threadwork.accounts.tokens import list_sign_ins
from threadwork.events.deletion import delete_event
from threadwork.invitations.models import Invitation
from threadwork.notifications.models import Notification, NotificationKind
from threadwork.sessions.models import AccessRequest, Level, Session
from threadwork.tasks.models import Approval, TaskStatus
from threadwork.transfers.tests.import_helpers import create_file_preview

SIGN_IN_EMAIL = "new@example.com"


@dataclass
class Scenario:
    session: Session
    users: dict[str, User]
    # Row ids, keyed by the name of the path parameter.
    ids: dict[str, str]
    sign_in_code: str


def create_scenario():
    """The Comment user wrote the message and is the task's approver. The owner is an admin."""
    session = factories.SessionFactory(name="Launch")
    account = session.account
    users = {
        "non_member": factories.UserFactory(),
        "admin": factories.AccountMemberFactory(account=account, role=Role.ADMIN).user,
        "read": create_participant(session, Level.READ),
        "comment": create_participant(session, Level.COMMENT),
        "edit": create_participant(session, Level.EDIT),
        "owner": session.owner,
    }
    requester = factories.UserFactory(
        avatar=default_storage.save("avatars/content", ContentFile(b"avatar"))
    )
    factories.AccountMemberFactory(account=account, user=requester)
    checklist = factories.ChecklistFactory(session=session)
    rows = {
        "accountId": account,
        "userId": requester,
        "teamId": factories.TeamFactory(account=account),
        "labelId": factories.LabelFactory(account=account),
        "sessionId": session,
        "grantId": users["read"].grants.get(),
        "requestId": AccessRequest.objects.create(
            session=session, user=requester, level=Level.READ
        ),
        "invitationId": Invitation.objects.create(
            session=session, sender=session.owner, email=users["read"].email, level=Level.EDIT
        ),
        "notificationId": Notification.objects.create(
            session=session, user=session.owner, kind=NotificationKind.SHARED
        ),
        "messageId": factories.MessageFactory(session=session, author=users["comment"]),
        "sectionId": factories.SectionFactory(session=session),
        "taskId": _create_task_awaiting_approval(session, approver=users["comment"]),
        "eventId": factories.EventFactory(session=session),
        "checklistId": checklist,
        "itemId": factories.ChecklistItemFactory(checklist=checklist),
        "trashedId": delete_event(
            user=session.owner, event_id=factories.EventFactory(session=session).id
        ),
        "importId": create_file_preview(session, "Task,Due\nWrite copy,2027-03-12"),
        "folderId": factories.FolderFactory(session=session),
        "fileId": factories.FileItemFactory(
            session=session,
            storage_path=default_storage.save("files/content", ContentFile(b"file")),
            thumbnail_path=default_storage.save("thumbnails/content", ContentFile(b"thumbnail")),
        ),
    }
    auth_token, _ = AuthToken.objects.create(session.owner)
    sign_in_id = list_sign_ins(current_token=auth_token).results[0].id
    send_sign_in_code(email=SIGN_IN_EMAIL)
    return Scenario(
        session=session,
        users=users,
        ids={"signInId": str(sign_in_id), **{name: str(row.id) for name, row in rows.items()}},
        sign_in_code=mail.outbox[-1].subject.split()[0],
    )


@contextmanager
def roll_back_changes():
    """Roll back the block's database writes, so that many requests can reuse one scenario."""
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


def _create_task_awaiting_approval(session, *, approver):
    return factories.TaskFactory(
        session=session,
        assignee=session.owner,
        due_at=datetime(2027, 3, 12, 9, tzinfo=UTC),
        status=TaskStatus.PENDING,
        needs_approval=True,
        approver=approver,
        approval=Approval.REQUESTED,
    )
