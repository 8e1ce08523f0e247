"""The errors that the API reports to clients, over HTTP and in socket acknowledgements."""

from typing import Any


class ApplicationError(Exception):
    """A rejected request. `message` and `field_errors` are shown to the user.

    A subclass sets the HTTP `status`, and the defaults of `code` and `message`.
    """

    status = 422
    code = "invalid"
    message = "This couldn't be saved."

    def __init__(
        self,
        message: str | None = None,
        *,
        code: str | None = None,
        field_errors: dict[str, list[str]] | None = None,
    ) -> None:
        self.message = message or self.message
        self.code = code or self.code
        self.field_errors = field_errors or {}
        super().__init__(self.message)

    def to_payload(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "fieldErrors": self.field_errors}


class InvalidFieldError(ApplicationError):
    """An error in one input. `field` is its camelCase name."""

    def __init__(self, field: str, message: str, *, code: str | None = None) -> None:
        super().__init__(message, code=code, field_errors={field: [message]})


class MalformedRequestError(ApplicationError):
    code = "malformed"
    message = "The server couldn't read this request."


class UnauthorizedError(ApplicationError):
    status = 401
    code = "unauthorized"
    message = "Sign in to continue."


class ForbiddenError(ApplicationError):
    status = 403
    code = "forbidden"
    message = "You don't have permission to do this."


class NotFoundError(ApplicationError):
    status = 404
    code = "not_found"
    message = "This was deleted, or you don't have access to it."


class RequestTimeoutError(ApplicationError):
    status = 408
    code = "request_timeout"
    message = "The connection was too slow. Check it and try again."


class EditConflictError(ApplicationError):
    """`conflicts` holds payloads of `EditConflictSerializer`."""

    status = 409
    code = "edit_conflict"
    message = "Someone else changed this while you were editing."

    def __init__(self, conflicts: list[dict[str, Any]]) -> None:
        super().__init__()
        self.conflicts = conflicts

    def to_payload(self) -> dict[str, Any]:
        return {**super().to_payload(), "conflicts": self.conflicts}


class ContentChangedError(ApplicationError):
    status = 409
    code = "content_changed"
    message = "This task has changed. Look at it again before you decide."


class TooLargeError(ApplicationError):
    status = 413
    code = "too_large"

    def __init__(self, max_bytes: int) -> None:
        super().__init__(f"This is too large. The limit is {max_bytes // 2**20} MB.")


class QuotaExceededError(ApplicationError):
    status = 413
    code = "quota_exceeded"

    def __init__(self, quota_megabytes: int) -> None:
        quota = (
            f"{quota_megabytes} MB" if quota_megabytes % 1024 else f"{quota_megabytes // 1024} GB"
        )
        super().__init__(
            f"This doesn't fit in your {quota} of storage. To make room, delete files that you "
            "uploaded, then erase them from the trash."
        )


class ThrottledError(ApplicationError):
    status = 429
    code = "throttled"
    message = "Too many attempts. Wait a little and try again."


class MailUnavailableError(ApplicationError):
    status = 503
    code = "mail_unavailable"
    message = (
        "The server can't send email right now. Try again in a few minutes, and tell the person "
        "who runs it if this continues."
    )


class ServerBusyError(ApplicationError):
    status = 503
    code = "server_busy"
    message = "The server is busy. Try again in a moment."


class StorageUnavailableError(ApplicationError):
    status = 507
    code = "storage_unavailable"
    message = "The server's storage is full or unavailable. Tell the person who runs it."


class ServerError(ApplicationError):
    status = 500
    code = "server_error"
    message = "Something went wrong on our side. Try again."
