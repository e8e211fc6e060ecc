from uuid import UUID

from fastapi import APIRouter, Response
from fastapi.concurrency import run_in_threadpool

from crewmark.accounts.dependencies import CurrentUser
from crewmark.core.database import Database
from crewmark.core.errors import NotFoundError
from crewmark.core.language import RequestLocale
from crewmark.core.responses import FILE_RESPONSES, TRANSLATED_FILE_HEADERS
from crewmark.maps.rendering import MapTheme, render_map
from crewmark.submissions.details import get_submission, load_location

router = APIRouter(tags=["maps"])


@router.get("/submissions/{id}/map", response_class=Response, responses=FILE_RESPONSES)
async def get_submission_map(
    db: Database,
    principal: CurrentUser,
    locale: RequestLocale,
    id: UUID,
    theme: MapTheme = MapTheme.LIGHT,
) -> Response:
    """A PNG of 1200 by 600 pixels. A submission without a GPS answer is a 404."""
    location = await load_location(db, await get_submission(db, principal, id))
    if location is None:
        raise NotFoundError(f"location of submission id={id}")
    image = await run_in_threadpool(render_map, location, locale, theme)
    return Response(image, media_type="image/png", headers=TRANSLATED_FILE_HEADERS)
