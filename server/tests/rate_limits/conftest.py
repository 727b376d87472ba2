import pytest
from fastapi.testclient import TestClient
from uvicorn.middleware.proxy_headers import ProxyHeadersMiddleware

from evenweek.main import create_app
from tests.transactions import execute_sql


@pytest.fixture(scope="package")
def proxied_client(settings, services):
    app = create_app(settings.model_copy(update={"ip_rate_limit_multiplier": 1}), services)
    with TestClient(ProxyHeadersMiddleware(app, trusted_hosts="*")) as test_client:
        yield test_client


@pytest.fixture
def limited_client(proxied_client):
    """A client under the production limits, whose address is its X-Forwarded-For header."""
    execute_sql(proxied_client, "DELETE FROM rate_limit_counters")
    proxied_client.headers["X-Forwarded-For"] = "192.0.2.1"
    return proxied_client
