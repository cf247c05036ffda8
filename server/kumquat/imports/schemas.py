from uuid import UUID

from kumquat.languages.language import Language
from kumquat.schemas import Schema

MAX_FILE_SIZE = 5 * 1024 * 1024
MAX_ROW_COUNT = 20_000


class ImportRow(Schema):
    text: str
    lang: Language
    entry_id: UUID | None = None
    headword: str | None = None
    reading: str | None = None
    gloss: str | None = None


class ImportPreview(Schema):
    rows: list[ImportRow]
