import json
from uuid import uuid4

import pytest

from kumquat.dictionary.export import load_entry_contents
from kumquat.dictionary.models import Entry
from kumquat.library.importer import import_library
from kumquat.reports.models import Report
from tests.fakes import START_TIME
from tests.helpers import (
    build_entry_completion,
    count_rows,
    create_entry,
    get_changes,
    get_entry,
    load_rows,
    save_word,
)


def load_contents(database, entry_ids):
    with database.open_read_session() as session:
        return load_entry_contents(session, entry_ids)


@pytest.fixture
def corrected_content(database, entry_id):
    [content] = load_contents(database, [entry_id])
    content.senses.reverse()
    content.senses[0].definitions.en = "A corrected definition."
    return content


@pytest.fixture
def regenerate_entry(run_command, model_server, corrected_content):
    def run_regeneration(entry_id):
        completion = build_entry_completion(corrected_content)
        model_server.expect_request("/chat/completions").respond_with_json(completion)
        return run_command(
            "regenerate-entry", entry_id, KUMQUAT_GENERATOR_URL=model_server.url_for("/")
        )

    return run_regeneration


def test_regeneration_replaces_the_content(client, entry_id, regenerate_entry):
    regenerate_entry(entry_id)

    assert (
        get_entry(client, entry_id)["senses"][0]["definitions"]["en"] == "A corrected definition."
    )


def test_regeneration_keeps_a_card_and_its_sense(client, entry_id, regenerate_entry):
    saved_word = save_word(client, entry_id, senseId=get_entry(client, entry_id)["senses"][0]["id"])

    assert regenerate_entry(entry_id).exit_code == 0
    assert get_changes(client)["savedWords"] == [saved_word]


def test_regeneration_tells_the_generator_the_sense_keys(
    entry_id, regenerate_entry, model_server, corrected_content
):
    regenerate_entry(entry_id)

    [(request, _response)] = model_server.log
    existing_senses = json.loads(request.json["messages"][1]["content"])["existing_senses"]
    assert set(existing_senses) == {sense.sense_key for sense in corrected_content.senses}


def test_regeneration_removes_added_examples(client, entry_id, regenerate_entry, request_examples):
    added_example = request_examples().json()["examples"][0]

    regenerate_entry(entry_id)

    assert added_example not in get_entry(client, entry_id)["senses"][-1]["examples"]


def test_regeneration_closes_the_reports(client, entry_id, regenerate_entry, database):
    client.post(f"/entries/{entry_id}/reports", json={"message": "Wrong."}).raise_for_status()

    regenerate_entry(entry_id)

    assert count_rows(database, Report) == 0


def test_failed_regeneration_keeps_the_entry(client, entry_id, regenerate_entry, corrected_content):
    entry = get_entry(client, entry_id)
    corrected_content.reading = None

    result = regenerate_entry(entry_id)

    assert "reading is required" in result.stderr
    assert get_entry(client, entry_id) == entry


def test_regeneration_of_an_unknown_entry_is_an_error(regenerate_entry):
    result = regenerate_entry(uuid4())

    assert result.exit_code == 1
    assert "does not exist" in result.stderr


def test_export_imports_as_the_ready_generated_entries(
    client, generate_entry, run_command, database, empty_database, tmp_path
):
    entry_ids = [generate_entry("no")["id"], generate_entry("金橘", "zh")["id"]]
    create_entry(client, "unfinished")

    run_command("export-library", tmp_path)

    with empty_database.open_transaction() as session:
        import_library(session, tmp_path, now=START_TIME)
    imported_contents = load_contents(empty_database, load_rows(empty_database, Entry.id))
    assert imported_contents == load_contents(database, entry_ids)


def test_export_refuses_a_directory_with_files(run_command, tmp_path):
    (tmp_path / "en").mkdir()

    assert "is not empty" in run_command("export-library", tmp_path).stderr


def test_word_list_names_each_word_that_failed(run_command, tmp_path):
    word_list = tmp_path / "words.txt"
    word_list.write_text("bank\nrun\n金橘\n", encoding="utf-8")

    result = run_command("generate-entries", word_list, "--lang", "en")

    assert (result.exit_code, result.stdout) == (1, "Words with an entry: 2 of 3\n")
    assert "金橘: invalid_headword" in result.stderr
