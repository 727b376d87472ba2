import hashlib
import json
import secrets
from dataclasses import dataclass, field

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

USER_PRESENT_FLAG = 0x01
USER_VERIFIED_FLAG = 0x04
ATTESTED_CREDENTIAL_FLAG = 0x40


def generate_private_key():
    return ec.generate_private_key(ec.SECP256R1())


@dataclass
class Authenticator:
    """A software authenticator with one ES256 credential. It answers in the JSON of react-native-passkeys."""

    origin: str = "https://evenweek.example"
    is_user_verified: bool = True
    sign_count: int = 0
    credential_id: bytes = field(default_factory=secrets.token_bytes)
    private_key: ec.EllipticCurvePrivateKey = field(default_factory=generate_private_key)

    def create_attestation(self, options):
        aaguid = bytes(16)
        credential_data = aaguid + len(self.credential_id).to_bytes(2) + self.credential_id + self._encode_public_key()
        authenticator_data = self._build_authenticator_data(options["rp"]["id"], ATTESTED_CREDENTIAL_FLAG)
        attestation = {"fmt": "none", "attStmt": {}, "authData": authenticator_data + credential_data}
        return self._build_credential(
            clientDataJSON=self._build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps(attestation),
        )

    def create_assertion(self, options):
        authenticator_data = self._build_authenticator_data(options["rpId"])
        client_data = self._build_client_data("webauthn.get", options)
        signed_data = authenticator_data + hashlib.sha256(client_data).digest()
        return self._build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(signed_data, ec.ECDSA(hashes.SHA256())),
        )

    def _build_credential(self, **response):
        return {
            "id": bytes_to_base64url(self.credential_id),
            "rawId": bytes_to_base64url(self.credential_id),
            "type": "public-key",
            "clientExtensionResults": {},
            "response": {key: bytes_to_base64url(value) for key, value in response.items()},
        }

    def _build_client_data(self, ceremony_type, options):
        return json.dumps({"type": ceremony_type, "challenge": options["challenge"], "origin": self.origin}).encode()

    def _build_authenticator_data(self, rp_id, extra_flags=0):
        flags = USER_PRESENT_FLAG | (USER_VERIFIED_FLAG if self.is_user_verified else 0) | extra_flags
        return hashlib.sha256(rp_id.encode()).digest() + flags.to_bytes(1) + self.sign_count.to_bytes(4)

    def _encode_public_key(self):
        point = self.private_key.public_key().public_numbers()
        # COSE labels: key type EC2, algorithm ES256, curve P-256, x, y.
        return cbor2.dumps({1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)})
