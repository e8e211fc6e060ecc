from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import CheckConstraint, Field, Index, SQLModel

from crewmark.core.clock import get_now
from crewmark.core.database import create_enum_type
from crewmark.core.encryption import EncryptedJson


class NewsScope(StrEnum):
    COMPANY = "company"
    SITE = "site"


class NewsPost(SQLModel, table=True):
    __tablename__ = "news_posts"
    __table_args__ = (
        Index(None, "org_id", "posted_at", "id"),
        CheckConstraint("(scope = 'site') = (site_id IS NOT NULL)", name="scope_site"),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    org_id: UUID = Field(foreign_key="organisations.id")
    scope: NewsScope = Field(sa_type=create_enum_type(NewsScope))
    site_id: UUID | None = Field(foreign_key="sites.id")
    title: str
    body: str = Field(sa_type=EncryptedJson)
    author_id: UUID = Field(foreign_key="users.id")
    push: bool
    posted_at: datetime = Field(default_factory=get_now)
    edited_at: datetime | None = None
    removed: bool = False


class NewsReadReceipt(SQLModel, table=True):
    __tablename__ = "news_read_receipts"

    post_id: UUID = Field(foreign_key="news_posts.id", primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    read_at: datetime
