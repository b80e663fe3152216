"""Fixed-window counters in PostgreSQL, which every API process shares."""

from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network, ip_address
from math import ceil

from fastapi import Request
from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col

from burjlens.accounts.models import RateLimitCounter, get_current_time
from burjlens.errors import ApiError

WINDOW = timedelta(hours=1)
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


def get_client_key(request: Request) -> str:
    """The client's IP address. Uvicorn has already applied X-Forwarded-For if a trusted proxy sent it."""
    host = request.client.host if request.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
    return host


def enforce_rate_limit(session: Session, key_hash: str, max_request_count: int) -> None:
    """Counts one request, and commits so that a request that fails later still counts."""
    now = get_current_time()
    request_count, expires_at = col(RateLimitCounter.request_count), col(RateLimitCounter.expires_at)
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=key_hash, request_count=1, expires_at=now + WINDOW)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "request_count": case((expires_at <= now, 1), else_=request_count + 1),
                "expires_at": case((expires_at <= now, now + WINDOW), else_=expires_at),
            },
        )
        .returning(request_count, expires_at)
    )
    counter = session.exec(statement).one()
    session.commit()
    if counter.request_count > max_request_count:
        retry_after_seconds = ceil((counter.expires_at - now).total_seconds())
        message = f"Limit of {max_request_count} requests per hour exceeded"
        raise ApiError(429, "rate_limited", message, {"Retry-After": str(retry_after_seconds)})
