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


def update_tasks(user, tasks, **fields):
    body = {"tasks": [{"id": str(task.id), **fields} for task in tasks]}
    return create_client(user).post("/tasks/bulk-update", body)


def move_tasks(user, tasks, target, **fields):
    moves = [{"id": str(task.id), "sessionId": str(target.id), **fields} for task in tasks]
    return create_client(user).post("/tasks/bulk-move", {"tasks": moves})


def delete_tasks(user, tasks):
    return create_client(user).post("/tasks/bulk-delete", {"taskIds": [task.id for task in tasks]})


def restore_tasks(user, tasks):
    return create_client(user).post("/tasks/bulk-restore", {"taskIds": [task.id for task in tasks]})


def list_activity(task):
    """Each entry's field, or else its action, oldest first."""
    entries = create_client(task.creator).get(f"/tasks/{task.id}/activity").json()["results"]
    return [entry["field"] or entry["action"] for entry in reversed(entries)]


def patch_task(task, **fields):
    return create_client(task.session.owner).patch(f"/tasks/{task.id}", fields)
