"""The HTML pages of an archive: one for each batch, so that a browser opens any of them at once."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from itertools import chain, pairwise
from typing import Any

from django.template.loader import render_to_string
from django.utils.html import format_html, format_html_join
from django.utils.safestring import SafeString

from threadwork.transfers.exporting.entries import Entry, EntryReader, format_range


@dataclass
class Chapter:
    title: str
    entry_count: int = 0
    # (path, label)
    links: list[tuple[str, str]] = field(default_factory=list)


def render_pages(reader: EntryReader, context: dict[str, Any]) -> Iterator[tuple[str, str]]:
    """Yields `(path, html)`. The last is the index, which links to all the others."""
    batches_by_title = {
        "Messages": reader.iterate_chat(),
        "Tasks": reader.iterate_tasks(),
        "Events": reader.iterate_events(),
        "Checklists": reader.iterate_checklists(),
        "Files": reader.iterate_files(),
    }
    chapters = []
    for title, batches in batches_by_title.items():
        chapter = Chapter(title)
        yield from _render_chapter(chapter, batches, context)
        if chapter.links:
            chapters.append(chapter)
    yield "index.html", render_to_string("transfers/index.html", {**context, "chapters": chapters})


def _format_page_label(chapter: Chapter, entries: list[Entry]) -> str:
    if chapter.title == "Tasks":
        # Statuses form no range.
        return ", ".join(dict.fromkeys(entry.index_label for entry in entries))
    return format_range(entries[0].index_label, entries[-1].index_label)


def _format_article(entry: Entry) -> SafeString:
    """Not a loop in the template, which is the slowest step of a long chat's archive."""
    html = format_html("<article><b>{}</b> <small>{}</small>\n", entry.title, entry.details)
    if entry.quote:
        html += format_html("<blockquote>{}</blockquote>\n", entry.quote)
    if entry.text:
        html += format_html("<p>{}</p>\n", entry.text)
    if entry.file_url:
        html += format_html('<p><a href="../{}">{}</a></p>\n', entry.file_url, entry.file_name)
    if entry.items:
        rows = (("☑" if done else "☐", text) for text, done in entry.items)
        html += format_html(
            "<ul>{}</ul>\n", format_html_join("", "<li>{} <bdi>{}</bdi></li>", rows)
        )
    return html + SafeString("</article>")


def _render_chapter(
    chapter: Chapter, batches: Iterator[list[Entry]], context: dict[str, Any]
) -> Iterator[tuple[str, str]]:
    def get_file_name(page_number: int) -> str:
        return f"{chapter.title.lower()}-{page_number}.html"

    for number, (entries, next_entries) in enumerate(pairwise(chain(batches, [[]])), start=1):
        path = f"pages/{get_file_name(number)}"
        chapter.entry_count += len(entries)
        chapter.links.append((path, _format_page_label(chapter, entries)))
        page = {
            "chapter_title": chapter.title,
            "number": number,
            "articles": SafeString("".join(map(_format_article, entries))),
            "previous_url": get_file_name(number - 1) if number > 1 else "",
            "next_url": get_file_name(number + 1) if next_entries else "",
        }
        yield path, render_to_string("transfers/page.html", {**context, **page})
