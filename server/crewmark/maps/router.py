from fastapi import APIRouter

router = APIRouter(tags=["maps"])  # SCAFFOLD
