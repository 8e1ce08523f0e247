import re
import unicodedata
from collections.abc import Iterable

# Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and variation selectors.
# Marks that distinguish letters, such as Japanese voicing and Indic vowel signs, are kept.
_ACCENTS = re.compile("[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f]")
# Stroked letters and typographic quotes have no Unicode decomposition.
_REPLACEMENTS = str.maketrans("øłđħı‘’“”", "oldhi''\"\"")  # noqa: RUF001
# Hangul fillers and the blank Braille pattern are letters and symbols that draw nothing.
_BLANK_CHARACTERS = frozenset("\u115f\u1160\u2800\u3164\uffa0")
# Controls, format characters, separators, and marks, which need a base character.
_INVISIBLE_CATEGORIES = ("Cc", "Cf", "Z", "M")
_LINE_BREAKS = re.compile(r"[\r\n\v\f\x1c-\x1e\x85\u2028\u2029]+")
# Honorifics that are also written without a period.
_HONORIFICS = frozenset(["dr", "miss", "mr", "mrs", "ms", "mx", "prof", "rev", "sir"])


def has_visible_character(text: str) -> bool:
    return any(
        character not in _BLANK_CHARACTERS
        and not unicodedata.category(character).startswith(_INVISIBLE_CATEGORIES)
        for character in text
    )


def join_lines(text: str) -> str:
    return _LINE_BREAKS.sub(" ", text).strip()


def get_first_name(name: str) -> str:
    """The first word of `name`, or all of it if that word is an honorific or an initial."""
    first_word = name.split(maxsplit=1)[0]
    is_name = (
        len(first_word) > 1 and "." not in first_word and first_word.lower() not in _HONORIFICS
    )
    return first_word if is_name else name


def fold_text(text: str) -> str:
    """Remove case and accents. Search applies this to both the stored text and the query."""
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", text).casefold())
    folded = _ACCENTS.sub("", decomposed).translate(_REPLACEMENTS)
    return " ".join(unicodedata.normalize("NFC", folded).split())


def build_search_text(texts: Iterable[str]) -> str:
    """One folded line per text. A folded query has no newline, so no phrase spans two texts."""
    return "\n".join(fold_text(text) for text in texts if text)
