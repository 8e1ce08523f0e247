from uuid import UUID, uuid4

from threadwork.accounts.models import User
from threadwork.activity.last_changes import record_text_edits
from threadwork.core import limits
from threadwork.core.errors import ApplicationError, InvalidFieldError
from threadwork.core.scheduling import enqueue_job
from threadwork.sessions.edit_conflicts import Values, check_edit_conflicts
from threadwork.sessions.models import Level, Tombstone
from threadwork.sessions.writes import SessionWrite, lock_item, lock_session
from threadwork.tasks.jobs import finish_section_deletion
from threadwork.tasks.models import Section, Task
from threadwork.tasks.section_tasks import detach_next_tasks


def create_section(
    *, user: User, session_id: UUID, name: str, section_id: UUID | None = None
) -> Section:
    """Append a section."""
    with lock_session(user, session_id, Level.EDIT) as write:
        if existing := write.find_existing_by_id(Section, section_id):
            return existing
        write.require_full_session()
        sections = _list_ordered_sections(write)
        if len(sections) >= limits.SESSION_SECTIONS:
            message = f"A session can have at most {limits.SESSION_SECTIONS} sections."
            raise ApplicationError(message)
        _require_unique_name(name, sections)
        order = sections[-1].order + 1 if sections else 0
        section = Section(id=section_id or uuid4(), name=name, order=order, creator=user)
        write.save_item(section)
        return section


def update_section(
    *,
    user: User,
    section_id: UUID,
    name: str | None = None,
    order: int | None = None,
    previous: Values | None = None,
) -> Section:
    """Rename a section, or move it to the zero-based index `order` and renumber the others."""
    with lock_item(user, Section, section_id, Level.EDIT) as (write, section):
        other_sections = [other for other in _list_ordered_sections(write) if other != section]
        if name is not None:
            check_edit_conflicts(section, {"name": name}, previous)
            record_text_edits(write, [(section, {"name": name})])
            _require_unique_name(name, other_sections)
            section.name = name
        if order is not None:
            section.order = min(order, len(other_sections))
            _renumber_sections(write, other_sections, skipped_order=section.order)
        write.save_item(section)
        return section


def delete_section(*, user: User, section_id: UUID) -> Tombstone:
    """The section's tasks are kept, with `section` set to None."""
    with lock_item(user, Section, section_id, Level.EDIT) as (write, section):
        if not detach_next_tasks(write, section):
            return write.delete_item(section)
        Section.objects.filter(id=section.id).update(deleted_by=user)
        enqueue_job(finish_section_deletion, str(section.id))
        return write.record_deletion(section)


def delete_all_sections(write: SessionWrite) -> None:
    write.update_items(Task.with_trash.filter(section__isnull=False), section=None)
    write.delete_items(Section.objects.all())


def _list_ordered_sections(write: SessionWrite) -> list[Section]:
    return list(Section.objects.filter(session=write.session).order_by("order", "id"))


def _require_unique_name(name: str, other_sections: list[Section]) -> None:
    if any(other.name.casefold() == name.casefold() for other in other_sections):
        raise InvalidFieldError("name", "A section with this name already exists.")


def _renumber_sections(write: SessionWrite, sections: list[Section], *, skipped_order: int) -> None:
    revision = write.reserve_bulk_revision()
    for index, section in enumerate(sections):
        section.order = index if index < skipped_order else index + 1
        section.revision = revision
    Section.objects.bulk_update(sections, ["order", "revision"])
