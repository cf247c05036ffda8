import html

import pytest

from tests.imports.helpers import preview_rows

EXPORTED_WORDS = [("may", "vi"), ("may", "en"), ("May", "en"), ("银行", "zh"), ("o'clock", "en")]


def preview_entries(client, content):
    return [(row["headword"], row["lang"]) for row in preview_rows(client, content)]


def test_rows_keep_the_file_order_and_mark_unknown_words(client, get_entry_id):
    assert preview_rows(client, "kim quất\n銀行\n") == [
        {
            "text": "kim quất",
            "lang": "vi",
            "entryId": None,
            "headword": None,
            "reading": None,
            "gloss": None,
        },
        {
            "text": "銀行",
            "lang": "zh",
            "entryId": get_entry_id("银行"),
            "headword": "银行",
            "reading": "yín háng",
            "gloss": "ngân hàng",
        },
    ]


def test_word_never_matches_an_entry_with_other_diacritics(client):
    assert preview_entries(client, "bản\nhoà bình\n") == [(None, "vi"), ("hòa bình", "vi")]


@pytest.mark.parametrize(
    "header",
    [
        "Word,Language,Reading,Meaning,Example,State,Due",
        "词语,语言,读音,释义,例句,状态,到期",
        "Từ,Ngôn ngữ,Cách đọc,Nghĩa,Ví dụ,Trạng thái,Đến hạn",
    ],
)
def test_own_csv_export_gives_the_same_entries(client, header):
    rows = [f'{word},{lang},,"a, b",\'=c,new,2026-03-02' for word, lang in EXPORTED_WORDS]

    assert preview_entries(client, "\r\n".join([f"\ufeff{header}", *rows])) == EXPORTED_WORDS


def test_own_anki_export_gives_the_same_entries(client):
    header = "#separator:tab\n#html:true\n#notetype:Basic\n#deck:Kumquat\n#tags column:3"
    rows = [
        f"{html.escape(word)}\t<div>a</div>\tkumquat::state::new kumquat::{lang}"
        for word, lang in EXPORTED_WORDS
    ]

    assert preview_entries(client, "\n".join([header, *rows])) == EXPORTED_WORDS


@pytest.mark.parametrize(
    ("content", "expected_lang"),
    [("may\năn\nđường\nbook\n", "vi"), ("may\nrun\nbook\năn\n", "en"), ("English\nmay\n", "en")],
)
def test_headword_of_two_languages_takes_the_language_of_the_list(client, content, expected_lang):
    assert preview_entries(client, content)[0] == ("may", expected_lang)


@pytest.mark.parametrize("target_lang", ["vi", "en"])
def test_lone_headword_of_two_languages_takes_the_target_language(sign_in, target_lang):
    client = sign_in("other@example.com", native_lang="zh", target_lang=target_lang)

    assert preview_entries(client, "may") == [("may", target_lang)]


def test_unknown_word_of_an_english_list_is_not_matched_to_a_vietnamese_entry(client):
    content = "tai\nbank\nrun\ngo\nbook\nmouse\nstudy\nsee\nleave\nart\n"

    assert preview_entries(client, content)[0] == (None, "en")


def test_statement_count_does_not_grow_with_the_row_count(client, sql_statements):
    sql_statements.clear()
    preview_rows(client, "bank\n")
    statement_count = len(sql_statements)
    sql_statements.clear()

    rows = preview_rows(client, "".join(f"bank{index}\n" for index in range(300)))

    assert (len(rows), len(sql_statements)) == (300, statement_count)
