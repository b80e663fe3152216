import requests
from sqlalchemy import Engine
from sqlmodel import Session, col, select

from burjlens.accounts.models import get_current_time
from burjlens.entitlements.config import PlayStoreSettings
from burjlens.entitlements.models import Purchase
from burjlens.entitlements.play_service import acknowledge_purchase
from burjlens.entitlements.play_store import PlayStoreClient, create_play_store_client


def retry_acknowledgements(engine: Engine, client: PlayStoreClient) -> None:
    with Session(engine) as session:
        statement = select(Purchase.id).where(
            col(Purchase.needs_acknowledgement), col(Purchase.expires_at) > get_current_time()
        )
        purchase_tokens = session.exec(statement).all()
    for purchase_token in purchase_tokens:
        acknowledge_purchase(engine, client, purchase_token)


def run_queued_jobs(engine: Engine) -> None:
    """The worker calls this every minute."""
    with requests.Session() as http:
        if client := create_play_store_client(PlayStoreSettings(), http):
            retry_acknowledgements(engine, client)
