import pytest


def test_me_describes_the_callers_account(member, other_member):
    account = member.send_request("GET", "/me").json()

    assert account.keys() == {"id", "email", "createdAt"}
    assert (account["id"], account["email"]) == (member.account_id, member.email)


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/me"),
        ("DELETE", "/me"),
        ("GET", "/export"),
        ("POST", "/feedback"),
        ("POST", "/auth/password"),
        ("POST", "/auth/passkey/register/options"),
        ("POST", "/auth/passkey/register"),
        ("GET", "/auth/passkey/credentials"),
        ("DELETE", f"/auth/passkey/credentials/{'0' * 32}"),
    ],
)
def test_route_requires_a_valid_token(client, method, path, headers):
    assert client.request(method, path, headers=headers).status_code == 401
