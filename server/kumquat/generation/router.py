from uuid import UUID

from fastapi import APIRouter

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import DatabaseDependency, ServicesDependency
from kumquat.dictionary.schemas import Entry
from kumquat.generation import entries, examples
from kumquat.generation.schemas import EntryInput, ExamplesInput, GeneratedExamples

router = APIRouter(tags=["generation"])


@router.post("/entries")
async def create_entry(
    body: EntryInput,
    learner: CurrentLearner,
    database: DatabaseDependency,
    services: ServicesDependency,
) -> Entry:
    """Return the entry of a word, and start generating it if it is missing or has failed."""
    return await entries.create_entry(
        database, services, learner=learner, text=body.headword, lang=body.lang
    )


@router.post("/entries/{id}/examples")
async def generate_examples(
    id: UUID,
    body: ExamplesInput,
    learner: CurrentLearner,
    database: DatabaseDependency,
    services: ServicesDependency,
) -> GeneratedExamples:
    return await examples.generate_examples(
        database, services, learner=learner, entry_id=id, sense_id=body.sense_id
    )
