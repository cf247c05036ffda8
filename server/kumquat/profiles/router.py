from http import HTTPStatus

from fastapi import APIRouter

from kumquat.auth import service as auth_service
from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import DatabaseDependency
from kumquat.profiles import service
from kumquat.profiles.schemas import Profile, ProfileInput, ProfileUpdate

router = APIRouter(tags=["profile"])


@router.get("/profile")
async def get_profile(learner: CurrentLearner, database: DatabaseDependency) -> Profile:
    return await database.run_query(service.get_profile, user_id=learner.id)


@router.put("/profile")
async def replace_profile(
    body: ProfileInput, learner: CurrentLearner, database: DatabaseDependency
) -> Profile:
    return await database.run_transaction(service.update_profile, user_id=learner.id, changes=body)


@router.patch("/profile")
async def update_profile(
    body: ProfileUpdate, learner: CurrentLearner, database: DatabaseDependency
) -> Profile:
    return await database.run_transaction(service.update_profile, user_id=learner.id, changes=body)


@router.delete("/profile", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(learner: CurrentLearner, database: DatabaseDependency) -> None:
    await database.run_transaction(auth_service.delete_account, user_id=learner.id)
