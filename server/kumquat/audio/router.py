from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import RedirectResponse

from kumquat.audio import service
from kumquat.dependencies import DatabaseDependency, ServicesDependency

router = APIRouter(tags=["audio"])


@router.get("/entries/{id}/audio", response_class=RedirectResponse)
async def get_entry_audio(
    id: UUID, database: DatabaseDependency, services: ServicesDependency
) -> str:
    """Redirect to the recording. This address is stable; the signed one behind it expires."""
    return await database.run_query(
        service.create_audio_url, store=services.audio_store, entry_id=id
    )
