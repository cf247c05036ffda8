"""Valid entries in the library's format, for tests to vary."""

import yaml

from kumquat.dictionary.models import EntrySource
from kumquat.dictionary.rows import build_entry_rows
from kumquat.dictionary.storage import store_entries
from kumquat.languages.language import Language
from kumquat.library.schema import EntryContent
from tests.fakes import START_TIME


def build_example(**fields):
    return {"en": "The tea is too hot.", "zh": "茶太烫了。", "vi": "Trà nóng quá.", **fields}


def build_sense(**fields):
    return {
        "sense_key": "drink",
        "pos": "noun",
        "definitions": {"zh": "用叶子泡的饮料。", "vi": "Đồ uống pha từ lá.", "en": "A hot drink."},
        "equivalents": {"zh": ["茶"], "vi": ["trà"]},
        "examples": [build_example()],
        **fields,
    }


def build_english_entry(headword="tea", **fields):
    sense = build_sense(examples=[build_example(en=f"The {headword} is too hot.")])
    return {
        "headword": headword,
        "reading": "ti",
        "frequency_level": 2,
        "senses": [sense],
        **fields,
    }


def build_chinese_entry(**fields):
    sense = build_sense(
        equivalents={"vi": ["trà"], "en": ["tea"]},
        examples=[build_example(reading="Chá tài tàng le.")],
    )
    return {
        "headword": "茶",
        "traditional": "茶",
        "reading": "chá",
        "sino_vietnamese": "trà",
        "frequency_level": 2,
        "senses": [sense],
        **fields,
    }


def build_vietnamese_entry(headword="trà", **fields):
    sense = build_sense(
        equivalents={"zh": ["茶"], "en": ["tea"]},
        examples=[build_example(vi=f"{headword} nóng quá.")],
    )
    return {"headword": headword, "frequency_level": 2, "senses": [sense], **fields}


def write_library_file(directory, file_name, entries):
    path = directory / file_name
    path.parent.mkdir(exist_ok=True)
    path.write_text(yaml.safe_dump(entries, allow_unicode=True), encoding="utf-8")


def store_english_entries(database, entries, source=EntrySource.DICTIONARY):
    rows = [
        build_entry_rows(EntryContent.model_validate(entry), Language.EN, source)
        for entry in entries
    ]
    with database.open_transaction() as session:
        return store_entries(session, rows, lang=Language.EN, now=START_TIME)


def build_linked_entries(**tea_fields):
    """Return two words and a phrase that pass the checks of a whole library."""
    relations = {"collocation": ["green tea"], "related": ["cheers"]}
    phrase_sense = build_sense(pos="phrase", examples=[build_example(en="I prefer green tea.")])
    toast_sense = build_sense(pos="interjection", examples=[build_example(en="Cheers, everyone!")])
    return [
        build_english_entry(**{"relations": relations, **tea_fields}),
        build_english_entry("green tea", senses=[phrase_sense], relations={"related": ["tea"]}),
        build_english_entry("cheers", senses=[toast_sense], relations={"related": ["tea"]}),
    ]
