from fastapi import APIRouter, UploadFile

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import DatabaseDependency
from kumquat.imports import service
from kumquat.imports.schemas import MAX_FILE_SIZE, ImportPreview

MULTIPART_OVERHEAD_SIZE = 4096

router = APIRouter(prefix="/imports", tags=["imports"])


@router.post("/preview", max_body_size=MAX_FILE_SIZE + MULTIPART_OVERHEAD_SIZE)
async def preview_import(
    database: DatabaseDependency, learner: CurrentLearner, file: UploadFile
) -> ImportPreview:
    """List the words of a file in order, each with its entry if it has one. Saves nothing."""
    return await database.run_query(
        service.preview_import,
        data=await file.read(),
        native_lang=learner.native_lang,
        target_lang=learner.target_lang,
    )
