from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from kumquat.profiles.service import allocate_sync_version
from kumquat.reminders import schemas
from kumquat.reminders.models import ReminderMode, ReminderSetting

DEFAULT_SETTING = schemas.ReminderSetting(
    mode=ReminderMode.OFF,
    daily_time="19:00",
    quiet_start=schemas.DEFAULT_QUIET_START,
    quiet_end=schemas.DEFAULT_QUIET_END,
    push_token=None,
)


def get_reminder_setting(session: Session, *, user_id: UUID) -> schemas.ReminderSetting:
    setting = session.get(ReminderSetting, user_id)
    return schemas.ReminderSetting.model_validate(setting or DEFAULT_SETTING)


def update_reminder_setting(
    session: Session,
    *,
    user_id: UUID,
    changes: schemas.ReminderSettingInput | schemas.PushTokenInput,
) -> schemas.ReminderSetting:
    kept_fields = {"push_token"} - changes.model_fields_set
    values = {
        **changes.model_dump(by_alias=False, exclude=kept_fields),
        "version": allocate_sync_version(session, user_id=user_id),
    }
    setting = session.scalars(
        insert(ReminderSetting)
        .values({"user_id": user_id, **dict(DEFAULT_SETTING), **values})
        .on_conflict_do_update(index_elements=[ReminderSetting.user_id], set_=values)
        .returning(ReminderSetting)
    ).one()
    return schemas.ReminderSetting.model_validate(setting)
