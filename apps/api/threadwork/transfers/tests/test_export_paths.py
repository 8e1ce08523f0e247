from pathlib import PurePosixPath

import pytest
from hypothesis import given
from hypothesis import strategies as st
from pathvalidate import is_valid_filename

from threadwork.transfers.exporting.paths import MAX_DIRECTORY_BYTES, PathAllocator

ROOT = PurePosixPath("files")


def allocate_names(*names):
    allocator = PathAllocator()
    return [str(allocator.allocate_path(ROOT, name).relative_to(ROOT)) for name in names]


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Отчёт 100%.pdf", "Отчёт 100%.pdf"),
        ("../../notes.txt", ".._.._notes.txt"),
        ("..", "_"),
        ("C:\\plan?.txt", "C__plan_.txt"),
        ("con.txt", "con_.txt"),
        ("draft. ", "draft"),
        ("字" * 250 + ".pdf", "字" * 66 + ".pdf"),
    ],
)
def test_name_becomes_one_portable_segment(name, expected_name):
    assert allocate_names(name) == [expected_name]


@pytest.mark.parametrize(
    ("names", "expected_names"),
    [
        (["a.pdf", "a.pdf", "A.PDF"], ["a.pdf", "a (2).pdf", "A (3).PDF"]),
        (["a (2).pdf", "a.pdf", "a.pdf"], ["a (2).pdf", "a.pdf", "a (3).pdf"]),
        (["\u00e9", "e\u0301"], ["\u00e9", "\u00e9 (2)"]),
    ],
)
def test_names_that_a_file_system_treats_as_equal_get_a_counter(names, expected_names):
    assert allocate_names(*names) == expected_names


def test_deep_folders_stay_within_the_path_limit():
    allocator, directory = PathAllocator(), ROOT

    for _ in range(300):
        directory = allocator.allocate_directory(directory, "x" * 255)

    assert len(str(directory)) <= MAX_DIRECTORY_BYTES


@given(st.lists(st.text(max_size=255) | st.text("./\\ aAnul:\n", max_size=6), max_size=8))
def test_any_names_become_valid_and_distinct(names):
    allocated_names = allocate_names(*names)

    assert all(is_valid_filename(name, platform="universal") for name in allocated_names)
    assert len({name.lower() for name in allocated_names}) == len(names)
