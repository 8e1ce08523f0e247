"""An approval holds only for the title, description and attachments that the approver saw."""

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from testing.clients import create_client
from testing.factories import (
    FolderFactory,
    MessageFactory,
    SessionFactory,
    TaskFactory,
    create_participant,
)
from threadwork.notifications.models import Notification
from threadwork.sessions.models import Grant

pytestmark = pytest.mark.django_db


def create_requested_task():
    """A task whose approval by another participant the owner has requested."""
    session = SessionFactory()
    return TaskFactory(
        session=session,
        title="Budget 1k",
        status="pending",
        needs_approval=True,
        approval="requested",
        approver=create_participant(session),
        approval_requester=session.owner,
    )


def create_approved_task(status="pending"):
    task = create_requested_task()
    decide_task(task, approval="approved")
    patch_task(task, {"status": status})
    return task


def decide_task(task, **body):
    return create_client(task.approver).post(f"/tasks/{task.id}/approval", body)


def patch_task(task, body):
    return create_client(task.creator).patch(f"/tasks/{task.id}", body)


def get_task(task):
    return create_client(task.creator).get(f"/tasks/{task.id}").json()


def upload_reply(task, message, **fields):
    body = {"file": SimpleUploadedFile("quote.txt", b"1k"), "replyToId": message.id, **fields}
    path = f"/sessions/{task.session_id}/files"
    return create_client(task.creator).post(path, body, format="multipart").json()


@pytest.mark.parametrize("body", [{"title": "Budget 100k"}, {"description": "More"}])
@pytest.mark.parametrize(
    ("status", "expected_approval"),
    [("pending", "requested"), ("wip", "none"), ("completed", "approved")],
)
def test_text_change_resets_the_approval_of_an_open_task(body, status, expected_approval):
    task = create_approved_task(status)

    assert patch_task(task, body).json()["approval"] == expected_approval


def test_new_approver_resets_the_approval():
    task = create_approved_task()

    assert patch_task(task, {"approverId": task.creator_id}).json()["approval"] == "requested"


@pytest.mark.parametrize(
    ("status", "expected_approval"),
    [("pending", "requested"), ("wip", "none"), ("completed", "approved")],
)
def test_approver_who_loses_access_resets_the_approval_of_an_open_task(status, expected_approval):
    task = create_approved_task(status)

    create_client(task.creator).delete(f"/grants/{Grant.objects.get(user=task.approver).id}")

    assert get_task(task)["approval"] == expected_approval


def list_requested_task_ids(user):
    requests = Notification.objects.filter(user=user, kind="approval_requested")
    return list(requests.values_list("ref_id", flat=True))


def create_foreign_request(session, approver):
    """A task whose approval someone other than the owner has requested."""
    return TaskFactory(
        session=session,
        status="pending",
        needs_approval=True,
        approval="requested",
        approver=approver,
        approval_requester=create_participant(session),
    )


def revoke_grant(session, user):
    create_client(session.owner).delete(f"/grants/{Grant.objects.get(user=user).id}")


def test_owner_who_takes_over_a_request_is_asked_for_approval():
    session = SessionFactory()
    task = create_foreign_request(session, create_participant(session))

    revoke_grant(session, task.approver)

    assert list_requested_task_ids(session.owner) == [task.id]


def test_owner_is_asked_once_when_the_approver_of_several_tasks_is_deleted():
    session = SessionFactory()
    approver = create_participant(session)
    _, newest_task = (create_foreign_request(session, approver) for _ in range(2))

    create_client(approver).delete("/me")

    assert list_requested_task_ids(session.owner) == [newest_task.id]


def test_owner_is_not_notified_of_their_own_request():
    task = create_requested_task()

    revoke_grant(task.session, task.approver)

    assert list_requested_task_ids(task.session.owner) == []


def test_other_fields_and_unchanged_text_keep_the_approval():
    task = create_approved_task()

    response = patch_task(task, {"title": "Budget 1k", "priority": "high"})

    assert response.json()["approval"] == "approved"


def test_task_cannot_be_renamed_and_completed_in_one_request():
    task = create_approved_task()

    response = patch_task(task, {"title": "Budget 100k", "status": "completed"})

    assert response.json()["code"] == "needs_approval"
    assert response.json()["message"] == "Your changes need a new approval. Save them first."


def test_reset_asks_the_approver_again():
    task = create_approved_task()

    patch_task(task, {"title": "Budget 100k"})

    assert Notification.objects.get(kind="approval_requested").user == task.approver


def test_reset_clears_the_decision_and_keeps_the_requester():
    task = create_approved_task()

    changed = create_client(task.approver).patch(f"/tasks/{task.id}", {"title": "100k"}).json()

    assert (changed["approvalDeciderId"], changed["approvalDecidedAt"]) == (None, None)
    assert changed["approvalRequesterId"] == str(task.creator_id)


def test_decision_stores_who_decided_when_and_why():
    task = create_requested_task()

    decided = decide_task(task, approval="rejected", reason="Too costly").json()

    assert decided["approvalDeciderId"] == str(task.approver_id)
    assert decided["approvalDecidedAt"] is not None
    assert decided["approvalReason"] == "Too costly"


@pytest.mark.parametrize("approval", ["approved", "rejected"])
def test_decision_on_changed_content_is_refused(approval):
    task = create_requested_task()
    patch_task(task, {"title": "Budget 100k"})

    response = decide_task(task, approval=approval, contentVersion=task.content_version)

    assert (response.status_code, response.json()["code"]) == (409, "content_changed")


def test_decision_after_a_change_to_another_field_is_accepted():
    task = create_requested_task()
    patch_task(task, {"priority": "high"})

    response = decide_task(task, approval="approved", contentVersion=task.content_version)

    assert response.status_code == 200


def test_file_anywhere_below_the_card_resets_the_approval():
    task = create_approved_task()
    comment = MessageFactory(session=task.session, reply_to=task.message)

    upload_reply(task, MessageFactory(session=task.session, reply_to=comment))

    assert get_task(task)["approval"] == "requested"


def test_file_outside_the_discussion_keeps_the_approval():
    task = create_approved_task()

    upload_reply(task, MessageFactory(session=task.session))

    assert get_task(task)["approval"] == "approved"


def test_renamed_attachment_resets_the_approval():
    task = create_requested_task()
    file = upload_reply(task, task.message)
    decide_task(task, approval="approved")

    create_client(task.creator).patch(f"/files/{file['id']}", {"name": "final.txt"})

    assert get_task(task)["approval"] == "requested"


@pytest.mark.parametrize("path", ["/files/{id}", "/messages/{messageId}", "/folders/{folderId}"])
def test_deleted_attachment_resets_the_approval(path):
    task = create_requested_task()
    file = upload_reply(task, task.message, folderId=FolderFactory(session=task.session).id)
    decide_task(task, approval="approved")

    create_client(task.creator).delete(path.format(**file))

    assert get_task(task)["approval"] == "requested"


def test_folder_deletion_asks_the_approver_again():
    task = create_requested_task()
    file = upload_reply(task, task.message, folderId=FolderFactory(session=task.session).id)
    decide_task(task, approval="approved")

    create_client(task.creator).delete(f"/folders/{file['folderId']}")

    assert list_requested_task_ids(task.approver) == [task.id]


def count_folder_deletion_statements(task_count):
    folder = FolderFactory()
    for task in TaskFactory.create_batch(task_count, session=folder.session):
        upload_reply(task, task.message, folderId=folder.id)
    return len(create_client(folder.creator).delete(f"/folders/{folder.id}").statements)


def test_statement_count_of_a_folder_deletion_is_independent_of_the_attached_tasks():
    assert count_folder_deletion_statements(1) == count_folder_deletion_statements(4)


def test_cancelled_attachment_resets_the_approval():
    task = create_requested_task()
    file = upload_reply(task, task.message)
    decide_task(task, approval="approved")

    create_client(task.creator).post(
        f"/sessions/{task.session_id}/cancellations", {"id": file["id"]}
    )

    assert get_task(task)["approval"] == "requested"


@pytest.mark.parametrize(("resource", "id_field"), [("files", "id"), ("folders", "folderId")])
def test_restored_attachment_resets_the_approval(resource, id_field):
    task = create_requested_task()
    file = upload_reply(task, task.message, folderId=FolderFactory(session=task.session).id)
    client = create_client(task.creator)
    client.delete(f"/{resource}/{file[id_field]}")
    decide_task(task, approval="approved")

    client.post(f"/trash/{file[id_field]}/restore")

    assert get_task(task)["approval"] == "requested"
