"""Detaches the tasks of a deleted section, in batches.

Each task gets an activity entry, which for a large section takes seconds. A request processes the
first batch, and a job the others.
"""

from uuid import UUID

from threadwork.core.expressions import IsAnyOf
from threadwork.sessions.models import Session
from threadwork.sessions.writes import SessionWrite, lock_sessions
from threadwork.tasks.models import Section, Task

BATCH_SIZE = 2000


def detach_next_tasks(write: SessionWrite, section: Section) -> bool:
    """Process one batch. Returns whether tasks remain."""
    tasks = Task.with_trash.filter(section=section)
    task_ids = list(tasks.values_list("id", flat=True)[: BATCH_SIZE + 1])
    write.update_items(tasks.filter(IsAnyOf("id", task_ids[:BATCH_SIZE])), section=None)
    return len(task_ids) > BATCH_SIZE


def detach_remaining_tasks(section_id: UUID) -> None:
    """Each batch commits, and releases the session lock. The last one deletes the section's row."""
    sections = Section.with_deleted.filter(id=section_id, deleted_by__isnull=False)
    while section := sections.first():
        sessions = Session.with_trash.filter(id=section.session_id)
        with lock_sessions(sessions, actor_id=section.deleted_by_id) as writes:
            for write in writes:
                if not detach_next_tasks(write, section):
                    sections.delete()
