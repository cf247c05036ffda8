"""Turns an uploaded file into text, or tells which other kind of file it is."""

import re

import webencodings

from kumquat.errors import ApiError, ErrorCode

_ZIP_SIGNATURE = b"PK\x03\x04"
_COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"

# The first bytes of a format, and a name that its container holds uncompressed.
_ERROR_CODES_BY_SIGNATURE = {
    (b"%PDF-", b""): ErrorCode.IMPORT_UNSUPPORTED_PDF,
    (_ZIP_SIGNATURE, b"collection.anki2"): ErrorCode.IMPORT_UNSUPPORTED_ANKI_PACKAGE,
    (_ZIP_SIGNATURE, b"xl/workbook"): ErrorCode.IMPORT_UNSUPPORTED_WORKBOOK,
    (_ZIP_SIGNATURE, b"opendocument.spreadsheet"): ErrorCode.IMPORT_UNSUPPORTED_WORKBOOK,
    (
        _COMPOUND_FILE_SIGNATURE,
        "Workbook".encode("utf-16-le"),
    ): ErrorCode.IMPORT_UNSUPPORTED_WORKBOOK,
}
_MESSAGES_BY_ERROR_CODE = {
    ErrorCode.IMPORT_UNSUPPORTED_PDF: "file is a PDF. Copy its words and paste them instead.",
    ErrorCode.IMPORT_UNSUPPORTED_ANKI_PACKAGE: (
        "file is an Anki package. Export the deck as Notes in Plain Text instead."
    ),
    ErrorCode.IMPORT_UNSUPPORTED_WORKBOOK: "file is a workbook. Save it as CSV UTF-8 instead.",
    ErrorCode.IMPORT_UNSUPPORTED_FILE: "file is not a word list. Use CSV, TSV or plain text.",
    ErrorCode.IMPORT_UNKNOWN_ENCODING: "file is neither UTF-8 nor UTF-16. Save it as UTF-8.",
}
# XML (Pleco's other export format), HTML, RTF and JSON.
_STRUCTURED_TEXT = re.compile(r'\s*(<\?xml|<!doctype|<html|\{\\rtf|[\[{]\s*["{])', re.IGNORECASE)


def _build_error(code: ErrorCode) -> ApiError:
    return ApiError(code, _MESSAGES_BY_ERROR_CODE[code])


def decode_file(data: bytes) -> str:
    """Decode `data` as its byte order mark says, or else as UTF-8, with LF line ends."""
    for (signature, member_name), code in _ERROR_CODES_BY_SIGNATURE.items():
        if data.startswith(signature) and member_name in data:
            raise _build_error(code)
    try:
        text: str = webencodings.decode(data, "utf-8", errors="strict")[0]
    except UnicodeDecodeError as error:
        is_binary = b"\0" in data
        code = ErrorCode.IMPORT_UNSUPPORTED_FILE if is_binary else ErrorCode.IMPORT_UNKNOWN_ENCODING
        raise _build_error(code) from error
    if "\0" in text or _STRUCTURED_TEXT.match(text):
        raise _build_error(ErrorCode.IMPORT_UNSUPPORTED_FILE)
    return text.replace("\r\n", "\n").replace("\r", "\n")
