import pytest

from kumquat.languages.pinyin import (
    find_sentence_reading_problem,
    find_word_reading_problem,
    get_numbered_variants,
    get_tone_numbers,
)


@pytest.mark.parametrize(
    ("word", "reading"),
    [
        ("银行", "yín háng"),
        ("东西", "dōng xi"),
        ("哪儿", "nǎr"),
        ("女儿", "nǚ ér"),
        ("耳朵", "ěr duo"),
        ("欧洲", "Ōu zhōu"),
    ],
)
def test_correct_word_reading_has_no_problem(word, reading):
    assert find_word_reading_problem(word, reading) is None


@pytest.mark.parametrize(
    ("word", "reading", "expected_cause"),
    [
        ("银行", "yǐn háng", "has 'yǐn' where 银 needs one of: yín"),
        ("银行", "yínháng", "has 1 syllables for 2 characters"),
        ("一样", "yí yàng", "where 一 needs"),
        ("不错", "bú cuò", "where 不 needs"),
        ("哪里", "nǎr", "where 里 needs"),
    ],
)
def test_wrong_word_reading_is_explained(word, reading, expected_cause):
    assert expected_cause in find_word_reading_problem(word, reading)


@pytest.mark.parametrize(
    ("sentence", "reading"),
    [
        ("西安的面，很有名。", "Xī'ān de miàn, hěn yǒumíng."),
        ("女儿在哪儿玩儿？", "Nǚ'ér zài nǎr wánr?"),
        ("这件T恤很好看。", "Zhè jiàn T xù hěn hǎokàn."),
    ],
)
def test_correct_sentence_reading_has_no_problem(sentence, reading):
    assert find_sentence_reading_problem(sentence, reading) is None


@pytest.mark.parametrize(
    ("reading", "expected_cause"),
    [
        ("Wǒ hē chà.", "where 茶 needs"),
        ("Wǒ hē.", "where 茶 needs"),
        ("Wǒ hē chá le.", "has 'le' after the last character"),
    ],
)
def test_wrong_sentence_reading_is_explained(reading, expected_cause):
    assert expected_cause in find_sentence_reading_problem("我喝茶。", reading)


@pytest.mark.parametrize(
    ("word", "reading", "expected"),
    [
        ("银行", "yín háng", ["yin2 hang2"]),
        ("一样", "yī yàng", ["yi1 yang4", "yi2 yang4"]),
        ("一起", "yī qǐ", ["yi1 qi3", "yi4 qi3"]),
        ("不错", "bù cuò", ["bu4 cuo4", "bu2 cuo4"]),
        ("你好", "nǐ hǎo", ["ni3 hao3", "ni2 hao3"]),
        ("东西", "dōng xi", ["dong1 xi5", "dong1 xi1"]),
        ("哪儿", "nǎr", ["na3 r5", "na3 er5", "na3 er2"]),
        ("吗", "ma", ["ma5"]),
    ],
)
def test_variants_cover_spoken_and_full_tones(word, reading, expected):
    assert get_numbered_variants(word, reading) == expected


def test_tone_numbers_count_the_neutral_tone_as_five():
    assert get_tone_numbers("Ōu zhōu rén hěn kè qi") == [1, 1, 2, 3, 4, 5]
