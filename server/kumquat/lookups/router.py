from fastapi import APIRouter

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import CurrentTime, DatabaseDependency
from kumquat.lookups import service
from kumquat.lookups.schemas import Lookup, LookupInput, LookupList

router = APIRouter(tags=["lookups"])


@router.get("/lookups")
async def list_lookups(learner: CurrentLearner, database: DatabaseDependency) -> LookupList:
    return await database.run_query(service.list_lookups, learner=learner)


@router.post("/lookups")
async def create_lookup(
    body: LookupInput, learner: CurrentLearner, database: DatabaseDependency, now: CurrentTime
) -> Lookup:
    return await database.run_transaction(
        service.create_lookup, learner=learner, lookup_input=body, now=now
    )
