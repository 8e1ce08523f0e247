from uuid import uuid4

import pytest
from django.core.management import call_command
from django.db import connection

from threadwork.core.errors import NotFoundError
from threadwork.sessions.models import Label
from threadwork.sessions.tombstones import find_existing_by_id

pytestmark = pytest.mark.django_db(transaction=True)


def test_retired_id_still_rejects_a_create_after_the_upgrade():
    label_id = uuid4()
    call_command("migrate", "work_sessions", "0002", verbosity=0)
    with connection.cursor() as cursor:
        cursor.execute("INSERT INTO core_retiredid VALUES (%s)", [label_id])

    call_command("migrate", verbosity=0)

    with pytest.raises(NotFoundError):
        find_existing_by_id(Label, label_id)
