from crewmark.accounts.schemas import NewPassword, Password
from crewmark.core.schemas import ApiModel, Line, Timezone


class OrganisationSettings(ApiModel):
    name: Line
    timezone: Timezone


class TimezoneList(ApiModel):
    names: list[str]


class ProfileInput(ApiModel):
    name: Line


class PasswordChangeInput(ApiModel):
    current_password: Password
    new_password: NewPassword
