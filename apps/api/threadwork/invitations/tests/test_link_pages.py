from html import unescape

import pytest

INVITATION_ID = "3f2b8c1e-5d4a-4b6c-9e7f-0a1b2c3d4e5f"
SERVER_PARAMETER = "server=https%3A%2F%2Fthreadwork.test"


@pytest.mark.parametrize(
    ("path", "app_url"),
    [
        (f"/i/{INVITATION_ID}", f"threadwork://i/{INVITATION_ID}?"),
        ("/join?code=abcd2345&server=https://other.test", "threadwork://join?code=ABCD2345&"),
    ],
)
def test_page_opens_the_app_with_this_server(client, settings, path, app_url):
    settings.PUBLIC_URL = "https://threadwork.test"

    assert f'href="{app_url}{SERVER_PARAMETER}"' in unescape(client.get(path).text)


@pytest.mark.parametrize("path", ["/i/3f2b8c1e", "/join", "/join?code=ABCD", "/join?code=<script>"])
def test_malformed_link_returns_the_error_page(client, path):
    response = client.get(path)

    assert response.status_code == 404
    assert "This link doesn't work" in response.text


@pytest.mark.parametrize(
    ("download_url", "expected_text"),
    [("https://apps.test/get", 'href="https://apps.test/get"'), ("", "Ask the sender where")],
)
def test_page_says_how_to_get_the_app(client, settings, download_url, expected_text):
    settings.APP_DOWNLOAD_URL = download_url

    assert expected_text in client.get(f"/i/{INVITATION_ID}").text
