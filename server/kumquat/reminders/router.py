from fastapi import APIRouter

from kumquat.auth.dependencies import CurrentLearner
from kumquat.dependencies import DatabaseDependency
from kumquat.reminders import service
from kumquat.reminders.schemas import PushTokenInput, ReminderSetting, ReminderSettingInput

router = APIRouter(tags=["reminders"])


@router.get("/reminder-settings")
async def get_reminder_setting(
    learner: CurrentLearner, database: DatabaseDependency
) -> ReminderSetting:
    return await database.run_query(service.get_reminder_setting, user_id=learner.id)


@router.put("/reminder-settings")
async def replace_reminder_setting(
    body: ReminderSettingInput, learner: CurrentLearner, database: DatabaseDependency
) -> ReminderSetting:
    return await database.run_transaction(
        service.update_reminder_setting, user_id=learner.id, changes=body
    )


@router.put("/reminder-settings/push-token")
async def register_push_token(
    body: PushTokenInput, learner: CurrentLearner, database: DatabaseDependency
) -> ReminderSetting:
    return await database.run_transaction(
        service.update_reminder_setting, user_id=learner.id, changes=body
    )
