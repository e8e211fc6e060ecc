from fastapi import APIRouter

router = APIRouter(tags=["device_events"])  # SCAFFOLD
