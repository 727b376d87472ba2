"""Builds WebAuthn options and verifies the responses, with py_webauthn."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from http import HTTPStatus
from typing import Any

import webauthn
from webauthn.helpers import bytes_to_base64url, options_to_json_dict
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)
from webauthn.registration.verify_registration_response import VerifiedRegistration

from evenweek.accounts.models import Account
from evenweek.errors import ApiError
from evenweek.passkeys.challenges import CHALLENGE_LIFETIME_MS
from evenweek.passkeys.models import PasskeyCredential
from evenweek.passkeys.schemas import (
    PasskeyAssertion,
    PasskeyAttestation,
    PasskeyLoginOptions,
    PasskeyRegistrationOptions,
)
from evenweek.settings import Settings

# From the WebAuthn specification. py_webauthn does not check it.
MAX_CREDENTIAL_ID_BYTES = 1023


def build_registration_options(
    settings: Settings, account: Account, existing_credentials: Sequence[PasskeyCredential], challenge: bytes
) -> PasskeyRegistrationOptions:
    options = webauthn.generate_registration_options(
        rp_id=settings.passkey_domain,
        rp_name="Evenweek",
        user_id=account.id.bytes,
        user_name=account.email,
        challenge=challenge,
        timeout=CHALLENGE_LIFETIME_MS,
        # A resident key is what lets a member sign in without typing an email.
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED, user_verification=UserVerificationRequirement.REQUIRED
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=credential.credential_id) for credential in existing_credentials
        ],
    )
    return PasskeyRegistrationOptions.model_validate(options_to_json_dict(options))


def build_login_options(settings: Settings, challenge: bytes) -> PasskeyLoginOptions:
    options = webauthn.generate_authentication_options(
        rp_id=settings.passkey_domain,
        challenge=challenge,
        timeout=CHALLENGE_LIFETIME_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return PasskeyLoginOptions.model_validate(options_to_json_dict(options))


def verify_attestation(settings: Settings, attestation: PasskeyAttestation, challenge: bytes) -> VerifiedRegistration:
    with translate_verification_errors():
        registration = webauthn.verify_registration_response(
            credential=serialise_credential(attestation),
            expected_challenge=challenge,
            expected_rp_id=settings.passkey_domain,
            expected_origin=list_allowed_origins(settings),
            require_user_verification=True,
        )
        if len(registration.credential_id) > MAX_CREDENTIAL_ID_BYTES:
            raise ValueError(f"credential id must be at most {MAX_CREDENTIAL_ID_BYTES} bytes")
    return registration


def verify_assertion(
    settings: Settings, assertion: PasskeyAssertion, challenge: bytes, credential: PasskeyCredential
) -> int:
    """Return the authenticator's new signature count."""
    with translate_verification_errors():
        authentication = webauthn.verify_authentication_response(
            credential=serialise_credential(assertion),
            expected_challenge=challenge,
            expected_rp_id=settings.passkey_domain,
            expected_origin=list_allowed_origins(settings),
            credential_public_key=credential.public_key,
            credential_current_sign_count=credential.sign_count,
            require_user_verification=True,
        )
    return authentication.new_sign_count


def list_allowed_origins(settings: Settings) -> list[str]:
    """iOS reports the domain as the origin, and Android the hash of the app's signing certificate."""
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [settings.passkey_origin or f"https://{settings.passkey_domain}", *android_origins]


def serialise_credential(credential: PasskeyAttestation | PasskeyAssertion) -> dict[str, Any]:
    # rawId always equals id, and react-native-passkeys declares it nullable on Android.
    return credential.model_dump() | {"rawId": credential.id, "type": "public-key"}


@contextmanager
def translate_verification_errors() -> Iterator[None]:
    try:
        yield
    # The cryptography package raises the two built-in errors for a malformed public key.
    except (WebAuthnException, TypeError, ValueError) as error:
        raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_passkey", f"credential is invalid: {error}") from None
