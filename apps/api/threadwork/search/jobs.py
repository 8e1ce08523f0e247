from datetime import timedelta

from threadwork.core.scheduling import run_every
from threadwork.search import name_changes


@run_every(timedelta(minutes=1))
def finish_name_changes() -> None:
    name_changes.finish_name_changes()
