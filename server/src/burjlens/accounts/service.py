from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Session, col, delete, func, select

from burjlens.accounts.identity_tokens import InvalidIdentityError, Nonce, VerifiedIdentity
from burjlens.accounts.models import Account, AppleRevocation, Identity, Provider, UsedNonce
from burjlens.events.publisher import EventType, publish_event


def find_or_create_account(session: Session, verified_email: str | None, provider: Provider) -> Account:
    """Locks the account until `session` commits. Without `verified_email` the account is always new."""
    statement = (
        insert(Account)
        .values(Account(email=verified_email, provider=provider).model_dump())
        # DO NOTHING would neither lock nor return the existing row.
        .on_conflict_do_update(index_elements=["email"], set_={"email": verified_email})
        .returning(Account)
    )
    return session.scalars(statement).one()


def consume_nonce(session: Session, nonce: Nonce) -> None:
    statement = insert(UsedNonce).values(nonce_hash=nonce.sha256, expires_at=nonce.token_expires_at)
    if session.exec(statement.on_conflict_do_nothing().returning(col(UsedNonce.nonce_hash))).first() is None:
        raise InvalidIdentityError("nonce already used")


def link_identity(session: Session, identity: VerifiedIdentity) -> Account:
    """Returns the identity's account: the one that it has, else that of its verified email, else a new one."""
    if identity.nonce:
        consume_nonce(session, identity.nonce)
    # Serializes concurrent first sign-ins, which have no row to lock yet.
    session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(identity.provider + identity.subject, 0))))
    account = session.exec(
        select(Account)
        .join(Identity)
        .where(Identity.provider == identity.provider, Identity.subject == identity.subject)
        .with_for_update(of=Account)
    ).one_or_none() or find_or_create_account(session, identity.verified_email, identity.provider)
    session.merge(
        Identity(
            provider=identity.provider,
            subject=identity.subject,
            account_id=account.id,
            apple_refresh_token=identity.apple_refresh_token,
        )
    )
    return account


def find_account_id(session: Session, email: str) -> UUID | None:
    return session.exec(select(Account.id).where(Account.email == email)).one_or_none()


def delete_account(session: Session, account_id: UUID) -> None:
    """Foreign keys remove the account's other rows. Apple's tokens are queued for revocation. The caller commits."""
    # The lock keeps a concurrent sign-in from adding a token that would not be queued.
    session.get(Account, account_id, with_for_update=True)
    for refresh_token in session.exec(select(Identity.apple_refresh_token).where(Identity.account_id == account_id)):
        if refresh_token:
            session.add(AppleRevocation(refresh_token=refresh_token))
    session.exec(delete(Account).where(col(Account.id) == account_id))
    publish_event(session, EventType.SESSION_REVOKED, account_id)
