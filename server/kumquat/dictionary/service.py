"""Reading entries, by id or by a spelling of the headword."""

from collections import defaultdict
from collections.abc import Collection
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ScalarSelect, Uuid, any_, bindparam, func, literal_column, null, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import QueryableAttribute, Session, aliased

from kumquat.database import is_any_of
from kumquat.dictionary import schemas
from kumquat.dictionary.models import Entry, EntryStatus, Relation, SearchKey, Sense
from kumquat.errors import NotFoundError
from kumquat.languages.language import Language
from kumquat.languages.query import normalize_text
from kumquat.languages.text import normalize_headword
from kumquat.library.schema import ExampleContent


class EntrySummary(NamedTuple):
    id: UUID
    lang: Language
    headword: str
    reading: str | None
    glosses: dict[str, str]

    def get_gloss(self, *preferred_langs: Language | None) -> str:
        """Return the gloss in the first of `preferred_langs` that is not the entry's language."""
        langs = [*preferred_langs, Language.EN, Language.ZH]
        return next(self.glosses[lang] for lang in langs if lang and lang is not self.lang)


SUMMARY_COLUMNS = (Entry.id, Entry.lang, Entry.headword, Entry.reading, Entry.glosses)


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
_SELECT_ENTRIES = select(
    Entry.__table__,
    _aggregate_rows(Sense, Sense.order).label("senses"),
    _aggregate_rows(Relation, Relation.order).label("relations"),
    _aggregate_rows(SearchKey, SearchKey.key).label("search_keys"),
    _aggregate_character_ids().label("character_ids"),
).where(Entry.id == any_(bindparam("entry_ids", type_=ARRAY(Uuid))))


def build_example(
    content: ExampleContent, lang: Language, origin: schemas.ExampleOrigin
) -> schemas.Example:
    return schemas.Example(
        text=content.get_text(lang),
        reading=content.reading,
        translations={other: content.get_text(other) for other in Language if other is not lang},
        origin=origin,
    )


def _build_sense(sense: dict[str, Any], entry: dict[str, Any]) -> dict[str, Any]:
    example_groups = [
        (sense["examples"], schemas.ExampleOrigin(entry["source"])),
        (sense["generated_examples"], schemas.ExampleOrigin.AI),
    ]
    examples = [
        build_example(ExampleContent.model_construct(**example), entry["lang"], origin)
        for group, origin in example_groups
        for example in group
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
            "senses": [_build_sense(sense, entry) for sense in entry["senses"]],
            "characters": _build_characters(entry),
        }
    )


def load_entries(session: Session, entry_ids: Collection[UUID]) -> list[schemas.Entry]:
    """Return the entries that exist among `entry_ids`, in no particular order."""
    if not entry_ids:
        return []
    rows = session.connection().execute(_SELECT_ENTRIES, {"entry_ids": list(entry_ids)})
    return [_build_entry(row._asdict()) for row in rows]


def get_entry(session: Session, *, entry_id: UUID) -> schemas.Entry:
    entries = load_entries(session, [entry_id])
    if not entries:
        raise NotFoundError(f"Entry {entry_id} does not exist.")
    return entries[0]


def resolve_texts(
    session: Session, texts: Collection[str], langs: Collection[Language]
) -> dict[str, list[EntrySummary]]:
    """Return, for each text, the ready entries of which it is a written form, best first."""
    keys_by_text = {text: normalize_text(text) for text in texts}
    rows = session.execute(
        select(SearchKey.key, *SUMMARY_COLUMNS)
        .join(Entry)
        .where(
            SearchKey.lang.in_(langs),
            is_any_of(SearchKey.key, keys_by_text.values()),
            SearchKey.is_written_form,
            Entry.status == EntryStatus.READY,
        )
        .order_by(SearchKey.match, SearchKey.score.desc(), Entry.headword)
    )
    summaries_by_key = defaultdict(list)
    for row in rows:
        summaries_by_key[row.key].append(EntrySummary._make(row[1:]))
    return {
        text: _put_exact_case_first(summaries_by_key[key], text)
        for text, key in keys_by_text.items()
    }


def _put_exact_case_first(summaries: list[EntrySummary], text: str) -> list[EntrySummary]:
    return sorted(
        summaries, key=lambda summary: summary.headword != normalize_headword(text, summary.lang)
    )


def find_entry_id(session: Session, *, text: str, lang: Language) -> UUID | None:
    summaries = resolve_texts(session, [text], [lang])[text]
    return summaries[0].id if summaries else None


def resolve_entry(session: Session, *, text: str, lang: Language) -> schemas.Entry:
    entry_id = find_entry_id(session, text=text, lang=lang)
    if entry_id is None:
        raise NotFoundError(f"text is not a written form of any {lang} entry.")
    return get_entry(session, entry_id=entry_id)
