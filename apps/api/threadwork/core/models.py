from collections.abc import Sequence
from typing import Any
from uuid import uuid4

from django.db import models
from django.utils import timezone

from threadwork.core.text import build_search_text

# Keeps an INSERT of up to 21 columns below PostgreSQL's limit of 65,535 parameters.
INSERT_BATCH_SIZE = 3000
# The same for up to 65 columns.
WIDE_INSERT_BATCH_SIZE = 1000


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid4)
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        abstract = True


class EventCount(models.Model):
    """The sum of `count` over a user's rows is the number of `event`s published to that user.

    A write only inserts, so it waits for no other write, and the sum rises in any commit order.
    `realtime.jobs` merges the rows.
    """

    id = models.BigAutoField(primary_key=True)
    user_id = models.UUIDField(db_index=True)
    event = models.CharField(max_length=32)
    count = models.PositiveBigIntegerField(default=1)


class SearchTextField(models.TextField):
    """Stores the folded `searchable_texts` of its model on `save()` and `bulk_create()`.

    `update()` and `bulk_update()` bypass it: use `bulk_update_searchable` for those texts.
    """

    def pre_save(self, model_instance: Any, add: bool) -> str:
        search_text = build_search_text(model_instance.searchable_texts)
        setattr(model_instance, self.attname, search_text)
        return search_text


def bulk_update_searchable(
    manager: "models.Manager[Any]",
    rows: Sequence[Any],
    fields: Sequence[str],
    batch_size: int | None = None,
) -> None:
    """`bulk_update` of `fields` and `search_text`."""
    for row in rows:
        row.search_text = build_search_text(row.searchable_texts)
    manager.bulk_update(rows, [*fields, "search_text"], batch_size=batch_size)


def create_choice_constraint(field: str, choices: type[models.Choices]) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"%(class)s_{field}_valid", condition=models.Q(**{f"{field}__in": choices.values})
    )


def create_color_constraint() -> models.CheckConstraint:
    return models.CheckConstraint(
        name="%(class)s_color_valid", condition=models.Q(color__regex=r"^#[0-9a-f]{6}$")
    )


def create_not_empty_constraint(field: str) -> models.CheckConstraint:
    return models.CheckConstraint(
        name=f"%(class)s_{field}_not_empty", condition=~models.Q(**{field: ""})
    )
