from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import CurrentTime, DatabaseDependency
from kumquat.reports import service
from kumquat.reports.schemas import ReportInput

router = APIRouter(tags=["reports"])


@router.post("/entries/{id}/reports", status_code=HTTPStatus.NO_CONTENT)
async def report_entry(
    id: UUID,
    body: ReportInput,
    learner: CurrentLearner,
    database: DatabaseDependency,
    now: CurrentTime,
) -> None:
    await database.run_transaction(
        service.create_report, learner=learner, entry_id=id, report_input=body, now=now
    )
