from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base
from kumquat.profiles.models import SyncVersion, UserId


class Lookup(Base):
    __tablename__ = "lookups"
    __table_args__ = (
        Index(None, "user_id", "at", "version"),
        Index(None, "user_id", "entry_id"),
        Index(None, "user_id", "version"),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    query: Mapped[str]
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("entries.id"))
    at: Mapped[datetime]
    version: Mapped[SyncVersion]
