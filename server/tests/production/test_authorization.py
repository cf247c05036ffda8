"""Goes through every route in openapi.json, so that a new route cannot be left out."""

import re
from uuid import uuid4

import pytest

from tests.helpers import (
    build_review,
    create_lookup,
    get_changes,
    get_entry,
    get_error,
    list_routes,
    save_word,
    set_reminder,
    submit_reviews,
)

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/request",
    "POST /auth/verify",
    "GET /entries/{id}/audio",
}
OWNER_EMAIL = "owner@example.com"


@pytest.mark.parametrize("route", list_routes())
def test_route_needs_a_token_unless_it_is_public(anonymous_client, route):
    method, path = re.sub(r"{\w+}", str(uuid4()), route).split()

    response = anonymous_client.request(method, path)

    assert (response.status_code == 401) == (route not in PUBLIC_ROUTES)


@pytest.fixture
def owner(sign_in):
    return sign_in(OWNER_EMAIL)


@pytest.fixture
def owner_review(owner, entry_id, clock):
    """Gives the owner a row of each kind, and returns the review."""
    create_lookup(owner, entry_id, query="owner-query")
    set_reminder(owner, pushToken="owner-installation").raise_for_status()
    review = build_review(save_word(owner, entry_id)["card"], "good", clock.format_time())
    submit_reviews(owner, review)
    return review


@pytest.fixture
def options_by_route(owner, owner_review, entry_id):
    """Valid input for each route that takes any, naming the owner's rows wherever it can."""
    lookup_id = get_changes(owner)["lookups"][0]["id"]
    sense_id = get_entry(owner, entry_id)["senses"][0]["id"]
    profile = {"nativeLang": "en", "targetLang": "vi", "uiLang": "zh", "timezone": "UTC"}
    reminder = {"mode": "off", "dailyTime": "01:00", "quietStart": "02:00", "quietEnd": "03:00"}
    return {
        "POST /auth/request": {"json": {"email": OWNER_EMAIL}},
        "POST /auth/verify": {"json": {"email": OWNER_EMAIL, "code": "000000"}},
        "PUT /profile": {"json": profile},
        "PATCH /profile": {"json": profile},
        "GET /entries": {"params": {"q": "bank"}},
        "GET /entries/resolve": {"params": {"text": "bank", "lang": "en"}},
        "POST /entries": {"json": {"headword": "bank", "lang": "en"}},
        "POST /entries/{id}/examples": {"json": {"senseId": sense_id}},
        "POST /entries/{id}/reports": {"json": {"message": "Wrong."}},
        "POST /lookups": {"json": {"id": lookup_id, "query": "bank", "entryId": entry_id}},
        "POST /saved-words/batch": {"json": {"entryIds": [entry_id]}},
        "POST /reviews/batch": {"json": [owner_review, owner_review | {"id": str(uuid4())}]},
        "PUT /reminder-settings": {"json": reminder},
        "PUT /reminder-settings/push-token": {"json": {"pushToken": "installation"}},
        "POST /imports/preview": {"files": {"file": b"bank"}},
    }


@pytest.mark.parametrize("route", sorted(set(list_routes()) - PUBLIC_ROUTES))
def test_route_refuses_a_revoked_token(client, route):
    method, path = re.sub(r"{\w+}", str(uuid4()), route).split()
    client.post("/auth/sign-out").raise_for_status()

    response = client.request(method, path, params={"q": "bank"})

    assert get_error(response) == (401, "unauthorized")


def get_private_rows(client):
    return get_changes(client) | {"entries": None, "cursor": None}


@pytest.mark.parametrize("route", list_routes())
def test_route_neither_shows_nor_changes_another_learner(
    client, owner, owner_review, entry_id, options_by_route, route
):
    owner_rows = get_private_rows(owner)
    row_id = owner_review["id"] if "/reviews/" in route else entry_id
    method, path = route.format(id=row_id, entryId=entry_id).split()

    response = client.request(method, path, **options_by_route.get(route, {}))

    assert response.status_code != 422, "Add valid input for this route to options_by_route."
    private_values = ["owner", owner_rows["profile"]["id"], owner_review["cardId"], "reviewCount"]
    assert [value for value in private_values if value in response.text] == []
    assert get_private_rows(owner) == owner_rows


def test_card_of_another_learner_is_rejected_as_unknown(client, owner_review):
    assert submit_reviews(client, owner_review) == [{"status": "rejected", "card": None}]


def test_review_of_another_learner_is_not_found(client, owner_review):
    assert get_error(client.delete(f"/reviews/{owner_review['id']}")) == (404, "not_found")
