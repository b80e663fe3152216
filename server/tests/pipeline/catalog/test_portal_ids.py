import pytest

from burjlens.pipeline.errors import PipelineError
from burjlens.snapshots.schemas import PortalIds
from tests.pipeline.map_factories import build_catalog, create_area, create_building

MARINA = create_area("MARSA DUBAI")


def write_portal_ids(data_directory, *rows):
    (data_directory / "portal-ids.csv").write_text("\n".join(["emirate,entity_type,name,portal_a,portal_b", *rows]))


def test_a_main_area_has_ids_without_the_file(tmp_path):
    [area] = build_catalog(tmp_path, [], areas=[MARINA]).areas

    assert area.portal_area_ids == PortalIds(portal_a="dubai/dubai-marina", portal_b="50")


def test_the_file_overrides_only_the_ids_that_it_gives(tmp_path):
    write_portal_ids(tmp_path, "DXB,area,Dubai Marina (DM),dubai/marina,")

    [area] = build_catalog(tmp_path, [], areas=[MARINA]).areas

    assert area.portal_area_ids == PortalIds(portal_a="dubai/marina", portal_b="50")


def test_the_page_of_a_part_does_not_stand_for_the_area(tmp_path):
    write_portal_ids(tmp_path, "DXB,area,Jumeirah Beach Residence (JBR),dubai/jumeirah-beach-residence-jbr,")

    [area] = build_catalog(tmp_path, [], areas=[MARINA]).areas

    assert area.portal_area_ids.portal_a == "dubai/dubai-marina"


def test_a_tower_gets_its_own_page_or_else_its_developments(tmp_path):
    write_portal_ids(tmp_path, "DXB,building,Rimal,dubai/jbr/rimal,", "DXB,building,Rimal 3,dubai/jbr/rimal/rimal-3,")

    catalog = build_catalog(tmp_path, [create_building("Rimal 2"), create_building("Rimal 3")], areas=[MARINA])

    assert [b.portal_ids.portal_a for b in catalog.buildings] == ["dubai/jbr/rimal", "dubai/jbr/rimal/rimal-3"]


def test_a_namesake_in_another_area_gets_no_page(tmp_path):
    write_portal_ids(tmp_path, "DXB,building,Marina Residences,dubai/palm-jumeirah/marina-residences,1198")
    areas = [MARINA, create_area("NAKHLAT JUMEIRA", east_m=8000)]

    [building] = build_catalog(tmp_path, [create_building("Marina Residences")], areas=areas).buildings

    assert building.portal_ids == PortalIds()


@pytest.mark.parametrize(
    ("row", "column"),
    [
        ("UAQ,area,Al Salamah,,", "emirate"),
        ("DXB,tower,Rimal,,", "entity_type"),
        ("DXB,building,Rimal,../rimal?x=1,", "portal_a"),
        ("DXB,building,Rimal,,50&c=1", "portal_b"),
    ],
)
def test_rejects_an_invalid_value(tmp_path, row, column):
    write_portal_ids(tmp_path, row)

    with pytest.raises(PipelineError, match=rf"portal-ids\.csv: invalid {column}"):
        build_catalog(tmp_path, [])


def test_rejects_a_file_without_the_columns(tmp_path):
    (tmp_path / "portal-ids.csv").write_text("name,url\n")

    with pytest.raises(PipelineError, match=r"portal-ids\.csv: missing required columns"):
        build_catalog(tmp_path, [])
