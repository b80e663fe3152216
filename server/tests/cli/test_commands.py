import json
import subprocess
import sys
from datetime import date
from unittest.mock import Mock

import pytest
import uvicorn
from typer.testing import CliRunner

from burjlens import cli
from burjlens.app import create_api
from burjlens.pipeline import backtest
from tests.snapshots.builds import get_published_id, write_build


@pytest.fixture
def run_command(environment):
    def run(*arguments, **overrides):
        return CliRunner().invoke(cli.app, list(map(str, arguments)), env=environment | overrides)

    return run


@pytest.fixture
def run_uvicorn(monkeypatch):
    monkeypatch.setattr(uvicorn, "run", Mock())
    return uvicorn.run


def get_error_line(result):
    assert result.exit_code == 1
    assert isinstance(result.exception, SystemExit)
    return result.stderr.splitlines()[-1]


def test_starts_without_importing_the_api_or_the_pipeline():
    script = "import sys, burjlens.cli; print(*sys.modules)"

    module_names = subprocess.check_output([sys.executable, "-c", script], text=True).split()

    assert {"fastapi", "sqlalchemy", "duckdb", "numpy"}.isdisjoint(module_names)


def test_openapi_prints_the_document(run_command):
    assert json.loads(run_command("openapi").stdout) == create_api().openapi()


def test_migrate_prepares_an_empty_database_for_publish(run_command, create_empty_database, tmp_path):
    database_url = create_empty_database()

    run_command("migrate", DATABASE_URL=database_url)

    assert run_command("snapshot", "publish", write_build(tmp_path / "build"), DATABASE_URL=database_url).exit_code == 0


def test_publish_states_why_a_build_is_rejected(run_command, tmp_path):
    run_command("snapshot", "publish", write_build(tmp_path / "first"))

    result = run_command("snapshot", "publish", write_build(tmp_path / "[second]", building_count=1))

    assert get_error_line(result).startswith("Error: Build rejected: 9 of 10 priced buildings are lost")
    assert get_error_line(result).endswith("[second] --force")


def test_publish_with_force_replaces_the_snapshot(run_command, engine, tmp_path):
    run_command("snapshot", "publish", write_build(tmp_path / "first"))
    previous_id = get_published_id(engine)

    run_command("snapshot", "publish", write_build(tmp_path / "second", building_count=1), "--force")

    assert get_published_id(engine) != previous_id


def test_build_names_an_unrecognized_file_and_needs_no_database(run_command, settings, tmp_path):
    (settings.data_directory / "registry").mkdir()
    (settings.data_directory / "registry" / "notes.csv").write_text("name,price\n")

    result = run_command("snapshot", "build", "--output-directory", tmp_path / "build", DATABASE_URL=None)

    assert "notes.csv" in get_error_line(result)


def test_backtest_passes_each_cutoff_as_a_date(run_command, monkeypatch):
    monkeypatch.setattr(backtest, "run_backtest", Mock())

    run_command("snapshot", "backtest", "--cutoff", "2026-02-01", "--cutoff", "2026-05-01")

    assert backtest.run_backtest.call_args.args[2] == [date(2026, 2, 1), date(2026, 5, 1)]


def test_names_missing_and_invalid_settings_without_their_values(run_command):
    result = run_command("serve", SESSION_SECRET="short-secret", MAIL_FROM=None)

    assert "SESSION_SECRET is invalid" in get_error_line(result)
    assert "MAIL_FROM is not set" in get_error_line(result)
    assert "short-secret" not in result.output


APPLE_VARIABLES = {"APPLE_TEAM_ID": "team", "APPLE_SIGN_IN_KEY_ID": "key"}
PLAY_PUSH_VARIABLES = {"PLAY_STORE_PUSH_AUDIENCE": "audience", "PLAY_STORE_PUSH_SERVICE_ACCOUNT": "account"}


@pytest.mark.parametrize(
    ("variables", "expected_cause"),
    [
        (APPLE_VARIABLES, "Apple sign-in needs APPLE_TEAM_ID"),
        (APPLE_VARIABLES | {"APPLE_SIGN_IN_PRIVATE_KEY": "text"}, "APPLE_SIGN_IN_PRIVATE_KEY is invalid"),
        ({"GOOGLE_CLIENT_IDS": '["web-client"]'}, "GOOGLE_CLIENT_IDS is invalid"),
        ({"APP_STORE_APP_ID": "text"}, "APP_STORE_APP_ID is invalid"),
        (
            {"APP_STORE_APP_ID": "1", "APP_STORE_ROOT_CERTIFICATE_PATH": __file__},
            "APP_STORE_ROOT_CERTIFICATE_PATH is not a certificate",
        ),
        ({"PLAY_STORE_SERVICE_ACCOUNT_PATH": "absent.json"}, "PLAY_STORE_SERVICE_ACCOUNT_PATH is invalid"),
        (
            PLAY_PUSH_VARIABLES | {"PLAY_STORE_SERVICE_ACCOUNT_PATH": __file__},
            "PLAY_STORE_SERVICE_ACCOUNT_PATH is not a service account",
        ),
        ({"CODE_REQUESTS_PER_CLIENT": "0"}, "CODE_REQUESTS_PER_CLIENT is invalid"),
        ({"OPERATOR_EMAIL": "text"}, "OPERATOR_EMAIL is invalid"),
    ],
)
def test_serve_names_an_invalid_optional_setting(run_command, run_uvicorn, variables, expected_cause):
    result = run_command("serve", **variables)

    assert get_error_line(result).startswith(f"Error: Check the environment: {expected_cause}")


def test_the_worker_names_an_invalid_setting_of_its_queued_jobs(run_command):
    assert "Apple sign-in needs" in get_error_line(run_command("worker", **APPLE_VARIABLES))


@pytest.mark.parametrize("command", ["migrate", "worker"])
def test_says_what_to_do_when_the_database_is_unreachable(run_command, tmp_path, command):
    result = run_command(command, DATABASE_URL=f"postgresql:///burjlens?host={tmp_path}")

    assert "Start PostgreSQL, or correct DATABASE_URL" in get_error_line(result)


def test_says_what_to_do_when_the_database_is_not_migrated(run_command, create_empty_database):
    assert get_error_line(run_command("worker", DATABASE_URL=create_empty_database())).endswith("burjlens migrate")


def test_serve_trusts_no_proxy_by_default(run_command, run_uvicorn):
    run_command("serve", FORWARDED_ALLOW_IPS=None)

    assert run_uvicorn.call_args.kwargs["proxy_headers"] is False


def test_serve_trusts_the_configured_proxy(run_command, run_uvicorn):
    run_command("serve", FORWARDED_ALLOW_IPS="192.0.2.0/24")

    options = run_uvicorn.call_args.kwargs
    assert (options["proxy_headers"], options["forwarded_allow_ips"]) == (True, "192.0.2.0/24")


def test_serve_writes_no_access_log(run_command, run_uvicorn):
    run_command("serve")

    assert run_uvicorn.call_args.kwargs["access_log"] is False
