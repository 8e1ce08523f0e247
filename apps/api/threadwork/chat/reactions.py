import re
from uuid import UUID

from threadwork.accounts.models import User
from threadwork.chat.models import Message
from threadwork.core import limits
from threadwork.core.errors import ApplicationError, InvalidFieldError
from threadwork.sessions.models import Level
from threadwork.sessions.writes import lock_item

_VARIATION_SELECTOR = "\ufe0f"
# Whole blocks instead of a list, so that emoji newer than this server are accepted.
_PICTOGRAPH = (
    "[\u00a9\u00ae\u203c\u2049\u2122\u2139\u2194-\u2b55\u3030\u303d\u3297\u3299"
    "\U0001f000-\U0001faff]"
)
_MODIFIERS = "[\U0001f3fb-\U0001f3ff\U000e0020-\U000e007f]*"
_EMOJI = re.compile(
    "[\U0001f1e6-\U0001f1ff]{2}"
    "|[0-9#*]\u20e3"
    f"|{_PICTOGRAPH}{_MODIFIERS}(?:\u200d{_PICTOGRAPH}{_MODIFIERS})*"
)


def add_reaction(*, user: User, message_id: UUID, emoji: str) -> Message:
    if len(emoji) > limits.EMOJI or not _EMOJI.fullmatch(_normalize_emoji(emoji)):
        raise InvalidFieldError("emoji", "Choose one emoji.")
    with lock_item(user, Message, message_id, Level.COMMENT) as (write, message):
        if message.deleted:
            raise ApplicationError("This message was deleted.")
        user_ids = _find_user_ids(message, emoji)
        if str(user.id) in user_ids:
            return message
        if user_ids:
            user_ids.append(str(user.id))
        elif len(message.reactions) < limits.MESSAGE_REACTIONS:
            message.reactions.append({"emoji": emoji, "user_ids": [str(user.id)]})
        else:
            raise ApplicationError(
                f"A message can have at most {limits.MESSAGE_REACTIONS} different reactions."
            )
        write.save_item(message)
        return message


def remove_reaction(*, user: User, message_id: UUID, emoji: str) -> Message:
    with lock_item(user, Message, message_id, Level.COMMENT) as (write, message):
        user_ids = _find_user_ids(message, emoji)
        if str(user.id) in user_ids:
            user_ids.remove(str(user.id))
            message.reactions = [reaction for reaction in message.reactions if reaction["user_ids"]]
            write.save_item(message)
        return message


def _find_user_ids(message: Message, emoji: str) -> list[str]:
    """The list stored in `message.reactions` for `emoji`, or an empty list if there is none."""
    for reaction in message.reactions:
        if _normalize_emoji(reaction["emoji"]) == _normalize_emoji(emoji):
            user_ids: list[str] = reaction["user_ids"]
            return user_ids
    return []


def _normalize_emoji(emoji: str) -> str:
    """Keyboards differ in whether they append U+FE0F to the same emoji."""
    return emoji.replace(_VARIATION_SELECTOR, "")
