from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from kumquat.database import Base


class LibraryImport(Base):
    """The latest import, in the table's only row. It lets an unchanged library go unparsed."""

    __tablename__ = "library_imports"

    checksum: Mapped[str] = mapped_column(primary_key=True)
    imported_at: Mapped[datetime]
