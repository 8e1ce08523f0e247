"""The assignee of an imported task that names none."""

import pytest

from testing import factories
from threadwork.accounts.models import Account
from threadwork.tasks.models import Task
from threadwork.transfers.tests.import_helpers import import_file, import_task

pytestmark = pytest.mark.django_db

UNASSIGNED_CSV = "Task,Due\nPaint,2027-03-15"


def test_only_user_of_a_session_is_the_assignee(session):
    assert import_task(session, UNASSIGNED_CSV).assignee == session.owner


def test_only_member_of_an_account_is_the_assignee_in_a_new_session():
    user = factories.UserFactory()

    import_file(None, UNASSIGNED_CSV, user)

    assert Task.objects.get().assignee == user


def test_todoist_task_is_the_importers_unless_it_names_someone_else(session):
    import_file(
        session,
        "TYPE,CONTENT,PRIORITY,INDENT,RESPONSIBLE,DATE\ntask,Paint,4,1,,\ntask,Sand,4,1,Ben (102),",
    )

    assignee_ids = dict(Task.objects.values_list("title", "assignee"))
    assert assignee_ids == {"Paint": session.owner_id, "Sand": None}


def test_task_stays_unassigned_in_a_shared_session(session, mia):
    assert import_task(session, UNASSIGNED_CSV).assignee is None


def test_task_stays_unassigned_in_a_company(session):
    Account.objects.filter(id=session.account_id).update(is_personal=False)

    assert import_task(session, UNASSIGNED_CSV).assignee is None


def test_empty_assignee_cell_stays_unassigned(session):
    assert import_task(session, "Task,Assignee\nPaint,").assignee is None
