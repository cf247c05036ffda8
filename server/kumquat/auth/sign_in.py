"""Sign-in by one-time code. No database connection is held during hashing or SMTP."""

import logging
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kumquat.auth.codes import generate_code, hash_code, is_code_correct
from kumquat.auth.models import SignInCode
from kumquat.auth.schemas import SignInResult
from kumquat.auth.sender import DeliveryError, SignInCodeSender
from kumquat.auth.service import start_session
from kumquat.database import Database
from kumquat.errors import ApiError, ErrorCode
from kumquat.languages.language import Language
from kumquat.rate_limits.service import (
    RateLimit,
    Reservation,
    release_reservation,
    reserve_hourly_request,
)

logger = logging.getLogger(__name__)

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS_PER_CODE = 5
EMAIL_LIMIT = RateLimit("hourly_codes_per_email", 5, ErrorCode.SIGN_IN_LIMIT_REACHED)
CLIENT_LIMIT = RateLimit("hourly_codes_per_client", 300, ErrorCode.SIGN_IN_LIMIT_REACHED)


class InvalidCodeError(ApiError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_SIGN_IN_CODE, "The code is wrong, used or expired.")


async def request_code(
    database: Database,
    sender: SignInCodeSender,
    *,
    email: str,
    ui_lang: Language,
    client_address: str,
    now: datetime,
) -> None:
    """Send a new code. If delivery fails, the previous code and the e-mail's count are kept."""
    email_reservation = await database.run_transaction(_reserve_code, email, client_address, now)
    code = generate_code()
    code_hash = await hash_code(code)
    try:
        await sender.send_code(email=email, code=code, ui_lang=ui_lang)
    except DeliveryError as error:
        logger.error("Sign-in code delivery failed: %s", error)
        await database.run_transaction(release_reservation, email_reservation)
        raise ApiError(ErrorCode.EMAIL_DELIVERY_FAILED, "The e-mail could not be sent.") from error
    await database.run_transaction(_store_code, email, code_hash, ui_lang, now)


async def verify_code(
    database: Database, *, email: str, code: str, token_secret: SecretStr, now: datetime
) -> SignInResult:
    # The attempt commits before the comparison, so concurrent guesses cannot exceed the limit.
    code_hash = await database.run_transaction(_count_attempt, email, now)
    if code_hash is None or not await is_code_correct(code, code_hash):
        raise InvalidCodeError
    return await database.run_transaction(_redeem_code, email, code_hash, token_secret, now)


def _reserve_code(session: Session, email: str, client_address: str, now: datetime) -> Reservation:
    reserve_hourly_request(session, CLIENT_LIMIT, subject=client_address, now=now)
    return reserve_hourly_request(session, EMAIL_LIMIT, subject=email, now=now)


def _store_code(
    session: Session, email: str, code_hash: str, ui_lang: Language, now: datetime
) -> None:
    values = {
        "code_hash": code_hash,
        "ui_lang": ui_lang,
        "attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )


def _count_attempt(session: Session, email: str, now: datetime) -> str | None:
    """Return the hash of the code of `email`, or None if it has no usable code."""
    return session.scalar(
        update(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > now,
            SignInCode.attempt_count < MAX_ATTEMPTS_PER_CODE,
        )
        .values(attempt_count=SignInCode.attempt_count + 1)
        .returning(SignInCode.code_hash)
    )


def _redeem_code(
    session: Session, email: str, code_hash: str, token_secret: SecretStr, now: datetime
) -> SignInResult:
    ui_lang = session.scalar(
        delete(SignInCode)
        .where(SignInCode.email == email, SignInCode.code_hash == code_hash)
        .returning(SignInCode.ui_lang)
    )
    if ui_lang is None:
        raise InvalidCodeError
    return start_session(session, email=email, ui_lang=ui_lang, token_secret=token_secret, now=now)
