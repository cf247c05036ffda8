from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kumquat.database import Base
from kumquat.dictionary.models import Entry, Sense
from kumquat.profiles.models import UserId


class Report(Base):
    """A learner's report of a mistake in an entry. It is deleted once it has been dealt with."""

    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId]
    entry_id: Mapped[UUID] = mapped_column(ForeignKey("entries.id"))
    sense_id: Mapped[UUID | None] = mapped_column(ForeignKey("senses.id", ondelete="SET NULL"))
    message: Mapped[str]
    created_at: Mapped[datetime]

    entry: Mapped[Entry] = relationship(lazy="joined")
    sense: Mapped[Sense | None] = relationship(lazy="joined")
