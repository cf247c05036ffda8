"""Derived ids, on which two offline devices agree. The app derives the first two likewise."""

from datetime import datetime
from uuid import UUID, uuid5

from kumquat.schemas import format_instant


def derive_saved_word_id(user_id: UUID, entry_id: UUID) -> UUID:
    return uuid5(user_id, f"saved-word:{entry_id}")


def derive_card_id(user_id: UUID, entry_id: UUID) -> UUID:
    return uuid5(user_id, f"card:{entry_id}")


def derive_review_id(card_id: UUID, submitted_reviewed_at: datetime) -> UUID:
    """Return the id of a review that came without one."""
    return uuid5(card_id, f"review:{format_instant(submitted_reviewed_at)}")
