"""Any table with a task in each row, which includes Asana's export and our own."""

import re
from itertools import islice

from threadwork.core import limits
from threadwork.core.text import has_visible_character
from threadwork.transfers.csv_format import parse_subtasks
from threadwork.transfers.importing.corrections import REPEATABLE_FIELDS
from threadwork.transfers.importing.formats.subtasks import nest_subtasks
from threadwork.transfers.importing.formats.tables import Table, format_row, get_header_key
from threadwork.transfers.importing.reading.documents import Row, UnreadableFileError
from threadwork.transfers.importing.sources import Column, Person, Source, SourceTask, Subtask
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.importing.vocabulary import HEADERS, get_lookup_key
from threadwork.transfers.models import ImportField as Field
from threadwork.transfers.models import ImportFormat

EXAMPLE_COUNT = 3
EXAMPLE_SEARCH_ROW_COUNT = 200
MAX_EXAMPLE_LENGTH = 80
# Asana's own bookkeeping, which would fill every description.
_ASANA_IGNORED_HEADERS = ("taskid", "createdat", "lastmodified")
_TOTAL_KEYS = ("total", "totals", "subtotal", "grandtotal")
_NUMBER = re.compile(r"[0-9]+(\.[0-9]+)?")
_FULL_DATE = re.compile(r"[0-9]{4}([./-][0-9]{1,2}){2}|([0-9]{1,2}[./-]){2}[0-9]{4}")
_HEADER_RANKS = {key: rank for rank, key in enumerate(HEADERS)}


def map_spreadsheet(table: Table, chosen_fields: dict[int, str], source: Source) -> None:
    if table.has_headers("Task ID", "Created At", "Completed At", "Name"):
        source.format = ImportFormat.ASANA
    source.columns = [_build_column(table, index) for index in range(len(table.headers))]
    _assign_fields(source, _guess_fields(source, table), chosen_fields)
    # A column without a name or a value only separates others.
    source.columns = [
        column
        for column in source.columns
        if table.headers[column.index] or any(row.get_cell(column.index) for row in table.rows)
    ]
    for column in source.columns:
        if column.field == Field.IGNORE:
            source.report.add_entry("ignored_column", column.name)
        elif column.field == Field.SUBTASKS:
            _check_subtask_lines(table, column)

    tasks, parent_titles = [], []
    section_orders: dict[str, float] = {}
    for row in table.rows:
        values = {column.field: row.get_cell(column.index) for column in source.columns}
        if _is_total_row(values):
            source.report.add_entry("unknown_row", format_row(row))
        elif has_visible_character(values.get(Field.TITLE, "")):
            tasks.append(_build_task(row, values, source.columns))
            parent_titles.append(values.get(Field.PARENT, ""))
            if _NUMBER.fullmatch(order := values.get(Field.SECTION_ORDER, "")):
                section_orders.setdefault(tasks[-1].section, float(order))
            elif order:
                tasks[-1].details.append(f"Section order: {order}")
        else:
            source.report.add_entry("no_title", format_row(row))
    source.sections = sorted(section_orders, key=section_orders.__getitem__)
    source.tasks = nest_subtasks(tasks, parent_titles, source.report)


def _check_subtask_lines(table: Table, column: Column) -> None:
    """Before the cells are split, because a parsed line takes far more memory than its text."""
    if sum(row.get_cell(column.index).count("\n") for row in table.rows) > limits.IMPORT_SUBTASKS:
        raise UnreadableFileError(
            f"The column “{column.name}” has more than {limits.IMPORT_SUBTASKS:,} subtasks. "
            "Split the file and import each part."
        )


def _build_column(table: Table, index: int) -> Column:
    cells = (row.get_cell(index) for row in table.rows[:EXAMPLE_SEARCH_ROW_COUNT])
    examples = dict.fromkeys(shorten_line(cell, MAX_EXAMPLE_LENGTH) for cell in cells if cell)
    name = table.headers[index] or f"Column {index + 1}"
    return Column(index, name, list(islice(examples, EXAMPLE_COUNT)), Field.EXTRA)


def _assign_fields(
    source: Source, guessed_fields: dict[int, Field], chosen_fields: dict[int, str]
) -> None:
    taken_fields = set(chosen_fields.values()) - set(REPEATABLE_FIELDS)
    for column in source.columns:
        if column.index in chosen_fields:
            column.field = Field(chosen_fields[column.index])
        elif (field := guessed_fields.get(column.index)) and field not in taken_fields:
            column.field = field


def _guess_fields(source: Source, table: Table) -> dict[int, Field]:
    keys = {column.index: get_header_key(column.name) for column in source.columns}
    known_columns = [column for column in source.columns if keys[column.index] in HEADERS]
    # A column with values outranks an empty one with a better name.
    known_columns.sort(key=lambda column: (not column.examples, _HEADER_RANKS[keys[column.index]]))
    indexes: dict[Field, int] = {}
    for column in known_columns:
        field = HEADERS[keys[column.index]]
        # "Item" or "Task #" can be a row number. "Title", which an export writes, cannot.
        if field != Field.TITLE or keys[column.index] == "title" or _has_words(column):
            indexes.setdefault(field, column.index)

    # With headers in another language, or none, the only column of dates is the due date.
    if not known_columns:
        date_columns = list(filter(_has_only_dates, source.columns))
        if len(date_columns) == 1:
            indexes[Field.DUE] = date_columns[0].index

    if Field.TITLE not in indexes:
        free_columns = [
            column
            for column in source.columns
            if _has_words(column)
            and HEADERS.get(keys[column.index]) in (None, Field.DESCRIPTION)
            and not keys[column.index].endswith("id")
            and _is_mostly_filled(table, column)
        ]
        if free_columns:
            indexes[Field.TITLE] = free_columns[0].index
    fields = {index: field for field, index in indexes.items()}
    if source.format == ImportFormat.ASANA:
        fields |= {index: Field.IGNORE for index in keys if keys[index] in _ASANA_IGNORED_HEADERS}
    return fields


def _has_only_dates(column: Column) -> bool:
    return bool(column.examples) and all(map(_FULL_DATE.fullmatch, column.examples))


def _has_words(column: Column) -> bool:
    return any(character.isalpha() for example in column.examples for character in example)


def _is_mostly_filled(table: Table, column: Column) -> bool:
    return 2 * sum(bool(row.get_cell(column.index)) for row in table.rows) > len(table.rows)


def _is_total_row(values: dict[Field, str]) -> bool:
    """A sum under the table: it has a name such as "Total", and nothing that a task has."""
    return get_lookup_key(values.get(Field.TITLE, "")) in _TOTAL_KEYS and not any(
        values.get(field) for field in (Field.STATUS, Field.ASSIGNEE, Field.DUE, Field.DESCRIPTION)
    )


def _build_task(row: Row, values: dict[Field, str], columns: list[Column]) -> SourceTask:
    details = [
        f"{column.name}: {cell}"
        for column in columns
        if column.field == Field.EXTRA and (cell := row.get_cell(column.index))
    ]
    return SourceTask(
        location=f"Row {row.number}",
        title=values[Field.TITLE],
        description=values.get(Field.DESCRIPTION, ""),
        status=values.get(Field.STATUS, ""),
        completed=values.get(Field.COMPLETED, ""),
        priority=values.get(Field.PRIORITY, ""),
        section=values.get(Field.SECTION, ""),
        assignee=_build_person(values, Field.ASSIGNEE, Field.ASSIGNEE_EMAIL),
        due=values.get(Field.DUE, ""),
        time_zone=values.get(Field.TIME_ZONE, ""),
        repeat=values.get(Field.REPEAT, ""),
        needs_approval=values.get(Field.NEEDS_APPROVAL, ""),
        approver=_build_person(values, Field.APPROVER, Field.APPROVER_EMAIL),
        approval=values.get(Field.APPROVAL, ""),
        color=values.get(Field.COLOR, ""),
        subtasks=[Subtask(*subtask) for subtask in parse_subtasks(values.get(Field.SUBTASKS, ""))],
        details=details + [f"Link: {link}" for link in row.links],
    )


def _build_person(values: dict[Field, str], name: Field, email: Field) -> Person | None:
    person = Person(values.get(name, ""), values.get(email, ""))
    return person if person.name or person.email else None
