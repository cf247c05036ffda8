from contextlib import closing
from uuid import uuid4

import pytest

from dev.databases import create_temporary_database
from dev.deployment import run_deployment
from kumquat.database import Database


@pytest.fixture(scope="package")
def deployment_database(library_template_name):
    with (
        create_temporary_database(library_template_name) as url,
        closing(Database(url)) as database,
    ):
        yield database


@pytest.fixture(scope="package")
def deployment(deployment_database, tmp_path_factory):
    """Real processes, shared by the tests in the xdist group "deployment"."""
    with run_deployment(deployment_database.url, tmp_path_factory.mktemp("logs")) as deployment:
        yield deployment


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def token(deployment, email):
    return deployment.sign_in(email)
