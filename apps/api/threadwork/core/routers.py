from rest_framework.routers import SimpleRouter


class ResourceRouter(SimpleRouter):
    """Routes without a trailing slash. `parent` prefixes only the routes of the collection.

    With parent="sessions/<uuid:session_id>/", a viewset registered as "tasks" lists and creates
    at /sessions/:id/tasks, and retrieves, updates and deletes at /tasks/:id.
    """

    def __init__(self, *, parent: str = "") -> None:
        super().__init__(trailing_slash=False, use_regex_path=False)
        self.routes = [
            route if route.detail else route._replace(url=parent + route.url)
            for route in self.routes
        ]
