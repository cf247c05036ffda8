from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kumquat.errors import UnauthorizedError
from kumquat.languages.language import Language
from kumquat.profiles import schemas
from kumquat.profiles.models import Profile
from kumquat.statements import execute_prebuilt

_INCREMENT_VERSION = (
    update(Profile)
    .where(Profile.id == bindparam("user_id"))
    .values(latest_version=Profile.latest_version + 1)
    .returning(Profile.latest_version)
)


def get_or_create_profile(
    session: Session, *, email: str, ui_lang: Language, now: datetime
) -> schemas.Profile:
    session.execute(
        insert(Profile)
        .values(email=email, ui_lang=ui_lang, created_at=now)
        .on_conflict_do_nothing()
    )
    profile = session.scalars(select(Profile).where(Profile.email == email)).one()
    return schemas.Profile.model_validate(profile)


def get_profile(session: Session, *, user_id: UUID) -> schemas.Profile:
    profile = session.get(Profile, user_id)
    if profile is None:
        raise UnauthorizedError
    return schemas.Profile.model_validate(profile)


def update_profile(
    session: Session, *, user_id: UUID, changes: schemas.ProfileUpdate
) -> schemas.Profile:
    version = allocate_sync_version(session, user_id=user_id)
    profile = session.scalars(
        update(Profile)
        .where(Profile.id == user_id)
        .values(**changes.model_dump(by_alias=False, exclude_none=True), version=version)
        .returning(Profile)
    ).one()
    return schemas.Profile.model_validate(profile)


def allocate_sync_version(session: Session, *, user_id: UUID) -> int:
    """Return the version for the rows that this transaction changes. Call it before reading them.

    It locks the profile until the commit. One learner's writes therefore run one at a time, and
    their versions become visible in order, so a sync cursor cannot skip a slow transaction.
    """
    version: int | None = execute_prebuilt(session, _INCREMENT_VERSION, user_id=user_id).scalar()
    if version is None:
        raise UnauthorizedError
    return version
