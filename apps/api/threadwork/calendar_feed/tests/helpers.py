from urllib.parse import urlsplit

from icalendar import Calendar

from testing.clients import ApiClient, create_client


def create_feed_path(user):
    """The path and query of a new feed address of `user`."""
    url = urlsplit(create_client(user).post("/me/calendar-feed").json()["url"])
    return f"{url.path}?{url.query}"


def fetch_feed(user):
    return ApiClient().get(create_feed_path(user))


def list_components(user):
    return Calendar.from_ical(fetch_feed(user).content).walk("VEVENT")


def list_summaries(user):
    return [component["SUMMARY"] for component in list_components(user)]
