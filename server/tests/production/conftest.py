from uuid import uuid4

import pytest

from dev.deployment import run_deployment
from tests.databases import copy_database


@pytest.fixture(scope="package")
def deployment_database(library_template_name):
    with copy_database(library_template_name) as database:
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
