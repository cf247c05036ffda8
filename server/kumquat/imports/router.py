import asyncio
from concurrent.futures import ThreadPoolExecutor

from fastapi import APIRouter, UploadFile

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import DatabaseDependency
from kumquat.imports import service
from kumquat.imports.schemas import MAX_FILE_SIZE, ImportPreview

MULTIPART_OVERHEAD_SIZE = 4096

router = APIRouter(prefix="/imports", tags=["imports"])

# A preview is CPU-bound, so several at once would only take more memory and connections.
_preview_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="import_preview")


@router.post("/preview", max_body_size=MAX_FILE_SIZE + MULTIPART_OVERHEAD_SIZE)
async def preview_import(
    database: DatabaseDependency, learner: CurrentLearner, file: UploadFile
) -> ImportPreview:
    """List the words of a file in order, each with its entry if it has one. Saves nothing."""

    def build_preview() -> ImportPreview:
        with database.open_read_session() as session:
            return service.preview_import(
                session,
                data=file.file.read(),
                native_lang=learner.native_lang,
                target_lang=learner.target_lang,
            )

    return await asyncio.wrap_future(_preview_executor.submit(build_preview))
