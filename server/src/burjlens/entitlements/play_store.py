"""The Google Play Developer API, and the authentication of its Pub/Sub push notifications."""

from functools import partial
from http import HTTPStatus
from urllib.parse import quote

import requests
from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport.requests import Request
from google.oauth2 import id_token
from pydantic import ValidationError

from burjlens.entitlements.config import PlayStoreSettings
from burjlens.entitlements.errors import InvalidProofError, StoreUnavailableError
from burjlens.entitlements.play_schemas import DeveloperNotification, PlaySubscription
from burjlens.errors import ApiError

API_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3"
TIMEOUT_SECONDS = 5
CLOCK_SKEW_SECONDS = 60
# 410 is returned for a subscription that expired more than 60 days ago.
UNKNOWN_TOKEN_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE}


class InvalidPushTokenError(ApiError):
    def __init__(self) -> None:
        message = "The bearer token is not from the configured Pub/Sub push subscription"
        super().__init__(401, "invalid_push_token", message, {"WWW-Authenticate": "Bearer"})


class PlayStoreClient:
    def __init__(self, settings: PlayStoreSettings, http: requests.Session) -> None:
        self._settings = settings
        self._http = http
        self._auth_request = partial(Request(http), timeout=TIMEOUT_SECONDS)
        self._credentials = settings.load_credentials()

    def fetch_subscription(self, purchase_token: str) -> PlaySubscription:
        response = self._send_request("GET", f"subscriptionsv2/tokens/{quote(purchase_token, safe='')}")
        return PlaySubscription.model_validate_json(response.content)

    def acknowledge_purchase(self, product_id: str, purchase_token: str) -> None:
        self._send_request("POST", f"subscriptions/{product_id}/tokens/{quote(purchase_token, safe='')}:acknowledge")

    def verify_notification(self, push_token: str, data: bytes) -> DeveloperNotification | None:
        """Returns None for another app's notification, since apps can share a topic."""
        self._verify_push_token(push_token)
        try:
            notification = DeveloperNotification.model_validate_json(data)
        except ValidationError as error:
            raise InvalidProofError("message.data is not a developer notification") from error
        return notification if notification.package_name == self._settings.play_store_package_name else None

    def _verify_push_token(self, push_token: str) -> None:
        try:
            claims = id_token.verify_oauth2_token(  # type: ignore[no-untyped-call]
                push_token, self._auth_request, self._settings.play_store_push_audience, CLOCK_SKEW_SECONDS
            )
        except TransportError as error:
            raise StoreUnavailableError("Google's signing certificates are unreachable") from error
        except (GoogleAuthError, ValueError) as error:
            raise InvalidPushTokenError from error
        # Google signs a token with this audience for any service account that asks.
        if (
            claims.get("email") != self._settings.play_store_push_service_account
            or claims.get("email_verified") is not True
        ):
            raise InvalidPushTokenError

    def _send_request(self, method: str, path: str) -> requests.Response:
        try:
            if not self._credentials.valid:
                self._credentials.refresh(self._auth_request)  # type: ignore[no-untyped-call]
            response = self._http.request(
                method,
                f"{API_URL}/applications/{self._settings.play_store_package_name}/purchases/{path}",
                headers={"Authorization": f"Bearer {self._credentials.token}"},
                timeout=TIMEOUT_SECONDS,
            )
        except (GoogleAuthError, requests.RequestException) as error:
            # The error's own message has the URL, which contains the purchase token.
            raise StoreUnavailableError(f"The Play Developer API call failed: {type(error).__name__}") from error
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidProofError(f"Google Play rejected the purchase token with status {response.status_code}")
        if not response.ok:
            raise StoreUnavailableError(f"The Play Developer API returned status {response.status_code}")
        return response


def create_play_store_client(settings: PlayStoreSettings, http: requests.Session) -> PlayStoreClient | None:
    return PlayStoreClient(settings, http) if settings.play_store_service_account_path else None
