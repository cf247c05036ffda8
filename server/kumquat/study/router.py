from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Path, Query

from kumquat.auth.dependencies import CurrentLearner
from kumquat.clock import clamp_client_time
from kumquat.dependencies import CurrentTime, DatabaseDependency
from kumquat.schemas import EMPTY_AS_NONE, Instant
from kumquat.study import reviews, saved_words
from kumquat.study.schemas import (
    MAX_REVIEW_BATCH_SIZE,
    Card,
    ReviewBatchResult,
    ReviewInput,
    SaveBatchInput,
    SaveBatchResult,
    SavedWord,
    SavedWordInput,
)

router = APIRouter(tags=["study"])

EntryIdPath = Annotated[UUID, Path(alias="entryId")]


@router.post("/saved-words/batch")
async def save_words(
    body: SaveBatchInput, learner: CurrentLearner, database: DatabaseDependency, now: CurrentTime
) -> SaveBatchResult:
    return await database.run_transaction(
        saved_words.save_words, user_id=learner.id, entry_ids=body.entry_ids, changed_at=now
    )


@router.put("/saved-words/{entryId}")
async def save_word(
    entry_id: EntryIdPath,
    body: Annotated[SavedWordInput, Body(default_factory=SavedWordInput)],
    learner: CurrentLearner,
    database: DatabaseDependency,
    now: CurrentTime,
) -> SavedWord:
    return await database.run_transaction(
        saved_words.save_word,
        user_id=learner.id,
        entry_id=entry_id,
        sense_id=body.sense_id,
        changed_at=clamp_client_time(body.changed_at, now),
    )


@router.delete("/saved-words/{entryId}", status_code=HTTPStatus.NO_CONTENT)
async def delete_saved_word(
    entry_id: EntryIdPath,
    learner: CurrentLearner,
    database: DatabaseDependency,
    now: CurrentTime,
    changed_at: Annotated[Instant | None, EMPTY_AS_NONE, Query(alias="changedAt")] = None,
) -> None:
    await database.run_transaction(
        saved_words.delete_saved_word,
        user_id=learner.id,
        entry_id=entry_id,
        changed_at=clamp_client_time(changed_at, now),
    )


@router.post("/reviews/batch")
async def submit_reviews(
    body: Annotated[list[ReviewInput], Body(max_length=MAX_REVIEW_BATCH_SIZE)],
    learner: CurrentLearner,
    database: DatabaseDependency,
    now: CurrentTime,
) -> ReviewBatchResult:
    return await database.run_transaction(
        reviews.submit_reviews, user_id=learner.id, timezone=learner.timezone, reviews=body, now=now
    )


@router.delete("/reviews/{id}")
async def undo_review(
    id: UUID,
    learner: CurrentLearner,
    database: DatabaseDependency,
    now: CurrentTime,
) -> Card:
    return await database.run_transaction(
        reviews.undo_review, user_id=learner.id, review_id=id, now=now
    )
