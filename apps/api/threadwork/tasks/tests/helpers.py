from testing.clients import create_client


def add_subtasks(task, *texts, done=False):
    """Returns the payload of the task's checklist."""
    body = {"items": [{"text": text, "done": done} for text in texts]}
    return create_client(task.session.owner).patch(f"/tasks/{task.id}/subtasks", body).json()


def post_reply(session, parent_id, *, user=None):
    """Returns the id of the reply."""
    body = {"body": "Comment", "replyToId": str(parent_id)}
    client = create_client(user or session.owner)
    return client.post(f"/sessions/{session.id}/messages", body).json()["id"]
