"""Shared route dependencies. They are `async` so that FastAPI resolves them without a thread."""

from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection

from kumquat.database import Database
from kumquat.services import Services
from kumquat.settings import Settings


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_services(connection: HTTPConnection) -> Services:
    return cast(Services, connection.app.state.services)


async def get_database(connection: HTTPConnection) -> Database:
    return cast(Database, connection.app.state.database)


async def get_current_time(connection: HTTPConnection) -> datetime:
    services = await get_services(connection)
    return services.clock.get_time()


SettingsDependency = Annotated[Settings, Depends(get_settings)]
ServicesDependency = Annotated[Services, Depends(get_services)]
DatabaseDependency = Annotated[Database, Depends(get_database)]
CurrentTime = Annotated[datetime, Depends(get_current_time)]
