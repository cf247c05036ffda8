"""Pure ASGI middleware, which unlike BaseHTTPMiddleware starts no task per request."""

import logging
import secrets
import time
from http import HTTPStatus

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from kumquat.error_handlers import build_error_response
from kumquat.errors import ErrorCode
from kumquat.logs import current_request_id

logger = logging.getLogger("kumquat.access")


class AccessLogMiddleware:
    """Gives each request an id, and logs its route template: a URL can hold a learner's text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        current_request_id.set(request_id)
        start_time = time.perf_counter()
        status: int = HTTPStatus.INTERNAL_SERVER_ERROR

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            route_path = scope["route"].path if "route" in scope else "(no route)"
            duration_ms = (time.perf_counter() - start_time) * 1000
            logger.info("%s %s %d %.1f ms", scope["method"], route_path, status, duration_ms)


class BodyTooLargeMiddleware:
    """Replaces the plain-text 413 of FastAPI's `max_body_size` with an `ErrorResponse`."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_replaced = True
                response = build_error_response(
                    message["status"],
                    ErrorCode.BODY_TOO_LARGE,
                    "The request body exceeds the size limit of this route.",
                )
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
