from testing.clients import create_client
from testing.factories import (
    AccountMemberFactory,
    GrantFactory,
    SessionFactory,
    UserFactory,
    create_participant,
)
from threadwork.sessions.models import Level


class Company:
    """An account with an admin, a member who departs, and a colleague."""

    def __init__(self):
        self.admin = UserFactory(display_name="Ana Silva")
        self.account = self.admin.account
        self.member = AccountMemberFactory(account=self.account).user
        self.colleague = AccountMemberFactory(account=self.account).user
        self.path = f"/accounts/{self.account.id}/members/{self.member.id}/departure"

    def create_shared_session(self, owner, **fields):
        session = SessionFactory(owner=owner, account=self.account, **fields)
        GrantFactory(session=session, account=self.account, level=Level.EDIT)
        return session

    def create_session_without_admin(self):
        session = SessionFactory(owner=self.member, account=self.account)
        return session, create_participant(session, Level.EDIT)

    def get_preview(self, **query):
        return create_client(self.admin).get(self.path, query_params=query).json()

    def remove_member(self, **body):
        return create_client(self.admin).post(self.path, body)
