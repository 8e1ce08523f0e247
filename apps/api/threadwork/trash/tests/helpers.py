from testing.clients import create_client
from threadwork.sessions.models import Session


def get_path(row):
    kind = "session" if isinstance(row, Session) else row.item_kind
    return f"/{kind}s/{row.id}"


def get_owner(row):
    return row.owner if isinstance(row, Session) else row.session.owner


def delete_row(row, user=None):
    return create_client(user or get_owner(row)).delete(get_path(row))


def restore_row(row, user=None):
    return create_client(user or get_owner(row)).post(f"/trash/{row.id}/restore")


def erase_row(row, user=None):
    return create_client(user or get_owner(row)).delete(f"/trash/{row.id}")


def fetch_row(row, user=None):
    suffix = "/metadata" if getattr(row, "item_kind", None) == "file" else ""
    return create_client(user or get_owner(row)).get(get_path(row) + suffix)


def list_trash(user, **query):
    return create_client(user).get("/trash", query).json()["results"]


def update_session(session, **fields):
    response = create_client(session.owner).patch(get_path(session), fields)
    assert response.status_code == 200


def fetch_card(item):
    card = fetch_row(item.message).json()
    return card["refId"], card["body"]
