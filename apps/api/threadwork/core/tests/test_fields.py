from datetime import datetime

import pytest
from rest_framework.exceptions import ValidationError

from threadwork.core.fields import LineField, TextField, TimestampField


def test_text_length_counts_code_points():
    assert TextField(max_length=3).run_validation("🎉🎉🎉") == "🎉🎉🎉"


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("abcd", "Use at most 3 characters."),
        ("  ", "This can't be empty."),
        ("a\x00", "can't be saved"),
        ("a\ud83c", "can't be saved"),
        (["a"], "Enter this as text."),
    ],
    ids=["too long", "blank", "NUL", "lone surrogate", "not text"],
)
def test_invalid_text_is_rejected_with_its_cause(text, expected_message):
    with pytest.raises(ValidationError) as error_info:
        TextField(max_length=3).run_validation(text)

    assert expected_message in error_info.value.detail[0]


def test_pasted_line_breaks_in_a_name_become_spaces():
    assert LineField(max_length=20).run_validation(" Q3\r\nLaunch\n") == "Q3 Launch"


@pytest.mark.parametrize(
    ("value", "expected"),
    [
        ("2027-03-12T09:00:00Z", "2027-03-12T09:00:00.000Z"),
        ("2027-03-12T09:00:00.123999Z", "2027-03-12T09:00:00.123Z"),
        ("2027-03-12T09:00:00+02:00", "2027-03-12T07:00:00.000Z"),
    ],
)
def test_timestamp_is_utc_with_milliseconds(value, expected):
    assert TimestampField().to_representation(datetime.fromisoformat(value)) == expected


@pytest.mark.parametrize(
    "name", ["\u200b", "\u2060 \ufeff", "\u3164", "\u2800", "\ufe0f", "\u00ad"]
)
def test_name_of_only_invisible_characters_is_rejected(name):
    with pytest.raises(ValidationError, match="can't be empty"):
        LineField(max_length=20).run_validation(name)


@pytest.mark.parametrize("name", ["👩\u200d💻", "?", "李", "\u200fשרה"])
def test_name_with_a_visible_character_is_kept_as_typed(name):
    assert LineField(max_length=20).run_validation(name) == name
