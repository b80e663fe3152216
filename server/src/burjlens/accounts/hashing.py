import hmac

from pydantic import SecretStr


def compute_keyed_hash(secret: SecretStr, *parts: str) -> str:
    """Without `secret`, a copy of the database cannot be searched for a code, an address or a client."""
    return hmac.digest(secret.get_secret_value().encode(), "\n".join(parts).encode(), "sha256").hex()
