from typer.testing import CliRunner

from kumquat.dictionary.models import Entry
from kumquat.library.commands import commands
from tests.helpers import count_rows
from tests.library.builders import build_linked_entries, write_library_file


def run_command(name, directory, database=None):
    environment = {"KUMQUAT_DATABASE_URL": database.url} if database else {}
    return CliRunner().invoke(commands, [name, str(directory)], env=environment)


def test_validate_library_prints_the_counts_by_language(tmp_path):
    write_library_file(tmp_path, "en/food.yaml", build_linked_entries())

    result = run_command("validate-library", tmp_path)

    assert result.exit_code == 0
    assert "en: 2 words, 1 phrases" in result.output


def test_validate_library_fails_on_a_problem(tmp_path):
    write_library_file(tmp_path, "en/food.yaml", build_linked_entries(reading="/ti/"))

    result = run_command("validate-library", tmp_path)

    assert result.exit_code == 1
    assert "en/food.yaml: tea: reading" in result.output


def test_import_library_shows_progress_and_the_count(tmp_path, empty_database):
    write_library_file(tmp_path, "en/food.yaml", build_linked_entries())

    result = run_command("import-library", tmp_path, empty_database)

    assert "100%" in result.output
    assert "Entries added or updated: 3" in result.output


def test_import_library_stores_nothing_if_one_entry_is_invalid(tmp_path, empty_database):
    write_library_file(tmp_path, "en/food.yaml", build_linked_entries(reading="/ti/"))

    result = run_command("import-library", tmp_path, empty_database)

    assert result.exit_code == 1
    assert "en/food.yaml: tea: reading" in result.output
    assert count_rows(empty_database, Entry) == 0
