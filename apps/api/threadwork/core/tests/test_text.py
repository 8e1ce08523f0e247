import pytest

from threadwork.core.text import fold_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ÉCOLE", "ecole"),
        ("e\u0301cole", "ecole"),
        ("Straße", "strasse"),
        ("Łódź", "lodz"),
        ("İSTANBUL", "istanbul"),
        ("Отчёт", "отчет"),
        ("ＡＢＣ", "abc"),
        ("It’s\n 50%", "it's 50%"),
        ("한글 がぎ 中文", "한글 がぎ 中文"),
    ],
)
def test_folding_removes_case_and_accents_only(text, expected):
    assert fold_text(text) == expected
