"""Builds the wheel, installs it outside the checkout and runs the production entry."""

import os
import subprocess
import sys
import sysconfig
import venv
from pathlib import Path

import pytest
import requests

from dev.app import load_dev_settings
from dev.databases import create_temporary_database
from dev.processes import SERVER_DIRECTORY, run_gunicorn
from tests.keys import CLIENT_PRIVATE_PEM

FLASK_COMMAND = ["-m", "flask", "--app", "saywell.production:create_production_app"]
CREDENTIALS = {
    "SECRET_KEY": "s" * 32,
    "ENCRYPTION_KEY": "e" * 32,
    "APPLE_BUNDLE_ID": "com.example.saywell",
    "APPLE_TEAM_ID": "TEAM",
    "APPLE_SIGN_IN_KEY_ID": "KEY",
    "APPLE_SIGN_IN_PRIVATE_KEY": CLIENT_PRIVATE_PEM,
    "GOOGLE_CLIENT_ID": "client",
    "S3_BUCKET": "audio",
}
# No test here touches the bucket; these keep boto3 from looking for credentials elsewhere.
BOTO_SETTINGS = {
    "AWS_ACCESS_KEY_ID": "test",
    "AWS_SECRET_ACCESS_KEY": "test",
    "AWS_EC2_METADATA_DISABLED": "true",
    "S3_REGION": "us-east-1",
}


@pytest.fixture(scope="module")
def python(tmp_path_factory):
    """The interpreter of a new environment that holds the wheel and sees the locked packages."""
    directory = tmp_path_factory.mktemp("installation")
    venv.create(directory, symlinks=True)
    python = directory / "bin" / "python"
    pip = [sys.executable, "-m", "pip", "--quiet", "--disable-pip-version-check"]
    offline = ["--no-index", "--no-deps"]
    build_options = ["--no-build-isolation", "--wheel-dir", directory]
    subprocess.run([*pip, "wheel", *offline, *build_options, SERVER_DIRECTORY], check=True)
    (wheel,) = directory.glob("*.whl")
    subprocess.run([*pip, "--python", python, "install", *offline, wheel], check=True)
    (site_packages,) = directory.glob("lib/*/site-packages")
    (site_packages / "dependencies.pth").write_text(sysconfig.get_path("purelib"))
    return python


def run_python(python: Path, arguments, environment):
    return subprocess.run(
        [python, *arguments],
        cwd=python.parent,
        env=os.environ | environment,
        capture_output=True,
        text=True,
    )


@pytest.fixture(scope="module")
def environment(python):
    dev_settings = load_dev_settings()
    with create_temporary_database(dev_settings.database_url) as database_url:
        addresses = {
            "DATABASE_URL": database_url,
            "REDIS_URL": dev_settings.redis_url,
            "REDIS_KEY_PREFIX": f"{python.parent}:",
        }
        environment = CREDENTIALS | BOTO_SETTINGS | addresses
        migration = run_python(python, [*FLASK_COMMAND, "db", "upgrade"], environment)
        assert migration.returncode == 0, migration.stderr
        yield environment


@pytest.fixture(scope="module")
def server(python, environment):
    with run_gunicorn(
        "api", environment, app=None, python=python, directory=python.parent
    ) as server:
        yield server


def test_server_is_ready(server):
    assert requests.get(f"{server.url}/ready").json() == {"status": "ok"}


def test_migrated_database_matches_the_models(python, environment):
    assert run_python(python, [*FLASK_COMMAND, "db", "check"], environment).returncode == 0


def test_console_templates_are_packaged(server):
    assert "password" in requests.get(f"{server.url}/console/sign-in").text


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_test_login_is_refused(server, provider):
    body = {"provider": provider, "identityToken": "test-login:asha", "nonce": "nonce"}
    assert requests.post(f"{server.url}/auth/session", json=body).status_code == 401


def test_browser_origins_are_not_allowed(server):
    response = requests.get(f"{server.url}/health", headers={"Origin": "http://localhost:8081"})
    assert "Access-Control-Allow-Origin" not in response.headers


def test_wheel_holds_no_development_code(python):
    assert "No module named 'dev'" in run_python(python, ["-c", "import dev"], {}).stderr


def test_worker_entry_registers_the_tasks(python, environment):
    script = "from saywell.worker import celery; print(*celery.tasks)"
    assert "purge_deleted_audio" in run_python(python, ["-c", script], environment).stdout


def test_start_without_credentials_names_each_one(python):
    result = run_python(python, [*FLASK_COMMAND, "routes"], dict.fromkeys(CREDENTIALS, ""))
    assert result.returncode == 1
    assert [name for name in CREDENTIALS if f"{name}: Field required" not in result.stderr] == []


def test_short_secret_is_refused_without_printing_it(python, environment):
    result = run_python(python, [*FLASK_COMMAND, "routes"], environment | {"SECRET_KEY": "hunter2"})
    assert "SECRET_KEY: String should have at least 32 characters" in result.stderr
    assert "hunter2" not in result.stderr
