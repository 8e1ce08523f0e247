from testing.clients import create_client

GUEST_EMAIL = "guest@example.org"


def invite_to_account(admin, email=GUEST_EMAIL, *, account=None, **fields):
    path = f"/accounts/{(account or admin.account).id}/invitations"
    return create_client(admin).post(path, {"email": email, **fields})


def invite_to_session(session, email=GUEST_EMAIL, level="comment"):
    path = f"/sessions/{session.id}/invitations"
    return create_client(session.owner).post(path, {"email": email, "level": level})


def post_action(user, invitation, action):
    return create_client(user).post(f"/invitations/{invitation['id']}/{action}")


def list_received(user):
    return create_client(user).get("/me/invitations").json()["results"]


def list_sent(admin):
    return create_client(admin).get(f"/accounts/{admin.account_id}/invitations").json()["results"]
