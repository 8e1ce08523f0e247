"""Runs today's server, in a process of its own, on a copy of a release's database and files."""

import os
import shutil
import socket
import subprocess
import sys
from contextlib import ExitStack, contextmanager
from urllib.parse import urlsplit
from uuid import uuid4

import psycopg
import pytest
import requests

from tests.upgrade.releases import API_DIRECTORY, RELEASES

# The first request waits for the migrations.
TIMEOUT_SECONDS = 120


class UpgradedServer:
    def __init__(self, url, tokens):
        self.url = url
        self.tokens = tokens

    def send_request(self, user, method, path, **options):
        """`user` is a key of `tokens`. `options` go to `requests.request`."""
        headers = {"Authorization": f"Bearer {self.tokens[user]}"}
        return requests.request(
            method, self.url + path, headers=headers, timeout=TIMEOUT_SECONDS, **options
        )


@contextmanager
def restore_database(release):
    """Yields the URL of a new database that holds the release's dump."""
    base_url = urlsplit(os.environ["DATABASE_URL"])
    name = f"test_threadwork_{uuid4().hex[:12]}"
    url = f"{base_url.scheme}://{base_url.netloc}/{name}?{base_url.query}"
    with psycopg.connect(url, dbname="postgres", autocommit=True) as maintenance:
        maintenance.execute(f"CREATE DATABASE {name}")
        try:
            with psycopg.connect(url) as connection:
                connection.execute(release.read_text("database.sql"))
            yield url
        finally:
            maintenance.execute(f"DROP DATABASE {name} WITH (FORCE)")


@contextmanager
def run_server(start_time, **environment):
    """Yields the server's URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = subprocess.Popen(
            [sys.executable, "-m", "tests.upgrade.serve", start_time, str(listener.fileno())],
            cwd=API_DIRECTORY,
            env={**os.environ, **environment, "PUBLIC_URL": url},
            pass_fds=[listener.fileno()],
        )
    try:
        requests.get(f"{url}/health", timeout=TIMEOUT_SECONDS).raise_for_status()
        yield url
    finally:
        process.kill()
        process.wait()


@contextmanager
def upgrade_release(release, media_root):
    shutil.copytree(release.directory / "media", media_root)
    tokens = {**release.manifest["tokens"], "deleted": release.manifest["deletedUserToken"]}
    with (
        restore_database(release) as database_url,
        run_server(
            release.manifest["recordedAt"],
            DATABASE_URL=database_url,
            DJANGO_SETTINGS_MODULE="dev.settings",
            MEDIA_ROOT=str(media_root),
            REDIS_URL="",
        ) as url,
    ):
        yield UpgradedServer(url, tokens)


@pytest.fixture(scope="module")
def servers_by_release(tmp_path_factory):
    """New copies for each test module, so that its writes change no read in another module."""
    directory = tmp_path_factory.mktemp("upgrade")
    with ExitStack() as stack:
        yield {
            release: stack.enter_context(upgrade_release(release, directory / release.name))
            for release in RELEASES
        }


@pytest.fixture(params=RELEASES, ids=lambda release: release.name)
def release(request):
    return request.param


@pytest.fixture
def server(servers_by_release, release):
    return servers_by_release[release]
