"""Each batch commits by itself, and an interrupted run can be repeated."""

from collections.abc import Iterator
from typing import Any

from django.apps.registry import Apps
from django.db import migrations
from django.db.models import QuerySet, TextField

from threadwork.chat.plain_text import to_plain_text
from threadwork.core.expressions import IsAnyOf, ValueById
from threadwork.core.text import build_search_text

BATCH_SIZE = 1000
TEXT_FIELDS = {
    "tasks.Task": ["title", "description"],
    "events.Event": ["title", "location", "notes"],
    "checklists.Checklist": ["title"],
    "checklists.ChecklistItem": ["text"],
}


def iterate_batches(queryset: QuerySet[Any], fields: list[str]) -> Iterator[list[Any]]:
    rows = queryset.order_by("id").values_list("id", *fields)
    batch = list(rows[:BATCH_SIZE])
    while batch:
        yield batch
        batch = list(rows.filter(id__gt=batch[-1][0])[:BATCH_SIZE])


def save_search_texts(queryset: QuerySet[Any], texts_by_id: dict[Any, list[str]]) -> None:
    values = {row_id: build_search_text(texts) for row_id, texts in texts_by_id.items()}
    queryset.filter(IsAnyOf("id", values)).update(search_text=ValueById("id", values, TextField()))


def reindex_items(apps: Apps, _schema_editor: object) -> None:
    for model_name, fields in TEXT_FIELDS.items():
        rows = apps.get_model(model_name)._base_manager.all()
        for batch in iterate_batches(rows, fields):
            save_search_texts(rows, {row_id: texts for row_id, *texts in batch})


def reindex_messages(apps: Apps, _schema_editor: object) -> None:
    """Only a message with a formatting mark or a mention token has a different text."""
    users = apps.get_model("accounts.User")._base_manager
    messages = apps.get_model("chat.Message")._base_manager.filter(kind="text")
    for batch in iterate_batches(messages.filter(body__regex="[*_~`@]"), ["body", "mentions"]):
        user_ids = {user_id for *_, mentions in batch for user_id in mentions}
        names = dict(users.filter(IsAnyOf("id", user_ids)).values_list("id", "display_name"))
        save_search_texts(
            messages,
            {row_id: [to_plain_text(body, mentions, names)] for row_id, body, mentions in batch},
        )


class Migration(migrations.Migration):
    atomic = False

    dependencies = [
        ("chat", "0006_mentions_everyone"),
        ("checklists", "0005_search_text"),
        ("events", "0004_search_text"),
        ("search", "0003_drop_message_indexes"),
        ("tasks", "0010_repeats"),
    ]

    operations = [
        migrations.RunPython(reindex_items, migrations.RunPython.noop),
        migrations.RunPython(reindex_messages, migrations.RunPython.noop),
    ]
