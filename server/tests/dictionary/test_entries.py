from unittest.mock import ANY
from uuid import uuid4

import pytest

from kumquat.dictionary.models import Entry, EntrySource
from kumquat.dictionary.service import load_entries
from tests.helpers import get_error, load_rows
from tests.library.builders import build_english_entry, store_english_entries


@pytest.fixture
def get_entry(client, get_entry_id):
    return lambda headword: client.get(f"/entries/{get_entry_id(headword)}").json()


def resolve_entry(client, text, lang):
    return client.get("/entries/resolve", params={"text": text, "lang": lang})


def test_sense_has_definitions_equivalents_and_translated_examples(get_entry):
    assert get_entry("银行")["senses"] == [
        {
            "id": ANY,
            "order": 0,
            "pos": "noun",
            "reading": None,
            "traditional": None,
            "sinoVietnamese": None,
            "classifier": "家",
            "definitions": {
                "zh": "存钱和取钱的机构。",
                "vi": "Nơi gửi tiền và rút tiền.",
                "en": "A business that keeps money.",
            },
            "equivalents": {"zh": [], "vi": ["ngân hàng"], "en": ["bank"]},
            "examples": [
                {
                    "text": "银行五点关门。",
                    "reading": "Yínháng wǔ diǎn guānmén.",
                    "translations": {
                        "vi": "Ngân hàng đóng cửa lúc năm giờ.",
                        "en": "The bank closes at five.",
                    },
                    "origin": "dictionary",
                }
            ],
        }
    ]


@pytest.mark.parametrize(
    ("headword", "field", "expected"),
    [
        ("银行", "reading", "yín háng"),
        ("哪儿", "reading", "nǎr"),
        ("hello", "reading", "həˈloʊ"),
        ("东西", "toneMarks", "1 5"),
        ("ngân hàng", "toneMarks", "ngang huyền"),
        ("头发", "traditional", "頭髮"),
        ("发现", "traditional", "發現"),
        ("银行", "sinoVietnamese", "ngân hàng"),
        ("旅行", "sinoVietnamese", "lữ hành"),
        ("长", "characters", []),
        ("bank", "characters", []),
    ],
)
def test_entry_has_the_forms_of_its_own_word(get_entry, headword, field, expected):
    assert get_entry(headword)[field] == expected


def test_sense_has_its_own_reading_where_it_differs(get_entry):
    entry = get_entry("长")

    assert entry["reading"] == "cháng"
    assert [sense["reading"] for sense in entry["senses"]] == [None, "zhǎng"]


def test_relations_point_to_their_entries(get_entry, get_entry_id):
    assert get_entry("银行")["relations"] == [
        {"kind": "collocation", "text": "银行卡", "targetEntryId": get_entry_id("银行卡")},
        {"kind": "related", "text": "钱", "targetEntryId": get_entry_id("钱")},
    ]


def test_characters_point_to_their_entries_where_those_exist(get_entry, get_entry_id):
    assert get_entry("银行")["characters"] == [
        {"text": "银", "entryId": None},
        {"text": "行", "entryId": get_entry_id("行")},
    ]


def test_entry_carries_its_search_keys_for_offline_search(get_entry):
    keys = {item["key"]: item["match"] for item in get_entry("bán")["searchKeys"]}

    assert keys == {
        "bán": "headword",
        "ban": "spelling",
        "sell": "equivalent",
        "卖": "equivalent",
        "賣": "equivalent",
    }


def test_examples_of_a_generated_entry_are_tagged_as_ai(get_entry, database):
    store_english_entries(database, [build_english_entry()], EntrySource.AI)

    assert get_entry("tea")["senses"][0]["examples"][0]["origin"] == "ai"


def test_unknown_id_is_not_found(client):
    assert get_error(client.get(f"/entries/{uuid4()}")) == (404, "not_found")


def test_any_number_of_entries_is_read_in_one_statement(database, sql_statements):
    entry_ids = [entry.id for entry in load_rows(database, Entry)]
    sql_statements.clear()

    with database.open_read_session() as session:
        entries = load_entries(session, entry_ids)

    assert (len(entries), len(sql_statements)) == (len(entry_ids), 1)


@pytest.mark.parametrize(
    ("text", "lang", "expected_headword"),
    [
        ("银行", "zh", "银行"),
        ("這裏", "zh", "这里"),
        ("Hoà bình,", "vi", "hòa bình"),
        ("lí do", "vi", "lý do"),
        ("Gave up", "en", "give up"),
        ("bank’s", "en", "bank"),
        ("saw", "en", "saw"),
        ("may", "en", "may"),
        ("May.", "en", "May"),
    ],
)
def test_written_form_resolves_to_its_entry(client, text, lang, expected_headword):
    entry = resolve_entry(client, text, lang).json()

    assert (entry["headword"], entry["lang"]) == (expected_headword, lang)


@pytest.mark.parametrize(
    ("text", "lang"),
    [("ban", "vi"), ("bản", "vi"), ("yinhang", "zh"), ("银", "zh"), ("bank", "zh"), ("\0", "en")],
)
def test_other_diacritics_pinyin_prefix_or_equivalent_does_not_resolve(client, text, lang):
    assert get_error(resolve_entry(client, text, lang)) == (404, "not_found")
