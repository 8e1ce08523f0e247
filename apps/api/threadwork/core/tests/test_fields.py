import pytest
from rest_framework.exceptions import ValidationError

from threadwork.core.fields import LineField, TextField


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
def test_invalid_text_is_refused_with_its_cause(text, expected_message):
    with pytest.raises(ValidationError) as refusal:
        TextField(max_length=3).run_validation(text)

    assert expected_message in refusal.value.detail[0]


def test_pasted_line_breaks_in_a_name_become_spaces():
    assert LineField(max_length=20).run_validation(" Q3\r\nLaunch\n") == "Q3 Launch"
