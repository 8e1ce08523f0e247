from html import unescape
from uuid import uuid4

import pytest

from testing.factories import SessionFactory

SESSION_ID = "3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f"
ITEM_ID = "7c9e6679-7425-40de-944b-e07fc1f90ae7"
SERVER_PARAMETER = "server=https%3A%2F%2Fthreadwork.test"


@pytest.fixture(autouse=True)
def set_public_url(settings):
    settings.PUBLIC_URL = "https://threadwork.test"


@pytest.mark.parametrize("path", [SESSION_ID, f"{SESSION_ID}/", SESSION_ID.upper()])
def test_page_opens_the_session_in_the_app(client, path):
    response = client.get(f"/s/{path}")

    assert f'href="threadwork://s/{SESSION_ID}?{SERVER_PARAMETER}"' in response.text


@pytest.mark.parametrize("kind", ["message", "task", "event", "checklist", "file", "request"])
def test_page_passes_the_item_to_the_app(client, kind):
    response = client.get(f"/s/{SESSION_ID}", {kind: ITEM_ID})

    assert f'{SESSION_ID}?{kind}={ITEM_ID}&{SERVER_PARAMETER}"' in unescape(response.text)


def test_page_drops_other_parameters(client):
    response = client.get(f"/s/{SESSION_ID}", {"server": "https://other.test", "x": "<b>"})

    assert f'href="threadwork://s/{SESSION_ID}?{SERVER_PARAMETER}"' in response.text


@pytest.mark.parametrize(
    "path", ["3f2b8c1e", "<script>", f"{SESSION_ID}?task=", f'{SESSION_ID}?task="><script>']
)
def test_malformed_link_returns_the_error_page(client, path):
    response = client.get(f"/s/{path}")

    assert response.status_code == 404
    assert "This link doesn't work" in response.text
    assert "<script>" not in response.text


@pytest.mark.django_db
def test_page_does_not_query_whether_the_session_exists(client, django_assert_num_queries):
    session_ids = [SessionFactory().id, uuid4()]

    with django_assert_num_queries(0):
        statuses = [client.get(f"/s/{session_id}").status_code for session_id in session_ids]

    assert statuses == [200, 200]


def test_policy_allows_only_the_page_style(client):
    response = client.get(f"/s/{SESSION_ID}")

    expected = f"default-src 'none'; style-src 'nonce-{response.context['nonce']}';"
    assert response["Content-Security-Policy"].startswith(expected)
