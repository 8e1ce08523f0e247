"""Folders, documents and pictures. Every person and outlet in them is fictional."""

from datetime import datetime
from functools import partial
from uuid import UUID, uuid4

from django.core.files.uploadedfile import SimpleUploadedFile

from dev.seed import pictures
from dev.seed.documents import create_pdf, create_workbook, create_zip
from dev.seed.pictures import AMBER, BLUE, CORAL, NAVY, SAND, SKY, WHITE, draw_landscape
from dev.seed.timeline import Step, Studio, get_past_time, get_recent_time
from threadwork.files.folders import create_folder
from threadwork.files.uploads import upload_file

XLSX_MIME = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

# (sky, sun, ridges from far to near)
DUSK = ("#ffd9b8", CORAL, ["#e59a8a", "#a8677f", "#5f4470", "#2b2550"])
FOREST = ("#e4f3e8", AMBER, ["#9fd0b5", "#55a58c", "#1f776c", "#12464c"])
COAST = ("#dcefff", WHITE, ["#9ccbf2", "#569fdb", BLUE, NAVY])
DESERT = (SAND, AMBER, ["#f3b98b", "#e8835c", "#bf4f43", "#6e2a36"])

PRESS_RELEASE = [
    "Northwind Studio opens its workspace to every team.",
    "",
    "Plans start at $12 a month, and guests are always free.",
    "Annual plans cost 20% less.",
]
MEDIA_CONTACTS = [
    ["Name", "Outlet", "Email"],
    ["Mira Holt", "The Example Post", "mira@post.example"],
    ["Jonas Reed", "Sample Weekly", "jonas@weekly.example"],
]
PRICING_MODEL = b"Plan,Monthly,Annual\nSolo,0,0\nTeam,12,115\nStudio,24,230\n"
OFFSITE_OPTIONS = ["Lyon: 2,900 EUR", "Lisbon: 3,100 EUR", "The cabin: 1,800 EUR"]


def list_steps(studio: Studio) -> list[Step]:
    logo = pictures.draw_logo(BLUE, WHITE, AMBER)
    return [*_list_launch_steps(studio, logo), *_list_other_steps(studio, logo)]


def _list_launch_steps(studio: Studio, logo: bytes) -> list[Step]:
    steps: list[Step] = []

    def add_folder(name: str, parent_id: UUID | None = None) -> UUID:
        folder_id = uuid4()
        create = partial(
            create_folder,
            user=studio.users["dana"],
            session_id=studio.sessions["launch"].id,
            name=name,
            folder_id=folder_id,
            parent_id=parent_id,
        )
        steps.append(Step(get_past_time(33, "10:00"), create))
        return folder_id

    press_kit, pricing = add_folder("Press kit"), add_folder("Pricing")
    logos, screenshots = add_folder("Logos", press_kit), add_folder("Screenshots", press_kit)

    chart = pictures.draw_chart("Active beta teams", [18, 34, 57, 83, 112, 148])
    files = [
        (31, "14:40", "ben", "Pricing model.csv", PRICING_MODEL, pricing),
        (20, "15:20", "dana", "Pricing page.jpg", pictures.draw_pricing_page(), screenshots),
        (18, "10:00", "dana", "Logo on blue.jpg", logo, logos),
        (18, "10:01", "dana", "Logo on sand.jpg", pictures.draw_logo(SAND, NAVY, CORAL), logos),
        (18, "10:02", "dana", "Logo on navy.jpg", pictures.draw_logo(NAVY, WHITE, SKY), logos),
        (18, "10:04", "dana", "Brand assets.zip", create_zip({"logo.jpg": logo}), press_kit),
        (13, "15:20", "ben", "Beta growth.jpg", chart, None),
        (10, "11:05", "dana", "Launch poster.jpg", draw_landscape(*DUSK, title="We're live"), None),
        (10, "11:06", "dana", "Newsletter header.jpg", draw_landscape(*FOREST), None),
        (5, "11:30", "ana", "Media contacts.xlsx", create_workbook(MEDIA_CONTACTS), press_kit),
        (4, "10:10", "dana", "Board.jpg", pictures.draw_board(), screenshots),
        (3, "11:40", "dana", "Social post.jpg", draw_landscape(*COAST, title="Hello"), None),
        (3, "11:41", "dana", "Social banner.jpg", draw_landscape(*DESERT), None),
        (1, "15:25", "dana", "Press release v3.pdf", create_pdf("Press", PRESS_RELEASE), press_kit),
    ]
    for days_ago, clock_time, user_key, name, content, folder_id in files:
        at = get_past_time(days_ago, clock_time)
        steps.append(_create_upload_step(studio, "launch", at, user_key, name, content, folder_id))
    return steps


def _list_other_steps(studio: Studio, logo: bytes) -> list[Step]:
    poster = draw_landscape(*DESERT, title="Lisbon")
    options = create_pdf("Offsite options", OFFSITE_OPTIONS)
    files = [
        ("brand", get_past_time(19, "10:50"), "gael", "Palette.jpg", pictures.draw_palette()),
        ("brand", get_past_time(9, "16:05"), "gael", "Final logo.jpg", logo),
        ("offsite", get_past_time(8, "17:05"), "ben", "Offsite options.pdf", options),
        ("offsite", get_past_time(8, "17:40"), "gael", "Lisbon.jpg", poster),
        ("website", get_past_time(7, "10:10"), "gael", "Hero, coast.jpg", draw_landscape(*COAST)),
        ("website", get_past_time(7, "10:11"), "gael", "Hero, dusk.jpg", draw_landscape(*DUSK)),
        ("website", get_recent_time(40), "dana", "About header.jpg", draw_landscape(*DESERT)),
    ]
    return [_create_upload_step(studio, *file) for file in files]


def _create_upload_step(
    studio: Studio,
    session_key: str,
    at: datetime,
    user_key: str,
    name: str,
    content: bytes,
    folder_id: UUID | None = None,
) -> Step:
    # Python's MIME table lacks XLSX. The server infers the other types.
    mime = XLSX_MIME if name.endswith(".xlsx") else ""
    upload = partial(
        upload_file,
        user=studio.users[user_key],
        session_id=studio.sessions[session_key].id,
        content=SimpleUploadedFile(name, content, mime),
        name=name,
        folder_id=folder_id,
    )
    return Step(at, upload)
