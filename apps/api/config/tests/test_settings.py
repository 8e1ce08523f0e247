import subprocess
import sys

import pytest
from django.conf import settings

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
