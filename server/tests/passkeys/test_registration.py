import pytest

from tests.passkeys.authenticator import Authenticator
from tests.passkeys.passkey_requests import (
    create_attestation,
    list_passkeys,
    post_registration,
    post_registration_options,
    register_passkey,
    remove_passkey,
)
from tests.responses import get_error


def test_passkeys_are_listed_oldest_first(member):
    register_passkey(member, "Zoë's <iPhone>")
    register_passkey(member, "Pixel")

    assert [passkey["name"] for passkey in list_passkeys(member)] == ["Zoë's <iPhone>", "Pixel"]


def test_list_holds_no_key_material(member):
    register_passkey(member)

    assert list_passkeys(member)[0].keys() == {"id", "name", "createdAt", "lastUsedAt"}


def test_options_exclude_only_the_members_own_passkeys(member, other_member):
    register_passkey(other_member)
    attestation = create_attestation(member, Authenticator())
    post_registration(member, attestation)

    options = post_registration_options(member).json()

    assert options["excludeCredentials"] == [{"type": "public-key", "id": attestation["id"]}]


def test_extra_keys_of_a_platform_are_ignored(member):
    attestation = create_attestation(member, Authenticator())
    attestation |= {"authenticatorAttachment": "platform", "clientExtensionResults": None}
    attestation["response"] |= {"transports": ["internal", "hybrid"], "publicKeyAlgorithm": -7, "publicKey": None}

    assert post_registration(member, attestation).status_code == 201


@pytest.mark.parametrize(
    "authenticator",
    [
        pytest.param(Authenticator(origin="https://other.example"), id="wrong origin"),
        pytest.param(Authenticator(is_user_verified=False), id="no user verification"),
    ],
)
def test_invalid_attestation_is_refused(member, authenticator):
    assert get_error(post_registration(member, create_attestation(member, authenticator))) == (400, "invalid_passkey")


@pytest.mark.parametrize(("byte_count", "expected_status"), [(1023, 201), (1024, 400)])
def test_credential_id_has_at_most_1023_bytes(member, byte_count, expected_status):
    attestation = create_attestation(member, Authenticator(credential_id=bytes(byte_count)))

    assert post_registration(member, attestation).status_code == expected_status


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"attestationObject": "not base64!"}, (422, "invalid_request")),
        ({"attestationObject": "AAAAA"}, (422, "invalid_request")),
        ({"attestationObject": "AAAA"}, (400, "invalid_passkey")),
        ({"clientDataJSON": "____"}, (400, "invalid_challenge")),
    ],
)
def test_malformed_attestation_is_refused(member, overrides, expected_error):
    attestation = create_attestation(member, Authenticator())
    attestation["response"] |= overrides

    assert get_error(post_registration(member, attestation)) == expected_error


def test_replayed_challenge_is_refused(member):
    options = post_registration_options(member).json()
    post_registration(member, Authenticator().create_attestation(options))

    response = post_registration(member, Authenticator().create_attestation(options))

    assert get_error(response) == (400, "invalid_challenge")


def test_challenge_of_another_member_is_refused(member, other_member):
    attestation = create_attestation(other_member, Authenticator())

    assert get_error(post_registration(member, attestation)) == (400, "invalid_challenge")


def test_credential_id_of_another_member_is_refused(member, other_member):
    authenticator = Authenticator(credential_id=register_passkey(other_member).credential_id)

    assert get_error(post_registration(member, create_attestation(member, authenticator))) == (409, "passkey_exists")


def test_account_has_at_most_20_passkeys(member):
    pending_attestation = create_attestation(member, Authenticator())
    for _ in range(20):
        register_passkey(member)

    assert get_error(post_registration_options(member)) == (422, "too_many_passkeys")
    assert get_error(post_registration(member, pending_attestation)) == (422, "too_many_passkeys")


def test_list_omits_the_passkeys_of_another_member(member, other_member):
    register_passkey(other_member)

    assert list_passkeys(member) == []


def test_removal_keeps_the_other_passkeys(member):
    register_passkey(member)
    register_passkey(member)
    first_passkey, second_passkey = list_passkeys(member)

    remove_passkey(member, first_passkey)

    assert list_passkeys(member) == [second_passkey]


def test_passkey_of_another_member_cannot_be_removed(member, other_member):
    register_passkey(other_member)
    [passkey] = list_passkeys(other_member)

    assert get_error(remove_passkey(member, passkey)) == (404, "not_found")
    assert list_passkeys(other_member) == [passkey]
