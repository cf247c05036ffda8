import pytest

from kumquat.languages.chinese import get_traditional_variants, is_traditional_form


@pytest.mark.parametrize(
    ("traditional", "simplified", "expected"),
    [
        ("頭髮", "头发", True),
        ("髮", "发", True),
        ("台", "台", True),
        ("看著", "看着", True),
        ("帳戶", "账户", True),
        ("身分證", "身份证", True),
        ("銀", "银行", False),
        ("银行", "银行", False),
        ("很行", "银行", False),
    ],
)
def test_traditional_form_is_checked_against_the_simplified(traditional, simplified, expected):
    assert is_traditional_form(traditional, simplified) is expected


@pytest.mark.parametrize(
    ("traditional", "expected"),
    [("這裡", {"這裡", "這裏"}), ("衛生", {"衛生", "衞生"}), ("發現", {"發現"})],
)
def test_regional_variants_of_a_traditional_form_are_listed(traditional, expected):
    assert set(get_traditional_variants(traditional)) == expected
