from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewmark.core.schemas import ApiModel, IdList, Line, Text
from crewmark.news.models import NewsScope


class NewsContent(ApiModel):
    title: Line
    body: Text


class NewsInput(NewsContent):
    scope: NewsScope
    site_id: UUID | None = None
    push: bool = False


class NewsOutput(ApiModel):
    id: UUID
    org_id: UUID
    scope: NewsScope
    site_id: UUID | None
    site_name: str | None
    title: str
    body: str
    author_id: UUID
    author_name: str
    push: bool
    posted_at: datetime
    edited_at: datetime | None
    unread: bool
    read_count: int | None = Field(description="Null except for the author and admins.")


class NewsReadInput(ApiModel):
    post_ids: IdList
