from fastapi import APIRouter

router = APIRouter(tags=["registry_uploads"])
