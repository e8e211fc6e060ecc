"""Each request is valid but for one id, which names a record that the caller may not use."""

import pytest

from tests.support.access_matrix import (
    ACTION,
    AT_SITE,
    COMPANY,
    COURSE,
    FORM,
    INVITE,
    NAME,
    REPORT,
    SCHEDULE,
    SUBMISSION,
    USER,
    VERSION,
)
from tests.support.factories import (
    NOTES_FIELD,
    create_company,
    create_employee,
    create_equipment,
    get_json,
    publish_form,
)
from tests.support.operations import send_request
from tests.support.scenario import upload_file

NEW_ACTION = {**ACTION, "id": "{uuid}", "siteId": "{site}"}
DOCUMENT = {**VERSION, "title": "Policy"}
ENTRY_COURSE = {**COURSE, "employeeId": "{entry}"}
VENDOR_COURSE = {**COURSE, "companyId": "{vendor_company}"}
UNASSIGNED_SCHEDULE = {**SCHEDULE, "role": None}


def build_answer(**answers):
    return {"answers": {"notes": "All clear", **answers}}


# The caller, the request, a body that is accepted, and the change that makes it refused.
# fmt: off
CASES = [
    ("employee", "POST /submissions", SUBMISSION, {"siteId": "{other_site}"}),
    ("admin", "POST /submissions", SUBMISSION, {"siteId": "{foreign_site}"}),
    ("employee", "POST /submissions", SUBMISSION, {"templateId": "{foreign_form}"}),
    ("vendor", "POST /submissions", SUBMISSION, {"templateId": "{confidential_form}"}),
    ("colleague", "POST /submissions", SUBMISSION, {"id": "{pending}"}),
    ("colleague", "POST /submissions", SUBMISSION, {"id": "{pending}", "revision": 2}),
    ("colleague", "POST /submissions", SUBMISSION, build_answer(photos=["{photo}"])),
    ("employee", "POST /submissions", SUBMISSION, build_answer(file="{foreign_file}")),
    ("employee", "POST /submissions", SUBMISSION, build_answer(file="{document_file}")),
    ("admin", "POST /submissions", SUBMISSION, build_answer(person="{foreign_entry}")),
    ("admin", "POST /submissions", SUBMISSION, build_answer(machine="{foreign_item}")),
    ("admin", "POST /submissions", SUBMISSION, build_answer(company="{foreign_client}")),
    ("employee", "POST /submissions", SUBMISSION, build_answer(person="{other_site_entry}")),
    ("employee", "POST /submissions", SUBMISSION, build_answer(machine="{other_site_item}")),
    ("employee", "POST /submissions", SUBMISSION, build_answer(company="{other_client_company}")),
    ("vendor", "POST /submissions", SUBMISSION, build_answer(person="{entry}")),
    ("vendor", "POST /submissions", SUBMISSION, build_answer(company="{other_vendor_company}")),
    ("colleague", "POST /submissions", SUBMISSION, {"actions": [{**ACTION, "id": "{action}"}]}),
    ("vendor", "POST /submissions", SUBMISSION, {"actions": [NEW_ACTION]}),
    ("client", "POST /submissions/{new_approved}/signoff",
        {"revision": 1, "signatureMediaId": "{own_signature}"},
        {"signatureMediaId": "{employee_signature}"}),

    ("colleague", "POST /actions", NEW_ACTION, {"id": "{action}"}),
    ("colleague", "POST /actions", NEW_ACTION, {"submissionId": "{pending}"}),
    ("colleague", "POST /actions", NEW_ACTION, {"photoIds": ["{photo}"]}),
    ("supervisor", "PUT /actions/{new_action}", ACTION, {"assigneeId": "{other_site_employee}"}),
    ("supervisor", "PUT /actions/{new_action}", ACTION, {"assigneeId": "{client}"}),
    ("supervisor", "PUT /actions/{new_action}", ACTION, {"assigneeId": "{other_admin}"}),
    ("supervisor", "POST /actions/{new_action}/close", {"note": "Done"}, {"photoIds": ["{photo}"]}),

    ("colleague", "POST /media", {"id": "{uuid}", "kind": "document"}, {"id": "{training_file}"}),
    ("other_admin", "POST /media/uploads", {"id": "{uuid}", "kind": "photo", "bytes": 5},
        {"id": "{photo}"}),
    ("vendor", "POST /training-records", VENDOR_COURSE, {"certificateMediaId": "{training_file}"}),
    ("admin", "POST /training-records", ENTRY_COURSE, {"certificateMediaId": "{foreign_file}"}),
    ("supervisor", "PUT /training-records/{new_training}", COURSE,
        {"certificateMediaId": "{document_file}"}),
    ("supervisor", "POST /training-classes", {**COURSE, "employeeIds": ["{entry}"]},
        {"employeeIds": ["{entry}", "{other_site_entry}"]}),
    ("supervisor", "POST /schedules", SCHEDULE, {"formId": "{foreign_form}"}),
    ("supervisor", "POST /schedules", {**UNASSIGNED_SCHEDULE, "userIds": ["{employee}"]},
        {"userIds": ["{other_site_employee}"]}),
    ("supervisor", "POST /schedules", {**UNASSIGNED_SCHEDULE, "companyId": "{vendor_company}"},
        {"companyId": "{foreign_vendor}"}),
    ("supervisor", "PUT /schedules/{new_schedule}", SCHEDULE, {"siteIds": ["{other_site}"]}),

    ("admin", "POST /documents", DOCUMENT, {"mediaId": "{foreign_file}"}),
    ("admin", "POST /documents", DOCUMENT, {"audienceSiteIds": ["{foreign_site}"]}),
    ("admin", "POST /documents", DOCUMENT, {"audienceCompanyIds": ["{foreign_client}"]}),
    ("admin", "PUT /documents/{new_document}", DOCUMENT, {"audienceSiteIds": ["{foreign_site}"]}),
    ("admin", "POST /documents/{new_document}/versions", VERSION, {"mediaId": "{foreign_file}"}),
    ("admin", "POST /companies", COMPANY, {"kind": "client", "siteIds": ["{foreign_site}"]}),
    ("admin", "PUT /companies/{new_company}", COMPANY, {"siteIds": ["{foreign_site}"]}),
    ("admin", "POST /sites", NAME, {"clientId": "{foreign_client}"}),
    ("admin", "PUT /sites/{new_site}", NAME, {"clientId": "{foreign_client}"}),
    ("admin", "POST /invites", INVITE, {"siteIds": ["{foreign_site}"]}),
    ("admin", "POST /invites", INVITE, {"role": "client", "companyId": "{foreign_client}"}),
    ("admin", "POST /invites", INVITE, {"employeeId": "{foreign_entry}"}),
    ("admin", "PUT /users/{new_user}", USER, {"siteIds": ["{foreign_site}"]}),
    ("admin", "POST /roster", AT_SITE, {"userId": "{other_admin}"}),
    ("admin", "PUT /roster/{new_entry}", AT_SITE, {"siteId": "{foreign_site}"}),
    ("admin", "POST /equipment", AT_SITE, {"inspectionFormId": "{foreign_form}"}),
    ("admin", "PUT /equipment/{new_item}", AT_SITE, {"siteId": "{foreign_site}"}),
    ("admin", "POST /forms", FORM, {"siteIds": ["{foreign_site}"]}),
    ("admin", "PUT /forms/{new_form}", FORM, {"siteIds": ["{foreign_site}"]}),
    ("admin", "POST /reports", REPORT, {"source": "{foreign_form}"}),
    ("admin", "PUT /reports/{new_report}", REPORT, {"sharedClientIds": ["{foreign_client}"]}),
    ("admin", "POST /tag-assignments",
        {"tag": "{uuid}", "entity": "employee", "recordId": "{new_entry}"},
        {"recordId": "{foreign_entry}"}),
]
# fmt: on


@pytest.fixture(scope="module", autouse=True)
async def add_unusable_records(scenario):
    admin, other_admin = scenario.admin, scenario.other_admin
    machine = {"key": "machine", "type": "recordLink", "label": "Item", "linkEntity": "equipment"}
    scenario.records.update(
        employee_signature={"id": await upload_file(scenario.employee, "signature")},
        other_site_entry=await create_employee(admin, scenario.other_site),
        other_site_item=await create_equipment(admin, scenario.other_site),
        foreign_client=await create_company(other_admin, "client"),
        foreign_vendor=await create_company(other_admin, "vendor"),
        foreign_entry=await create_employee(other_admin, scenario.foreign_site),
        foreign_item=await create_equipment(other_admin, scenario.foreign_site),
        foreign_file={"id": await upload_file(other_admin, "document")},
        foreign_form=await publish_form(other_admin, fields=[NOTES_FIELD, machine]),
    )


async def send_template(scenario, caller_name, request, body):
    caller = scenario.callers[caller_name]
    return await send_request(caller, *await scenario.fill_template([request, body], caller))


@pytest.mark.parametrize(
    ("caller_name", "request_line", "body", "change"),
    CASES,
    ids=[f"{caller} {request} {change}" for caller, request, _, change in CASES],
)
async def test_id_outside_the_callers_scope_is_refused(
    scenario, caller_name, request_line, body, change
):
    accepted = await send_template(scenario, caller_name, request_line, body)

    refused = await send_template(scenario, caller_name, request_line, body | change)

    assert accepted.is_success, accepted.text
    assert refused.status_code in (403, 404, 409, 422)


@pytest.mark.parametrize("assignee", ["{other_site_employee}", "{client}", "{other_admin}"])
async def test_new_action_for_an_other_supervisor_goes_to_its_creator(scenario, assignee):
    body = {**NEW_ACTION, "assigneeId": assignee}

    response = await send_template(scenario, "supervisor", "POST /actions", body)

    assert response.json()["assigneeId"] == scenario.supervisor.user["id"]


async def test_validation_does_not_name_the_fields_of_an_unavailable_form(scenario):
    body = {**SUBMISSION, "templateId": "{confidential_form}", "answers": {}}

    response = await send_template(scenario, "client", "POST /submissions", body)

    assert response.status_code == 403


async def test_other_supervisors_do_not_count_as_readers_of_a_post(scenario):
    for name in ("other_site_employee", "client", "other_admin"):
        await send_template(scenario, name, "POST /news/read", {"postIds": ["{post}"]})

    assert (await get_json(scenario.admin, f"/news/{scenario.post['id']}"))["readCount"] == 0
