"""One deleted item of each kind in Q3 Launch, and a deleted session."""

from datetime import timedelta
from functools import partial
from uuid import uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.checklists.deletion import delete_checklist
from threadwork.checklists.services import create_checklist
from threadwork.events.deletion import delete_event
from threadwork.events.services import create_event
from threadwork.files.deletion import delete_file
from threadwork.files.folder_deletion import delete_folder
from threadwork.files.folders import create_folder
from threadwork.files.uploads import upload_file
from threadwork.sessions.deletion import delete_session
from threadwork.sessions.models import SessionType
from threadwork.sessions.services import create_session
from threadwork.tasks.deletion import delete_task
from threadwork.tasks.services import create_task

CREATED_AT = get_past_time(29, "08:00")
TASK_ID, EVENT_ID, CHECKLIST_ID, FOLDER_ID, FILE_ID, SESSION_ID = (uuid4() for _ in range(6))


def list_steps(studio: Studio) -> list[Step]:
    ana, ben, chen, dana = (studio.users[key] for key in ("ana", "ben", "chen", "dana"))
    return [
        Step(CREATED_AT, partial(_create_items, studio)),
        Step(get_past_time(28, "15:00"), partial(delete_event, user=chen, event_id=EVENT_ID)),
        Step(get_past_time(12, "11:20"), partial(delete_folder, user=dana, folder_id=FOLDER_ID)),
        Step(get_past_time(9, "09:45"), partial(delete_session, user=ana, session_id=SESSION_ID)),
        Step(get_past_time(4, "16:30"), partial(delete_file, user=ana, file_id=FILE_ID)),
        Step(
            get_past_time(1, "10:05"),
            partial(delete_checklist, user=dana, checklist_id=CHECKLIST_ID),
        ),
        Step(get_recent_time(90), partial(delete_task, user=ben, task_id=TASK_ID)),
    ]


def _create_items(studio: Studio) -> None:
    user, session_id = studio.users["ana"], studio.sessions["launch"].id
    create_session(
        user=user, session_id=SESSION_ID, name="Spring campaign", session_type=SessionType.FULL
    )
    create_task(user=user, session_id=session_id, task_id=TASK_ID, title="Order lanyards")
    create_event(
        user=user,
        session_id=session_id,
        event_id=EVENT_ID,
        title="Venue visit",
        start_at=CREATED_AT + timedelta(days=2),
        end_at=CREATED_AT + timedelta(days=2, hours=1),
    )
    create_checklist(
        user=user,
        session_id=session_id,
        checklist_id=CHECKLIST_ID,
        title="Launch party",
        items=[{"text": "Book a room"}, {"text": "Order food"}],
    )
    create_folder(user=user, session_id=session_id, folder_id=FOLDER_ID, name="First drafts")
    upload = partial(upload_file, user=user, session_id=session_id)
    taglines = SimpleUploadedFile("Taglines.txt", b"Plan it together.")
    upload(content=taglines, name="Taglines.txt", folder_id=FOLDER_ID)
    guests = SimpleUploadedFile("Guest list.csv", b"name\nAna Silva\n")
    upload(content=guests, name="Guest list.csv", file_id=FILE_ID)
