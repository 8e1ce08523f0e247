from functools import cache
from zoneinfo import available_timezones

# Cached, because each call searches the file system.
_get_zone_names = cache(available_timezones)


def is_time_zone(name: str) -> bool:
    return name in _get_zone_names()
