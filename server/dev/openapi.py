import json
from pathlib import Path

from dev.app import DevSettings, create_dev_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def render_openapi() -> str:
    """Return the text of openapi.json, from which the app's API types are generated."""
    schema = create_dev_app(DevSettings()).openapi()
    return json.dumps(schema, indent=2, ensure_ascii=False) + "\n"
