from fastapi import APIRouter

router = APIRouter(tags=["actions"])  # SCAFFOLD
