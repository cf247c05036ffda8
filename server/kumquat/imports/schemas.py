from uuid import UUID

from pydantic.dataclasses import dataclass

from kumquat.languages.language import Language
from kumquat.schemas import Schema

MAX_FILE_SIZE = 5 * 1024 * 1024
MAX_ROW_COUNT = 20_000


# A model instance takes a kilobyte, which would be 20 MB for a full list.
@dataclass(slots=True, config=Schema.model_config)
class ImportRow:
    text: str
    lang: Language
    entry_id: UUID | None = None
    headword: str | None = None
    reading: str | None = None
    gloss: str | None = None


class ImportPreview(Schema):
    rows: list[ImportRow]
