from dataclasses import dataclass, replace
from uuid import uuid4

from httpx2 import Client
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from evenweek.accounts.recovery import generate_recovery_key
from evenweek.accounts.service import create_account
from evenweek.auth.tokens import issue_token
from tests.transactions import run_in_transaction

PASSWORD = "a long test password"
FAST_PASSWORD_HASHER = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)])
PASSWORD_HASH = FAST_PASSWORD_HASHER.hash(PASSWORD)


@dataclass
class Member:
    """A signed-in account that calls the API as a phone does."""

    client: Client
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


def post_signup(client, email, **fields):
    return client.post("/auth/signup", json={"email": email, "password": PASSWORD} | fields)


def create_member(client):
    body = post_signup(client, create_email()).raise_for_status().json()
    return Member(client, body["accountId"], body["email"], body["token"])


def insert_member(client):
    """Create the same rows as a sign-up without counting towards its rate limit."""

    async def insert_account(session):
        account = await create_account(session, create_email(), PASSWORD_HASH, generate_recovery_key())
        return issue_token(session, account)

    response = run_in_transaction(client, insert_account)
    return Member(client, str(response.account_id), response.email, response.token)
