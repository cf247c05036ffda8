import pytest

from tests.helpers import get_error, set_reminder

DEFAULTS = {
    "mode": "off",
    "dailyTime": "19:00",
    "quietStart": "22:00",
    "quietEnd": "08:00",
    "pushToken": None,
}


def test_new_learner_has_the_defaults(client):
    assert client.get("/reminder-settings").json() == DEFAULTS


def test_setting_is_stored(client):
    changes = {"mode": "daily", "dailyTime": "23:00"}

    set_reminder(client, **changes)

    assert client.get("/reminder-settings").json() == DEFAULTS | changes


def test_registering_a_push_token_keeps_the_schedule(client):
    setting = set_reminder(client).json()

    response = client.put("/reminder-settings/push-token", json={"pushToken": "installation-1"})

    assert response.json() == setting | {"pushToken": "installation-1"}


@pytest.mark.parametrize(
    ("fields", "expected_token"), [({}, "installation-1"), ({"pushToken": None}, None)]
)
def test_push_token_changes_only_if_given(client, fields, expected_token):
    set_reminder(client, pushToken="installation-1")

    assert set_reminder(client, **fields).json()["pushToken"] == expected_token


@pytest.mark.parametrize("daily_time", ["24:00", "7:00", "07:60", "07:00:00", "07:00\n"])
def test_malformed_time_is_refused(client, daily_time):
    assert get_error(set_reminder(client, dailyTime=daily_time)) == (422, "invalid_request")


def test_absent_quiet_hours_take_their_defaults(client):
    set_reminder(client, quietStart="21:00")

    setting = client.put("/reminder-settings", json={"mode": "daily", "dailyTime": "23:00"}).json()

    assert (setting["quietStart"], setting["quietEnd"]) == ("22:00", "08:00")
