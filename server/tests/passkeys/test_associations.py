import pytest
from fastapi.testclient import TestClient

from evenweek.main import create_app
from tests.members import create_member
from tests.passkeys.authenticator import Authenticator
from tests.passkeys.passkey_requests import create_attestation, post_registration

FINGERPRINT = ":".join(["FF"] * 32)


@pytest.fixture(scope="module")
def associated_client(settings, services):
    overrides = {
        "ios_app_ids": ["ABCDE12345.example.evenweek"],
        "android_package_name": "example.evenweek",
        "android_certificate_fingerprints": [FINGERPRINT],
    }
    with TestClient(create_app(settings.model_copy(update=overrides), services)) as test_client:
        yield test_client


def test_apple_association_names_the_app(associated_client):
    response = associated_client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["ABCDE12345.example.evenweek"]}}


def test_asset_links_name_the_package_and_its_certificate(associated_client):
    [statement] = associated_client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "example.evenweek",
        "sha256_cert_fingerprints": [FINGERPRINT],
    }


def test_asset_links_are_empty_without_an_android_app(client):
    assert client.get("/.well-known/assetlinks.json").json() == []


@pytest.mark.parametrize(("key_hash", "expected_status"), [("_" * 42 + "8", 201), ("A" * 43, 400)])
def test_android_origin_must_match_a_configured_certificate(associated_client, key_hash, expected_status):
    member = create_member(associated_client)
    attestation = create_attestation(member, Authenticator(origin=f"android:apk-key-hash:{key_hash}"))

    assert post_registration(member, attestation).status_code == expected_status
