from importlib import import_module
from pathlib import Path

from alembic import context

import kumquat
from kumquat.database import Base

# Celery's PostgreSQL broker creates and owns these tables.
BROKER_TABLE_NAMES = {"kombu_queue", "kombu_message"}

# Importing a feature's models registers its tables in Base.metadata.
for models_path in Path(kumquat.__file__).parent.glob("*/models.py"):
    import_module(f"kumquat.{models_path.parent.name}.models")

context.configure(
    connection=context.config.attributes["connection"],
    target_metadata=Base.metadata,
    include_name=lambda name, _type, _parent_names: name not in BROKER_TABLE_NAMES,
)
with context.begin_transaction():
    context.run_migrations()
