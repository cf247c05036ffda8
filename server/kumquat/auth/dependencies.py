from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from kumquat.auth.service import Learner, authenticate_token
from kumquat.dependencies import get_current_time, get_database, get_settings
from kumquat.errors import UnauthorizedError

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def authenticate_connection(connection: HTTPConnection, token: str) -> Learner:
    # Direct calls cost less than declared sub-dependencies, and every request pays for them.
    database = await get_database(connection)
    settings = await get_settings(connection)
    now = await get_current_time(connection)
    return await database.run_query(
        authenticate_token, token=token, token_secret=settings.token_secret, now=now
    )


async def get_current_learner(request: Request, credentials: BearerCredentials) -> Learner:
    if credentials is None:
        raise UnauthorizedError
    return await authenticate_connection(request, credentials.credentials)


CurrentLearner = Annotated[Learner, Depends(get_current_learner)]
