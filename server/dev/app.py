from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from burjlens.app import create_app
from dev.defaults import DevSettings
from dev.identity import install_identity_stand_ins
from dev.stores import install_store_stand_ins


def create_dev_app() -> FastAPI:
    app = create_app(DevSettings().create_api_settings())
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["ETag", "Retry-After", "X-Uncompressed-Length"],
    )
    install_identity_stand_ins(app)
    install_store_stand_ins(app)
    return app
