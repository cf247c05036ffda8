from sqlalchemy import select

from kumquat.dictionary.export import load_entry_contents
from kumquat.dictionary.models import Entry, EntrySource, Relation
from kumquat.dictionary.rows import derive_entry_id
from kumquat.languages.language import Language
from kumquat.library.schema import EntryContent
from tests.helpers import call_concurrently, load_rows
from tests.library.builders import build_english_entry, build_sense, store_english_entries


def get_versions(database):
    return {entry.headword: entry.version for entry in load_rows(database, Entry)}


def test_waiting_relation_is_linked_when_its_target_is_stored(empty_database):
    store_english_entries(empty_database, [build_english_entry(relations={"related": ["soup"]})])

    store_english_entries(empty_database, [build_english_entry("soup")])

    [relation] = load_rows(empty_database, Relation)
    assert relation.target_entry_id == derive_entry_id(Language.EN, "soup")


def test_relation_is_not_linked_to_a_headword_of_another_language(database):
    store_english_entries(database, [build_english_entry(relations={"related": ["tai"]})])

    with database.open_read_session() as session:
        relation = session.scalars(select(Relation).where(Relation.text == "tai")).one()
    assert relation.target_entry_id is None


def test_only_stored_and_newly_linked_entries_get_a_new_version(empty_database):
    entries = [build_english_entry(relations={"related": ["soup"]}), build_english_entry("milk")]
    store_english_entries(empty_database, entries)

    store_english_entries(empty_database, [build_english_entry("soup")])

    assert get_versions(empty_database) == {"milk": 1, "soup": 2, "tea": 3}


def test_concurrent_writers_store_an_entry_once(empty_database):
    changed_counts = call_concurrently(
        lambda: store_english_entries(empty_database, [build_english_entry()]), 4
    )

    assert sorted(changed_counts) == [0, 0, 0, 1]


def test_library_entry_replaces_a_generated_one(empty_database):
    store_english_entries(empty_database, [build_english_entry()], EntrySource.AI)

    store_english_entries(empty_database, [build_english_entry()], EntrySource.DICTIONARY)

    assert [entry.source for entry in load_rows(empty_database, Entry)] == ["dictionary"]


def test_stored_content_reads_back_unchanged(empty_database):
    entry = build_english_entry(
        senses=[build_sense(sense_key="meal", reading="teɪ"), build_sense()],
        relations={"collocation": ["iced tea", "green tea"], "related": ["soup"]},
    )
    store_english_entries(empty_database, [entry])

    with empty_database.open_read_session() as session:
        contents = load_entry_contents(session, [derive_entry_id(Language.EN, "tea")])

    assert contents == [EntryContent.model_validate(entry)]
