"""Fills a `Scenario`: one organisation that uses every feature, with a caller of every kind."""

from uuid import UUID

from crewmark.reports.archives.building import build_archive
from tests.support.accounts import put_user
from tests.support.actions import create_action
from tests.support.clients import create_client, create_member, register_admin
from tests.support.equipment import (
    BRAKES_FIELD,
    MACHINE_FIELD,
    build_event,
    create_key_client,
    format_instant,
    inspect_item,
    set_service_status,
)
from tests.support.factories import (
    NOTES_FIELD,
    PHOTO_FIELD,
    create_company,
    create_employee,
    create_equipment,
    create_site,
    create_training_record,
    get_json,
    post_json,
    publish_form,
    read_json,
    submit_form,
)
from tests.support.reviews import advance_to_status, post_decision
from tests.support.scenario import RECORD_FACTORIES, Scenario, upload_file
from tests.support.schedules import format_day

LATITUDE, DEVICE_LATITUDE = 51.5123987, 48.8765123
FIELDS = [
    NOTES_FIELD,
    PHOTO_FIELD,
    {"key": "position", "type": "gps", "label": "Position"},
    {"key": "video", "type": "video", "label": "Video"},
    {"key": "signature", "type": "signature", "label": "Signature"},
    {"key": "file", "type": "file", "label": "File"},
    {"key": "person", "type": "recordLink", "label": "Person", "linkEntity": "employee"},
    {"key": "company", "type": "recordLink", "label": "Company", "linkEntity": "company"},
    MACHINE_FIELD,
]


async def add_callers(scenario, app):
    admin = await register_admin(app)
    site = await create_site(admin, name="marker-site-name")
    other_site = await create_site(admin, name="Harbour")
    scenario.records.update(site=site, other_site=other_site)
    scenario.callers.update(anonymous=create_client(app), admin=admin)
    for name, role, member_site in [
        ("supervisor", "supervisor", site),
        ("employee", "employee", site),
        ("colleague", "employee", site),
        ("other_site_supervisor", "supervisor", other_site),
        ("other_site_employee", "employee", other_site),
    ]:
        scenario.callers[name] = await create_member(admin, role, sites=[member_site])
    for name, role, member_site in [
        ("client", "client", site),
        ("vendor", "vendor", site),
        ("other_client", "client", other_site),
        ("other_vendor", "vendor", site),
    ]:
        contacts = [{"name": f"marker-{name}-contact"}]
        company = await create_company(admin, role, siteIds=[member_site["id"]], contacts=contacts)
        scenario.records[f"{name}_company"] = company
        scenario.callers[name] = await create_member(admin, role, company=company)

    deactivated = await create_member(admin, "admin")
    read_json(await put_user(admin, deactivated, active=False))
    scenario.callers.update(
        deactivated=deactivated,
        other_admin=await register_admin(app),
        report_key=await create_key_client(admin, "readReports"),
        event_key=await create_key_client(admin, "sendDeviceEvents"),
    )
    scenario.records["foreign_site"] = await create_site(scenario.other_admin, name="Harbour")


async def add_people_and_equipment(s):
    s.records["entry"] = await create_employee(
        s.admin, s.site, userId=s.employee.user["id"], badgeTag="marker-badge"
    )
    for name, author, holder in [
        ("training", s.supervisor, {"employeeId": s.entry["id"]}),
        ("certificate", s.vendor, {"companyId": s.vendor_company["id"]}),
    ]:
        s.records[f"{name}_file"] = {"id": await upload_file(author, "document")}
        s.records[name] = await create_training_record(
            author,
            courseName=f"marker-{name}-name",
            expiresOn=format_day(10),
            certificateMediaId=s.records[f"{name}_file"]["id"],
            **holder,
        )

    form = await publish_form(s.admin, fields=[MACHINE_FIELD, BRAKES_FIELD])
    s.records["inspection_form"] = form
    s.records["item"] = await create_equipment(
        s.admin, s.site, serial="marker-serial", tagId="T1", inspectionFormId=form["id"]
    )
    await inspect_item(s.employee, form, s.item)
    await set_service_status(s.supervisor, s.item, out_of_service=True, reason="marker-service")
    events = [
        build_event(tagId="T1", deviceId="marker-item-event", lat=DEVICE_LATITUDE, lng=2),
        build_event(tagId="marker-badge", deviceId="marker-badge-event"),
        build_event(tagId="T2", deviceId="marker-unmatched-event"),
    ]
    await post_json(s.event_key, "/device-events", events)


async def add_reviewed_submission(s):
    """Rejected once and then approved, with a comment from each side."""
    s.records["rejected_photo"] = {"id": await upload_file(s.employee, "photo")}
    s.records["photo"] = {"id": await upload_file(s.employee, "photo")}
    first = await s.submit_notes(
        s.employee, "marker-rejected-answer", photos=[s.rejected_photo["id"]]
    )
    read_json(await post_decision(s.supervisor, first, "reject", reason="marker-reject-reason"))
    answers = {
        "notes": "marker-approved-answer",
        "photos": [s.photo["id"]],
        "position": {"lat": LATITUDE, "lng": -0.1, "accuracyM": 8, "at": format_instant()},
        "video": await upload_file(s.employee, "video"),
        "signature": await upload_file(s.employee, "signature"),
        "file": await upload_file(s.employee, "document"),
        "person": s.entry["id"],
    }
    s.records["approved"] = await submit_form(
        s.employee, s.form, s.site, id=first["id"], revision=2, answers=answers
    )
    await advance_to_status(s.approved, "approved", s.supervisor)
    path = f"/submissions/{s.approved['id']}/comments"
    await post_json(s.supervisor, path, {"body": "marker-staff-comment"})
    await post_json(s.client, path, {"body": "marker-client-comment"})


async def add_submissions(s):
    settings = {"fields": FIELDS, "siteIds": [s.site["id"]], "approverRole": "supervisor"}
    s.records["form"] = await publish_form(
        s.admin,
        title="marker-form-title",
        audienceRoles=["admin", "supervisor", "employee", "vendor"],
        clientSignoff=True,
        **settings,
    )
    s.records["confidential_form"] = await publish_form(
        s.admin,
        title="marker-confidential-title",
        confidential=True,
        triggers=[
            {"onEvent": "submitted", "notifyRole": role} for role in ("client", "vendor", "admin")
        ],
        **settings,
    )
    await add_reviewed_submission(s)
    s.records["vendor_submission"] = await s.submit_notes(s.vendor, "marker-vendor-answer")
    s.records["confidential_photo"] = {"id": await upload_file(s.employee, "photo")}
    s.records["confidential"] = await s.submit_notes(
        s.employee,
        "marker-confidential-answer",
        s.confidential_form,
        photos=[s.confidential_photo["id"]],
        machine=s.item["id"],
    )
    await advance_to_status(s.confidential, "approved", s.supervisor)

    s.records["action_photo"] = {"id": await upload_file(s.supervisor, "photo")}
    action = await create_action(
        s.supervisor,
        s.employee,
        s.site,
        description="marker-confidential-action",
        submissionId=s.confidential["id"],
        photoIds=[s.action_photo["id"]],
    )
    await post_json(s.employee, f"/actions/{action['id']}/close", {"note": "marker-closing-note"})


async def create_scenario(app):
    s = Scenario()
    await add_callers(s, app)
    await add_people_and_equipment(s)
    await add_submissions(s)
    for name in ("action", "api_key", "document", "invite", "post", "report", "schedule"):
        s.records[name] = await RECORD_FACTORIES[name](s)
    s.records["draft"] = await RECORD_FACTORIES["form"](s, "marker-draft-title")
    s.records["pending"] = await s.submit_notes(s.employee, "marker-pending-answer")
    s.records["document_file"] = {"id": s.document["mediaId"]}
    s.records["notification"] = (await get_json(s.employee, "/notifications"))["items"][0]
    period = {"siteId": s.site["id"], "dateFrom": format_day(-1), "dateTo": format_day(1)}
    s.records["archive"] = await post_json(s.supervisor, "/reports/archives", period)
    await build_archive({}, UUID(s.archive["id"]))
    return s
