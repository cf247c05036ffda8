import json
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from uuid import uuid4

from pydantic_core import to_json
from sqlalchemy import func, select

from dev.openapi import OPENAPI_PATH

CASES_DIRECTORY = Path(__file__).parents[2] / "test" / "cases"
SCHEDULE_FIELDS = ("state", "ease", "intervalDays", "dueAt", "reps", "lapses")


def load_cases(file_name):
    """Return a case table that the app's tests read too."""
    return json.loads((CASES_DIRECTORY / file_name).read_bytes())


def get_error(response):
    return response.status_code, response.json()["code"]


def count_rows(database, model):
    with database.open_read_session() as session:
        return session.scalar(select(func.count()).select_from(model))


def load_rows(database, model):
    with database.open_read_session() as session:
        return session.scalars(select(model)).all()


def call_concurrently(function, call_count):
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
    return [future.result() for future in futures]


def save_word(client, entry_id, **body):
    return client.put(f"/saved-words/{entry_id}", json=body).raise_for_status().json()


def build_review(card, rating, reviewed_at, **fields):
    """Return a batch row as the app sends it."""
    return {
        "id": str(uuid4()),
        "cardId": card["id"],
        "rating": rating,
        "reviewedAt": reviewed_at,
        "previousCard": {name: card[name] for name in SCHEDULE_FIELDS},
        **fields,
    }


def submit_reviews(client, *reviews):
    return client.post("/reviews/batch", json=reviews).raise_for_status().json()["results"]


def create_lookup(client, entry_id, **fields):
    body = {"query": "query", "entryId": entry_id, **fields}
    return client.post("/lookups", json=body).raise_for_status().json()


def get_changes(client, cursor=None):
    return client.get("/sync", params={"cursor": cursor}).raise_for_status().json()


def set_reminder(client, **fields):
    body = {"mode": "due", "dailyTime": "19:00", "quietStart": "22:00", "quietEnd": "08:00"}
    return client.put("/reminder-settings", json=body | fields)


def create_entry(client, headword, lang="en"):
    return client.post("/entries", json={"headword": headword, "lang": lang})


def get_entry(client, entry_id):
    return client.get(f"/entries/{entry_id}").raise_for_status().json()


def build_completion(output, finish_reason="stop"):
    """Return a chat-completions reply whose message is `output`, as JSON unless it is text."""
    content = output if isinstance(output, str) else to_json(output).decode()
    return {"choices": [{"message": {"content": content}, "finish_reason": finish_reason}]}


def build_entry_completion(content):
    return build_completion({"result": {"kind": "headword", "entry": content}})


def list_routes():
    """Return each operation of openapi.json, as "GET /entries/{id}"."""
    paths = json.loads(OPENAPI_PATH.read_bytes())["paths"]
    return [
        f"{method.upper()} {path}" for path, operations in paths.items() for method in operations
    ]
