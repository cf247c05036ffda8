import string

import pytest
from sqlalchemy import update

from kumquat.dictionary.models import Entry, Sense
from kumquat.library.importer import InvalidLibraryError, import_library
from tests.helpers import count_rows
from tests.library.builders import (
    build_english_entry,
    build_example,
    build_sense,
    write_library_file,
)


@pytest.fixture
def import_entries(tmp_path, database, clock):
    def run_import(*entries):
        write_library_file(tmp_path, "en/food.yaml", list(entries))
        with database.open_transaction() as session:
            return import_library(session, tmp_path, now=clock.get_time())

    return run_import


def get_tea(client):
    params = {"text": "tea", "lang": "en"}
    return client.get("/entries/resolve", params=params).raise_for_status().json()


def test_unchanged_library_costs_one_statement(import_entries, sql_statements):
    import_entries(build_english_entry())
    sql_statements.clear()

    changed_count = import_entries(build_english_entry())

    assert (changed_count, len(sql_statements)) == (0, 1)


def test_unchanged_entry_of_an_edited_file_is_not_written(import_entries, client, clock):
    import_entries(build_english_entry())
    original_entry = get_tea(client)
    clock.advance(hours=1)

    changed_count = import_entries(build_english_entry(), build_english_entry("soup"))

    assert changed_count == 1
    assert get_tea(client) == original_entry


def test_entry_and_senses_keep_their_ids_when_a_sense_is_inserted(import_entries, client):
    import_entries(build_english_entry())
    original_entry = get_tea(client)

    import_entries(build_english_entry(senses=[build_sense(sense_key="meal"), build_sense()]))

    entry = get_tea(client)
    assert entry["id"] == original_entry["id"]
    assert entry["senses"][1]["id"] == original_entry["senses"][0]["id"]


def test_removed_sense_and_its_search_keys_are_deleted(import_entries, client):
    meal_sense = build_sense(sense_key="meal", equivalents={"zh": ["茶点"]})
    import_entries(build_english_entry(senses=[build_sense(), meal_sense]))

    import_entries(build_english_entry())

    assert len(get_tea(client)["senses"]) == 1
    assert client.get("/entries", params={"q": "茶点"}).json()["items"] == []


def test_edited_entry_keeps_its_generated_examples(import_entries, client, database):
    import_entries(build_english_entry())
    with database.open_transaction() as session:
        session.execute(update(Sense).values(generated_examples=[build_example(en="More tea?")]))

    import_entries(build_english_entry(frequency_level=3))

    examples = get_tea(client)["senses"][0]["examples"]
    assert [(example["text"], example["origin"]) for example in examples] == [
        ("The tea is too hot.", "dictionary"),
        ("More tea?", "ai"),
    ]


def test_edited_entry_keeps_its_audio(import_entries, client, database):
    import_entries(build_english_entry())
    with database.open_transaction() as session:
        session.execute(update(Entry).values(audio_key="en/tea.mp3"))

    import_entries(build_english_entry(frequency_level=3))

    entry = get_tea(client)
    assert entry["audioUrl"] == f"/entries/{entry['id']}/audio"


def test_entry_that_left_the_library_stays_readable(import_entries, client):
    import_entries(build_english_entry())

    import_entries(build_english_entry("soup"))

    assert get_tea(client)["status"] == "ready"


def test_library_of_many_files_is_imported_whole(tmp_path, empty_database, clock):
    for letter in string.ascii_lowercase:
        write_library_file(tmp_path, f"en/{letter}.yaml", [build_english_entry(f"tea{letter}")])

    with empty_database.open_transaction() as session:
        import_library(session, tmp_path, now=clock.get_time())

    assert count_rows(empty_database, Entry) == len(string.ascii_lowercase)


def test_headword_in_two_files_fails_the_import(import_entries, tmp_path, database):
    entry_count = count_rows(database, Entry)
    write_library_file(tmp_path, "en/home.yaml", [build_english_entry()])

    with pytest.raises(InvalidLibraryError, match="tea: headword is already in en/food"):
        import_entries(build_english_entry())

    assert count_rows(database, Entry) == entry_count


def test_directory_without_library_files_fails_the_import(tmp_path, database, clock):
    with (
        database.open_transaction() as session,
        pytest.raises(InvalidLibraryError, match="no files"),
    ):
        import_library(session, tmp_path, now=clock.get_time())
