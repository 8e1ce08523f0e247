"""The parts of Trello's board export that an import uses. Decoding skips every other key."""

import msgspec


class TrelloObject(msgspec.Struct, rename="camel", kw_only=True):
    def __post_init__(self) -> None:
        # JSON can hold NUL, and PostgreSQL cannot.
        for name in self.__struct_fields__:
            if isinstance(value := getattr(self, name), str):
                setattr(self, name, value.replace("\0", ""))


class Member(TrelloObject):
    id: str = ""
    full_name: str | None = None
    username: str | None = None


class BoardList(TrelloObject):
    id: str
    name: str = ""
    closed: bool | None = False
    pos: float | None = 0


class Label(TrelloObject):
    name: str | None = None
    color: str | None = None


class Attachment(TrelloObject):
    name: str | None = None
    url: str | None = None


class FieldValue(TrelloObject):
    text: str | None = None
    number: str | float | None = None
    date: str | None = None
    checked: str | bool | None = None


class FieldOption(TrelloObject):
    id: str = ""
    value: FieldValue | None = None


class CustomField(TrelloObject):
    id: str
    name: str = ""
    options: list[FieldOption] | None = None


class CustomFieldItem(TrelloObject):
    id_custom_field: str = ""
    id_value: str | None = None
    value: FieldValue | None = None


class Card(TrelloObject):
    id: str
    id_list: str = ""
    name: str = ""
    desc: str | None = None
    pos: float | None = 0
    closed: bool | None = False
    start: str | None = None
    due: str | None = None
    due_complete: bool | None = False
    location_name: str | None = None
    address: str | None = None
    id_members: list[str] | None = None
    labels: list[Label] | None = None
    attachments: list[Attachment] | None = None
    custom_field_items: list[CustomFieldItem] | None = None


class CheckItem(TrelloObject):
    name: str = ""
    state: str = ""
    pos: float | None = 0
    due: str | None = None
    id_member: str | None = None


class Checklist(TrelloObject):
    id_card: str = ""
    name: str = ""
    pos: float | None = 0
    check_items: list[CheckItem] | None = None


class CardReference(TrelloObject):
    id: str = ""


class ActionData(TrelloObject):
    text: str | None = None
    card: CardReference | None = None


class Action(TrelloObject):
    type: str = ""
    date: str = ""
    data: ActionData | None = None
    member_creator: Member | None = None


class Board(TrelloObject):
    lists: list[BoardList]
    cards: list[Card]
    name: str = ""
    desc: str | None = None
    members: list[Member] | None = None
    checklists: list[Checklist] | None = None
    custom_fields: list[CustomField] | None = None
    actions: list[Action] | None = None
