import pytest

from threadwork.core.text import fold_text, get_first_name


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


@pytest.mark.parametrize("name", ["Dr. Olga Petrova", "Dr Olga Petrova", "J. R. Ewing", "J Ewing"])
def test_name_that_starts_with_an_honorific_or_an_initial_is_not_shortened(name):
    assert get_first_name(name) == name


def test_ordinary_name_is_shortened_to_its_first_word():
    assert get_first_name("Ana Silva") == "Ana"
