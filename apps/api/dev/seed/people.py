"""Northwind Studio and its people. All are fictional."""

from typing import NamedTuple

from threadwork.accounts.models import Account, Role, Team, User
from threadwork.accounts.services import create_user
from threadwork.lifecycle.profiles import update_profile
from threadwork.sharing.memberships import join_account


class Person(NamedTuple):
    key: str
    display_name: str

    @property
    def email(self) -> str:
        return f"{self.key}@northwind.example"


PEOPLE = [
    Person("ana", "Ana Silva"),
    Person("ben", "Ben Okafor"),
    Person("chen", "Chen Wei"),
    Person("dana", "Dana Kim"),
    Person("gael", "Gaël Moreau"),
]
TEAMS = {"design": ["ana", "dana", "gael"], "engineering": ["ben", "chen"]}


def create_people() -> tuple[Account, dict[str, User], dict[str, Team]]:
    users = {
        person.key: update_profile(
            user=create_user(email=person.email), display_name=person.display_name
        )
        for person in PEOPLE
    }
    account = Account.objects.create(name="Northwind Studio", owner=users["ana"])
    account.members.create(user=users["ana"], role=Role.ADMIN)
    for user in users.values():
        join_account(user=user, invite_code=account.invite_code)

    teams = {key: account.teams.create(name=key.capitalize()) for key in TEAMS}
    for key, member_keys in TEAMS.items():
        for member_key in member_keys:
            teams[key].members.create(user=users[member_key])
    return account, users, teams
