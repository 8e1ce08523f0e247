from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from threadwork.accounts.models import User
from threadwork.accounts.tokens import set_user_active


class Command(BaseCommand):
    help = "Disable a user: end their sign-ins, and stop their emails. Their data stays."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", help="The user's address.")

    def handle(self, *, email: str, **_: Any) -> None:
        try:
            set_user_active(email=email, is_active=False)
        except User.DoesNotExist:
            raise CommandError(f"No user has the address {email}.") from None
        self.stdout.write(f"{email} is disabled and signed out.")
