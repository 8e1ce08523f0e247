from threadwork.core import limits
from threadwork.tasks.models import TaskStatus
from threadwork.transfers.importing.people import format_person
from threadwork.transfers.importing.report import Report
from threadwork.transfers.importing.sources import SourceTask, Subtask, format_details
from threadwork.transfers.importing.text import shorten_line
from threadwork.transfers.importing.vocabulary import STATUSES, get_lookup_key, parse_flag


def add_subtask(parent: SourceTask, child: SourceTask, report: Report) -> None:
    """Make `child` a subtask of `parent`, which takes over what a subtask cannot hold."""
    is_completed = parse_flag(child.completed)
    # A `completed` that is neither yes nor no is the date of completion.
    is_done = is_completed or (is_completed is None and child.completed[0].isdigit())
    has_done_status = STATUSES.get(get_lookup_key(child.status)) == TaskStatus.COMPLETED
    parent.subtasks += [Subtask(child.title, is_done or has_done_status), *child.subtasks]

    name = shorten_line(child.title, limits.TASK_TITLE)
    parent.comments += [
        comment._replace(text=f"About “{name}”: {comment.text}") for comment in child.comments
    ]
    values = {
        "Notes": child.description,
        "Status": "" if has_done_status else child.status,
        "Completed": child.completed if is_completed is None and not is_done else "",
        "Priority": child.priority,
        "Section": "" if child.section == parent.section else child.section,
        "Assignee": child.assignee and format_person(child.assignee),
        "Due": child.due,
        "Repeat": child.repeat,
        "Needs approval": child.needs_approval,
        "Approver": child.approver and format_person(child.approver),
        "Approval": child.approval,
        "Color": child.color,
    }
    # The parent's own details come first, and are at most one for each column.
    shared_details = set(parent.details[: limits.IMPORT_COLUMNS])
    details = format_details(values) + [
        line for line in child.details if line not in shared_details
    ]
    if details:
        parent.details.append(f"Subtask “{name}”: {'; '.join(details)}")
        report.add_entry("subtask_details", f"{child.location}: {name}")


def nest_subtasks(
    tasks: list[SourceTask], parent_titles: list[str], report: Report
) -> list[SourceTask]:
    """The top-level tasks. Each task with a parent, at any depth, becomes a subtask of one."""
    parent_indexes = _find_parent_indexes(tasks, parent_titles)
    root_indexes = _find_root_indexes(parent_indexes)
    roots = []
    for index, task in enumerate(tasks):
        if root_indexes[index] != index:
            add_subtask(tasks[root_indexes[index]], task, report)
            continue
        roots.append(task)
        if parent_titles[index]:
            task.details.append(f"Parent task: {parent_titles[index]}")
            report.add_entry("missing_parent", f"{task.location}: {task.title}")
    return roots


def _find_parent_indexes(tasks: list[SourceTask], parent_titles: list[str]) -> list[int]:
    """The nearest task above with the parent's title, else the first below, else the task."""
    indexes_by_title = {task.title: index for index, task in reversed(list(enumerate(tasks)))}
    parent_indexes = []
    for index, task in enumerate(tasks):
        parent_indexes.append(indexes_by_title.get(parent_titles[index], index))
        # The siblings that follow a subtask named like its parent still belong to that parent.
        if task.title != parent_titles[index]:
            indexes_by_title[task.title] = index
    return parent_indexes


def _find_root_indexes(parent_indexes: list[int]) -> dict[int, int]:
    """In a cycle, the first task that is reached twice is the root."""
    root_indexes: dict[int, int] = {}
    for index in range(len(parent_indexes)):
        path = set()
        while index not in root_indexes and index not in path:
            path.add(index)
            index = parent_indexes[index]
        root_indexes |= dict.fromkeys(path, root_indexes.get(index, index))
    return root_indexes
