"""Valid and invalid requests, generated from the OpenAPI file, must never cause a 5xx response."""

from pathlib import Path
from urllib.parse import quote

import hypothesis
import pytest
import requests
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from sqlmodel import Session

from burjlens.database import open_engine
from burjlens.migration import upgrade_database
from burjlens.snapshots.publishing import publish_build
from tests.accounts.factories import create_bearer_headers
from tests.complete_api import run_complete_api
from tests.entitlements.fake_google import create_push_token
from tests.factories import OPERATOR_TOKEN, create_settings
from tests.snapshots.builds import write_build

SCHEMA = schemathesis.openapi.from_path(
    Path(__file__).parents[1] / "openapi.json",
    # Otherwise an event stream is read until the request times out.
    config=schemathesis.Config.from_dict({"max-stream-events": 1}),
)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
SERVICE_TOKENS = {"/admin/registry-files": OPERATOR_TOKEN, "/notifications/google": create_push_token()}


@pytest.fixture(scope="module")
def settings(create_empty_database, tmp_path_factory):
    return create_settings(create_empty_database(), tmp_path_factory.mktemp("data"))


@pytest.fixture(scope="module")
def engine(settings, tmp_path_factory):
    with open_engine(settings.database_url) as engine:
        upgrade_database(engine)
        publish_build(engine, write_build(tmp_path_factory.mktemp("build")), settings.data_directory)
        yield engine


@pytest.fixture(scope="module")
def api_url(settings, engine):
    with run_complete_api(settings) as api:
        yield api.url


@pytest.fixture
def generation_settings(pytestconfig):
    return hypothesis.settings(
        max_examples=pytestconfig.getoption("generated_request_count"),
        suppress_health_check=list(hypothesis.HealthCheck),
    )


def create_cases(operation):
    return st.one_of(operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_server_error_when_signed_out(operation, api_url, generation_settings):
    @generation_settings
    @given(create_cases(operation))
    def send_request(case):
        case.call_and_validate(api_url, checks=[not_a_server_error])

    send_request()


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_server_error_when_signed_in(operation, api_url, generation_settings, engine, settings):
    def create_headers():
        if operation.path in SERVICE_TOKENS:
            return {"Authorization": f"Bearer {SERVICE_TOKENS[operation.path]}"}
        # A request can end its session, delete its account or use up its rate limit.
        with Session(engine) as session:
            return create_bearer_headers(session, settings)

    @generation_settings
    @given(create_cases(operation))
    def send_request(case):
        case.call_and_validate(api_url, headers=create_headers(), checks=[not_a_server_error])

    send_request()


@pytest.mark.parametrize("path", ["/delete-account", "/delete-account/confirm"])
def test_no_server_error_from_a_web_form(path, api_url, generation_settings):
    @generation_settings
    @given(email=st.text() | st.emails(), code=st.text() | st.from_regex(r"\d{6}", fullmatch=True), language=st.text())
    def submit_form(email, code, language):
        response = requests.post(api_url + path, {"email": email, "code": code}, params={"lang": language})
        assert response.status_code < 500

    submit_form()


def test_no_server_error_from_a_shared_link(api_url, generation_settings):
    @generation_settings
    @given(st.binary(min_size=1))
    def open_link(building_id):
        assert requests.get(f"{api_url}/b/{quote(building_id, safe='')}").status_code < 500

    open_link()
