import pytest

from tests.imports.helpers import preview_rows

WORDS = ["银行", "头发", "旅行"]
CSV_TEXT = "银行,bank\n头发,hair\n旅行,travel\n"
FILES = {
    "one word per line": "银行\n头发\n旅行",
    "one line": "银行、头发、旅行",
    "byte order mark": CSV_TEXT.encode("utf-8-sig"),
    "UTF-16 from Excel": "\ufeff银行\tbank\r\n头发\thair\r\n旅行\ttravel\r\n".encode("utf-16-le"),
    "big-endian UTF-16": f"\ufeff{CSV_TEXT}".encode("utf-16-be"),
    "carriage returns": CSV_TEXT.replace("\n", "\r"),
    "semicolons": "银行;bank, lender\n头发;hair, locks\n旅行;travel, trip\n",
    "tabs": "银行\tbank, lender; fund\n头发\thair, locks\n旅行\ttravel, trip\n",
    "Excel separator line": "sep=;\n银行;bank\n头发;hair\n旅行;travel\n",
    "empty rows": "\n银行,bank\n,\n \n头发,hair\n\n旅行,travel\n,,\n",
    "quoted cells": '"银行","a ""bank"";\nlender"\n"头发","hair"\n"旅行","travel"\n',
    "numbered rows": "1,银行,bank\n2,头发,hair\n3,旅行,travel\n",
    "empty first column": ",银行\n,头发\n,旅行\n",
    "lesson column first": "Lesson 1,银行\nLesson 1,头发\nLesson 2,旅行\n",
    "header": f"Word,Meaning\n{CSV_TEXT}",
    "header of one column": "WORD\n银行\n头发\n旅行\n",
    "header in Chinese": f"生词,意思\n{CSV_TEXT}",
    "header in traditional Chinese": f"單詞,翻譯\n{CSV_TEXT}",
    "header in Vietnamese": "STT;Từ vựng;Nghĩa\n1;银行;ngân hàng\n2;头发;tóc\n3;旅行;du lịch\n",
    "header with the word last": "#,Meaning,Word\n1,bank,银行\n2,hair,头发\n3,travel,旅行\n",
    "header of languages": "English,Chinese\nbank,银行\nhair,头发\ntravel,旅行\n",
    "header of scripts": "Simplified,Traditional\n银行,銀行\n头发,頭髮\n旅行,旅行\n",
    "header with an unknown name": "Item,Pinyin,Meaning\n银行,,\n头发,,\n旅行,,\n",
    "title above the header": f"Study,\nAuthor:,Lan\n,\nWord,Meaning\n{CSV_TEXT}",
    "title above a header of one column": "Week 3\n\nWord\n银行\n头发\n旅行\n",
    "title of plain words above a header of one column": "Chinese class\nWord\n银行\n头发\n旅行\n",
    "title without a header": f"My vocabulary list\n{CSV_TEXT}",
    "title of plain words without a header": f"Chinese class,\n,\n{CSV_TEXT}",
    "code fence": f"```csv\n{CSV_TEXT}```\n",
    "Markdown table": "| Word | Meaning |\n|---|---|\n| 银行 | a |\n| 头发 | b |\n| 旅行 | c |\n",
    "comment": f"# lesson one, part two\n{CSV_TEXT}",
    "Anki cards": (
        "#separator:tab\n#html:true\n"
        '<b>银行</b>[sound:1.mp3]\tbank\n<div>头发</div>\t"hair\nlocks"\n旅行&nbsp;\ttravel\n'
    ),
    "Anki notes with metadata": (
        "#separator:tab\n#html:true\n#guid column:1\n#notetype column:2\n#deck column:3\n"
        "#tags column:6\n"
        "or,PE:nbUg\tBasic\tstudy\t银行\tbank\thsk\n"
        '"#=n1loRT)`"\tBasic\tstudy\t头发\thair\t\n'
        "//R%.gIAQo\tBasic\tbook\t旅行\ttravel\t\n"
    ),
    "Anki column names": "#separator:Pipe\n#columns:Back|Front\nbank|银行\nhair|头发\ngo|旅行\n",
    "Anki notes saved as CSV": "#separator:tab,\n#deck column:1,\nart,银行\nart,头发\nart,旅行\n",
    "Pleco": (
        "\ufeff// Course/Lesson 1, money\r\n"
        '银行[銀行]\tyin2hang2\t"silver shop; bank\r\n'
        "//Course/Body\r\n"
        "头发[頭髮]\ttou2fa5\tnoun hair\r\n"
        "旅行[--]\tlü3xing2\r\n"
    ),
}


def preview_texts(client, content):
    return [row["text"] for row in preview_rows(client, content)]


@pytest.mark.parametrize("name", FILES)
def test_file_gives_the_words_of_the_clean_file(client, name):
    assert preview_texts(client, FILES[name]) == WORDS


@pytest.mark.parametrize(
    ("content", "expected_texts"),
    [
        ("zeugma\nterm\nbank\n", ["zeugma", "term", "bank"]),
        ("give up\nword\nbank\n", ["give up", "word", "bank"]),
        ("Word\nword\nmeaning\n", ["word", "meaning"]),
        ("word,từ\nbook,sách\n", ["word", "book"]),
        ("汉语,hànyǔ,Chinese\n银行,yínháng,bank\n", ["汉语", "银行"]),
        ("#separator:tab\nfront\tphía trước\nbook\tsách\n", ["front", "book"]),
        ("Word,Language,Meaning\nword,en,từ\nbook,en,sách\n", ["word", "book"]),
    ],
)
def test_word_that_is_also_a_column_name_is_kept(client, content, expected_texts):
    assert preview_texts(client, content) == expected_texts


@pytest.mark.parametrize(
    ("content", "expected_texts"),
    [("ăn, tay, đường", ["ăn", "tay", "đường"]), ("bank,ngân hàng", ["bank"])],
)
def test_single_line_is_a_list_unless_it_is_a_word_with_its_meaning(
    client, content, expected_texts
):
    assert preview_texts(client, content) == expected_texts


def test_unknown_chinese_words_are_not_replaced_by_their_known_meanings(client):
    assert preview_texts(client, "堤岸,bank\n典籍,book\n奔驰,run\n") == ["堤岸", "典籍", "奔驰"]
