import re
from functools import lru_cache

from threadwork.core import limits
from threadwork.core.text import fold_text, join_lines

_MARKDOWN = re.compile(
    r"```.*?```|`[^`\n]+`"
    r"|(?<![\w*])\*\*(?!\s)(?P<bold>[^*\n]+)(?<!\s)\*\*(?![\w*])"
    r'|!?\[(?P<label>[^\[\]\n]*)\]\((?P<url>https?://[^\s()]+)(?: "[^"\n]*")?\)',
    re.DOTALL,
)
_WORD = re.compile(r"[^\W_]+")


def shorten_line(text: str, max_length: int) -> str:
    """`text` on one line of at most `max_length` code points, with an ellipsis if it was cut."""
    line = join_lines(text)
    return line if len(line) <= max_length else line[: max_length - 1].rstrip() + "…"


def split_text(text: str, max_length: int) -> list[str]:
    return [text[start : start + max_length] for start in range(0, len(text), max_length)]


def convert_markdown(text: str) -> str:
    """For a description, which is plain text: removes bold marks and spells out links.

    Code and all other marks stay, because they carry meaning, as `~~struck out~~` does.
    """
    return _MARKDOWN.sub(_convert_markdown_match, text)


def _convert_markdown_match(match: re.Match[str]) -> str:
    if url := match["url"]:
        label = convert_markdown(match["label"])
        return url if label in ("", url) else f"{label} ({url})"
    return convert_markdown(match["bold"]) if match["bold"] else match[0]


def normalize_words(text: str) -> str:
    """The words of `text` without case, accents, punctuation and emoji, for comparing names."""
    return _normalize_prefix(text[: limits.IMPORT_VALUE])


@lru_cache(maxsize=1024)
def _normalize_prefix(text: str) -> str:
    return " ".join(_WORD.findall(fold_text(text)))
