import pytest

from threadwork.search.queries import parse_terms


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Venue  CONTRACT venue", ["venue", "contract"]),
        ('lisbon " venue  contract "', ["lisbon", "venue contract"]),
        ("“venue contract”", ["venue contract"]),
        ("\u2018venue contract\u2019 lisbon", ["venue contract", "lisbon"]),
        ("„venue contract“", ["venue contract"]),
        ("«\u00a0venue contract\u00a0»", ["venue contract"]),
        ("讨论「下周 预算」", ["讨论", "下周 预算"]),
        ("下周\u3000预算", ["下周", "预算"]),
        ('"venue contr', ["venue", "contr"]),
        ("Ann's and Ben's", ["ann's", "and", "ben's"]),
        ('""', []),
    ],
)
def test_text_is_split_into_words_and_phrases(text, expected):
    assert parse_terms(text) == expected
