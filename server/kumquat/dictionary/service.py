"""Reading entries, by id or by a spelling of the headword."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, any_, func, literal_column, null, select
from sqlalchemy.orm import QueryableAttribute, Session, aliased

from kumquat.dictionary import schemas
from kumquat.dictionary.models import Entry, EntrySource, EntryStatus, Relation, SearchKey, Sense
from kumquat.dictionary.resolution import resolve_texts
from kumquat.errors import NotFoundError
from kumquat.languages.language import Language
from kumquat.library.schema import ExampleContent
from kumquat.statements import SelectByIds


def _aggregate_rows(
    model: type[Sense | Relation | SearchKey], order: QueryableAttribute[Any]
) -> ScalarSelect[Any]:
    rows = func.json_agg(literal_column(model.__tablename__)).aggregate_order_by(order)
    return (
        select(func.coalesce(rows, func.json_build_array()))
        .where(model.entry_id == Entry.id)
        .scalar_subquery()
    )


def _aggregate_character_ids() -> ScalarSelect[Any]:
    character = aliased(Entry)
    return (
        select(func.json_object_agg(character.headword, character.id))
        .where(
            Entry.lang == Language.ZH,
            character.lang == Entry.lang,
            character.headword == any_(func.string_to_array(Entry.headword, null())),
            character.status == EntryStatus.READY,
        )
        .scalar_subquery()
    )


# Child rows arrive as JSON, so that any number of entries takes one round trip.
_SELECT_ALL_ENTRIES = select(
    Entry.__table__,
    _aggregate_rows(Sense, Sense.order).label("senses"),
    _aggregate_rows(Relation, Relation.order).label("relations"),
    _aggregate_rows(SearchKey, SearchKey.key).label("search_keys"),
    _aggregate_character_ids().label("character_ids"),
)
_SELECT_ENTRIES = SelectByIds(_SELECT_ALL_ENTRIES, Entry.id)


def _convert_example(
    texts: dict[str, str], lang: Language, origin: schemas.ExampleOrigin
) -> dict[str, Any]:
    translations = dict(texts)
    text, reading = translations.pop(lang), translations.pop("reading", None)
    return {"text": text, "reading": reading, "translations": translations, "origin": origin}


def build_example(
    content: ExampleContent, lang: Language, origin: schemas.ExampleOrigin
) -> schemas.Example:
    return schemas.Example.model_validate(_convert_example(content.model_dump(), lang, origin))


def _convert_sense(sense: dict[str, Any], lang: Language, source: EntrySource) -> dict[str, Any]:
    origins = {
        "examples": schemas.ExampleOrigin(source),
        "generated_examples": schemas.ExampleOrigin.AI,
    }
    examples = [
        _convert_example(texts, lang, origin)
        for column_name, origin in origins.items()
        for texts in sense[column_name]
    ]
    return {**sense, "examples": examples}


def _build_characters(entry: dict[str, Any]) -> list[schemas.EntryCharacter]:
    if entry["lang"] is not Language.ZH or len(entry["headword"]) == 1:
        return []
    character_ids = entry["character_ids"] or {}
    return [
        schemas.EntryCharacter(text=character, entry_id=character_ids.get(character))
        for character in entry["headword"]
    ]


def _build_entry(entry: dict[str, Any]) -> schemas.Entry:
    return schemas.Entry.model_validate(
        {
            **entry,
            "audio_url": f"/entries/{entry['id']}/audio" if entry["audio_key"] else None,
            "senses": [
                _convert_sense(sense, entry["lang"], entry["source"]) for sense in entry["senses"]
            ],
            "characters": _build_characters(entry),
        }
    )


def load_entries(session: Session, entry_ids: Collection[UUID]) -> list[schemas.Entry]:
    """Return the entries that exist among `entry_ids`, in no particular order."""
    return [_build_entry(row._asdict()) for row in _SELECT_ENTRIES.load_rows(session, entry_ids)]


def get_entry(session: Session, *, entry_id: UUID) -> schemas.Entry:
    entries = load_entries(session, [entry_id])
    if not entries:
        raise NotFoundError(f"Entry {entry_id} does not exist.")
    return entries[0]


def resolve_entry(session: Session, *, text: str, lang: Language) -> schemas.Entry:
    summaries = resolve_texts(session, [text], [lang])[text]
    if not summaries:
        raise NotFoundError(f"text is not a written form of any entry in {lang}.")
    return get_entry(session, entry_id=summaries[0].id)
