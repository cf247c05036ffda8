from datetime import timedelta

import pytest

from kumquat.reminders.due_reminders import update_due_reminders
from tests.helpers import build_review, call_concurrently, set_reminder, submit_reviews


class RecordingPushGateway:
    def __init__(self):
        self.calls = []

    def schedule_reminder(self, user_id, at):
        self.calls.append(("schedule", at))

    def cancel_reminder(self, user_id):
        self.calls.append(("cancel",))


@pytest.fixture(autouse=True)
def _enable_due_reminders(client, card):
    set_reminder(client).raise_for_status()


@pytest.fixture
def update_reminders(database, clock):
    """Return a function that runs one update and gives the gateway's calls."""

    def run_update():
        gateway = RecordingPushGateway()
        with database.open_transaction() as session:
            update_due_reminders(session, gateway, now=clock.get_time())
        return gateway.calls

    return run_update


def test_reminder_is_scheduled_when_the_first_card_comes_due(client, card, clock, update_reminders):
    submit_reviews(client, build_review(card, "again", clock.format_time()))
    assert update_reminders() == []

    clock.advance(minutes=10)

    assert update_reminders() == [("schedule", clock.get_time())]


@pytest.mark.parametrize("mode", ["off", "daily"])
def test_other_modes_get_no_due_reminder(client, update_reminders, mode):
    set_reminder(client, mode=mode)

    assert update_reminders() == []


def test_deleted_word_is_not_due(client, entry_id, update_reminders):
    client.delete(f"/saved-words/{entry_id}")

    assert update_reminders() == []


@pytest.mark.parametrize(("elapsed_minutes", "expected_call_count"), [(179, 0), (180, 1)])
def test_reminders_are_three_hours_apart(
    clock, update_reminders, elapsed_minutes, expected_call_count
):
    update_reminders()
    clock.advance(minutes=elapsed_minutes)

    assert len(update_reminders()) == expected_call_count


def test_reminder_at_23_00_is_scheduled_for_08_00(clock, update_reminders):
    clock.advance(hours=13)

    assert update_reminders() == [("schedule", clock.get_time() + timedelta(hours=9))]


def test_review_before_a_deferred_reminder_cancels_it_once(client, card, clock, update_reminders):
    clock.advance(hours=13)
    update_reminders()

    submit_reviews(client, build_review(card, "good", clock.format_time()))

    assert update_reminders() + update_reminders() == [("cancel",)]


def test_concurrent_workers_schedule_one_reminder(update_reminders):
    assert sum(map(len, call_concurrently(update_reminders, 4))) == 1


def test_beat_task_reaches_each_connected_device(client, sign_in, open_websocket, run_task, clock):
    with open_websocket(client) as phone, open_websocket(sign_in("learner@example.com")) as tablet:
        run_task("send_due_reminders")

        expected = {"type": "scheduleReminder", "at": clock.format_time()}
        assert phone.receive_json() == tablet.receive_json() == expected
