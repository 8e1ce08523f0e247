from datetime import UTC, datetime

import pytest
import time_machine

from testing.clients import create_client
from testing.factories import TaskFactory

pytestmark = pytest.mark.django_db

MARCH_12 = {"due_at": datetime(2027, 3, 12, tzinfo=UTC), "due_all_day": True}


@time_machine.travel("2027-03-12T20:00:00+00:00")
@pytest.mark.parametrize(
    ("fields", "time_zone", "is_overdue"),
    [
        ({}, "UTC", False),
        ({"due_at": datetime(2027, 3, 12, 19, tzinfo=UTC)}, "UTC", True),
        ({"due_at": datetime(2027, 3, 12, 21, tzinfo=UTC)}, "Asia/Tokyo", False),
        ({"due_at": datetime(2027, 3, 12, 19, tzinfo=UTC), "status": "completed"}, "UTC", False),
        (MARCH_12, "UTC", False),
        (MARCH_12, "Asia/Tokyo", True),
    ],
)
def test_open_task_is_overdue_after_its_time_or_its_local_day(fields, time_zone, is_overdue):
    task = TaskFactory(**fields)
    query = {"overdue": "true", "timeZone": time_zone}

    response = create_client(task.creator).get(f"/sessions/{task.session_id}/tasks", query)

    assert bool(response.json()["results"]) == is_overdue
