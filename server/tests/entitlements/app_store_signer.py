"""A generated certificate authority that signs data in the App Store's format."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

INTERMEDIATE_MARKER_OID = "1.2.840.113635.100.6.2.1"
LEAF_MARKER_OID = "1.2.840.113635.100.6.11.1"
APP_FIELDS = {"bundleId": "com.burjlens.app", "environment": "Production"}
APP_ID = 1234567890
NOW = datetime.now(UTC).replace(microsecond=0)


def get_time(day_offset):
    return NOW + timedelta(days=day_offset)


def get_timestamp(day_offset):
    return int(get_time(day_offset).timestamp() * 1000)


def create_name(common_name):
    return x509.Name([x509.NameAttribute(x509.NameOID.COMMON_NAME, common_name)])


def create_certificate(name, key, issuer_name, issuer_key, marker_oid=None, expiry_day=365):
    is_authority = name != "Leaf"
    usage = x509.KeyUsage(not is_authority, False, False, False, False, is_authority, is_authority, False, False)
    builder = (
        x509.CertificateBuilder()
        .subject_name(create_name(name))
        .issuer_name(create_name(issuer_name))
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(get_time(-365))
        .not_valid_after(get_time(expiry_day))
        .add_extension(x509.BasicConstraints(ca=is_authority, path_length=None), critical=True)
        .add_extension(usage, critical=True)
        .add_extension(x509.SubjectKeyIdentifier.from_public_key(key.public_key()), critical=False)
        .add_extension(x509.AuthorityKeyIdentifier.from_issuer_public_key(issuer_key.public_key()), critical=False)
    )
    if marker_oid:
        marker = x509.UnrecognizedExtension(x509.ObjectIdentifier(marker_oid), b"\x05\x00")
        builder = builder.add_extension(marker, critical=False)
    return builder.sign(issuer_key, hashes.SHA256()).public_bytes(Encoding.DER)


def create_key():
    return ec.generate_private_key(ec.SECP256R1())


ROOT_KEY = create_key()
ROOT_CERTIFICATE = create_certificate("Root", ROOT_KEY, "Root", ROOT_KEY)


class AppStoreSigner:
    def __init__(
        self,
        root_key=ROOT_KEY,
        intermediate_oid=INTERMEDIATE_MARKER_OID,
        leaf_oid=LEAF_MARKER_OID,
        leaf_expiry_day=365,
    ):
        intermediate_key = create_key()
        self.leaf_key = create_key()
        self.chain = [
            create_certificate("Leaf", self.leaf_key, "Intermediate", intermediate_key, leaf_oid, leaf_expiry_day),
            create_certificate("Intermediate", intermediate_key, "Root", root_key, intermediate_oid),
            create_certificate("Root", root_key, "Root", root_key),
        ]

    def sign_payload(self, payload):
        headers = {"x5c": [b64encode(certificate).decode() for certificate in self.chain]}
        key = jwt.Key.load(self.leaf_key, "ES256")
        return jwt.encode({"signedDate": get_timestamp(0)} | payload, key, "ES256", headers)

    def sign_transaction(self, start_day=-1, expiry_day=29, signed_day=None, **fields):
        """Days are relative to now. By default the transaction is signed when its period starts."""
        transaction = {
            "originalTransactionId": "2000000000000001",
            "productId": "burjlens.pro.monthly",
            "purchaseDate": get_timestamp(start_day),
            "expiresDate": None if expiry_day is None else get_timestamp(expiry_day),
            "signedDate": get_timestamp(start_day if signed_day is None else signed_day),
        }
        return self.sign_payload(APP_FIELDS | transaction | fields)

    def sign_refund(self, signed_day=0, **fields):
        return self.sign_transaction(signed_day=signed_day, revocationDate=get_timestamp(signed_day), **fields)

    def sign_notification(self, notification_type, signed_transaction=None, grace_expiry_day=None):
        data = APP_FIELDS | {"appAppleId": APP_ID, "signedTransactionInfo": signed_transaction}
        if grace_expiry_day is not None:
            renewal = {"environment": "Production", "gracePeriodExpiresDate": get_timestamp(grace_expiry_day)}
            data["signedRenewalInfo"] = self.sign_payload(renewal)
        return self.sign_payload({"notificationType": notification_type, "data": data})
