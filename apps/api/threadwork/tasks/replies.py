from threadwork.chat.models import Message, MessageKind
from threadwork.sessions.writes import SessionWrite
from threadwork.tasks.models import Task


def update_reply_count(write: SessionWrite, *, reply: Message) -> None:
    """Recount a task's discussion if `reply`, just posted or deleted, replies to its card."""
    card = reply.reply_to
    if card is None or card.kind != MessageKind.TASK_CARD:
        return
    task = Task.objects.filter(message=card).first()
    if task is not None:
        task.reply_count = count_replies(card)
        write.save_item(task)


def count_replies(card: Message) -> int:
    return card.replies.filter(deleted=False).count()
