from dataclasses import replace

import pytest
from fastapi.testclient import TestClient

from evenweek.jobs.queue import ArqJobQueue
from evenweek.main import create_app
from evenweek.media.photos import get_photo_directory
from tests.images import upload_photo
from tests.ports import find_free_port


@pytest.fixture
def photo_directory(settings, member):
    upload_photo(member)
    return get_photo_directory(settings.media_directory, member.account_id)


@pytest.fixture
def delete_through_arq(settings, services):
    def delete_account(member, redis_url=None):
        """Without `redis_url`, Redis is unreachable and the job is lost."""
        job_queue = ArqJobQueue(redis_url or f"redis://127.0.0.1:{find_free_port()}")
        with TestClient(create_app(settings, replace(services, job_queue=job_queue))) as client:
            replace(member, client=client).delete_account()

    return delete_account
