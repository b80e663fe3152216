from pydantic import Field, HttpUrl

from burjlens.config import EnvironmentSettings


class SourceSettings(EnvironmentSettings):
    dubai_listing_url: HttpUrl = HttpUrl("https://data.dubai/o/dda/data-services/dataset-download")
    ajman_sales_url: HttpUrl = HttpUrl(
        "https://data.ajman.ae/api/explore/v2.1/catalog/datasets/real-estate-units-sales/exports/csv"
    )
    osm_extract_url: HttpUrl = HttpUrl("https://download.geofabrik.de/asia/gcc-states-latest.osm.pbf")
    download_attempt_count: int = Field(default=5, ge=1)
    download_retry_delay_seconds: float = Field(default=5, ge=0, description="Doubles after each attempt")
