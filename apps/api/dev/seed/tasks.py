"""Tasks, with their sections, subtasks, discussions and attachments."""

from collections.abc import Callable, Iterator
from datetime import datetime, timedelta
from functools import partial
from typing import NamedTuple
from uuid import UUID, uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from dev.seed import pictures
from dev.seed.chat import REPLY_PREFIX
from dev.seed.documents import create_pdf
from dev.seed.sessions import SESSIONS
from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.chat.models import Message
from threadwork.chat.sending import send_message
from threadwork.checklists.items import ItemInput
from threadwork.checklists.services import update_subtasks
from threadwork.core.recurrence.rules import WEEKDAY_CODES
from threadwork.files.uploads import upload_file
from threadwork.tasks.discussions import select_discussion_ids
from threadwork.tasks.models import Section, Task
from threadwork.tasks.sections import create_section
from threadwork.tasks.services import create_task

BLUE, TEAL, AMBER, RED, VIOLET = "#1264a3", "#0f766e", "#d97706", "#dc2626", "#7c3aed"
REPLY_INTERVAL = timedelta(minutes=1)
DONE_PREFIX = "[x] "
ATTACHMENTS: dict[str, Callable[[], bytes]] = {
    "Plans draft.jpg": pictures.draw_pricing_page,
    "Pricing copy v3.pdf": lambda: create_pdf("Pricing", ["Solo", "Team", "Studio"]),
    "Tour script.pdf": lambda: create_pdf("Product tour", ["The chat", "The board", "Sharing"]),
}


class SeedTask(NamedTuple):
    created_at: datetime
    # "creator>assignee", or only the creator for an unassigned task.
    people: str
    title: str
    status: str
    priority: str = "medium"
    section: str | None = None
    # Days from today. Date-only unless `due_time` is set.
    due_in_days: int | None = None
    due_time: str | None = None
    color: str = BLUE
    description: str = ""
    # A user key. The decisions are in edits.py.
    approver: str | None = None
    # Repeats on the weekday of its due date, at this interval.
    repeat_weeks: int | None = None
    # One that starts with DONE_PREFIX is ticked.
    subtasks: tuple[str, ...] = ()
    # Each is "author: text". A text that starts with REPLY_PREFIX replies to the comment before
    # it, and one that is a key of ATTACHMENTS uploads that file.
    replies: tuple[str, ...] = ()


SECTIONS = {"launch": ["Website", "Press", "Checkout"], "website": ["Design", "Content", "Build"]}

# fmt: off
TASKS = {
    "launch": [
        SeedTask(get_past_time(34, "10:00"), "ana>ben", "Summarize the customer interviews",
                 "completed", due_in_days=-31),
        SeedTask(get_past_time(31, "14:30"), "ana>chen", "Make guests free on every plan",
                 "completed", "high", "Checkout", -20),
        SeedTask(get_past_time(27, "10:20"), "chen>chen", "Connect the tax provider",
                 "completed", "critical", "Checkout", -24, color=RED),
        SeedTask(get_past_time(20, "09:35"), "chen>chen", "Refund screen for support",
                 "completed", "medium", "Checkout", -14, color=TEAL),
        SeedTask(get_past_time(17, "11:50"), "ben>ben", "Set up the demo workspace",
                 "completed", "low", "Press", color=VIOLET),
        SeedTask(get_past_time(13, "15:10"), "ben>dana", "Record the product tour",
                 "wip", "medium", "Website", color=VIOLET,
                 subtasks=("[x] Write the script", "[x] Fill the demo workspace",
                           "Record the screen", "Record the voice", "Add captions"),
                 replies=("dana: Two minutes, or five?", "ben: > Two. Nobody finishes five.",
                          "dana: > Then I'll cut the settings part.", "dana: Tour script.pdf")),
        SeedTask(get_past_time(13, "15:25"), "ana>ana", "Update help center",
                 "wip", "low", "Website", 5, color=TEAL,
                 description="New plans, the refund policy and how to invite guests.",
                 subtasks=("[x] New plans", "Refund policy", "Inviting guests")),
        SeedTask(get_past_time(10, "10:30"), "dana>dana", "Schedule the newsletter",
                 "created", "medium", "Press", 8, color=AMBER,
                 repeat_weeks=2),
        SeedTask(get_past_time(10, "10:35"), "ana>ben", "Get legal's sign-off on the terms",
                 "completed", "high", None, -1),
        SeedTask(get_past_time(6, "13:56"), "ana>chen", "Fix 3-D Secure in Safari",
                 "completed", "critical", "Checkout", -4, color=RED,
                 replies=("chen: The bank's frame loads before our cookie is set.",)),
        SeedTask(get_past_time(6, "14:10"), "ben>ben", "List the app in the partner directory",
                 "blocked", "medium", None, 10, color=AMBER,
                 description="Their review queue is closed until next week."),
        SeedTask(get_past_time(4, "10:00"), "dana>chen", "Fix checkout on small screens",
                 "wip", "critical", "Website", -1, color=RED,
                 description="The pay button is cut off on narrow phones."),
        SeedTask(get_past_time(4, "10:05"), "ben>ana", "Confirm launch partners",
                 "created", "medium", "Press", 0, color=TEAL),
        SeedTask(get_past_time(4, "10:10"), "ana>ana", "Plan the launch retrospective",
                 "created", "low"),
        SeedTask(get_past_time(2, "11:00"), "ben>ana", "Send the venue deposit",
                 "created", "critical", None, -1, color=RED,
                 description="They hold the room for the launch party until they have it."),
        SeedTask(get_past_time(2, "15:20"), "dana>dana", "Press release",
                 "pending", "high", "Press", 5, "11:00", AMBER,
                 "Final copy for the wire. Legal has seen the quotes.", approver="ana",
                 replies=("dana: Two quotes, one from a customer.",)),
        SeedTask(get_recent_time(63), "ben>ben", "Finalize pricing page",
                 "wip", "high", "Website", 1,
                 description="Three plans, yearly first. Copy is in "
                             "https://docs.example.com/pricing",
                 subtasks=("[x] Agree the discount", "Update the comparison table",
                           "Check on small screens"),
                 replies=("ben: Plans draft.jpg", "ben: Pricing copy v3.pdf",
                          "dana: The yearly price is right now.",
                          "ben: > Thanks. I'll do the table next.")),
    ],
    "website": [
        SeedTask(get_past_time(29, "10:15"), "dana>gael", "Wireframe the three main pages",
                 "completed", "high", "Design", -25, color=VIOLET),
        SeedTask(get_past_time(25, "14:45"), "dana>dana", "Test the prototype with five people",
                 "completed", "medium", "Design", -18, color=VIOLET),
        SeedTask(get_past_time(12, "16:15"), "ben>ben", "Redirect the old blog addresses",
                 "wip", "medium", "Build", 3, color=TEAL,
                 replies=("chen: Start with the 30 that still get visits.",)),
        SeedTask(get_past_time(12, "16:30"), "dana>ben", "Bring the hero image under 200 KB",
                 "completed", "high", "Build", -3, color=TEAL),
        SeedTask(get_recent_time(52), "dana>ana", "Review homepage copy",
                 "wip", "high", "Content", 0, "15:00", AMBER),
        SeedTask(get_past_time(11, "09:20"), "dana>ben", "Move the contact form",
                 "wip", "high", "Build", -3, color=TEAL),
        SeedTask(get_past_time(11, "09:25"), "dana>ben", "Check the cookie banner",
                 "created", "medium", "Build", -2, color=TEAL),
        SeedTask(get_past_time(7, "10:00"), "gael>gael", "Design the 404 page",
                 "created", "low", "Design", color=VIOLET),
        SeedTask(get_past_time(2, "13:30"), "dana", "Write three customer stories",
                 "created", "medium", "Content", 13, color=AMBER, repeat_weeks=4),
        SeedTask(get_past_time(2, "13:40"), "gael>gael", "About page layout",
                 "pending", "medium", "Design", 4, color=VIOLET, approver="dana"),
    ],
    "hiring": [
        SeedTask(get_past_time(22, "10:55"), "chen>chen", "Write job post",
                 "completed", "high", None, -21),
        SeedTask(get_past_time(22, "11:00"), "ben>ben", "Shorten the take-home", "completed"),
        SeedTask(get_past_time(14, "15:40"), "chen>ana", "Shortlist candidates",
                 "blocked", "medium", None, 0, color=AMBER),
        SeedTask(get_past_time(14, "15:45"), "chen>ben", "Run the first calls", "blocked"),
        SeedTask(get_past_time(14, "15:50"), "chen", "Prepare the offer letter", "created", "low"),
    ],
    "harbor": [
        SeedTask(get_past_time(11, "11:00"), "gael>gael", "Draw the window sign",
                 "pending", due_in_days=-8, color=VIOLET, approver="lena"),
        SeedTask(get_past_time(5, "15:00"), "gael>gael", "Lay out the menu",
                 "pending", "high", due_in_days=9, color=VIOLET, approver="lena"),
    ],
    "brand": [
        SeedTask(get_past_time(36, "11:15"), "ana>gael", "Sketch three logo directions",
                 "completed", "high", None, -28, color=VIOLET),
        SeedTask(get_past_time(28, "14:15"), "ana>dana", "Update slides and invoices",
                 "completed", "medium", None, -19, color=TEAL),
    ],
    "move": [
        SeedTask(get_past_time(38, "09:35"), "ana>chen", "Book the internet line", "completed"),
        SeedTask(get_past_time(38, "09:40"), "ana>dana", "Return the old keys", "completed"),
    ],
}
# fmt: on


def list_steps(studio: Studio) -> list[Step]:
    steps = [
        Step(get_past_time(39, "09:00"), partial(_create_sections, studio, session_key))
        for session_key in SECTIONS
    ]
    for session_key, seeds in TASKS.items():
        for seed in seeds:
            steps += _list_task_steps(studio, studio.sessions[session_key].id, seed)
    return steps


def _list_task_steps(studio: Studio, session_id: UUID, seed: SeedTask) -> Iterator[Step]:
    task_id = uuid4()
    yield Step(seed.created_at, partial(_create_task, studio, session_id, task_id, seed))
    for position, line in enumerate(seed.replies, start=1):
        sent_at = seed.created_at + position * REPLY_INTERVAL
        yield Step(sent_at, partial(_send_reply, studio, task_id, line))


def _create_sections(studio: Studio, session_key: str) -> None:
    owner = studio.users[SESSIONS[session_key].owner]
    for name in SECTIONS[session_key]:
        create_section(user=owner, session_id=studio.sessions[session_key].id, name=name)


def _create_task(studio: Studio, session_id: UUID, task_id: UUID, seed: SeedTask) -> None:
    creator_key, _, assignee_key = seed.people.partition(">")
    due_at = None
    if seed.due_in_days is not None:
        due_at = get_past_time(-seed.due_in_days, seed.due_time or "00:00")
    recurrence = None
    if due_at and seed.repeat_weeks:
        rule = f"FREQ=WEEKLY;INTERVAL={seed.repeat_weeks};BYDAY={WEEKDAY_CODES[due_at.weekday()]}"
        recurrence = {"rule": rule, "timeZone": "UTC"}
    create_task(
        user=studio.users[creator_key],
        session_id=session_id,
        task_id=task_id,
        title=seed.title,
        description=seed.description,
        status=seed.status,
        priority=seed.priority,
        color=seed.color,
        section_id=seed.section and Section.objects.get(session=session_id, name=seed.section).id,
        assignee_id=studio.users[assignee_key].id if assignee_key else None,
        due_at=due_at,
        due_all_day=seed.due_time is None,
        recurrence=recurrence,
        needs_approval=seed.approver is not None,
        approver_id=studio.users[seed.approver].id if seed.approver else None,
    )
    if seed.subtasks:
        items = [
            ItemInput(text=text.removeprefix(DONE_PREFIX), done=text.startswith(DONE_PREFIX))
            for text in seed.subtasks
        ]
        update_subtasks(user=studio.users[creator_key], task_id=task_id, items=items)


def _send_reply(studio: Studio, task_id: UUID, line: str) -> None:
    author_key, text = line.split(": ", maxsplit=1)
    user, task = studio.users[author_key], Task.objects.get(id=task_id)
    reply_to_id = task.message_id
    if text.startswith(REPLY_PREFIX):
        text = text.removeprefix(REPLY_PREFIX)
        discussion = Message.objects.filter(id__in=select_discussion_ids(task))
        reply_to_id = discussion.latest("sequence").id
    if text in ATTACHMENTS:
        content = SimpleUploadedFile(text, ATTACHMENTS[text](), "")
        upload_file(
            user=user,
            session_id=task.session_id,
            content=content,
            name=text,
            reply_to_id=reply_to_id,
        )
    else:
        send_message(user=user, session_id=task.session_id, body=text, reply_to_id=reply_to_id)
