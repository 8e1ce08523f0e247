from contextlib import contextmanager

from django.db import connection
from django.test import TestCase
from django.test.utils import CaptureQueriesContext
from knox.models import AuthToken
from rest_framework.test import APIClient

TRANSACTION_CONTROL = ("BEGIN", "COMMIT", "ROLLBACK", "SAVEPOINT", "RELEASE")


def run_commit_hooks():
    """A context manager that runs the block's `on_commit` callbacks on exit, without a commit."""
    return TestCase.captureOnCommitCallbacks(execute=True)


@contextmanager
def capture_statements():
    """Yields a list that is filled on exit with the block's SQL, without transaction control."""
    statements = []
    with CaptureQueriesContext(connection) as queries:
        yield statements
    statements += [
        query["sql"] for query in queries if not query["sql"].startswith(TRANSACTION_CONTROL)
    ]


class ApiClient(APIClient):
    """Sends JSON with a real token. Each response has the request's SQL as `statements`."""

    default_format = "json"

    def __init__(self, token=None):
        super().__init__()
        if token is not None:
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    def request(self, **kwargs):
        with capture_statements() as statements, run_commit_hooks():
            response = super().request(**kwargs)
        response.statements = statements
        return response


def create_token(user):
    _, token = AuthToken.objects.create(user)
    return token


def create_client(user):
    return ApiClient(create_token(user))
