from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base, build_enum_type
from kumquat.languages.language import Language
from kumquat.profiles.models import UserId


class SignInCode(Base):
    """The one code that can currently sign an e-mail address in."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    ui_lang: Mapped[Language] = mapped_column(build_enum_type(Language))
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class AuthSession(Base):
    """A signed-in device. Its token is valid only while this row exists."""

    __tablename__ = "auth_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)
    expires_at: Mapped[datetime]
