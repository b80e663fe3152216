import ssl
from datetime import timedelta
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import AnyUrl

from burjlens.accounts.mail import CodePurpose, create_code_message, send_message
from burjlens.accounts.models import get_current_time
from burjlens.accounts.schemas import Language
from tests.accounts.mailbox import run_mailbox

EMAIL = "user@example.com"


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context whose self-signed certificate the client trusts."""
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string("CN=mailbox")
    now = get_current_time()
    certificate = (
        x509.CertificateBuilder(name, name, key.public_key(), 1, now - timedelta(days=1), now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))]), critical=False)
        .sign(key, hashes.SHA256())
    )
    path = tmp_path / "mailbox.pem"
    path.write_bytes(
        certificate.public_bytes(Encoding.PEM) + key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(path)
    return context


def send_code(settings, smtp_url):
    settings.smtp_url = AnyUrl(smtp_url)
    message = create_code_message(settings.mail_from, EMAIL, "123456", CodePurpose.SIGN_IN, Language.ENGLISH)
    send_message(settings, message)


def test_smtps_url_sends_over_tls(settings, tls_context):
    with run_mailbox(ssl_context=tls_context) as mailbox:
        send_code(settings, f"smtps://127.0.0.1:{mailbox.port}")

    assert mailbox.recipients == [EMAIL]


def test_starttls_url_signs_in_with_its_decoded_credentials(settings, tls_context):
    def check_credentials(server, session, envelope, mechanism, credentials):
        return AuthResult(success=credentials == (b"api@user", b"p/ss"))

    with run_mailbox(tls_context=tls_context, auth_required=True, authenticator=check_credentials) as mailbox:
        send_code(settings, f"smtp+starttls://api%40user:p%2Fss@127.0.0.1:{mailbox.port}")

    assert mailbox.recipients == [EMAIL]


def test_starttls_url_sends_nothing_to_a_server_without_tls(settings, mailbox):
    send_code(settings, f"smtp+starttls://127.0.0.1:{mailbox.port}")

    assert mailbox.recipients == []


def test_nothing_is_sent_to_a_server_with_an_untrusted_certificate(settings, tls_context, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    with run_mailbox(tls_context=tls_context) as mailbox:
        send_code(settings, f"smtp+starttls://127.0.0.1:{mailbox.port}")

    assert mailbox.recipients == []
