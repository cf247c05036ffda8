"""Sessions and accounts."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from pydantic import SecretStr
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from kumquat.auth.models import AuthSession, SignInCode
from kumquat.auth.schemas import SignInResult
from kumquat.auth.tokens import decode_token, encode_token
from kumquat.errors import UnauthorizedError
from kumquat.languages.language import Language
from kumquat.profiles.models import Profile
from kumquat.profiles.service import get_or_create_profile
from kumquat.statements import execute_prebuilt

SESSION_LIFETIME = timedelta(days=365)

_SELECT_LEARNER = (
    select(Profile.id, AuthSession.id, Profile.native_lang, Profile.target_lang, Profile.timezone)
    .join_from(AuthSession, Profile)
    .where(AuthSession.id == bindparam("id"), AuthSession.expires_at > bindparam("now"))
)


@dataclass(frozen=True)
class Learner:
    """The sender of an authenticated request. The language pair is None before onboarding."""

    id: UUID
    auth_session_id: UUID
    native_lang: Language | None
    target_lang: Language | None
    timezone: str


def start_session(
    session: Session, *, email: str, ui_lang: Language, token_secret: SecretStr, now: datetime
) -> SignInResult:
    """Sign `email` in, and create its account on first use."""
    profile = get_or_create_profile(session, email=email, ui_lang=ui_lang, now=now)
    auth_session = AuthSession(id=uuid4(), user_id=profile.id, expires_at=now + SESSION_LIFETIME)
    session.add(auth_session)
    return SignInResult(token=encode_token(auth_session.id, token_secret), profile=profile)


def authenticate_token(
    session: Session, *, token: str, token_secret: SecretStr, now: datetime
) -> Learner:
    row = execute_prebuilt(
        session, _SELECT_LEARNER, id=decode_token(token, token_secret), now=now
    ).first()
    if row is None:
        raise UnauthorizedError
    return Learner(*row)


def revoke_session(session: Session, *, auth_session_id: UUID) -> None:
    session.execute(delete(AuthSession).where(AuthSession.id == auth_session_id))


def delete_account(session: Session, *, user_id: UUID) -> None:
    """Delete the profile and its pending code. Foreign keys cascade to the learner's other rows."""
    email = select(Profile.email).where(Profile.id == user_id).scalar_subquery()
    session.execute(delete(SignInCode).where(SignInCode.email == email))
    session.execute(delete(Profile).where(Profile.id == user_id))


def purge_expired_credentials(session: Session, *, now: datetime) -> None:
    session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    session.execute(delete(AuthSession).where(AuthSession.expires_at <= now))
