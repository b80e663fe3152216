import os
import re
import subprocess
import sys

import httpx

from tests.accounts.factories import create_bearer_headers


def read_server_url(process):
    return next(match[0] for line in process.stderr if (match := re.search(r"http://\S+", line)))


def test_sigterm_ends_an_open_event_stream_without_reaching_the_shutdown_timeout(environment, session, settings):
    command = [sys.executable, "-c", "from burjlens.cli import app; app()", "serve", "--port", "0"]
    headers = create_bearer_headers(session, settings)
    with subprocess.Popen(command, env=os.environ | environment, stderr=subprocess.PIPE, text=True) as process:
        try:
            with httpx.stream("GET", f"{read_server_url(process)}/events", headers=headers, timeout=30) as response:
                lines = response.iter_lines()
                assert next(lines) == "event: ready"

                process.terminate()
                _, log = process.communicate(timeout=30)
        finally:
            process.kill()

    assert "Application shutdown complete" in log
    assert "ERROR" not in log
