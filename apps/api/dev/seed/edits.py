"""Later edits and approval decisions, which fill the activity of tasks and events."""

from datetime import timedelta
from functools import partial
from typing import Any

from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.events.models import Event
from threadwork.events.services import update_event
from threadwork.tasks.models import Approval, Task, TaskStatus
from threadwork.tasks.services import decide_approval, update_task


def list_steps(studio: Studio) -> list[Step]:
    def edit_task(user_key: str, title: str, **fields: Any) -> None:
        task = Task.objects.get(title=title)
        update_task(user=studio.users[user_key], task_id=task.id, **fields)

    def decide_task(user_key: str, title: str, approval: Approval, reason: str = "") -> None:
        task = Task.objects.get(title=title)
        decide_approval(
            user=studio.users[user_key], task_id=task.id, approval=approval, reason=reason
        )

    def postpone_event(user_key: str, title: str, delay: timedelta) -> None:
        event = Event.objects.get(title=title)
        update_event(
            user=studio.users[user_key],
            event_id=event.id,
            start_at=event.start_at + delay,
            end_at=event.end_at + delay,
        )

    sign, menu = "Draw the window sign", "Lay out the menu"
    release, pricing = "Press release", "Finalize pricing page"
    # fmt: off
    return [
        Step(get_past_time(9, "14:15"), partial(decide_task, "lena", sign, Approval.APPROVED)),
        Step(get_past_time(9, "14:30"),
             partial(edit_task, "gael", sign, status=TaskStatus.COMPLETED)),
        Step(get_past_time(4, "11:25"),
             partial(decide_task, "lena", menu, Approval.REJECTED,
                     "The prices are hard to read from the counter.")),
        Step(get_past_time(2, "16:00"),
             partial(postpone_event, "dana", "Tour recording", timedelta(hours=2))),
        Step(get_past_time(1, "11:10"),
             partial(decide_task, "ana", release, Approval.REJECTED, "Cut the second quote.")),
        Step(get_past_time(1, "15:20"),
             partial(edit_task, "dana", release, status=TaskStatus.PENDING)),
        Step(get_recent_time(57),
             partial(edit_task, "ben", pricing, due_at=get_past_time(-2, "00:00"))),
    ]
    # fmt: on
