"""Serializer fields. Their error messages are shown to users."""

import re
from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from threadwork.core import limits
from threadwork.core.errors import TooLargeError
from threadwork.core.text import has_visible_character, join_lines
from threadwork.core.time_zones import is_time_zone

_UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
MAX_COUNTER = 2**31 - 1


class TextField(serializers.CharField):
    """Trimmed text of at most `max_length` code points. Rejects NUL and lone surrogates."""

    default_error_messages = {
        "required": "This can't be empty.",
        "null": "This can't be empty.",
        "blank": "This can't be empty.",
        "invalid": "Enter this as text.",
        "max_length": "Use at most {max_length:,} characters.",
        "unstorable": "This text has a character that can't be saved. Remove it and try again.",
    }

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        text = super().to_internal_value(data)
        if _UNSTORABLE_CHARACTERS.search(text):
            self.fail("unstorable")
        return text


class LineField(TextField):
    """A name or title. Pasted line breaks become spaces, and invisible text counts as blank."""

    def to_internal_value(self, data: Any) -> str:
        text = join_lines(super().to_internal_value(data))
        if not self.allow_blank and not has_visible_character(text):
            self.fail("blank")
        return text


class PreviousTextField(TextField):
    """The `previous` value of a `TextField`. It is only compared, so it may be blank."""

    def __init__(self, *, max_length: int) -> None:
        super().__init__(max_length=max_length, allow_blank=True, required=False)


class PreviousLineField(PreviousTextField, LineField):
    """The `previous` value of a `LineField`."""


class TimeZoneField(LineField):
    """The name of an IANA time zone."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=limits.TIME_ZONE, validators=[_validate_time_zone], **kwargs)


def _validate_time_zone(name: str) -> None:
    if not is_time_zone(name):
        raise serializers.ValidationError("This time zone isn't recognized.")


class ColorField(serializers.RegexField):
    default_error_messages = {"invalid": "Choose a color such as #1264a3."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(r"^#[0-9a-fA-F]{6}$", **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class TimestampField(serializers.DateTimeField):
    """Output has the format of JavaScript's `toISOString`, so clients can compare the strings."""

    def to_representation(self, value: datetime) -> str:
        return value.astimezone(UTC).isoformat("T", "milliseconds").removesuffix("+00:00") + "Z"


class ScheduleField(TimestampField):
    """A due date, or an event's start or end, between limits.MIN_YEAR and limits.MAX_YEAR."""

    default_error_messages = {
        "year": f"Choose a date between {limits.MIN_YEAR} and {limits.MAX_YEAR}."
    }

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not limits.MIN_YEAR <= instant.year <= limits.MAX_YEAR:
            self.fail("year")
        return instant


class CounterField(serializers.IntegerField):
    """A revision or sequence number."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=0, max_value=MAX_COUNTER, **kwargs)


class IdListField(serializers.ListField):
    """At most `max_length` UUIDs. Duplicates are dropped and the order is kept."""

    child = serializers.UUIDField()
    default_error_messages = {"max_length": "Choose at most {max_length}."}

    def __init__(self, *, max_length: int, **kwargs: Any) -> None:
        super().__init__(max_length=max_length, **kwargs)

    def to_internal_value(self, data: Any) -> list[Any]:
        return list(dict.fromkeys(super().to_internal_value(data)))


class CommaSeparatedIdsField(serializers.CharField):
    """A list of UUIDs in one query parameter."""

    def __init__(self, *, max_count: int, **kwargs: Any) -> None:
        super().__init__(help_text=f"At most {max_count} ids, separated by commas.", **kwargs)
        self._list_field = IdListField(max_length=max_count)

    def to_internal_value(self, data: Any) -> Any:
        return self._list_field.run_validation(super().to_internal_value(data).split(","))


class UploadField(serializers.FileField):
    """A multipart file of 0 to `max_bytes` bytes. A larger one raises `TooLargeError`."""

    default_error_messages = {
        "required": "Choose a file to upload.",
        "invalid": "Choose a file to upload.",
    }

    def __init__(self, *, max_bytes: int, **kwargs: Any) -> None:
        super().__init__(allow_empty_file=True, **kwargs)
        self.max_bytes = max_bytes

    def to_internal_value(self, data: Any) -> Any:
        upload = super().to_internal_value(data)
        if upload.size > self.max_bytes:
            raise TooLargeError(self.max_bytes)
        return upload
