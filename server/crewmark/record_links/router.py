from fastapi import APIRouter

router = APIRouter(tags=["record_links"])  # SCAFFOLD
