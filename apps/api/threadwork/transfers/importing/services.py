from typing import Any
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.transfers.models import Import


def create_import(
    *, user: User, session_id: UUID | None, upload: Any, import_id: UUID | None = None
) -> Import:
    raise NotImplementedError


def correct_import(*, user: User, import_id: UUID, changes: dict[str, Any]) -> Import:
    raise NotImplementedError


def confirm_import(*, user: User, import_id: UUID, changes: dict[str, Any]) -> None:
    raise NotImplementedError


def discard_import(*, user: User, import_id: UUID) -> None:
    raise NotImplementedError


def undo_import(*, user: User, import_id: UUID) -> None:
    raise NotImplementedError
