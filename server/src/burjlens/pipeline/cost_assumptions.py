"""Default fees for the app's cost calculators. They come from secondary sources, and users can edit each one."""

from datetime import date

from burjlens.snapshots.schemas import CostAssumptions, Emirate

DUBAI_COST_ASSUMPTIONS = CostAssumptions(
    emirate=Emirate.DXB,
    as_of=date(2027, 1, 10),
    vat_pct=5,
    rent_agent_pct=5,
    deposit_pct=5,
    furnished_deposit_pct=10,
    contract_registration_aed=220,
    utility_deposit_aed=2000,
    utility_activation_aed=130,
    housing_fee_pct=5,
    transfer_fee_pct=4,
    buy_agent_pct=2,
    trustee_fee_aed=4000,
    reduced_trustee_fee_aed=2000,
    reduced_trustee_fee_below_aed=500_000,
    title_deed_aed=580,
    mortgage_registration_pct=0.25,
    mortgage_registration_aed=290,
    service_charge_aed_per_sqft=16,
    vacancy_pct=5,
    management_pct=5,
)

COST_ASSUMPTIONS = [DUBAI_COST_ASSUMPTIONS]
