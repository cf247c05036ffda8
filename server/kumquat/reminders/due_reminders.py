"""Tells devices that a card has come due. A device then syncs and plans its own notifications."""

from datetime import datetime, time, timedelta

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from kumquat.profiles.models import Profile
from kumquat.reminders.models import ReminderMode, ReminderSetting
from kumquat.reminders.push_gateway import PushGateway
from kumquat.reminders.quiet_hours import defer_past_quiet_hours
from kumquat.study.models import Card, SavedWord

MIN_REMINDER_INTERVAL = timedelta(hours=3)


def update_due_reminders(session: Session, gateway: PushGateway, *, now: datetime) -> None:
    """Schedule and cancel reminders. Rows are locked, so concurrent workers send each once."""
    has_due_card = (
        select(SavedWord.id)
        .join(Card)
        .where(
            SavedWord.user_id == ReminderSetting.user_id,
            SavedWord.deleted_at.is_(None),
            Card.due_at <= now,
        )
        .exists()
    )
    needs_reminder = (ReminderSetting.mode == ReminderMode.DUE) & has_due_card
    _cancel_pending_reminders(session, gateway, ~needs_reminder, now)
    _schedule_reminders(session, gateway, needs_reminder, now)


def _cancel_pending_reminders(
    session: Session, gateway: PushGateway, condition: ColumnElement[bool], now: datetime
) -> None:
    settings = session.scalars(
        select(ReminderSetting)
        .where(ReminderSetting.scheduled_for > now, condition)
        .with_for_update(skip_locked=True)
    )
    for setting in settings:
        setting.scheduled_for = None
        gateway.cancel_reminder(setting.user_id)


def _schedule_reminders(
    session: Session, gateway: PushGateway, condition: ColumnElement[bool], now: datetime
) -> None:
    has_recent_reminder = ReminderSetting.scheduled_for > now - MIN_REMINDER_INTERVAL
    rows = session.execute(
        select(ReminderSetting, Profile.timezone)
        .join(Profile)
        .where(has_recent_reminder.is_not(True), condition)
        .with_for_update(skip_locked=True, of=ReminderSetting)
    )
    for setting, timezone in rows:
        setting.scheduled_for = defer_past_quiet_hours(
            now,
            start=time.fromisoformat(setting.quiet_start),
            end=time.fromisoformat(setting.quiet_end),
            timezone=timezone,
        )
        gateway.schedule_reminder(setting.user_id, setting.scheduled_for)
