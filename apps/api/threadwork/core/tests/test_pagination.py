from base64 import urlsafe_b64encode
from datetime import UTC, datetime

import pytest

from testing.factories import UserFactory
from threadwork.accounts.models import User
from threadwork.core.errors import ApplicationError
from threadwork.core.pagination import paginate_queryset

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("ordering", [["created_at", "id"], ["-created_at", "-id"]])
def test_pages_cover_every_row_once_despite_equal_keys(ordering):
    UserFactory.create_batch(3, created_at=datetime(2027, 3, 12, tzinfo=UTC))
    UserFactory()
    users = User.objects.all()

    first = paginate_queryset(users, ordering=ordering, limit=2)
    second = paginate_queryset(users, ordering=ordering, limit=2, cursor=first.next_cursor)

    assert first.results + second.results == list(users.order_by(*ordering))
    assert second.next_cursor is None


@pytest.mark.parametrize("content", [b"{", b"7", b"[]", b"[null]", b'["x"]', b'["\\u0000"]'])
def test_invalid_cursor_is_rejected(content):
    with pytest.raises(ApplicationError, match="out of date"):
        paginate_queryset(
            User.objects.all(), ordering=["id"], cursor=urlsafe_b64encode(content).decode()
        )
