import pytest

from tests.pipeline.map_factories import Deals, build_catalog, create_building, list_names

APARTMENT_DISTRICT = [create_building(height=40, east_m=index * 100, north_m=200) for index in range(10)]


@pytest.mark.parametrize(
    "building",
    [
        create_building(),
        create_building("Pearl Tower", shop="supermarket"),
        create_building("Pearl Tower", "residential"),
        create_building(None, "residential", building__levels="G+6"),
        create_building("Pearl Residence", "yes"),
        create_building("Pearl Tower", "yes", building__use="residential"),
        create_building("Marriott Residences", "residential"),
        create_building("Elite Business Bay Residence"),
        create_building("Pearl Tower", size_m=0),
        create_building("Pearl House", size_m=15),
    ],
    ids=lambda building: str(building.tags),
)
def test_lists_a_building_that_is_mapped_as_apartments(tmp_path, building):
    assert len(build_catalog(tmp_path, [building]).buildings) == 1


@pytest.mark.parametrize(
    "building",
    [
        create_building("Pearl Tower", "yes", height=150),
        create_building("Pearl Tower", "office"),
        create_building("Pearl Business Centre"),
        create_building("Pearl Hotel Apartments"),
        create_building("Pearl Tower", tourism="hotel"),
        create_building("Pearl Residence", "yes", office="company"),
        create_building("Pearl Staff Accommodation", "residential"),
        create_building("Villa 12, Street 3", "residential"),
        create_building("Al Noor", "residential", size_m=15),
        create_building(None, "residential"),
        create_building(None, "apartments", size_m=15),
        create_building("Pearl Residence", "house"),
        create_building("Pearl Residence", "shed"),
        create_building("Pearl Residence", "construction"),
        create_building("Pearl Tower", east_m=5000),
    ],
    ids=lambda building: f"{building.tags} {building.size_m} m",
)
def test_leaves_out_other_buildings(tmp_path, building):
    assert list_names(build_catalog(tmp_path, [building])) == []


@pytest.mark.parametrize("building_tag", ["yes", "commercial"])
def test_apartment_deals_list_a_tower(tmp_path, building_tag):
    catalog = build_catalog(tmp_path, [create_building("Pearl Tower", building_tag)], [Deals("Pearl Tower")])

    assert list_names(catalog) == ["Pearl Tower"]


@pytest.mark.parametrize("building_tag", ["office", "hotel", "construction", "house"])
def test_deals_do_not_overrule_a_specific_tag(tmp_path, building_tag):
    catalog = build_catalog(tmp_path, [create_building("Pearl Tower", building_tag)], [Deals("Pearl Tower")])

    assert list_names(catalog) == []


def test_a_stray_deal_does_not_list_an_office(tmp_path):
    office = create_building("Pearl Tower", "yes", office="company")

    assert list_names(build_catalog(tmp_path, [office], [Deals("Pearl Tower", record_count=2)])) == []


def test_sales_of_hotel_rooms_do_not_list_a_hotel(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Sky Bay Hotel", "yes")], [Deals("SKY BAY HOTEL")])

    assert list_names(catalog) == []


def test_a_few_leases_in_a_project_do_not_list_a_tower(tmp_path):
    deals = [Deals(None, "PRIME TOWER", record_type="rent", record_count=3)]

    assert list_names(build_catalog(tmp_path, [create_building("Prime Tower", "yes")], deals)) == []


def test_a_tower_that_is_only_sold_off_plan_is_a_building_site(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Pearl Tower")], [Deals("Pearl Tower", is_off_plan=True)])

    assert list_names(catalog) == []


def test_the_first_lease_in_its_project_lists_a_new_tower(tmp_path):
    deals = [Deals("Pearl Tower", "Pearl", is_off_plan=True), Deals(None, "Pearl", record_type="rent", record_count=1)]

    assert list_names(build_catalog(tmp_path, [create_building("Pearl Tower")], deals)) == ["Pearl Tower"]


def test_lists_an_untagged_tower_in_a_district_of_apartments(tmp_path):
    catalog = build_catalog(tmp_path, [create_building("Pearl Tower", "yes", height=150), *APARTMENT_DISTRICT])

    assert "Pearl Tower" in list_names(catalog)


def test_leaves_out_an_untagged_tower_in_a_district_with_offices(tmp_path):
    offices = [create_building(None, "office", height=40) for _ in range(3)]

    catalog = build_catalog(
        tmp_path, [create_building("Pearl Tower", "yes", height=150), *offices, *APARTMENT_DISTRICT]
    )

    assert "Pearl Tower" not in list_names(catalog)


def test_leaves_out_an_unsold_tower_in_a_freehold_district(tmp_path):
    towers = [create_building("Boulevard Plaza Tower 1", "yes", height=150), create_building("Claren")]

    catalog = build_catalog(tmp_path, [*towers, *APARTMENT_DISTRICT], [Deals("Claren")])

    assert "Boulevard Plaza Tower 1" not in list_names(catalog)
