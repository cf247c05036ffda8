import pytest

from tests.helpers import get_error

PROFILE = {"nativeLang": "en", "targetLang": "vi", "uiLang": "zh", "timezone": "Europe/London"}


def test_put_replaces_the_profile(client):
    client.put("/profile", json=PROFILE).raise_for_status()

    assert client.get("/profile").json().items() >= PROFILE.items()


def test_patch_keeps_the_other_fields(client):
    profile = client.get("/profile").json()

    response = client.patch("/profile", json={"uiLang": "vi"})

    assert response.json() == {**profile, "uiLang": "vi"}


@pytest.mark.parametrize("timezone", ["Asia/Saigon", "Asia/Calcutta", "UTC"])
def test_old_timezone_names_are_accepted(client, timezone):
    assert client.patch("/profile", json={"timezone": timezone}).json()["timezone"] == timezone


@pytest.mark.parametrize(
    "fields",
    [
        {"targetLang": "en"},
        {"targetLang": None},
        {"uiLang": "fr"},
        {"timezone": "Mars/Olympus"},
        {"timezone": "../UTC"},
    ],
)
def test_invalid_profile_is_refused(client, fields):
    assert get_error(client.put("/profile", json=PROFILE | fields)) == (422, "invalid_request")


def test_half_a_language_pair_is_refused(client):
    response = client.patch("/profile", json={"nativeLang": "zh"})

    assert get_error(response) == (422, "invalid_request")
