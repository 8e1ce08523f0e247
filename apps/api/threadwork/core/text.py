import re
import unicodedata

# Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks and variation selectors.
# Marks that distinguish letters, such as Japanese voicing and Indic vowel signs, are kept.
_ACCENTS = re.compile("[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u064b-\u065f\ufe00-\ufe0f]")
# Stroked letters and typographic quotes have no Unicode decomposition.
_REPLACEMENTS = str.maketrans("øłđħı‘’“”", "oldhi''\"\"")  # noqa: RUF001


def fold_text(text: str) -> str:
    """Remove case and accents. Search applies this to both the stored text and the query."""
    decomposed = unicodedata.normalize("NFKD", unicodedata.normalize("NFKD", text).casefold())
    folded = _ACCENTS.sub("", decomposed).translate(_REPLACEMENTS)
    return " ".join(unicodedata.normalize("NFC", folded).split())
