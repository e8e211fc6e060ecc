from fastapi import APIRouter

router = APIRouter(tags=["news"])  # SCAFFOLD
