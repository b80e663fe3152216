import pytest

from tests.sources.fake_publisher import run_publisher


@pytest.fixture
def publisher():
    with run_publisher() as server:
        yield server
