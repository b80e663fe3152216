"""One-time codes that prove control of an email address. Nothing here depends on whether an account exists."""

import hmac
import secrets
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Annotated

from fastapi import BackgroundTasks, Depends, Request
from sqlalchemy.dialects.postgresql import insert

from burjlens.accounts.config import RateLimitSettings
from burjlens.accounts.hashing import compute_keyed_hash
from burjlens.accounts.mail import CodePurpose, create_code_message, send_message
from burjlens.accounts.models import EmailCode, get_current_time
from burjlens.accounts.rate_limits import enforce_rate_limit, get_client_key
from burjlens.accounts.schemas import CODE_LENGTH, Language
from burjlens.config import AppSettings
from burjlens.database import DatabaseSession
from burjlens.errors import ApiError
from burjlens.provider_limits import get_provider_semaphores, run_with_semaphore

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


async def get_rate_limits(request: Request) -> RateLimitSettings:
    rate_limits: RateLimitSettings = request.app.state.rate_limits
    return rate_limits


@dataclass
class EmailCodeService:
    session: DatabaseSession
    settings: AppSettings
    rate_limits: Annotated[RateLimitSettings, Depends(get_rate_limits)]
    client_key: Annotated[str, Depends(get_client_key)]
    background_tasks: BackgroundTasks
    request: Request

    def send_code(self, email: str, purpose: CodePurpose, language: Language) -> None:
        """Replaces the previous code. The mail is sent after the response."""
        limits = self.rate_limits
        enforce_rate_limit(
            self.session, self._compute_hash("request", self.client_key), limits.code_requests_per_client
        )
        enforce_rate_limit(self.session, self._compute_hash("address", email), limits.code_requests_per_address)

        code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
        values = {
            "code_hash": self._compute_hash(purpose, email, code),
            "attempt_count": 0,
            "expires_at": get_current_time() + CODE_LIFETIME,
        }
        statement = insert(EmailCode).values(email_hash=self._compute_hash(purpose, email), **values)
        self.session.exec(statement.on_conflict_do_update(index_elements=["email_hash"], set_=values))
        self.session.commit()

        message = create_code_message(self.settings.mail_from, email, code, purpose, language)
        semaphore = get_provider_semaphores(self.request).mail
        self.background_tasks.add_task(run_with_semaphore, semaphore, partial(send_message, self.settings, message))

    def consume_code(self, email: str, purpose: CodePurpose, code: str) -> None:
        """Raises ApiError unless `code` is valid. The code is spent when the caller commits."""
        enforce_rate_limit(
            self.session, self._compute_hash("check", self.client_key), self.rate_limits.code_checks_per_client
        )

        # The row lock serializes concurrent attempts.
        stored = self.session.get(EmailCode, self._compute_hash(purpose, email), with_for_update=True)
        invalid_code_error = ApiError(400, "invalid_code", "The code is wrong, expired or already used")
        if stored is None or stored.expires_at <= get_current_time():
            raise invalid_code_error
        if stored.attempt_count >= MAX_ATTEMPT_COUNT:
            raise ApiError(429, "too_many_attempts", f"A code allows {MAX_ATTEMPT_COUNT} attempts; request a new one")
        if not hmac.compare_digest(stored.code_hash, self._compute_hash(purpose, email, code)):
            stored.attempt_count += 1
            self.session.commit()
            raise invalid_code_error
        self.session.delete(stored)

    def _compute_hash(self, *parts: str) -> str:
        return compute_keyed_hash(self.settings.session_secret, *parts)


EmailCodes = Annotated[EmailCodeService, Depends()]
