import pytest

from saywell.moderation import staff
from tests.moderation.requests import EMAIL, PASSWORD, is_signed_in, sign_in

NEW_PASSWORD = "another long password"


@pytest.fixture
def run_command(app):
    def invoke_command(*arguments, password=PASSWORD):
        return app.test_cli_runner().invoke(
            args=["moderators", *arguments], input=f"{password}\n{password}\n"
        )

    return invoke_command


def test_created_moderator_can_sign_in(run_command, anonymous_client):
    run_command("create", EMAIL)
    sign_in(anonymous_client)
    assert is_signed_in(anonymous_client)


def test_password_is_stored_as_a_hash(run_command):
    run_command("create", EMAIL)
    assert staff.find_moderator(EMAIL).password_hash.startswith("scrypt:")


@pytest.mark.parametrize(
    ("arguments", "expected"),
    [
        (["create", EMAIL.upper()], "already exists"),
        (["create", "asha"], "not an email address"),
        (["create", "ravi@saywell.test", "--password", "short"], "at least 12 characters"),
        (["disable", "nobody@saywell.test"], "no moderator"),
    ],
)
@pytest.mark.usefixtures("moderator")
def test_invalid_command_fails_with_its_reason(run_command, arguments, expected):
    result = run_command(*arguments)
    assert result.exit_code != 0
    assert expected in result.output


@pytest.mark.parametrize("command", ["disable", "reset-password"])
def test_command_ends_open_sessions(run_command, console, command):
    run_command(command, EMAIL)
    assert not is_signed_in(console)


@pytest.mark.usefixtures("moderator")
def test_disabled_moderator_cannot_sign_in(run_command, anonymous_client):
    run_command("disable", EMAIL)
    assert sign_in(anonymous_client).status_code == 401


@pytest.mark.usefixtures("moderator")
def test_password_reset_enables_a_disabled_moderator(run_command, anonymous_client):
    run_command("disable", EMAIL)
    run_command("reset-password", EMAIL, password=NEW_PASSWORD)
    sign_in(anonymous_client, password=NEW_PASSWORD)
    assert is_signed_in(anonymous_client)
