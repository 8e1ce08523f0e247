"""Access requests: a pending one, and the approved one of a client outside the account."""

from functools import partial

from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.sessions.models import AccessRequestState, Level
from threadwork.sharing.access_requests import create_access_request, decide_access_request


def list_steps(studio: Studio) -> list[Step]:
    def share_with_client() -> None:
        session = studio.sessions["harbor"]
        request = create_access_request(
            user=studio.users["lena"], session_id=session.id, level=Level.COMMENT
        )
        decide_access_request(
            user=session.owner, request_id=request.id, state=AccessRequestState.APPROVED
        )

    request_launch_access = partial(
        create_access_request,
        user=studio.users["gael"],
        session_id=studio.sessions["launch"].id,
        level=Level.EDIT,
        note="I'm picking up the checkout illustrations.",
    )
    return [
        Step(get_past_time(15, "09:50"), share_with_client),
        Step(get_recent_time(10), request_launch_access),
    ]
