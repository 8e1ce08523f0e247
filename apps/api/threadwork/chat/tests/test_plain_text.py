import json
from pathlib import Path

import pytest

from threadwork.chat.plain_text import remove_formatting_marks

# The app's `lib/plainText.test.ts` reads the same file.
CASES = json.loads(Path(__file__).with_name("plain_text_cases.json").read_bytes())


@pytest.mark.parametrize(("body", "expected"), CASES)
def test_formatting_marks_are_removed_as_in_the_app(body, expected):
    assert remove_formatting_marks(body) == expected
