import pytest

from dev.sample import generate_sample


def read_files(directory):
    return {path.relative_to(directory): path.read_bytes() for path in directory.rglob("*") if path.is_file()}


def test_equal_seeds_give_identical_files(tmp_path):
    generate_sample(tmp_path / "first", building_count=100, seed=7)
    generate_sample(tmp_path / "second", building_count=100, seed=7)

    assert read_files(tmp_path / "first") == read_files(tmp_path / "second")


def test_replaces_an_earlier_sample(tmp_path):
    outlines_path = tmp_path / "geography" / "buildings.osm"
    generate_sample(tmp_path, building_count=100, seed=1)
    earlier_outlines = outlines_path.read_bytes()

    generate_sample(tmp_path, building_count=100, seed=2)

    assert outlines_path.read_bytes() != earlier_outlines


def test_refuses_a_directory_with_other_data(tmp_path):
    (tmp_path / "registry").mkdir()

    with pytest.raises(FileExistsError, match="is not empty"):
        generate_sample(tmp_path)
