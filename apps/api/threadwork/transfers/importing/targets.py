from dataclasses import dataclass
from typing import Any
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from threadwork.accounts.models import User
from threadwork.accounts.selectors import get_membership
from threadwork.sessions.models import Level
from threadwork.sessions.selectors import list_people
from threadwork.tasks.models import Section
from threadwork.transfers.importing.people import Candidate
from threadwork.transfers.importing.selectors import get_target_session
from threadwork.transfers.models import Import


@dataclass
class Target:
    """The session that an import goes into, as far as a plan depends on it."""

    # None for a new session.
    session_name: str | None
    section_names: list[str]
    candidates: list[Candidate]
    # The importer's, for times that name no zone.
    zone: ZoneInfo
    importer_id: UUID
    owner_id: UUID
    is_personal_account: bool

    @property
    def is_importer_alone(self) -> bool:
        """False in a company, whose first admin can import before the team has joined."""
        return self.is_personal_account and len(self.candidates) == 1


def load_target(task_import: Import) -> Target:
    """Raise unless the importer can still import into the session or account."""
    user = task_import.user
    zone = ZoneInfo(user.time_zone)
    if task_import.account_id is not None:
        account = get_membership(user, task_import.account_id).account
        members = User.objects.filter(memberships__account=task_import.account_id)
        rows = members.values_list("id", "display_name", "email")
        candidates = [Candidate(*row, can_approve=True) for row in rows]
        return Target(
            None,
            [],
            candidates,
            zone,
            importer_id=user.id,
            owner_id=user.id,
            is_personal_account=account.is_personal,
        )

    session = get_target_session(user, task_import.get_session_id())
    # Matching an address that the importer may not see would confirm a guess of it.
    people: QuerySet[Any] = list_people(user=user, session_id=session.id)
    candidates = [
        Candidate(user_id, name, email, can_approve=level >= Level.COMMENT)
        for user_id, name, email, level in people.values_list(
            "id", "display_name", "visible_email", "level"
        )
    ]
    section_names = Section.objects.filter(session=session).values_list("name", flat=True)
    return Target(
        session.name,
        list(section_names),
        candidates,
        zone,
        importer_id=user.id,
        owner_id=session.owner_id,
        is_personal_account=session.account is not None and session.account.is_personal,
    )
