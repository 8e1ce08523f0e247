"""After the migrations, search finds the release's rows by texts that it did not index."""

import pytest


@pytest.mark.parametrize(
    ("text", "kind"),
    [
        ("brulee menu", "tasks"),
        ("salle 2", "events"),
        ("badges packing", "checklists"),
        ('"the cafe booked"', "messages"),
        ("booked @ann", "messages"),
    ],
)
def test_released_row_is_reindexed(server, text, kind):
    results = server.send_request("ann", "GET", "/search", params={"q": text}).json()

    assert len(results[kind]["results"]) == 1
