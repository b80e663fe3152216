"""A local server that stands in for data.dubai, Ajman's portal and Geofabrik."""

import gzip
import json
import threading
from collections import Counter, defaultdict
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import parse_qsl, urlsplit

import osmium

from burjlens.sources.config import SourceSettings
from burjlens.sources.dubai_portal import COMMUNITIES_DATASET, RENTS_DATASET, SALES_DATASET
from tests.pipeline.map_factories import write_osm

PARTS_PER_PAGE = 2
COMMUNITIES_KML = b"""<kml xmlns="http://www.opengis.net/kml/2.2"><Placemark>
<ExtendedData><SchemaData><SimpleData name="CNAME_E">BURJ KHALIFA</SimpleData></SchemaData></ExtendedData>
<Polygon><outerBoundaryIs><LinearRing>
<coordinates>55.26,25.18 55.29,25.18 55.29,25.21 55.26,25.18</coordinates>
</LinearRing></outerBoundaryIs></Polygon></Placemark></kml>"""


def create_registry_csv(amount_aed=1_500_000):
    return (
        "emirate,record_type,date,area,project,building,bedrooms,size_sqm,amount_aed,record_count,source\n"
        f"SHJ,sale,2026-06-01,Al Khan,,Test Tower,1,80,{amount_aed},1,Test registry\n"
    ).encode()


def create_pbf_extract(directory, elements):
    write_osm(directory / "extract.osm", elements)
    with osmium.SimpleWriter(directory / "extract.osm.pbf") as writer:
        for element in osmium.FileProcessor(directory / "extract.osm"):
            writer.add(element)
    return (directory / "extract.osm.pbf").read_bytes()


class FakePublisher(ThreadingHTTPServer):
    """Every request for a file expires the signed URLs of all earlier listings.

    `faults[path]` holds what the next requests get instead of the file: a status code, "disconnect", or other bytes.
    """

    def __init__(self):
        super().__init__(("127.0.0.1", 0), RequestHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.files = {"/ajman": create_registry_csv(), "/osm": b"extract"}
        self.parts = defaultdict(dict)
        self.faults = defaultdict(list)
        self.request_counts = Counter()
        self.signature = 0
        self.add_part(SALES_DATASET, "sales_2026-07-01_0001", gzip.compress(create_registry_csv()))
        self.add_part(RENTS_DATASET, "rents_2026-07-01_0001", gzip.compress(create_registry_csv()))
        self.add_part(COMMUNITIES_DATASET, "communities_2026-01-01_0001", gzip.compress(COMMUNITIES_KML))

    def add_part(self, dataset, file_folder, content):
        name = f"{file_folder}{dataset.file_extension}.gz"
        self.files[f"/{name}"] = content
        self.parts[dataset.id][file_folder] = [(f"{file_folder}.json.gz", 1), (name, len(content))]
        return f"/{name}"

    def create_settings(self):
        return SourceSettings(
            dubai_listing_url=f"{self.url}/listing",
            ajman_sales_url=f"{self.url}/ajman",
            osm_extract_url=f"{self.url}/osm",
            download_attempt_count=3,
            download_retry_delay_seconds=0,
        )

    def create_environment(self):
        return {name.upper(): str(value) for name, value in self.create_settings()}

    def create_listing(self, dataset_id, page_number):
        parts = [
            {
                "file_folder": file_folder,
                "files": [
                    {"file_name": name, "file_url": f"{self.url}/{name}?signature={self.signature}", "file_size": size}
                    for name, size in files
                ],
            }
            for file_folder, files in self.parts[dataset_id].items()
        ]
        end = page_number * PARTS_PER_PAGE
        data = {"pagination": {"has_more": end < len(parts)}, "metadata": parts[end - PARTS_PER_PAGE : end]}
        return json.dumps({"data": data}).encode()


class RequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        publisher, url = self.server, urlsplit(self.path)
        query = dict(parse_qsl(url.query))
        publisher.request_counts[url.path] += 1
        is_expired = "signature" in query and int(query["signature"]) != publisher.signature
        if url.path != "/listing":
            publisher.signature += 1

        if publisher.faults[url.path]:
            self.send_fault(publisher.faults[url.path].pop(0))
        elif url.path == "/listing":
            self.send_body(publisher.create_listing(int(query["datasetId"]), int(query["page"])))
        elif is_expired:
            self.send_error(403)
        else:
            self.send_body(publisher.files[url.path])

    def send_fault(self, fault):
        if isinstance(fault, int):
            self.send_error(fault)
        elif fault == "disconnect":
            self.send_body(b"partial", content_length=1000)
        else:
            self.send_body(fault)

    def send_body(self, body, content_length=None):
        self.send_response(200)
        self.send_header("Content-Length", str(content_length or len(body)))
        self.end_headers()
        self.wfile.write(body)

    def log_message(self, *_):
        pass


@contextmanager
def run_publisher():
    with FakePublisher() as server:
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        try:
            yield server
        finally:
            server.shutdown()
