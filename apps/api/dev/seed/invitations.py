"""Invitations. The rows are created directly, so that seeding sends no email."""

from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.sessions.models import Level


def list_steps(studio: Studio) -> list[Step]:
    ana, launch = studio.users["ana"], studio.sessions["launch"]

    def invite_omar() -> None:
        studio.account.invitations.create(sender=ana, email="omar@example.com")

    def invite_priya() -> None:
        invitation = studio.account.invitations.create(sender=ana, email="priya@example.com")
        invitation.teams.add(studio.teams["design"])

    def invite_client() -> None:
        launch.invitations.create(
            sender=launch.owner, email="mara@client.example", level=Level.COMMENT
        )

    return [
        Step(get_past_time(16, "10:00"), invite_omar),
        Step(get_past_time(1, "15:00"), invite_client),
        Step(get_recent_time(20), invite_priya),
    ]
