import copy
from typing import Any

import uvicorn
from uvicorn.config import LOGGING_CONFIG

from burjlens.accounts.config import AppleSettings, GoogleSettings, RateLimitSettings
from burjlens.config import ProxySettings, Settings
from burjlens.entitlements.config import AppStoreSettings, PlayStoreSettings
from burjlens.pages.config import PageSettings
from burjlens.registry_uploads.authorization import OperatorSettings

# Event streams close at the shutdown signal. This bounds the wait for other requests.
SHUTDOWN_TIMEOUT_SECONDS = 5
# Longer than the usual idle timeout of a load balancer (60 s), so that it never reuses a closing connection.
KEEP_ALIVE_TIMEOUT_SECONDS = 75


def check_api_settings() -> None:
    """Raises ValidationError here, once. In each of Uvicorn's processes it would be logged as a traceback."""
    Settings()
    RateLimitSettings()
    AppleSettings()
    GoogleSettings()
    AppStoreSettings()
    PlayStoreSettings()
    OperatorSettings()
    PageSettings()


def run_server(app_factory: str, *, host: str, port: int, worker_count: int = 1) -> None:
    trusted_proxies = ProxySettings().forwarded_allow_ips
    uvicorn.run(
        app_factory,
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        proxy_headers=trusted_proxies is not None,
        forwarded_allow_ips=trusted_proxies,
        # An access log would hold client addresses, and the paths of outline tiles reveal where a user is.
        access_log=False,
        ws="none",
        server_header=False,
        log_config=_create_log_config(),
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
    )


def _create_log_config() -> dict[str, Any]:
    log_config = copy.deepcopy(LOGGING_CONFIG)
    log_config["loggers"]["burjlens"] = {"handlers": ["default"], "level": "INFO", "propagate": False}
    return log_config
