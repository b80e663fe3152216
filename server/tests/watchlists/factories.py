import uuid


def create_item(building_id, added_at="2027-01-10T08:00:00Z"):
    return {"id": str(uuid.uuid4()), "buildingId": building_id, "addedAt": added_at}
