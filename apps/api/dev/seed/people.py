"""Northwind Studio, its people and a client. All are fictional."""

from typing import NamedTuple
from uuid import UUID

from threadwork.accounts.memberships import join_account
from threadwork.accounts.models import Account, Role, Team, User
from threadwork.accounts.profiles import update_profile
from threadwork.accounts.services import create_user


class Person(NamedTuple):
    key: str
    display_name: str
    # Avatar colors derive from ids; fixed ids give each person a distinct, stable color.
    id: UUID
    domain: str = "northwind.example"

    @property
    def email(self) -> str:
        return f"{self.key}@{self.domain}"


MEMBERS = [
    Person("ana", "Ana Silva", UUID("f221b40d-c9ff-44ce-a52d-08660be3007a")),
    Person("ben", "Ben Okafor", UUID("295d451a-4fbb-44d0-8863-882f83d9b739")),
    Person("chen", "Chen Wei", UUID("64b3b1f5-26cf-4142-9e79-80780ad818ba")),
    Person("dana", "Dana Kim", UUID("c775de1d-799f-46bf-9496-888f782cc46f")),
    Person("gael", "Gaël Moreau", UUID("1e7ae856-a89f-4b3a-8f24-241e5efc3688")),
]
CLIENT = Person(
    "lena", "Lena Fischer", UUID("3c0b6f0e-52d1-4a7c-9b43-7e1f0d2a8c65"), "harborcafe.example"
)
PEOPLE = [*MEMBERS, CLIENT]
ACCOUNT_ID = UUID("64f8afa1-7d14-474e-97a6-fb537a687a93")
TEAMS = {"design": ["ana", "dana", "gael"], "engineering": ["ben", "chen"]}


def create_people() -> tuple[Account, dict[str, User], dict[str, Team]]:
    users = {
        person.key: update_profile(
            user=create_user(email=person.email, user_id=person.id),
            display_name=person.display_name,
        )
        for person in PEOPLE
    }
    account = Account.objects.create(id=ACCOUNT_ID, name="Northwind Studio", owner=users["ana"])
    account.members.create(user=users["ana"], role=Role.ADMIN)
    for member in MEMBERS:
        join_account(user=users[member.key], invite_code=account.invite_code)

    teams = {key: account.teams.create(name=key.capitalize()) for key in TEAMS}
    for key, member_keys in TEAMS.items():
        for member_key in member_keys:
            teams[key].members.create(user=users[member_key])
    return account, users, teams
