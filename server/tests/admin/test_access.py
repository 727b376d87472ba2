import pytest

from tests.editors import EDITOR_HEADERS, EDITOR_TOKEN
from tests.images import create_image_bytes, upload_photo
from tests.responses import get_error

for_each_admin_route = pytest.mark.parametrize(
    ("method", "path"),
    [
        ("PUT", "/admin/recipes/porridge"),
        ("DELETE", "/admin/recipes/porridge"),
        ("PUT", "/admin/programs/push-ups"),
        ("POST", "/admin/media"),
    ],
)


@for_each_admin_route
def test_admin_route_requires_a_token(client, method, path):
    assert client.request(method, path).status_code == 401


@for_each_admin_route
def test_admin_route_refuses_the_token_of_a_member(client, member, method, path):
    response = client.request(method, path, headers=member.headers)

    assert get_error(response) == (403, "invalid_editor_token")


@for_each_admin_route
def test_admin_route_is_closed_while_the_editor_token_is_unset(client, settings, monkeypatch, method, path):
    monkeypatch.setattr(settings, "editor_token", None)

    response = client.request(method, path, headers=EDITOR_HEADERS)

    assert get_error(response) == (403, "editor_api_disabled")


@pytest.mark.parametrize("token", [EDITOR_TOKEN[:-1], EDITOR_TOKEN + "x", "é" * 32])
def test_other_token_is_refused(client, token):
    assert client.post("/admin/media", headers={"Authorization": f"Bearer {token}".encode()}).status_code == 403


def test_editor_token_does_not_open_sync(client):
    assert client.post("/sync", json={"cursor": None, "changes": []}, headers=EDITOR_HEADERS).status_code == 401


def test_editor_token_does_not_open_the_photo_of_a_member(client, member):
    assert client.get(upload_photo(member), headers=EDITOR_HEADERS).status_code == 401


def test_editor_token_does_not_upload_a_member_photo(client):
    assert client.post("/media", files={"file": create_image_bytes()}, headers=EDITOR_HEADERS).status_code == 401
