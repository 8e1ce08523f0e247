import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from threadwork.core import limits

OVERSIZED_BODY = b"x" * (limits.JSON_BODY_BYTES + 1)


def post_body(server, path, body):
    with closing(HTTPConnection("127.0.0.1", server.port, timeout=20)) as connection:
        connection.request("POST", path, body)
        response = connection.getresponse()
        return response.status, json.load(response)["code"]


@pytest.mark.parametrize("body", [OVERSIZED_BODY, [OVERSIZED_BODY]], ids=["declared", "chunked"])
def test_oversized_body_is_rejected_before_authentication(asgi_server, body):
    assert post_body(asgi_server, "/sessions", body) == (413, "too_large")


def test_upload_path_has_its_own_limit(asgi_server, settings):
    settings.UPLOAD_BODY_LIMITS = {"/sessions": limits.FILE_BYTES}

    assert post_body(asgi_server, "/sessions", OVERSIZED_BODY) == (401, "unauthorized")
