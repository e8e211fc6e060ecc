from datetime import datetime
from uuid import UUID

from pydantic import Field

from crewmark.api_keys.models import ApiKeyScope
from crewmark.core.schemas import ApiModel, Line


class ApiKeyInput(ApiModel):
    name: Line
    scopes: list[ApiKeyScope] = Field(min_length=1, max_length=len(ApiKeyScope))


class ApiKeyOutput(ApiModel):
    id: UUID
    name: str
    prefix: str
    scopes: list[ApiKeyScope]
    creator_name: str
    creator_active: bool = Field(description="A key works only while its creator is active.")
    created_at: datetime
    last_used_at: datetime | None
    revoked_at: datetime | None


class CreatedApiKey(ApiModel):
    id: UUID
    secret: str = Field(description="Returned once. The server stores only its hash.")
