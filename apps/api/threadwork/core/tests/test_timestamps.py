from datetime import UTC, datetime

import pytest
from django.db import connection

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize(
    ("literal", "expected"),
    [
        ("2027-03-12 09:00:00+02", datetime(2027, 3, 12, 7, tzinfo=UTC)),
        ("2027-03-12 09:00:00.5Z", datetime(2027, 3, 12, 9, 0, 0, 500_000, UTC)),
        ("0001-01-01 00:00:00Z", datetime.min.replace(tzinfo=UTC)),
        ("9999-12-31 23:59:59.999999Z", datetime.max.replace(tzinfo=UTC)),
    ],
)
def test_timestamp_is_loaded_in_utc(literal, expected):
    with connection.cursor() as cursor:
        cursor.execute("SELECT %s::timestamptz", [literal])
        [loaded] = cursor.fetchone()

    assert (loaded, loaded.tzinfo) == (expected, UTC)
