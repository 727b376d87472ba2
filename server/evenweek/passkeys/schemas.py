"""The WebAuthn JSON that react-native-passkeys takes and returns, reduced to the keys that the server uses."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from evenweek.schemas import ApiModel, Name

Base64Url = Annotated[
    str,
    StringConstraints(pattern=r"^([A-Za-z0-9_-]{4})*([A-Za-z0-9_-]{2,3}={0,2})?$", max_length=20_000),
]


class WebAuthnModel(ApiModel):
    """Each platform adds keys of its own, which are ignored."""

    model_config = ApiModel.model_config | {"extra": "ignore"}


class PasskeyRelyingParty(WebAuthnModel):
    id: str
    name: str


class PasskeyUser(WebAuthnModel):
    id: Base64Url
    name: str
    display_name: str


class PasskeyAlgorithm(WebAuthnModel):
    type: Literal["public-key"]
    alg: int


class PasskeyDescriptor(WebAuthnModel):
    type: Literal["public-key"]
    id: Base64Url


class PasskeyAuthenticatorSelection(WebAuthnModel):
    resident_key: Literal["required"]
    require_resident_key: bool
    user_verification: Literal["required"]


class PasskeyRegistrationOptions(WebAuthnModel):
    """The argument of react-native-passkeys' `create`."""

    rp: PasskeyRelyingParty
    user: PasskeyUser
    challenge: Base64Url
    pub_key_cred_params: list[PasskeyAlgorithm]
    timeout: int
    exclude_credentials: list[PasskeyDescriptor]
    authenticator_selection: PasskeyAuthenticatorSelection
    attestation: Literal["none"]


class PasskeyLoginOptions(WebAuthnModel):
    """The argument of react-native-passkeys' `get`."""

    rp_id: str
    challenge: Base64Url
    timeout: int
    user_verification: Literal["required"]


class AuthenticatorResponse(WebAuthnModel):
    client_data_json: Base64Url = Field(alias="clientDataJSON")


class AttestationResponse(AuthenticatorResponse):
    attestation_object: Base64Url


class AssertionResponse(AuthenticatorResponse):
    authenticator_data: Base64Url
    signature: Base64Url


class PasskeyAttestation(WebAuthnModel):
    """The result of react-native-passkeys' `create`."""

    id: Base64Url
    response: AttestationResponse


class PasskeyAssertion(WebAuthnModel):
    """The result of react-native-passkeys' `get`."""

    id: Base64Url
    response: AssertionResponse


class ClientData(WebAuthnModel):
    challenge: Base64Url


class PasskeyRegistration(ApiModel):
    name: Name = Field(description="Tells the passkey from the member's others in Settings, such as the phone's name.")
    credential: PasskeyAttestation


class PasskeyLogin(ApiModel):
    credential: PasskeyAssertion


class Passkey(ApiModel):
    id: UUID
    name: str
    created_at: datetime
    last_used_at: datetime | None
