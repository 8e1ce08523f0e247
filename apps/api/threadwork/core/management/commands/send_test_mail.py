from typing import Any

from django.conf import settings
from django.core.mail import EmailMessage
from django.core.management.base import BaseCommand, CommandError, CommandParser

from threadwork.core.mail import MailError, send_email


class Command(BaseCommand):
    help = "Send one email the way that sign-in does, and report the mail server's reply."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", help="The recipient's address.")

    def handle(self, *, email: str, **_: Any) -> None:
        body = f"The Threadwork server at {settings.PUBLIC_URL} can send email.\n"
        try:
            send_email(EmailMessage("Threadwork test email", body, to=[email]))
        except MailError as error:
            server = f"{settings.EMAIL_HOST}:{settings.EMAIL_PORT}"
            raise CommandError(
                f"Sending from {settings.DEFAULT_FROM_EMAIL} through {server} failed with "
                f"{type(error).__name__}: {error.__cause__}"
            ) from error
        self.stdout.write(f"The mail server accepted an email to {email}.")
