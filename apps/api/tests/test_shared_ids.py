"""Clients choose ids, so rows of different kinds can share one. Neither may affect the other."""

import pytest

from testing.clients import create_client
from testing.factories import (
    ChecklistItemFactory,
    LabelFactory,
    MessageFactory,
    SectionFactory,
    SessionFactory,
    TaskFactory,
    UserFactory,
)
from threadwork.notifications.models import Notification, NotificationKind, RefKind
from threadwork.sessions.models import AccessRequest, Level

pytestmark = pytest.mark.django_db


def test_deleting_a_section_leaves_the_task_with_its_id_deletable():
    task = TaskFactory()
    section = SectionFactory(id=task.id)
    create_client(section.creator).delete(f"/sections/{section.id}")

    assert create_client(task.creator).delete(f"/tasks/{task.id}").status_code == 200


def test_deleting_a_label_leaves_the_checklist_item_with_its_id_editable():
    item, user = ChecklistItemFactory(), UserFactory()
    label = LabelFactory(id=item.id, account=user.account)
    create_client(user).delete(f"/labels/{label.id}")

    response = create_client(item.checklist.creator).patch(
        f"/checklists/{item.checklist_id}", {"items": [{"id": item.id, "text": "Edited"}]}
    )

    assert response.json()["items"][0]["text"] == "Edited"


def test_deleting_a_requester_keeps_a_mention_with_the_same_reference_id():
    message, requester = MessageFactory(), UserFactory()
    mention = Notification.objects.create(
        user=message.author,
        session=message.session,
        kind=NotificationKind.MENTIONED,
        ref_kind=RefKind.MESSAGE,
        ref_id=message.id,
    )
    AccessRequest.objects.create(
        id=message.id, session=SessionFactory(), user=requester, level=Level.READ
    )

    create_client(requester).delete("/me")

    assert Notification.objects.get() == mention
