"""Test databases. Restoring rows is quicker than dropping a database, which forces a checkpoint."""

from contextlib import closing, contextmanager

from sqlalchemy import text

from dev.databases import create_temporary_database
from kumquat.database import Base, Database


@contextmanager
def copy_database(template_name):
    with create_temporary_database(template_name) as url, closing(Database(url)) as database:
        yield database


def save_snapshot(database):
    with database.open_transaction() as session:
        session.execute(text("CREATE SCHEMA snapshot"))
        for table in Base.metadata.sorted_tables:
            session.execute(text(f"CREATE TABLE snapshot.{table.name} AS TABLE {table.name}"))


def restore_snapshot(database):
    with database.open_transaction() as session:
        for table in reversed(Base.metadata.sorted_tables):
            session.execute(table.delete())
        for table in Base.metadata.sorted_tables:
            session.execute(text(f"INSERT INTO {table.name} TABLE snapshot.{table.name}"))
