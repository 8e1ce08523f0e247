"""Matches the people that a file names to users."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from threadwork.core import limits
from threadwork.transfers.importing.sources import Person
from threadwork.transfers.importing.text import normalize_words, shorten_line

_EMAIL = re.compile(r"[^\s<>(),;]+@[^\s<>(),;]+")
_SEPARATOR = re.compile(r"[,;&/+\n]| and ")


class Candidate(NamedTuple):
    id: UUID
    name: str
    email: str | None
    can_approve: bool


@dataclass
class PersonMapping:
    name: str
    task_count: int
    user_id: UUID | None


class UserIndex:
    def __init__(self, candidates: Iterable[Candidate]) -> None:
        self._ids_by_email: dict[str, UUID] = {}
        self._ids_by_name: dict[str, list[UUID]] = defaultdict(list)
        self._ids_by_first_name: dict[str, list[UUID]] = defaultdict(list)
        for user_id, name, email, _ in candidates:
            self._ids_by_email[(email or "").lower()] = user_id
            self._ids_by_name[_sort_words(name)].append(user_id)
            self._ids_by_first_name[normalize_words(name).partition(" ")[0]].append(user_id)

    def find_user(self, person: Person) -> UUID | None:
        """By email, full name or first name. None where several users fit."""
        text = f"{person.email} {person.name}"[: limits.EMAIL * 2]
        if (email := _EMAIL.search(text)) and email[0].lower() in self._ids_by_email:
            return self._ids_by_email[email[0].lower()]
        name = _EMAIL.sub("", person.name[: limits.IMPORT_VALUE])
        # A first name does not outweigh an email address that belongs to nobody here.
        indexes = [self._ids_by_name] if email else [self._ids_by_name, self._ids_by_first_name]
        for key in filter(None, map(_sort_words, [name, _SEPARATOR.split(name)[0]])):
            if user_ids := {user_id for index in indexes for user_id in index.get(key, [])}:
                return user_ids.pop() if len(user_ids) == 1 else None
        return None


def names_several_people(person: Person) -> bool:
    return bool(_SEPARATOR.search(person.name))


def map_people(
    people: Sequence[Person], candidates: Sequence[Candidate], chosen_ids: dict[str, UUID | None]
) -> dict[Person, PersonMapping]:
    """`people` has an entry for each use. The most frequent IMPORT_MAPPINGS get a mapping."""
    index, candidate_ids = UserIndex(candidates), {candidate.id for candidate in candidates}
    task_counts = dict(Counter(people).most_common(limits.IMPORT_MAPPINGS))
    name_counts = Counter(person.name for person in task_counts)
    mappings = {}
    for person, task_count in task_counts.items():
        needs_email = person.email and name_counts[person.name] > 1
        label = format_person(person) if needs_email else person.name or person.email
        name = shorten_line(label, limits.IMPORT_VALUE)
        user_id = chosen_ids[name] if name in chosen_ids else index.find_user(person)
        mappings[person] = PersonMapping(
            name, task_count, user_id if user_id in candidate_ids else None
        )
    return mappings


def format_person(person: Person) -> str:
    if person.name and person.email:
        return f"{person.name} ({person.email})"
    return person.name or person.email


def _sort_words(name: str) -> str:
    """Equal for "Ben Okafor" and "Okafor, Ben"."""
    return " ".join(sorted(normalize_words(name).split()))
