from typing import Any, Self


class ApplicationError(Exception):
    """A refusal. `message` and `field_errors` (keyed by camelCase field) are shown to the user."""

    def __init__(
        self,
        message: str,
        *,
        status: int = 422,
        code: str = "invalid",
        field_errors: dict[str, list[str]] | None = None,
    ) -> None:
        super().__init__(message)
        self.message = message
        self.status = status
        self.code = code
        self.field_errors = field_errors or {}

    @classmethod
    def for_field(cls, field: str, message: str, *, code: str = "invalid") -> Self:
        return cls(message, code=code, field_errors={field: [message]})

    @classmethod
    def not_found(cls, message: str = "This was deleted, or you don't have access to it.") -> Self:
        return cls(message, status=404, code="not_found")

    @classmethod
    def forbidden(cls, message: str, *, code: str = "forbidden") -> Self:
        return cls(message, status=403, code=code)

    @classmethod
    def throttled(cls, message: str = "Too many attempts. Wait a little and try again.") -> Self:
        return cls(message, status=429, code="throttled")

    def to_payload(self) -> dict[str, Any]:
        return {"code": self.code, "message": self.message, "fieldErrors": self.field_errors}
