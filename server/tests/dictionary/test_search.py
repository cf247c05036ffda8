import string
import unicodedata

import pytest
from sqlalchemy import update

from kumquat.dictionary.models import Entry
from tests.helpers import count_rows, get_error
from tests.library.builders import build_english_entry, store_english_entries


def search_entries(client, query, **params):
    return client.get("/entries", params={"q": query, **params}).raise_for_status().json()


def search_headwords(client, query, **params):
    return [item["headword"] for item in search_entries(client, query, **params)["items"]]


@pytest.mark.parametrize(
    ("expected_headword", "queries"),
    [
        ("旅行", ["lüxing", "lvxing", "lu:xing", "luxing", "lv3xing2", "lǚ xíng", "lu:3 xing"]),
        ("去", ["qu4", "qv4", "qü"]),
        ("谢谢", ["xie4xie5", "xie4xie0", "xie4xie", "XIEXIE"]),
        ("东西", ["dōngxī", "dong-xi"]),
        ("哪儿", ["nar", "na3r", "nar3", "naer", "nǎ'er"]),
        ("欧洲", ["ouzhou", "Ōuzhōu"]),
        ("长", ["zhang3", "chang2", "\u2ed3"]),
        ("银行", ["yinhang", "yin2hang", "銀 行"]),
        ("银行卡", ["yinhang ka"]),
        ("一样", ["yíyàng", "yi1yang4"]),
        ("不错", ["búcuò", "bùcuò"]),
        ("头发", ["頭髮"]),
        ("发现", ["發現"]),
        ("这里", ["這裡", "這裏"]),
        ("方便", ["\u2f45便"]),
        ("你好", ["你好。", "ni2hao3"]),
        ("tiếng Việt", [unicodedata.normalize("NFD", "tiếng Việt"), "TIẾNG VIỆT", "tieng viet"]),
        ("đường", ["duong", "\u00d0ường", "đương"]),
        ("go", ["went"]),
        ("mouse", ["mice", "mice's"]),
        ("give up", ["gave up", "gave it up", "give\u00a0up"]),
        ("study", ["studies"]),
        ("book", ["ｂｏｏｋ", "bo\u200bok", "book’s", "books'"]),
        ("hello", ["“Hello,”"]),
        ("o'clock", ["o’clock", "oclock"]),
    ],
)
def test_word_is_listed_first_however_it_is_typed(client, expected_headword, queries):
    first_results = {query: search_headwords(client, query)[:1] for query in queries}

    assert first_results == {query: [expected_headword] for query in queries}


@pytest.mark.parametrize("query", ["xi'an", "xi’an", "xi an", "xi1an1"])
def test_typed_syllable_boundary_ranks_its_word_first(client, query):
    assert search_headwords(client, query) == ["西安", "先"]


def test_pinyin_without_a_boundary_finds_both_words(client):
    assert search_headwords(client, "xian") == ["先", "西安"]


@pytest.mark.parametrize(
    ("query", "expected_headword"),
    [
        ("hoà bình", "hòa bình"),
        ("hòa bình", "hòa bình"),
        ("lí do", "lý do"),
        ("li do", "lý do"),
        ("lý do", "lý do"),
    ],
)
def test_vietnamese_spelling_variants_find_one_entry(client, query, expected_headword):
    assert search_headwords(client, query) == [expected_headword]


@pytest.mark.parametrize("query", ["tai", "tay", "thúi", "thúy"])
def test_i_and_y_after_another_vowel_make_different_words(client, query):
    assert search_headwords(client, query, lang="vi") == [query]


def test_query_without_diacritics_lists_every_word_with_those_letters(client):
    assert search_headwords(client, "ban")[:3] == ["bàn", "bạn", "bán"]


def test_typed_diacritics_outrank_a_more_common_word(client):
    assert search_headwords(client, "bán")[:3] == ["bán", "bàn", "bạn"]


@pytest.mark.parametrize(("query", "lemma"), [("saw", "see"), ("left", "leave")])
def test_headword_outranks_an_inflection_of_a_more_common_word(client, query, lemma):
    assert search_headwords(client, query) == [query, lemma]


@pytest.mark.parametrize(
    ("query", "expected_headwords"),
    [
        ("bank", ["bank", "银行", "ngân hàng"]),
        ("银行", ["银行", "bank", "ngân hàng"]),
        ("銀行", ["银行", "bank", "ngân hàng"]),
        ("ngân hàng", ["ngân hàng", "银行", "bank"]),
        ("ngan hang", ["ngân hàng", "bank", "银行"]),
    ],
)
def test_equivalents_in_both_other_languages_follow_the_word(client, query, expected_headwords):
    assert search_headwords(client, query)[:3] == expected_headwords


@pytest.mark.parametrize(("query", "word"), [("the bank", "bank"), ("con đường", "đường")])
def test_leading_article_or_classifier_finds_the_word_after_it(client, query, word):
    assert search_headwords(client, query) == search_headwords(client, word)


def test_british_spelling_finds_the_american_headword(client, database):
    store_english_entries(database, [build_english_entry("color")])

    assert search_headwords(client, "colours") == ["color"]


def test_tie_goes_to_the_target_language_of_the_learner(sign_in):
    client = sign_in("other@example.com", native_lang="en", target_lang="vi")

    assert search_headwords(client, "bank")[:3] == ["bank", "ngân hàng", "银行"]


@pytest.mark.parametrize(("query", "expected"), [("lu hanh", "旅行"), ("trưởng", "长")])
def test_sino_vietnamese_reading_finds_the_chinese_word(client, query, expected):
    assert search_headwords(client, query) == [expected]


@pytest.mark.parametrize("query", ["银", "yin", "yinh", "yin h", "yin2h", "yính"])
def test_prefix_lists_the_more_common_word_first(client, query):
    assert search_headwords(client, query)[:2] == ["银行", "银行卡"]


def test_item_has_the_reading_gloss_and_kind_of_match(client, get_entry_id):
    assert search_entries(client, "yinhang")["items"][0] == {
        "id": get_entry_id("银行"),
        "headword": "银行",
        "lang": "zh",
        "reading": "yín háng",
        "gloss": "ngân hàng",
        "match": "spelling",
    }


@pytest.mark.parametrize(
    ("native_lang", "target_lang", "query", "expected_gloss"),
    [
        ("en", "vi", "đường", "road; sugar"),
        ("vi", "zh", "đường", "路; 糖"),
        ("zh", "en", "đường", "路; 糖"),
        ("en", "zh", "旅行", "travel, journey"),
    ],
)
def test_gloss_is_in_the_other_language_of_the_pair(
    sign_in, native_lang, target_lang, query, expected_gloss
):
    client = sign_in("other@example.com", native_lang=native_lang, target_lang=target_lang)

    assert search_entries(client, query)["items"][0]["gloss"] == expected_gloss


def test_language_override_filters_on_the_language_of_the_entry(client):
    assert search_headwords(client, "bank", lang="zh") == ["银行", "银行卡"]


def test_empty_language_override_filters_nothing(client):
    assert search_headwords(client, "bank", lang="") == search_headwords(client, "bank")


@pytest.mark.parametrize("query", ["k", "ku", "kum", "kumq"])
def test_results_are_the_twenty_most_common_words(client, database, query):
    headwords = [f"kumq{letter}t" for letter in string.ascii_lowercase]
    entries = [
        build_english_entry(headword, frequency_level=6 if index < 6 else 1)
        for index, headword in enumerate(headwords)
    ]
    store_english_entries(database, entries)

    assert search_headwords(client, query) == headwords[6:]


@pytest.mark.parametrize("query", ["%", "_", "\\", "🍊", "\0", "", "' OR 1=1 --"])
def test_symbols_match_nothing(client, query):
    assert search_entries(client, query) == {"items": [], "canGenerate": False}


def test_query_over_100_characters_is_refused(client):
    assert get_error(client.get("/entries", params={"q": "a" * 101})) == (422, "invalid_request")


def test_entry_that_is_not_ready_is_not_listed(client, database):
    with database.open_transaction() as session:
        session.execute(update(Entry).where(Entry.headword == "mouse").values(status="generating"))

    assert search_headwords(client, "mouse") == []


def test_miss_creates_no_entry(client, database):
    entry_count = count_rows(database, Entry)

    search_entries(client, "kumquat")

    assert count_rows(database, Entry) == entry_count


@pytest.mark.parametrize(
    ("query", "params"),
    [
        pytest.param("kumquat", {}, id="no match"),
        pytest.param("银", {}, id="prefix"),
        pytest.param("sugar", {}, id="equivalent"),
        pytest.param("bản", {}, id="other diacritics"),
        pytest.param("hell o", {}, id="other word boundaries"),
        pytest.param("ban", {"lang": "en"}, id="spelling in another language"),
    ],
)
def test_generation_is_offered_for_text_that_spells_no_headword(client, query, params):
    assert search_entries(client, query, **params)["canGenerate"]


@pytest.mark.parametrize("query", ["Bank", "went", "duong", "銀行", "xièxiè", "yinhang ka"])
def test_generation_is_not_offered_for_a_spelling_of_a_headword(client, query):
    assert not search_entries(client, query)["canGenerate"]


@pytest.mark.parametrize(
    ("query", "params"), [("<b>new</b>", {}), ("jin1ju2", {}), ("kumquat", {"lang": "zh"})]
)
def test_generation_is_not_offered_for_text_that_cannot_be_a_headword(client, query, params):
    assert not search_entries(client, query, **params)["canGenerate"]
