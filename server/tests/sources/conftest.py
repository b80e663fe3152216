import threading

import pytest

from burjlens.sources import download
from tests.sources.fake_publisher import FakePublisher


@pytest.fixture
def publisher(monkeypatch):
    def write_areas(osm_path, communities_path, output_path):
        output_path.write_bytes(b"areas of " + osm_path.read_bytes())

    monkeypatch.setattr(download, "create_areas_file", write_areas)
    with FakePublisher() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()
