import io
import zipfile

import pytest

from tests.helpers import get_error
from tests.imports.helpers import preview_rows, upload_file

MEBIBYTE = 1024 * 1024


def build_archive(member_name):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr(zipfile.ZipInfo(member_name), "content")
    return buffer.getvalue()


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(build_archive("xl/workbook.xml"), "import_unsupported_workbook", id="xlsx"),
        pytest.param(
            build_archive("collection.anki21b"), "import_unsupported_anki_package", id="apkg"
        ),
        pytest.param(b"%PDF-1.7\n", "import_unsupported_pdf", id="pdf"),
        pytest.param(build_archive("word/document.xml"), "import_unsupported_file", id="docx"),
        pytest.param(b"\x89PNG\r\n\x1a\n\0\0\0\r", "import_unsupported_file", id="png"),
        pytest.param('<?xml version="1.0"?><plecoflash/>', "import_unsupported_file", id="xml"),
        pytest.param("银行\n头发\n".encode("gbk"), "import_unknown_encoding", id="gbk"),
        pytest.param("", "import_empty", id="empty"),
        pytest.param("Word,Meaning\n,\n", "import_empty", id="header only"),
        pytest.param("1,2\n3,4\n", "import_empty", id="numbers only"),
    ],
)
def test_file_that_is_no_word_list_is_refused_with_its_cause(client, content, expected_code):
    assert get_error(upload_file(client, content)) == (422, expected_code)


def test_list_whose_word_column_is_unclear_is_refused(client):
    response = upload_file(client, "finance,银行\nbody,头发\nleisure,旅行\n")

    assert get_error(response) == (422, "import_ambiguous_columns")
    assert "column 1 or column 2" in response.json()["message"]


def test_20000_rows_of_several_megabytes_are_accepted(client):
    content = "My list\nWord,Meaning\n" + f"bank,{'x' * 200}\n\n" * 20_000

    assert len(preview_rows(client, content)) == 20_000


@pytest.mark.parametrize("separator", ["\n", ","])
def test_20001_words_are_refused(client, separator):
    response = upload_file(client, separator.join(["bank"] * 20_001))

    assert get_error(response) == (422, "import_too_many_rows")


def test_file_over_five_megabytes_is_refused(client):
    assert get_error(upload_file(client, "a" * 6 * MEBIBYTE)) == (413, "body_too_large")
