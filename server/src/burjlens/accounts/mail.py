import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from enum import StrEnum
from urllib.parse import unquote

from pydantic import AnyUrl

from burjlens.accounts.schemas import Language
from burjlens.config import Settings

logger = logging.getLogger(__name__)

SMTP_TIMEOUT_SECONDS = 15
DEFAULT_PORTS = {"smtp": 25, "smtp+starttls": 587, "smtps": 465}


class CodePurpose(StrEnum):
    SIGN_IN = "sign_in"
    DELETE_ACCOUNT = "delete_account"


SUBJECTS = {
    (CodePurpose.SIGN_IN, Language.ENGLISH): "Your BurjLens sign-in code",
    (CodePurpose.SIGN_IN, Language.ARABIC): "رمز تسجيل الدخول إلى BurjLens",
    (CodePurpose.DELETE_ACCOUNT, Language.ENGLISH): "Your code to delete your BurjLens account",
    (CodePurpose.DELETE_ACCOUNT, Language.ARABIC): "رمز حذف حسابك في BurjLens",
}
INSTRUCTIONS = {
    Language.ENGLISH: (
        "The code works once, within 10 minutes. Don't share it with anyone.\n"
        "If you didn't ask for it, you can ignore this email."
    ),
    Language.ARABIC: (
        "يمكن استخدام الرمز مرة واحدة خلال 10 دقائق. لا تشاركه مع أحد.\nإن لم تطلبه، يمكنك تجاهل هذه الرسالة."
    ),
}


def create_code_message(sender: str, email: str, code: str, purpose: CodePurpose, language: Language) -> EmailMessage:
    subject = SUBJECTS[purpose, language]
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email
    message["Subject"] = subject
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].partition("@")[2])
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(f"{subject}:\n\n{code}\n\n{INSTRUCTIONS[language]}\n", cte="quoted-printable")
    return message


def connect_smtp(url: AnyUrl) -> smtplib.SMTP:
    host, port = str(url.host), url.port or DEFAULT_PORTS[url.scheme]
    if url.scheme == "smtps":
        return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=ssl.create_default_context())
    return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def send_message(settings: Settings, message: EmailMessage) -> None:
    url = settings.smtp_url
    try:
        with connect_smtp(url) as connection:
            if url.scheme == "smtp+starttls":
                connection.starttls(context=ssl.create_default_context())
            if url.username:
                connection.login(unquote(url.username), unquote(url.password or ""))
            connection.send_message(message)
    except OSError as error:
        # The error's text can quote the recipient, so only its type is logged.
        logger.error("Mail delivery through %s failed: %s", url.host, type(error).__name__)
