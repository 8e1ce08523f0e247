from collections.abc import Collection
from typing import Any
from uuid import UUID

from threadwork.chat.models import Message
from threadwork.chat.serializers import MessageSerializer, QuoteSerializer
from threadwork.core.expressions import IsAnyOf
from threadwork.core.rows import select_rows

# Built once, because resolving the columns takes longer than reading a page.
MESSAGE_ROWS = select_rows(Message.objects.all(), MessageSerializer)
_QUOTE_ROWS = select_rows(Message.objects.all(), QuoteSerializer)


def load_message_rows(message_ids: Collection[UUID]) -> dict[UUID, Any]:
    """Rows for `MessageRowField`, by id. The caller has authorized `message_ids`."""
    if not message_ids:
        return {}
    rows = MESSAGE_ROWS.filter(IsAnyOf("id", message_ids))
    return {row.id: row for row in attach_quotes(list(rows))}


def attach_quotes(rows: list[Any]) -> list[Any]:
    """Replace each id in `reply_to` with that message. Few rows have one, so a join costs more."""
    # A reply usually quotes a recent message, which is then one of `rows`.
    quotes = {row.id: row for row in rows}
    if missing_ids := {row.reply_to for row in rows if row.reply_to} - quotes.keys():
        quotes.update((row.id, row) for row in _QUOTE_ROWS.filter(IsAnyOf("id", missing_ids)))
    return [
        row._replace(reply_to=quotes.get(row.reply_to)) if row.reply_to else row for row in rows
    ]
