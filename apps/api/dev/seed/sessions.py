from functools import partial
from typing import Any, NamedTuple
from uuid import UUID

from dev.seed.timeline import Step, Studio, get_past_time
from threadwork.notifications.models import NotifyLevel
from threadwork.notifications.preferences import update_session_preferences
from threadwork.sessions.direct_sessions import get_or_create_direct_session
from threadwork.sessions.models import Level, SessionStatus, SessionType, TargetType
from threadwork.sessions.services import create_session
from threadwork.sessions.updates import update_session
from threadwork.sharing.grants import create_grant


class SeedSession(NamedTuple):
    # Fixed, because the avatar color derives from it.
    id: UUID
    owner: str
    name: str
    description: str
    # Keyed by a user's or a team's key, or by "account".
    grants: dict[str, Level]
    labels: tuple[str, ...] = ()
    type: SessionType = SessionType.FULL


LABEL_COLORS = {"Marketing": "#7c3aed", "Design": "#1264a3", "Operations": "#d97706"}

SESSIONS = {
    "launch": SeedSession(
        UUID("96adb923-3446-414f-981b-da6fbf8d3271"),
        "ana",
        "Q3 Launch",
        "Pricing, press and everything else for launch day.",
        {"ben": Level.EDIT, "chen": Level.EDIT, "dana": Level.EDIT},
        ("Marketing",),
    ),
    "website": SeedSession(
        UUID("5ef77441-8e45-4e12-bb7e-028abeadcfae"),
        "dana",
        "Website redesign",
        "A faster site with a homepage that says what we do.",
        {"design": Level.EDIT, "ben": Level.EDIT, "engineering": Level.COMMENT},
        ("Design",),
    ),
    "offsite": SeedSession(
        UUID("29a0cd58-c9f9-42e7-8582-a1a35110f14c"),
        "ben",
        "Offsite ideas",
        "Where should we go this year?",
        {"account": Level.EDIT},
        type=SessionType.CHAT,
    ),
    "hiring": SeedSession(
        UUID("cae8d5d7-100f-4d21-8514-afd3a95e6048"),
        "chen",
        "Hiring: iOS engineer",
        "One senior hire for the mobile team.",
        {"ana": Level.EDIT, "engineering": Level.EDIT},
    ),
    # The client gets access in sharing.py.
    "harbor": SeedSession(
        UUID("b7a4e1c2-0d5f-4e8b-a391-6c2f9d47e0a4"),
        "ana",
        "Harbor Café",
        "Signs and menus for the reopening. Our client Lena reads along.",
        {"design": Level.EDIT},
        ("Design",),
    ),
    "brand": SeedSession(
        UUID("68309d1e-c523-4bb9-8b67-b852c28a7ee8"),
        "ana",
        "Brand refresh",
        "New logo, type and colors.",
        {"design": Level.EDIT, "account": Level.READ},
    ),
    "move": SeedSession(
        UUID("8d3b847f-799b-4684-a18d-0f2fa8fa19ab"),
        "ana",
        "Office move",
        "From the canal street studio to the third floor.",
        {"account": Level.EDIT},
        ("Operations",),
    ),
}


def create_sessions(studio: Studio) -> None:
    labels = {
        name: studio.account.labels.create(name=name, color=color)
        for name, color in LABEL_COLORS.items()
    }
    targets = {
        "account": (TargetType.ACCOUNT, studio.account.id),
        **{key: (TargetType.TEAM, team.id) for key, team in studio.teams.items()},
        **{key: (TargetType.USER, user.id) for key, user in studio.users.items()},
    }
    for key, seed in SESSIONS.items():
        owner = studio.users[seed.owner]
        session = studio.sessions[key] = create_session(
            user=owner,
            session_id=seed.id,
            name=seed.name,
            session_type=seed.type,
            description=seed.description,
            label_ids=[labels[name].id for name in seed.labels],
        )
        for target_key, level in seed.grants.items():
            target_type, target_id = targets[target_key]
            create_grant(
                user=owner,
                session_id=session.id,
                target_type=target_type,
                target_id=target_id,
                level=level,
            )
    studio.sessions["direct"] = get_or_create_direct_session(
        user=studio.users["ben"], peer_id=studio.users["ana"].id
    )


def list_session_steps(studio: Studio) -> list[Step]:
    update = partial(_update_session, studio)

    def set_preferences() -> None:
        ana, sessions = studio.users["ana"], studio.sessions
        update_session_preferences(user=ana, session_id=sessions["launch"].id, pinned=True)
        update_session_preferences(
            user=ana, session_id=sessions["offsite"].id, notify=NotifyLevel.NONE
        )

    return [
        Step(get_past_time(30, "09:00"), set_preferences),
        Step(get_past_time(24, "17:00"), partial(update, "move", archived=True)),
        Step(get_past_time(9, "16:00"), partial(update, "brand", status=SessionStatus.DONE)),
        Step(get_past_time(3, "16:20"), partial(update, "hiring", status=SessionStatus.ON_HOLD)),
    ]


def _update_session(studio: Studio, key: str, **fields: Any) -> None:
    owner = studio.users[SESSIONS[key].owner]
    update_session(user=owner, session_id=studio.sessions[key].id, **fields)
