"""Querysets that are compiled to SQL once, for the few statements on the hottest paths.

Building and compiling a queryset takes longer than PostgreSQL needs to run an indexed one.

    @compile_model_query
    def select_labels(account_id: Any) -> QuerySet[Label]:
        return Label.objects.filter(account=account_id)

    labels = select_labels(account_id=account.id)

The function runs once, with a `Parameter` for each argument, so it can use its arguments only
where the ORM accepts an expression. Only the SQL is reused: every call queries the database.
"""

import inspect
from collections.abc import Callable, Sequence
from functools import cached_property
from typing import Any, Generic, TypeVar

from django.db import DEFAULT_DB_ALIAS, connection
from django.db.models import Expression, Field, Model, QuerySet

from threadwork.core.expressions import format_ids

Row = TypeVar("Row", bound=Model)


class Parameter(Expression):
    """A value that is supplied when a compiled query runs: a scalar, or a list of UUIDs."""

    def __init__(self, name: str) -> None:
        super().__init__(output_field=Field())
        self.name = name

    def as_sql(self, *_: object, **__: object) -> tuple[str, Any]:
        return "%s", [self]


class ValuesQuery:
    """Returns the tuples of a `values_list` queryset, without field conversions."""

    def __init__(self, build_queryset: Callable[..., QuerySet[Any, Any]]) -> None:
        self._build_queryset = build_queryset

    def __call__(self, **arguments: Any) -> list[tuple[Any, ...]]:
        sql, parameters = self._statement
        values = [
            _adapt_argument(arguments[value.name]) if isinstance(value, Parameter) else value
            for value in parameters
        ]
        with connection.cursor() as cursor:
            cursor.execute(sql, values)
            rows: list[tuple[Any, ...]] = cursor.fetchall()
        return rows

    @cached_property
    def _statement(self) -> tuple[str, Sequence[Any]]:
        return _call_with_parameters(self._build_queryset).query.sql_with_params()


class ModelQuery(Generic[Row]):
    """Returns instances, with their annotations and one level of `select_related`."""

    def __init__(self, build_queryset: Callable[..., QuerySet[Row]]) -> None:
        queryset = _call_with_parameters(build_queryset)
        related_names = queryset.query.select_related or {}
        if not isinstance(related_names, dict) or any(related_names.values()):
            raise ValueError("select_related must name direct relations of the model")

        columns: list[str] = []
        self._reader = _InstanceReader(queryset.model, columns)
        self._related_readers: list[tuple[Any, _InstanceReader]] = []
        for name in related_names:
            relation: Any = queryset.model._meta.get_field(name)
            reader = _InstanceReader(relation.related_model, columns, prefix=f"{name}__")
            self._related_readers.append((relation, reader))
        annotations = queryset.query.annotation_select
        fields = {name: annotation.output_field for name, annotation in annotations.items()}
        self._annotation_reader = _ColumnReader(fields, columns)
        self._fetch_rows = ValuesQuery(lambda: queryset.values_list(*columns))

    def __call__(self, **arguments: object) -> list[Row]:
        return [self._create_instance(row) for row in self._fetch_rows(**arguments)]

    def _create_instance(self, row: tuple[Any, ...]) -> Row:
        instance: Row = self._reader.create_instance(row)
        for relation, reader in self._related_readers:
            relation.set_cached_value(instance, reader.create_instance(row))
        annotations = self._annotation_reader
        vars(instance).update(zip(annotations.names, annotations.read_values(row), strict=True))
        return instance


def compile_values_query(build_queryset: Callable[..., QuerySet[Any, Any]]) -> ValuesQuery:
    return ValuesQuery(build_queryset)


def compile_model_query(build_queryset: Callable[..., QuerySet[Row]]) -> ModelQuery[Row]:
    return ModelQuery(build_queryset)


def _adapt_argument(argument: Any) -> Any:
    return format_ids(argument) if isinstance(argument, list) else argument


def _call_with_parameters(function: Callable[..., QuerySet[Row, Any]]) -> QuerySet[Row, Any]:
    return function(**{name: Parameter(name) for name in inspect.signature(function).parameters})


class _ColumnReader:
    """Appends `fields` to the selected `columns`, and reads their values from a row."""

    def __init__(self, fields: dict[str, Any], columns: list[str], prefix: str = "") -> None:
        self.names = list(fields)
        self._slice = slice(len(columns), len(columns) + len(fields))
        self._converters = [
            (index, field.from_db_value)
            for index, field in enumerate(fields.values())
            if hasattr(field, "from_db_value")
        ]
        columns += [prefix + name for name in fields]

    def read_values(self, row: tuple[Any, ...]) -> list[Any]:
        values = list(row[self._slice])
        for index, convert in self._converters:
            values[index] = convert(values[index], None, connection)
        return values


class _InstanceReader(_ColumnReader):
    def __init__(self, model: type[Model], columns: list[str], prefix: str = "") -> None:
        fields = {field.attname: field for field in model._meta.concrete_fields}
        self._model = model
        self._primary_key_index = len(columns) + list(fields).index(model._meta.pk.attname)
        super().__init__(fields, columns, prefix)

    def create_instance(self, row: tuple[Any, ...]) -> Any:
        """None for the missing side of an outer join."""
        if row[self._primary_key_index] is None:
            return None
        return self._model.from_db(DEFAULT_DB_ALIAS, self.names, self.read_values(row))
