"""The callers and records of the security tests. `scenario_setup` creates them.

Each record holds a marker text, so that a test can search a response or a store for it.
`fill_template` resolves `{name}` to the id of a record.
"""

import re
from dataclasses import dataclass, field
from uuid import uuid4

from tests.support.actions import create_action
from tests.support.clients import create_member, generate_email
from tests.support.documents import create_document, create_post
from tests.support.factories import (
    NOTES_FIELD,
    create_company,
    create_employee,
    create_equipment,
    create_image,
    create_media,
    create_site,
    create_training_record,
    post_json,
    submit_form,
)
from tests.support.reviews import advance_to_status
from tests.support.schedules import create_schedule
from tests.support.videos import create_video

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)\}")


def build_file(kind):
    """Each format ignores what follows its data."""
    marker = f"marker-{kind}-file".encode()
    if kind == "video":
        return create_video() + (len(marker) + 8).to_bytes(4) + b"free" + marker
    return (b"%PDF-1.4\n" if kind == "document" else create_image("PNG")) + marker


async def upload_file(owner, kind):
    return (await create_media(owner, build_file(kind), kind=kind))["id"]


@dataclass
class Scenario:
    callers: dict = field(default_factory=dict)
    records: dict = field(default_factory=dict)

    def __getattr__(self, name):
        try:
            return (self.records | self.callers)[name]
        except KeyError:
            raise AttributeError(name) from None

    async def resolve_name(self, name, caller):
        """`new_<x>` is a record made for one request, and `own_<kind>` a file of `caller`."""
        if name == "uuid":
            return str(uuid4())
        if name.startswith("own_"):
            return await upload_file(caller, name.removeprefix("own_"))
        if name.startswith("new_"):
            return (await RECORD_FACTORIES[name.removeprefix("new_")](self))["id"]
        return self.records[name]["id"] if name in self.records else self.callers[name].user["id"]

    async def fill_template(self, template, caller):
        if isinstance(template, dict):
            return {key: await self.fill_template(item, caller) for key, item in template.items()}
        if isinstance(template, list):
            return [await self.fill_template(item, caller) for item in template]
        if isinstance(template, str):
            for name in PLACEHOLDER_PATTERN.findall(template):
                template = template.replace(f"{{{name}}}", await self.resolve_name(name, caller))
        return template

    def submit_notes(self, submitter, notes, form=None, **answers):
        answers = {"notes": notes, **answers}
        return submit_form(submitter, form or self.form, self.site, answers=answers)

    async def create_approved_submission(self):
        submission = await self.submit_notes(self.employee, "marker-approved-answer")
        await advance_to_status(submission, "approved", self.supervisor)
        return submission

    async def create_retired_form(self):
        form = await RECORD_FACTORIES["form"](self)
        return await post_json(self.admin, f"/forms/{form['id']}/retire")

    async def create_site_document(self):
        return await create_document(
            self.admin,
            title="marker-document-title",
            mediaId=await upload_file(self.admin, "document"),
            audienceSiteIds=[self.site["id"]],
            audienceCompanyIds=[self.vendor_company["id"]],
        )

    async def create_user(self):
        return (await create_member(self.admin, "employee", sites=[self.site])).user


RECORD_FACTORIES = {
    "action": lambda s: create_action(
        s.supervisor, s.employee, s.site, description="marker-action-text"
    ),
    "api_key": lambda s: post_json(
        s.admin, "/api-keys", {"name": "marker-key-name", "scopes": ["readReports"]}
    ),
    "approved": Scenario.create_approved_submission,
    "company": lambda s: create_company(s.admin, "vendor", siteIds=[s.site["id"]]),
    "document": Scenario.create_site_document,
    "entry": lambda s: create_employee(s.admin, s.site),
    "form": lambda s, title="Draft": post_json(
        s.admin, "/forms", {"title": title, "fields": [NOTES_FIELD]}
    ),
    "invite": lambda s: post_json(
        s.admin,
        "/invites",
        {"name": "marker-invite-name", "email": generate_email(), "role": "employee"},
    ),
    "item": lambda s: create_equipment(s.admin, s.site),
    "pending": lambda s: s.submit_notes(s.employee, "All clear"),
    "post": lambda s: create_post(
        s.supervisor, s.site, title="marker-news-title", body="marker-news-body", push=True
    ),
    "report": lambda s: post_json(
        s.admin,
        "/reports",
        {
            "name": "marker-report-name",
            "source": s.form["id"],
            "filters": [{"column": "notes", "operator": "notEquals", "value": "marker-filter"}],
            "sharedWithSupervisors": True,
            "sharedClientIds": [s.client_company["id"]],
        },
    ),
    "retired_form": Scenario.create_retired_form,
    "schedule": lambda s: create_schedule(s.supervisor, s.form, s.site),
    "site": lambda s: create_site(s.admin),
    "training": lambda s: create_training_record(s.supervisor, employeeId=s.entry["id"]),
    "upload": lambda s: post_json(
        s.employee, "/media/uploads", {"id": str(uuid4()), "kind": "document", "bytes": 5}
    ),
    "user": Scenario.create_user,
}
