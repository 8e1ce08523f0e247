import pytest

from threadwork.events.tests.helpers import Calendar


@pytest.fixture
def calendar(db, time_machine):
    time_machine.move_to("2027-02-26T12:00:00+00:00", tick=False)
    return Calendar()
