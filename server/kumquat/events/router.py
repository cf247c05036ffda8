from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from kumquat.dependencies import DatabaseDependency
from kumquat.errors import UnauthorizedError
from kumquat.events.connection import EventConnection, ListenerDisconnectedError, ProtocolError

router = APIRouter()


@router.websocket("/events")
async def stream_events(websocket: WebSocket, database: DatabaseDependency) -> None:
    connection = EventConnection(websocket, database, websocket.app.state.event_listener)
    await websocket.accept()
    try:
        await connection.exchange_messages()
    except* WebSocketDisconnect:
        pass
    except* (UnauthorizedError, ProtocolError):
        await websocket.close(status.WS_1008_POLICY_VIOLATION)
    except* (TimeoutError, ListenerDisconnectedError, OperationalError, PoolTimeoutError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)
