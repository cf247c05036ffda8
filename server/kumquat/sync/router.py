from fastapi import APIRouter

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import DatabaseDependency
from kumquat.sync import service
from kumquat.sync.schemas import SyncPage

router = APIRouter(tags=["sync"])


@router.get("/sync")
async def get_changes(
    learner: CurrentLearner, database: DatabaseDependency, cursor: str | None = None
) -> SyncPage:
    """Return what changed after `cursor`, or everything if there is none."""
    return await database.run_query(service.get_changes, user_id=learner.id, cursor_text=cursor)
