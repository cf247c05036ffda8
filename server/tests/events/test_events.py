from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect
from sqlalchemy import text

from kumquat.reminders.push_gateway import WebSocketPushGateway

POLICY_VIOLATION = 1008
TRY_AGAIN_LATER = 1013


def get_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def get_user_id(client):
    return client.get("/profile").json()["id"]


def cancel_reminder(database, user_id):
    with database.open_transaction() as session:
        WebSocketPushGateway(session).cancel_reminder(user_id)


@pytest.mark.parametrize(
    "frame",
    [
        {"text": '{"type": "authenticate", "token": "invalid"}'},
        {"text": '{"type": "watchEntry"}'},
        {"text": "not JSON"},
        {"bytes": b"binary"},
    ],
)
def test_first_message_must_authenticate(anonymous_client, frame):
    with anonymous_client.websocket_connect("/events") as websocket:
        websocket.send({"type": "websocket.receive", **frame})

        assert get_close_code(websocket) == POLICY_VIOLATION


def test_silent_client_is_disconnected(anonymous_client, monkeypatch):
    monkeypatch.setattr("kumquat.events.connection.HANDSHAKE_TIMEOUT_SECONDS", 0)

    with anonymous_client.websocket_connect("/events") as websocket:
        assert get_close_code(websocket) == TRY_AGAIN_LATER


def test_watching_a_ready_entry_answers_at_once(client, open_websocket, entry_id):
    with open_websocket(client) as websocket:
        websocket.send_json({"type": "watchEntry", "entryId": entry_id})

        assert websocket.receive_json() == {
            "type": "entryStatus",
            "entryId": entry_id,
            "status": "ready",
        }


def test_watching_an_unknown_entry_answers_failed(client, open_websocket):
    with open_websocket(client) as websocket:
        websocket.send_json({"type": "watchEntry", "entryId": str(uuid4())})

        assert websocket.receive_json()["status"] == "failed"


def test_learner_gets_no_event_of_another(client, sign_in, open_websocket, database, clock):
    other_user_id = get_user_id(sign_in("other@example.com"))
    with open_websocket(client) as websocket:
        with database.open_transaction() as session:
            WebSocketPushGateway(session).schedule_reminder(other_user_id, clock.get_time())
        cancel_reminder(database, get_user_id(client))

        assert websocket.receive_json() == {"type": "cancelReminder"}


def test_signed_out_device_gets_no_further_event(client, open_websocket, database):
    user_id = get_user_id(client)
    with open_websocket(client) as websocket:
        client.post("/auth/sign-out")

        cancel_reminder(database, user_id)

        assert get_close_code(websocket) == POLICY_VIOLATION


def test_events_resume_after_the_listener_loses_its_connection(client, open_websocket, database):
    terminate_listener = text(
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
        "WHERE datname = current_database() AND query LIKE 'LISTEN%'"
    )
    with open_websocket(client) as websocket, database.open_read_session() as session:
        session.execute(terminate_listener)
        assert get_close_code(websocket) == TRY_AGAIN_LATER

    with open_websocket(client) as websocket:
        cancel_reminder(database, get_user_id(client))

        assert websocket.receive_json() == {"type": "cancelReminder"}
