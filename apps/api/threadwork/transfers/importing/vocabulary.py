"""The words that people use for columns and values, as `normalize_words` returns them."""

from typing import TypeVar

from threadwork.tasks.models import Approval, Priority, TaskStatus
from threadwork.transfers.importing.text import normalize_words
from threadwork.transfers.models import ImportField

Value = TypeVar("Value")


def _index_phrases(phrases: dict[Value, str]) -> dict[str, Value]:
    return {
        phrase.replace(" ", ""): value
        for value, text in phrases.items()
        for phrase in text.split(", ")
    }


def get_lookup_key(text: str) -> str:
    """Without spaces, so that "DueDate", "due_date" and " DUE DATE " are equal."""
    return normalize_words(text).replace(" ", "")


# Where several columns name one field, the earlier phrase wins.
HEADERS = _index_phrases(
    {
        ImportField.TITLE: (
            "title, task, task name, task title, tasks, card name, summary, name, action item, "
            "action, item, item name, to do, activity, subject, deliverable, work item, what, "
            "content, tache, titre, aufgabe, titel, tarea, titulo, tarefa, taak"
        ),
        ImportField.DESCRIPTION: (
            "description, task description, card description, notes, note, details, comments, "
            "comment, remarks, beschreibung, notizen, descripcion, descricao, notas"
        ),
        ImportField.STATUS: "status, task status, state, progress, stage, statut, etat, estado",
        ImportField.COMPLETED: (
            "completed at, completed, done, complete, is completed, due complete, completed on, "
            "completed date, date completed, completion date, finished, erledigt"
        ),
        ImportField.PRIORITY: (
            "priority, priority level, prio, importance, urgency, priorite, prioritat, prioridad"
        ),
        ImportField.SECTION: (
            "section, section column, phase, list name, list, bucket name, bucket, group, "
            "category, workstream, area, column, categorie, kategorie, fase"
        ),
        ImportField.SECTION_ORDER: "section order",
        ImportField.ASSIGNEE: (
            "assignee, assigned to, assignees, assignee name, assigned, owner, task owner, "
            "owners, responsible, who, person, members, lead, responsable, verantwortlich"
        ),
        ImportField.ASSIGNEE_EMAIL: "assignee email, owner email",
        ImportField.DUE: (
            "due, due date, deadline, due on, due at, due by, date due, target date, end date, "
            "finish date, finish, end, by when, when, date, echeance, date limite, fallig, "
            "frist, termin, datum, fecha limite, vencimiento, prazo"
        ),
        ImportField.TIME_ZONE: "time zone",
        ImportField.REPEAT: "repeat, repeats, recurrence, recurring, frequency",
        ImportField.SUBTASKS: "subtasks, checklist, checklist items",
        ImportField.PARENT: "parent task, parent, parent item",
        ImportField.NEEDS_APPROVAL: "needs approval",
        ImportField.APPROVER: "approver",
        ImportField.APPROVER_EMAIL: "approver email",
        ImportField.APPROVAL: "approval",
        ImportField.COLOR: "color, colour",
    }
)

STATUSES = _index_phrases(
    {
        TaskStatus.CREATED: (
            "created, to do, to dos, things to do, not started, not yet started, not done, open, "
            "new, backlog, planned, up next, next, a faire, offen, por hacer"
        ),
        TaskStatus.WIP: (
            "wip, in progress, work in progress, doing, started, ongoing, active, underway, "
            "working on it, en cours, in arbeit, en curso, en progreso"
        ),
        TaskStatus.PENDING: (
            "pending, in review, review, under review, needs review, pending approval, "
            "awaiting approval, en attente"
        ),
        TaskStatus.BLOCKED: "blocked, stuck, on hold, bloque, blockiert, bloqueado",
        TaskStatus.COMPLETED: (
            "completed, complete, done, finished, closed, resolved, shipped, termine, fait, "
            "erledigt, fertig, hecho, completado, concluido"
        ),
    }
)

PRIORITIES = _index_phrases(
    {
        Priority.LOW: "low, lowest, very low, minor, trivial, l, basse, niedrig, baja",
        Priority.MEDIUM: "medium, med, normal, moderate, none, m, moyenne, mittel, media",
        Priority.HIGH: "high, important, major, h, haute, hoch, alta",
        Priority.CRITICAL: "critical, urgent, highest, very high, blocker, critique, kritisch",
    }
)

APPROVALS = {approval.value: approval for approval in Approval}

_FLAGS = _index_phrases(
    {
        True: "yes, y, true, 1, x, done, complete, completed, checked, oui, vrai, ja, wahr, si",
        False: "no, n, false, 0, not done, incomplete, unchecked, non, faux, nein, falsch",
    }
)
_CHECK_MARKS = ("✓", "✔", "✅", "☑")


def parse_flag(text: str) -> bool | None:
    """None if `text` says neither yes nor no."""
    if text in ("", "☐", "-"):
        return False
    return True if text.startswith(_CHECK_MARKS) else _FLAGS.get(get_lookup_key(text))
