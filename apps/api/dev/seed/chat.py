"""Sends the transcripts in conversations/, one file per session key.

A line "# 12 09:30" starts a conversation 12 days ago at 09:30, and "# 40m" starts one 40 minutes
ago. Every other line is "author: text", where "@ben" is a mention. A text that starts
with "> " replies to the line above. It can end with actions on the message, each after " | ":
"👍 ana chen" adds reactions, and "pin ana" pins it.
"""

import re
from datetime import datetime, timedelta
from functools import partial
from pathlib import Path

from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.chat.models import Message, MessageKind
from threadwork.chat.pins import set_pinned
from threadwork.chat.reactions import add_reaction
from threadwork.chat.sending import send_message

CONVERSATIONS_DIRECTORY = Path(__file__).parent / "conversations"
MESSAGE_INTERVAL = timedelta(minutes=2)
REPLY_PREFIX = "> "
MENTION = re.compile(r"@(\w+)")


def list_steps(studio: Studio) -> list[Step]:
    steps = []
    for session_key in studio.sessions:
        transcript = (CONVERSATIONS_DIRECTORY / f"{session_key}.txt").read_text(encoding="utf-8")
        for conversation in transcript.strip().split("\n\n"):
            heading, *lines = conversation.splitlines()
            started_at = _parse_heading(heading)
            steps += [
                Step(
                    started_at + index * MESSAGE_INTERVAL,
                    partial(_send_line, studio, session_key, line),
                )
                for index, line in enumerate(lines)
            ]
    return steps


def _parse_heading(heading: str) -> datetime:
    match heading.split():
        case ["#", days_ago, clock_time]:
            return get_past_time(int(days_ago), clock_time)
        case ["#", minutes_ago]:
            return get_recent_time(int(minutes_ago.removesuffix("m")))
    raise ValueError(f"Invalid conversation heading: {heading!r}")


def _send_line(studio: Studio, session_key: str, line: str) -> None:
    session = studio.sessions[session_key]
    content, *actions = line.split(" | ")
    author_key, text = content.split(": ", maxsplit=1)
    reply_to_id = None
    if text.startswith(REPLY_PREFIX):
        text = text.removeprefix(REPLY_PREFIX)
        previous_lines = Message.objects.filter(session=session, kind=MessageKind.TEXT)
        reply_to_id = previous_lines.latest("sequence").id
    message = send_message(
        user=studio.users[author_key],
        session_id=session.id,
        body=MENTION.sub(lambda mention: f"<@{studio.users[mention[1]].id}>", text),
        mentions=[studio.users[key].id for key in MENTION.findall(text)],
        reply_to_id=reply_to_id,
    )
    for action in actions:
        _apply_action(studio, message, action)


def _apply_action(studio: Studio, message: Message, action: str) -> None:
    name, *user_keys = action.split()
    for user in (studio.users[key] for key in user_keys):
        if name == "pin":
            set_pinned(user=user, message_id=message.id, is_pinned=True)
        else:
            add_reaction(user=user, message_id=message.id, emoji=name)
