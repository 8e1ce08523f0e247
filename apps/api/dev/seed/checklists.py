"""Checklists."""

from datetime import datetime
from functools import partial
from typing import NamedTuple

from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.checklists.items import ItemInput
from threadwork.checklists.services import create_checklist


class SeedChecklist(NamedTuple):
    created_at: datetime
    session_key: str
    creator: str
    title: str
    # The first `done_count` items are ticked.
    done_count: int
    item_texts: list[str]


# fmt: off
CHECKLISTS = [
    SeedChecklist(get_past_time(24, "16:40"), "launch", "chen", "Test purchases", 3,
                  ["Monthly plan by card", "Annual plan with a VAT number", "Refund"]),
    SeedChecklist(get_past_time(17, "12:00"), "launch", "dana", "Press kit", 4,
                  ["Logo, light and dark", "Product screenshots", "Founder photos", "Fact sheet",
                   "Two customer quotes", "Link to the product tour", "Contact for interviews"]),
    SeedChecklist(get_recent_time(45), "launch", "chen", "Launch day", 1,
                  ["Freeze the release", "Schedule the newsletter", "Brief support"]),
    SeedChecklist(get_past_time(5, "16:10"), "website", "dana", "Before we go live", 2,
                  ["Redirect the old addresses", "Describe every image", "Test the contact form",
                   "Read every page on a small phone"]),
    SeedChecklist(get_past_time(8, "17:20"), "offsite", "ben", "To book", 0,
                  ["Flights", "A house with a big table", "Dinner on the last night"]),
]
# fmt: on


def list_steps(studio: Studio) -> list[Step]:
    return [
        Step(checklist.created_at, partial(_create_seed_checklist, studio, checklist))
        for checklist in CHECKLISTS
    ]


def _create_seed_checklist(studio: Studio, checklist: SeedChecklist) -> None:
    create_checklist(
        user=studio.users[checklist.creator],
        session_id=studio.sessions[checklist.session_key].id,
        title=checklist.title,
        items=[
            ItemInput(text=text, done=index < checklist.done_count)
            for index, text in enumerate(checklist.item_texts)
        ],
    )
