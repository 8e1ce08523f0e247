import pytest

from threadwork.tasks.tests.repeat_helpers import TODAY


@pytest.fixture
def set_today(time_machine):
    time_machine.move_to(f"{TODAY}T07:00Z")
