from dataclasses import dataclass, replace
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

    def send_request(self, method, path, json=None):
        return self.client.request(method, path, json=json, headers=self.headers)

    def log_in_again(self):
        """Return the same account on a second phone."""
        return replace(self, token=post_login(self.client, self.email).raise_for_status().json()["token"])

    def delete_account(self):
        self.send_request("DELETE", "/me").raise_for_status()

    def post_sync(self, changes=(), cursor=None, **params):
        body = {"cursor": cursor, "changes": list(changes)}
        return self.client.post("/sync", json=body, params=params, headers=self.headers)

    def sync_changes(self, changes=(), cursor=None, **params):
        return self.post_sync(changes, cursor, **params).raise_for_status().json()

    def pull_changes(self, record_type):
        return [change for change in self.sync_changes()["changes"] if change["type"] == record_type]


def create_email():
    return f"{uuid4().hex}@example.com"


def post_login(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def post_signup(client, email):
    return client.post("/auth/signup", json={"email": email, "password": PASSWORD})


def create_member(client):
    body = post_signup(client, create_email()).raise_for_status().json()
    return Member(client, body["accountId"], body["email"], body["token"])
