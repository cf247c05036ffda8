import pytest

from dev.databases import create_temporary_database
from dev.ports import find_free_port

REQUIRED_VARIABLES = {
    "KUMQUAT_TOKEN_SECRET": "test-secret-" * 3,
    "KUMQUAT_SMTP_HOST": "127.0.0.1",
    "KUMQUAT_SMTP_SENDER": "no-reply@example.com",
}


@pytest.mark.parametrize("name", ["KUMQUAT_DATABASE_URL", *REQUIRED_VARIABLES])
def test_serve_refuses_to_start_without_a_required_setting(run_command, name):
    result = run_command("serve", **REQUIRED_VARIABLES | {name: None})

    assert (result.exit_code, result.stderr) == (1, f"{name}: Field required\n")


def test_short_secret_is_refused_without_being_printed(run_command):
    result = run_command("serve", **REQUIRED_VARIABLES | {"KUMQUAT_TOKEN_SECRET": "guessable"})

    assert result.stderr.startswith("KUMQUAT_TOKEN_SECRET: ")
    assert "guessable" not in result.stderr


def test_incomplete_audio_settings_are_refused(run_command):
    result = run_command("serve", **REQUIRED_VARIABLES, KUMQUAT_AUDIO_BUCKET="recordings")

    assert "KUMQUAT_AUDIO_ENDPOINT_URL: Field required" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("KUMQUAT_DATABASE_URL", "mysql://user:hunter2@127.0.0.1/kumquat"),
        ("KUMQUAT_DATABASE_URL", "postgresql://user:hunter2@127.0.0.1"),
        ("KUMQUAT_DATABASE_URL", "postgresql://user:hunter2@127.0.0.1:port/kumquat"),
        ("KUMQUAT_DATABASE_URL", "postgresql://user:hunter2@127.0.0.1/kumquat?ssl_mode=require"),
        ("KUMQUAT_BROKER_URL", "user:hunter2@127.0.0.1:6379"),
    ],
)
def test_malformed_url_is_refused_without_being_printed(run_command, name, value):
    [line] = run_command("migrate", **{name: value}).stderr.splitlines()

    assert line.startswith(f"{name}: ")
    assert "hunter2" not in line


def test_unreadable_file_is_reported_in_one_line(run_command, tmp_path):
    (tmp_path / "en" / "food.yaml").mkdir(parents=True)

    [line] = run_command("import-library", tmp_path).stderr.splitlines()

    assert "food.yaml" in line


def test_unreachable_database_is_reported_in_one_line(run_command):
    url = f"postgresql://127.0.0.1:{find_free_port()}/kumquat"

    [line] = run_command("migrate", KUMQUAT_DATABASE_URL=url).stderr.splitlines()

    assert line.startswith("Cannot use KUMQUAT_DATABASE_URL: ")


def test_commands_need_a_migrated_database(run_command):
    with create_temporary_database() as url:
        assert "kumquat migrate" in run_command("list-reports", KUMQUAT_DATABASE_URL=url).stderr

        run_command("migrate", KUMQUAT_DATABASE_URL=url)

        assert run_command("list-reports", KUMQUAT_DATABASE_URL=url).exit_code == 0
