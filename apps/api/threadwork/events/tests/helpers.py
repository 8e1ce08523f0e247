from urllib.parse import urlencode

from testing.clients import create_client
from testing.factories import SessionFactory

# 1 March 2027 is a Monday. New York changes its clocks on the 14th.
MONDAYS = ["03-01", "03-08", "03-15", "03-22", "03-29"]
MARCH = {"endsAfter": "2027-03-01T00:00Z", "startsBefore": "2027-04-01T00:00Z"}


def build_recurrence(rule, time_zone="UTC"):
    return {"rule": rule, "timeZone": time_zone}


def build_times(day, hour=9):
    """One hour on `day`, which is written as "03-15"."""
    return {
        "startAt": f"2027-{day}T{hour:02}:00:00.000Z",
        "endAt": f"2027-{day}T{hour + 1:02}:00:00.000Z",
    }


class Calendar:
    """A session, and its owner's requests."""

    def __init__(self, session=None):
        self.session = session or SessionFactory(type="full")
        self.client = create_client(self.session.owner)

    def post_event(self, **fields):
        body = {"title": "Stand-up", **build_times("03-01"), **fields}
        return self.client.post(f"/sessions/{self.session.id}/events", body)

    def create_event(self, **fields):
        response = self.post_event(**fields)
        assert response.status_code == 201, response.json()
        return response.json()

    def create_series(self, rule="FREQ=WEEKLY;BYDAY=MO", **fields):
        return self.create_event(recurrence=build_recurrence(rule), **fields)

    def patch_event(self, event, scope=None, day=None, **fields):
        return self.client.patch(_build_url(event, scope, day), fields)

    def update_event(self, event, scope=None, day=None, **fields):
        response = self.patch_event(event, scope, day, **fields)
        assert response.status_code == 200, response.json()
        return response.json()

    def delete_event(self, event, scope=None, day=None):
        response = self.client.delete(_build_url(event, scope, day))
        assert response.status_code == 200, response.json()
        return response.json()

    def restore_event(self, deletion):
        response = self.client.post(f"/trash/{deletion['id']}/restore")
        assert response.status_code == 200, response.json()

    def get_occurrence(self, event, day=None):
        query = f"?occurrenceDate=2027-{day}" if day else ""
        return self.client.get(f"/events/{event['id']}/occurrence{query}")

    def get_page(self, **query):
        return self.client.get(f"/sessions/{self.session.id}/events?{urlencode(query)}")

    def list_march(self):
        return self.get_page(**MARCH).json()["results"]

    def list_days(self):
        return [row["startAt"][5:10] for row in self.list_march()]

    def list_starts(self):
        """As "03-15T09"."""
        return [row["startAt"][5:13] for row in self.list_march()]

    def list_values(self, field):
        return [row[field] for row in self.list_march()]


def _build_url(event, scope, day):
    query = {"scope": scope, "occurrenceDate": day and f"2027-{day}"}
    return f"/events/{event['id']}?{urlencode({key: query[key] for key in query if query[key]})}"
