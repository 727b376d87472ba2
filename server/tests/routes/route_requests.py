"""One request for every HTTP route, which the isolation tests, the fuzz tests and the latency benchmark share."""

import json
from collections.abc import Callable
from dataclasses import dataclass, field

from evenweek.media.covers import store_cover
from tests.accounts.account_data import CHANGES
from tests.auth.password_requests import request_reset
from tests.editors import EDITOR_HEADERS, create_program_draft, create_recipe_draft
from tests.images import create_image_bytes, upload_photo
from tests.members import PASSWORD, Member, create_email
from tests.passkeys.authenticator import Authenticator
from tests.passkeys.passkey_requests import create_assertion, create_attestation, list_passkeys, register_passkey


@dataclass(frozen=True)
class RouteRequest:
    method: str
    path: str
    # Bytes are sent as they are, and anything else as JSON.
    body: object = None
    params: dict = field(default_factory=dict)
    content_type: str = "application/json"
    file: bytes | None = None

    def get_valid_headers(self, member):
        return EDITOR_HEADERS if self.path.startswith("/admin/") else member.headers


def send_request(client, request, headers):
    if request.file is not None:
        return client.request(request.method, request.path, files={"file": request.file}, headers=headers)
    # httpx's own encoder refuses NaN and lone surrogates.
    content = request.body if isinstance(request.body, bytes | None) else json.dumps(request.body)
    headers = headers | {"Content-Type": request.content_type}
    return client.request(request.method, request.path, params=request.params, content=content, headers=headers)


def build_cover_request(caller, _owner):
    media_directory = caller.client.app_state["settings"].media_directory
    return RouteRequest("GET", store_cover(media_directory, create_image_bytes(colour="teal", image_format="WEBP")))


def build_sign_up_request(_caller, owner):
    body = {"email": create_email(), "password": PASSWORD, "previousToken": owner.token}
    return RouteRequest("POST", "/auth/signup", body)


def build_passkey_registration_request(caller, _owner):
    body = {"name": "Pixel", "credential": create_attestation(caller, Authenticator())}
    return RouteRequest("POST", "/auth/passkey/register", body)


def build_passkey_login_request(caller, _owner):
    body = {"credential": create_assertion(caller.client, register_passkey(caller))}
    return RouteRequest("POST", "/auth/passkey/login", body)


def build_passkey_removal_request(_caller, owner):
    register_passkey(owner)
    return RouteRequest("DELETE", f"/auth/passkey/credentials/{list_passkeys(owner)[0]['id']}")


def build_reset_confirmation_request(caller, _owner):
    mailer = caller.client.app_state["services"].mailer
    return RouteRequest("POST", "/auth/password-reset/confirm", request_reset(caller.client, mailer, caller.email))


def create_constant_builder(*arguments, **fields):
    return lambda _caller, _owner: RouteRequest(*arguments, **fields)


# Keyed by route name. Wherever a route takes an id, the caller's request names the owner's resource. The request is
# valid when the caller is the owner.
REQUEST_BUILDERS: dict[str, Callable[[Member, Member], RouteRequest]] = {
    "get_account": create_constant_builder("GET", "/me"),
    "delete_account": create_constant_builder("DELETE", "/me"),
    "export_account": create_constant_builder("GET", "/export"),
    "sign_up": build_sign_up_request,
    "log_in": lambda caller, _owner: RouteRequest("POST", "/auth/login", {"email": caller.email, "password": PASSWORD}),
    "log_out": create_constant_builder("POST", "/auth/logout"),
    "change_password": create_constant_builder(
        "POST", "/auth/password", {"currentPassword": PASSWORD, "newPassword": PASSWORD}
    ),
    "request_password_reset": lambda caller, _owner: RouteRequest(
        "POST", "/auth/password-reset/request", {"email": caller.email}
    ),
    "confirm_password_reset": build_reset_confirmation_request,
    "create_passkey_registration_options": create_constant_builder("POST", "/auth/passkey/register/options"),
    "register_passkey": build_passkey_registration_request,
    "create_passkey_login_options": create_constant_builder("POST", "/auth/passkey/login/options"),
    "log_in_with_passkey": build_passkey_login_request,
    "list_passkeys": create_constant_builder("GET", "/auth/passkey/credentials"),
    "remove_passkey": build_passkey_removal_request,
    "get_apple_association": create_constant_builder("GET", "/.well-known/apple-app-site-association"),
    "get_android_asset_links": create_constant_builder("GET", "/.well-known/assetlinks.json"),
    "sync_records": create_constant_builder(
        "POST", "/sync", {"cursor": None, "changes": [change | {"updatedAt": 2} for change in CHANGES]}
    ),
    "send_feedback": create_constant_builder("POST", "/feedback", {"id": "feedback-1", "text": "Add a timer"}),
    "upload_photo": create_constant_builder("POST", "/media", file=create_image_bytes()),
    "get_photo": lambda _caller, owner: RouteRequest("GET", upload_photo(owner)),
    "get_cover": build_cover_request,
    "list_recipes": create_constant_builder("GET", "/recipes"),
    "list_ingredients": create_constant_builder("GET", "/ingredients"),
    "list_programs": create_constant_builder("GET", "/programs"),
    "search_nutrients": create_constant_builder("GET", "/nutrients", params={"q": "beef"}),
    "check_health": create_constant_builder("GET", "/health"),
    "put_recipe": create_constant_builder("PUT", "/admin/recipes/porridge", create_recipe_draft()),
    "delete_recipe": create_constant_builder("DELETE", "/admin/recipes/porridge"),
    "put_program": create_constant_builder("PUT", "/admin/programs/push-ups", create_program_draft()),
    "upload_cover": create_constant_builder("POST", "/admin/media", file=create_image_bytes()),
    "list_feedback": create_constant_builder("GET", "/admin/feedback"),
}
