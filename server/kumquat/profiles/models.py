from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base, build_enum_type
from kumquat.languages.language import Language

# The owner of a row. Deleting the profile deletes the row.
UserId = Annotated[UUID, mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))]
# The value of `Profile.latest_version` in the transaction that last changed a row.
SyncVersion = Annotated[int, mapped_column(BigInteger)]


class Profile(Base):
    __tablename__ = "profiles"
    __table_args__ = (
        CheckConstraint("native_lang <> target_lang", name="languages_differ"),
        CheckConstraint("(native_lang IS NULL) = (target_lang IS NULL)", name="pair_is_complete"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    native_lang: Mapped[Language | None] = mapped_column(build_enum_type(Language))
    target_lang: Mapped[Language | None] = mapped_column(build_enum_type(Language))
    ui_lang: Mapped[Language] = mapped_column(build_enum_type(Language))
    timezone: Mapped[str] = mapped_column(default="UTC")
    created_at: Mapped[datetime]
    version: Mapped[SyncVersion] = mapped_column(default=1)
    # Counts the transactions that changed any of the learner's synced rows.
    latest_version: Mapped[int] = mapped_column(BigInteger, default=1)
