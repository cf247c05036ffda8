import pytest
from hypothesis import given
from hypothesis import strategies as st

from kumquat.imports.cells import extract_word


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ('<div><span style="color: red">give</span>&nbsp;up</div>', "give up"),
        ("<div><br></div>bank<br>ngân hàng", "bank"),
        ("<ruby>旅<rt>lǚ</rt>行<rt>xíng</rt></ruby>", "旅行"),
        ("[sound:bank.mp3] bank", "bank"),
        ("旅[lǚ] 行[xíng]", "旅 行"),
        ("We {{c1::went::verb}} home.", "went"),
        ('We <span class="cloze" data-cloze="went">[...]</span> home.', "went"),
        ("头发[頭髮]", "头发"),
        ("run (verb)", "run"),
        ("银行（名）", "银行"),
        ("12. bank", "bank"),
        ("• bank", "bank"),
        ("bank - ngân hàng", "bank"),
        ("bank: ngân hàng", "bank"),
        ("bank = ngân hàng", "bank"),
        ("bank /bæŋk/", "bank"),
        ("bank 银行", "bank"),
        ("银行：bank", "银行"),
        ("银行 yínháng bank", "银行"),
        ("- **银行**: bank", "银行"),
    ],
)
def test_markup_and_notes_are_left_out(cell, expected):
    assert extract_word(cell) == expected


@pytest.mark.parametrize("cell", ["mother-in-law", "o'clock", "tiếng Việt", "T恤", "How are you?"])
def test_plain_word_is_kept_whole(cell):
    assert extract_word(cell) == cell


@pytest.mark.parametrize("cell", ["", "42", "---", '<img src="bank.jpg">', "[sound:bank.mp3]"])
def test_cell_without_letters_has_no_word(cell):
    assert extract_word(cell) == ""


@given(st.text(max_size=300))
def test_word_is_one_trimmed_line_that_search_accepts(cell):
    word = extract_word(cell)

    assert word == " ".join(word.split())
    assert len(word) <= 100
