from testing.clients import create_client


def send_duplicate(session, user=None, **fields):
    body = {"name": "Summit 2028", "startDate": "2028-06-05", **fields}
    return create_client(user or session.owner).post(f"/sessions/{session.id}/duplicate", body)


def list_copied(session, resource, user=None, **fields):
    """Duplicate `session`, and list a `resource` of the copy."""
    copy_id = send_duplicate(session, user, **fields).json()["id"]
    return list_results(user or session.owner, f"/sessions/{copy_id}/{resource}")


def list_results(user, path):
    return create_client(user).get(path).json()["results"]
