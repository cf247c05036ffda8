from collections.abc import Callable
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from kumquat.auth.service import Learner, authenticate_token
from kumquat.dependencies import get_current_time, get_database, get_settings

Result = TypeVar("Result")

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


async def run_authenticated_query(
    connection: HTTPConnection, token: str, function: Callable[[Session, Learner], Result]
) -> Result:
    """Check `token` and call the read-only `function`, in one worker thread and session."""
    # Direct calls cost less than declared sub-dependencies, and every request pays for them.
    database = await get_database(connection)
    settings = await get_settings(connection)
    now = await get_current_time(connection)

    def call_function(session: Session) -> Result:
        learner = authenticate_token(
            session, token=token, token_secret=settings.token_secret, now=now
        )
        return function(session, learner)

    return await database.run_query(call_function)


async def authenticate_connection(connection: HTTPConnection, token: str) -> Learner:
    return await run_authenticated_query(connection, token, lambda _session, learner: learner)


async def get_current_learner(request: Request, credentials: BearerCredentials) -> Learner:
    return await authenticate_connection(request, credentials.credentials)


CurrentLearner = Annotated[Learner, Depends(get_current_learner)]
