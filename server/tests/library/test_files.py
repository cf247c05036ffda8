import pytest

from kumquat.library.files import dump_entries, list_library_files, load_library
from kumquat.library.schema import EntryContent
from tests.library.builders import build_english_entry, write_library_file


def load_directory(directory):
    return load_library(list_library_files(directory))


def write_english_file(directory, text):
    (directory / "en").mkdir(exist_ok=True)
    (directory / "en" / "words.yaml").write_text(text, encoding="utf-8")


@pytest.mark.parametrize("headword", ["no", "on", "true", "null"])
def test_unquoted_yaml_keyword_loads_as_a_headword(tmp_path, headword):
    text = dump_entries([EntryContent.model_validate(build_english_entry())])
    write_english_file(tmp_path, text.replace("headword: tea", f"headword: {headword}"))

    [entry] = load_directory(tmp_path).entries

    assert entry.content.headword == headword


def test_dumped_entries_load_unchanged(tmp_path):
    content = EntryContent.model_validate(build_english_entry(relations={"related": ["no"]}))
    write_english_file(tmp_path, dump_entries([content]))

    assert [entry.content for entry in load_directory(tmp_path).entries] == [content]


@pytest.mark.parametrize("text", ["- headword: [", "headword: tea", ""])
def test_malformed_file_is_reported_and_other_files_load(tmp_path, text):
    write_library_file(tmp_path, "en/food.yaml", [build_english_entry()])
    write_english_file(tmp_path, text)

    library = load_directory(tmp_path)

    assert [problem.file_name for problem in library.load_problems] == ["en/words.yaml"]
    assert [entry.file_name for entry in library.entries] == ["en/food.yaml"]


@pytest.mark.parametrize(
    ("field", "value"),
    [("frequency_level", 7), ("senses", []), ("reading", "t\0i"), ("meaning", "trà")],
)
def test_schema_error_names_the_file_headword_and_field(tmp_path, field, value):
    write_library_file(tmp_path, "en/food.yaml", [build_english_entry(**{field: value})])

    [problem] = load_directory(tmp_path).load_problems

    assert str(problem).startswith(f"en/food.yaml: tea: {field}: ")


def test_directory_without_library_files_is_reported(tmp_path):
    [problem] = load_directory(tmp_path).load_problems

    assert str(problem).startswith("no files found")
