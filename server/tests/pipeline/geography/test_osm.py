import pytest

from burjlens.pipeline.geography.osm import read_elements


def write_relation(path, relation_type, lat, lon):
    """A triangle made of two open ways."""
    path.write_text(f"""<osm version="0.6">
<node id="1" lat="{lat}" lon="{lon}"/><node id="2" lat="{lat}" lon="{lon + 0.01}"/>
<node id="3" lat="{lat + 0.01}" lon="{lon}"/>
<way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/></way><way id="2"><nd ref="3"/><nd ref="1"/></way>
<relation id="7"><member type="way" ref="1" role="outer"/><member type="way" ref="2" role="outer"/>
<tag k="type" v="{relation_type}"/><tag k="name" v="Pearl"/></relation></osm>""")
    return path


@pytest.mark.parametrize("relation_type", ["multipolygon", "boundary"])
def test_assembles_a_relation_into_a_polygon(tmp_path, relation_type):
    path = write_relation(tmp_path / "extract.osm", relation_type, 25.2, 55.3)

    [element] = read_elements(path, "multipolygons", "name IS NOT NULL")

    assert (element.id, element.tags) == ("relation-7", {"name": "Pearl"})
    assert element.geometry.area > 0


def test_skips_elements_in_neighbouring_countries(tmp_path):
    path = write_relation(tmp_path / "extract.osm", "multipolygon", 24.7, 46.7)

    assert read_elements(path, "multipolygons", "name IS NOT NULL") == []
