from functools import partial
from typing import NamedTuple

from dev.seed.timeline import Step, Studio, get_past_time
from threadwork.chat.services import post_system_message
from threadwork.sessions.models import Level, SessionStatus, SessionType, TargetType
from threadwork.sessions.services import create_session, save_session
from threadwork.sessions.writes import lock_session
from threadwork.sharing.grants import create_grant


class SeedSession(NamedTuple):
    owner: str
    name: str
    description: str
    # Keyed by a user's or a team's key, or by "account".
    grants: dict[str, Level]
    labels: tuple[str, ...] = ()
    type: SessionType = SessionType.FULL


LABEL_COLORS = {"Marketing": "#6d28d9", "Design": "#1264a3", "Operations": "#b45309"}

SESSIONS = {
    "launch": SeedSession(
        "ana",
        "Q3 Launch",
        "Pricing, press and everything else for launch day.",
        {"ben": Level.EDIT, "chen": Level.EDIT, "dana": Level.EDIT},
        ("Marketing",),
    ),
    "website": SeedSession(
        "dana",
        "Website redesign",
        "A faster site with a homepage that says what we do.",
        {"design": Level.EDIT, "ben": Level.EDIT, "engineering": Level.COMMENT},
        ("Design",),
    ),
    "offsite": SeedSession(
        "ben",
        "Offsite ideas",
        "Where should we go this year?",
        {"account": Level.EDIT},
        type=SessionType.CHAT,
    ),
    "hiring": SeedSession(
        "chen",
        "Hiring: iOS engineer",
        "One senior hire for the mobile team.",
        {"ana": Level.EDIT, "engineering": Level.EDIT},
    ),
    "brand": SeedSession(
        "ana",
        "Brand refresh",
        "New logo, type and colors.",
        {"design": Level.EDIT, "account": Level.READ},
    ),
    "move": SeedSession(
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


def list_session_steps(studio: Studio) -> list[Step]:
    update = partial(_update_session, studio)
    on_hold, done = SessionStatus.ON_HOLD, SessionStatus.DONE
    return [
        Step(
            get_past_time(24, "17:00"),
            partial(update, "move", "archived this session", archived=True),
        ),
        Step(
            get_past_time(9, "16:00"),
            partial(update, "brand", "marked this session as done", status=done),
        ),
        Step(
            get_past_time(3, "16:20"),
            partial(update, "hiring", "put this session on hold", status=on_hold),
        ),
    ]


def _update_session(studio: Studio, key: str, phrase: str, **fields: object) -> None:
    owner = studio.users[SESSIONS[key].owner]
    with lock_session(owner, studio.sessions[key].id, Level.OWNER) as write:
        for name, value in fields.items():
            setattr(write.session, name, value)
        save_session(write)
        post_system_message(write, phrase=phrase)
