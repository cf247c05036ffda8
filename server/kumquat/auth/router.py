from http import HTTPStatus

from fastapi import APIRouter, Request

from kumquat.auth import service, sign_in
from kumquat.auth.dependencies import CurrentLearner
from kumquat.auth.schemas import SignInCodeRequest, SignInCredentials, SignInResult
from kumquat.dependencies import (
    CurrentTime,
    DatabaseDependency,
    ServicesDependency,
    SettingsDependency,
)

router = APIRouter(tags=["auth"])


@router.post("/auth/request", status_code=HTTPStatus.NO_CONTENT)
async def request_sign_in_code(
    body: SignInCodeRequest,
    request: Request,
    database: DatabaseDependency,
    services: ServicesDependency,
    now: CurrentTime,
) -> None:
    await sign_in.request_code(
        database,
        services.sign_in_code_sender,
        email=body.email,
        ui_lang=body.ui_lang,
        client_address=request.client.host if request.client else "unknown",
        now=now,
    )


@router.post("/auth/verify")
async def verify_sign_in_code(
    body: SignInCredentials,
    database: DatabaseDependency,
    settings: SettingsDependency,
    now: CurrentTime,
) -> SignInResult:
    return await sign_in.verify_code(
        database, email=body.email, code=body.code, token_secret=settings.token_secret, now=now
    )


@router.post("/auth/sign-out", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(learner: CurrentLearner, database: DatabaseDependency) -> None:
    await database.run_transaction(service.revoke_session, auth_session_id=learner.auth_session_id)
