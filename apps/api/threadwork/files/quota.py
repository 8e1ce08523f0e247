"""Each user's files, trashed ones included, may total STORAGE_QUOTA_MB."""

from django.conf import settings
from django.db.models import Sum

from threadwork.accounts.models import User
from threadwork.core.advisory_locks import acquire_advisory_lock
from threadwork.core.errors import QuotaExceededError
from threadwork.files.models import FileItem


def require_quota(user: User, size_bytes: int) -> None:
    """Raise 413 unless `size_bytes` more fit in the quota of `user`."""
    files = FileItem.with_trash.filter(uploader=user)
    used_bytes = files.aggregate(total=Sum("size_bytes", default=0))["total"]
    if used_bytes + size_bytes > settings.STORAGE_QUOTA_MB * 2**20:
        raise QuotaExceededError(settings.STORAGE_QUOTA_MB)


def lock_quota(user: User) -> None:
    """Serialize the uploads of `user` to all sessions, until the transaction ends.

    An advisory lock, because the user's row may not be locked after a session's.
    """
    acquire_advisory_lock(f"quota:{user.id}")
