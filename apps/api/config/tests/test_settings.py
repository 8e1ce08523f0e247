import subprocess
import sys

import pytest
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from config.service_urls import validate_credentials

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz" * 2,
    "DATABASE_URL": "postgres://127.0.0.1/threadwork",
    "REDIS_URL": "redis://127.0.0.1",
    "PUBLIC_URL": "https://threadwork.example",
}


def run_python(arguments, environment):
    return subprocess.run(
        [sys.executable, *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("variable", PRODUCTION_ENVIRONMENT)
def test_production_fails_to_start_without_a_required_variable(variable):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != variable}

    result = run_python(["-c", "import config.settings"], environment)

    assert f"Set the {variable} environment variable" in result.stderr


def test_production_passes_the_deployment_checks():
    arguments = ["manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = run_python(arguments, PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    ("module", "has_timeout"), [("config.asgi", True), ("config.celery", False)]
)
def test_only_the_web_process_has_a_lock_timeout(module, has_timeout):
    script = (
        f"import {module}; from django.db import connection;"
        "print(connection.get_connection_params()['options'])"
    )

    result = run_python(["-c", script], PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr
    assert ("lock_timeout" in result.stdout) is has_timeout


@pytest.mark.parametrize("password", ["hunter/two", "hunter?two", "hunter#two", "[hunter]two"])
@pytest.mark.parametrize(
    ("variable", "scheme"),
    [("EMAIL_URL", "smtp+tls"), ("DATABASE_URL", "postgres"), ("REDIS_URL", "redis")],
)
def test_reserved_character_in_a_password_is_named(variable, scheme, password):
    with pytest.raises(ImproperlyConfigured, match=f"password in {variable} has a reserved"):
        validate_credentials(variable, f"{scheme}://user:{password}@127.0.0.1:587")


@pytest.mark.parametrize(
    "url",
    [
        "smtp+tls://ana@example.com:a%2Fb@127.0.0.1:587",
        "smtp://[::1]:25",
        "filemail:////home/ana@example.com/mail",
        "postgres://127.0.0.1:5432/threadwork?user=ana@example.com",
    ],
)
def test_valid_url_is_accepted(url):
    assert validate_credentials("EMAIL_URL", url) is None


def test_start_up_error_does_not_print_the_smtp_password():
    environment = {**PRODUCTION_ENVIRONMENT, "EMAIL_URL": "smtp://user:hunter/two@127.0.0.1:587"}

    result = run_python(["-c", "import config.settings"], environment)

    assert "%2F for /" in result.stderr
    assert "hunter" not in result.stderr
