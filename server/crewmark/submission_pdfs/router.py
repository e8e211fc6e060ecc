from fastapi import APIRouter

router = APIRouter(tags=["submission_pdfs"])  # SCAFFOLD
