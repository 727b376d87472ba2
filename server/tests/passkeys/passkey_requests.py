from tests.passkeys.authenticator import Authenticator


def post_registration_options(member):
    return member.send_request("POST", "/auth/passkey/register/options")


def create_attestation(member, authenticator):
    return authenticator.create_attestation(post_registration_options(member).raise_for_status().json())


def post_registration(member, attestation, name="iPhone"):
    return member.send_request("POST", "/auth/passkey/register", {"name": name, "credential": attestation})


def register_passkey(member, name="iPhone"):
    """Return the authenticator that holds the new passkey."""
    authenticator = Authenticator()
    post_registration(member, create_attestation(member, authenticator), name).raise_for_status()
    return authenticator


def list_passkeys(member):
    return member.send_request("GET", "/auth/passkey/credentials").raise_for_status().json()["items"]


def remove_passkey(member, passkey):
    return member.send_request("DELETE", f"/auth/passkey/credentials/{passkey['id']}")


def post_login_options(client):
    return client.post("/auth/passkey/login/options")


def create_assertion(client, authenticator):
    return authenticator.create_assertion(post_login_options(client).raise_for_status().json())


def post_assertion(client, assertion):
    return client.post("/auth/passkey/login", json={"credential": assertion})


def log_in_with_passkey(client, authenticator):
    return post_assertion(client, create_assertion(client, authenticator))
