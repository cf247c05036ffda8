"""Stands in for e-mail: codes are kept in memory, printed, and served to this machine."""

from ipaddress import ip_address

from fastapi import APIRouter, Request

from kumquat.errors import NotFoundError
from kumquat.languages.language import Language


class InMemorySignInCodeSender:
    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_code(self, *, email: str, code: str, ui_lang: Language) -> None:
        self.codes_by_email[email] = code
        print(f"Sign-in code for {email}: {code}", flush=True)


def build_sign_in_code_router(sender: InMemorySignInCodeSender) -> APIRouter:
    router = APIRouter(include_in_schema=False)

    @router.get("/dev/sign-in-codes")
    async def get_sign_in_code(email: str, request: Request) -> dict[str, str]:
        is_loopback = request.client is not None and ip_address(request.client.host).is_loopback
        code = sender.codes_by_email.get(email.strip().lower())
        if code is None or not is_loopback:
            raise NotFoundError("No code was sent to this email, or the client is not on loopback.")
        return {"code": code}

    return router
