from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.databases import create_temporary_database
from dev.job_queue import InProcessJobQueue
from evenweek.auth import passwords
from evenweek.main import create_app
from evenweek.services import Services
from evenweek.settings import Settings
from tests.editors import EDITOR_TOKEN, Editor
from tests.fakes import RecordingMailer
from tests.members import FAST_PASSWORD_HASHER, insert_member
from tests.transactions import execute_sql


@pytest.fixture(scope="session", autouse=True)
def fast_password_hashing():
    """Argon2 at its production cost would take a third of the suite's time."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setattr(passwords, "password_hasher", FAST_PASSWORD_HASHER)
        monkeypatch.setattr(passwords, "DUMMY_HASH", FAST_PASSWORD_HASHER.hash(uuid4().hex))
        yield


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        media_directory=tmp_path_factory.mktemp("media"),
        deletion_log_directory=tmp_path_factory.mktemp("deleted-accounts"),
        editor_token=EDITOR_TOKEN,
        ip_rate_limit_multiplier=10_000,
        passkey_domain="evenweek.example",
    )


@pytest.fixture(scope="session")
def mailer():
    return RecordingMailer()


@pytest.fixture(scope="session")
def services(settings, mailer):
    return Services(mailer=mailer, job_queue=InProcessJobQueue(settings))


@pytest.fixture(scope="session")
def client(settings, services):
    with TestClient(create_app(settings, services)) as test_client:
        yield test_client


@pytest.fixture
def member(client):
    return insert_member(client)


@pytest.fixture
def other_member(client):
    return insert_member(client)


@pytest.fixture
def empty_catalog(client):
    execute_sql(client, "DELETE FROM catalog_recipes")
    execute_sql(client, "DELETE FROM catalog_programs")


@pytest.fixture
def editor(client, empty_catalog):
    return Editor(client)
