"""A message as the app displays it: with names for mention tokens, and without formatting marks.

The patterns mirror the app's `lib/markdown.ts`. Both are tested on `tests/plain_text_cases.json`.
"""

import re
from collections.abc import Collection, Mapping
from uuid import UUID

MENTION_TOKEN = re.compile(r"<@([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})>")

_EMOJI = r"\u2600-\u27bf\U0001f000-\U0001faff"
# Whitespace, long dashes, CJK punctuation and emoji.
_SEPARATORS = rf"\s\u2013\u2014\u3000-\u303f\uff01-\uff1f\ufe0f{_EMOJI}"
_OPENING_PUNCTUATION = r"""[(\["'\u201c\u2018«¿¡]"""
_CLOSING_PUNCTUATION = r"""[)\]"'\u201d\u2019».,;:!?…]"""
# A lookbehind must have a fixed width, so there is one for each count of opening punctuation.
_WORD_START = "|".join(
    f"(?<=(?<![^{_SEPARATORS}]){_OPENING_PUNCTUATION}{{{count}}})" for count in range(4)
)
_WORD_END = rf"(?=-[^\W\d_]|(?:['\u2019]s)?{_CLOSING_PUNCTUATION}*(?![^{_SEPARATORS}]))"
# Digits, and the scripts that have upper and lower case.
_CASED_CHARACTERS = r"\dA-Za-z\u00c0-\u0587\u1e00-\u1fff"

_MARKER = re.compile("[*_~`]")
_FORMATTABLE_TEXT = re.compile(rf"[^\W_]|[{_EMOJI}]")
_CODE_PATTERNS = [
    re.compile(r"```\n?(.+?)\n?```", re.DOTALL),
    re.compile(
        rf"(?<![{_CASED_CHARACTERS}`$%^&#@!+\\])`([^`\n]+)`(?![{_CASED_CHARACTERS}`$%^&#@])"
    ),
]


def _compile_mark_pattern(marker: str) -> re.Pattern[str]:
    symbol = f"[{marker[0]}]"
    delimiter = f"(?<!{symbol}){symbol}{{{len(marker)}}}(?!{symbol})"
    opening = rf"(?={symbol})(?:{_WORD_START}){delimiter}(?![\s.,;:!?)\]}}^/\\=])"
    closing = rf"(?<![\s(\[{{^/\\=]){delimiter}{_WORD_END}"
    return re.compile(f"{opening}((?:(?!{delimiter}).)+){closing}")


_PATTERNS = [*_CODE_PATTERNS, *map(_compile_mark_pattern, ["**", "~~", "*", "_"])]


def to_plain_text(body: str, mentions: Collection[UUID], names: Mapping[UUID, str]) -> str:
    """Only the ids in `mentions` were authorized, so any other token reveals no name."""

    def replace_token(token: re.Match[str]) -> str:
        user_id = UUID(token[1])
        return f"@{names[user_id]}" if user_id in mentions and user_id in names else " "

    return MENTION_TOKEN.sub(replace_token, remove_formatting_marks(body))


def remove_formatting_marks(text: str) -> str:
    if not _MARKER.search(text):
        return text
    matches = [match for pattern in _PATTERNS for match in pattern.finditer(text)]
    parts = []
    position = 0
    for match in sorted(matches, key=lambda match: match.start()):
        if match.start() >= position:
            parts += [text[position : match.start()], _get_displayed_text(match)]
            position = match.end()
    return "".join(parts) + text[position:]


def _get_displayed_text(match: re.Match[str]) -> str:
    content = match[1]
    if match.re in _CODE_PATTERNS:
        return content
    return remove_formatting_marks(content) if _FORMATTABLE_TEXT.search(content) else match[0]
