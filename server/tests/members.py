from dataclasses import dataclass
from uuid import uuid4

from fastapi.testclient import TestClient

PASSWORD = "a long test password"


@dataclass
class Member:
    """A signed-in account that calls the API as a phone does."""

    client: TestClient
    account_id: str
    email: str
    token: str

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.token}"}

    def post_sync(self, changes=(), cursor=None, **params):
        body = {"cursor": cursor, "changes": list(changes)}
        return self.client.post("/sync", json=body, params=params, headers=self.headers)

    def sync_changes(self, changes=(), cursor=None, **params):
        return self.post_sync(changes, cursor, **params).raise_for_status().json()

    def pull_changes(self, record_type):
        return [change for change in self.sync_changes()["changes"] if change["type"] == record_type]


def create_email():
    return f"{uuid4().hex}@example.com"


def create_member(client):
    body = client.post("/auth/signup", json={"email": create_email(), "password": PASSWORD}).raise_for_status().json()
    return Member(client, body["accountId"], body["email"], body["token"])
