"""Seed data: five weeks of a fictional company's activity, written through the services."""

import time_machine
from django.db import transaction

from dev.seed import chat, checklists, edits, events, files, invitations, sharing, tasks, trash
from dev.seed.people import create_people
from dev.seed.read_markers import create_read_markers
from dev.seed.sessions import create_sessions, list_session_steps
from dev.seed.timeline import Studio, get_past_time

FEATURES = [chat, tasks, events, edits, checklists, files, invitations, sharing, trash]


@transaction.atomic
def seed_database() -> None:
    with time_machine.travel(get_past_time(40, "09:00")):
        studio = Studio(*create_people())
        create_sessions(studio)

    steps = list_session_steps(studio)
    for feature in FEATURES:
        steps += feature.list_steps(studio)
    # One timeline for all features, so that cards appear between the messages about them.
    for step in sorted(steps, key=lambda step: step.run_at):
        with time_machine.travel(step.run_at):
            step.run()

    create_read_markers(studio)
