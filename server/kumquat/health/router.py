from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text
from sqlalchemy.orm import Session

from kumquat.dependencies import DatabaseDependency
from kumquat.schemas import Schema

router = APIRouter(tags=["health"])


class Health(Schema):
    status: Literal["ok"] = "ok"


def ping_database(session: Session) -> None:
    session.execute(text("SELECT 1"))


@router.get("/health")
async def get_health(database: DatabaseDependency) -> Health:
    await database.run_query(ping_database)
    return Health()
