import json
from pathlib import Path

from pydantic.json_schema import models_json_schema

from dev.app import DevSettings, create_dev_app
from kumquat.events.schemas import ClientMessage, ServerEvent

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    """Return the text of openapi.json, from which the app's API types are generated."""
    schema = create_dev_app(DevSettings()).openapi()
    # OpenAPI cannot describe a WebSocket, so its messages are added as plain components.
    _, message_schemas = models_json_schema(
        [(ClientMessage, "validation"), (ServerEvent, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schema["components"]["schemas"] |= message_schemas["$defs"]
    return json.dumps(schema, indent=2, ensure_ascii=False) + "\n"
