"""Access requests."""

from functools import partial

from dev.seed.timeline import Step, Studio, get_recent_time
from threadwork.sessions.models import Level
from threadwork.sharing.access_requests import create_access_request


def list_steps(studio: Studio) -> list[Step]:
    request_launch_access = partial(
        create_access_request,
        user=studio.users["gael"],
        session_id=studio.sessions["launch"].id,
        level=Level.EDIT,
        note="I'm picking up the checkout illustrations.",
    )
    return [Step(get_recent_time(10), request_launch_access)]
