"""A valid request to each operation, and the callers of the scenario who may make it."""

from typing import Any, NamedTuple

from tests.support.access_rules import (
    ADMIN,
    ADMINS,
    CLIENT,
    MANAGERS,
    REPORT_KEY,
    REPORT_READERS,
    SITE_MANAGERS,
    SITE_STAFF,
    SITE_VENDORS,
    STAFF,
    SUBMISSION_STAFF,
    USERS,
    VENDOR,
)
from tests.support.clients import PASSWORD
from tests.support.equipment import build_event
from tests.support.factories import NOTES_FIELD
from tests.support.schedules import format_day


class Row(NamedTuple):
    """`request` is a method and a path. A `body` of bytes is sent as it is."""

    request: str
    allowed: frozenset[str]
    body: Any = None
    shows: str | None = None
    """A marker that every allowed caller who may read it must receive."""


APPROVED_READERS = SUBMISSION_STAFF | CLIENT
DOCUMENT_READERS = SITE_STAFF | VENDOR
SHARED_REPORT_READERS = SITE_MANAGERS | CLIENT | REPORT_KEY | {"other_site_supervisor"}

INSTANT = "2025-03-01T08:00:00Z"
NAME = {"name": "Lee Tran"}
AT_SITE = {**NAME, "siteId": "{site}"}
ACTION = {"description": "Refit the rail", "assigneeId": "{employee}", "dueOn": "2099-01-01"}
ARCHIVE = {"siteId": "{site}", "dateFrom": "2020-01-01", "dateTo": "2020-01-02"}
COMPANY = {**NAME, "kind": "vendor", "contacts": [NAME]}
COURSE = {"courseName": "First aid", "completedOn": "2020-01-01", "expiresOn": "2099-01-01"}
FORM = {"title": "Site walk", "fields": [NOTES_FIELD]}
INVITE = {**NAME, "email": "{uuid}@northgate.example", "role": "employee"}
POST = {"title": "Gate closed", "body": "Use gate 1."}
REPORT = {**NAME, "source": "submissions"}
SCHEDULE = {
    "formId": "{form}",
    "siteIds": ["{site}"],
    "role": "employee",
    "recurrence": {"frequency": "daily", "startsOn": format_day(0), "dueTime": "10:00"},
}
SUBMISSION = {
    "id": "{uuid}",
    "templateId": "{form}",
    "templateVersion": 1,
    "siteId": "{site}",
    "answers": {"notes": "All clear"},
    **dict.fromkeys(("startedAt", "submittedAt", "sentAt"), INSTANT),
}
USER = {**NAME, "role": "employee", "siteIds": [], "active": True}
VERSION = {"mediaId": "{own_document}"}
SPREADSHEET = b"Name,Site\nKim Lee,Nowhere\n"

# fmt: off
ROWS = [
    Row("GET /actions", STAFF, shows="action-text"),
    Row("POST /actions", SITE_STAFF, {**ACTION, "id": "{uuid}", "siteId": "{site}"}),
    Row("GET /actions/counts", STAFF),
    Row("GET /actions/{action}", SUBMISSION_STAFF, shows="action-text"),
    Row("PUT /actions/{new_action}", SITE_MANAGERS, ACTION),
    Row("POST /actions/{new_action}/close", SUBMISSION_STAFF, {"note": "Done"}),

    Row("PUT /organisation", ADMINS, {"name": "Northgate", "timezone": "UTC"}),
    Row("GET /timezones", ADMINS),
    Row("PUT /profile", USERS, NAME),
    Row("POST /profile/password", USERS, {"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    Row("GET /api-keys", ADMINS, shows="key-name"),
    Row("POST /api-keys", ADMINS, {**NAME, "scopes": ["readReports"]}),
    Row("POST /api-keys/{new_api_key}/revoke", ADMIN),
    Row("GET /audit-entries", ADMINS),
    Row("GET /users", ADMINS),
    Row("PUT /users/{new_user}", ADMIN, USER),
    Row("GET /colleagues", STAFF),
    Row("GET /invites", ADMINS, shows="invite-name"),
    Row("POST /invites", ADMINS, INVITE),
    Row("POST /invites/{new_invite}/resend", ADMIN),
    Row("DELETE /invites/{new_invite}", ADMIN),
    Row("GET /sites", USERS, shows="site-name"),
    Row("POST /sites", ADMINS, {**NAME, "lat": 51.5, "lng": -0.1}),
    Row("PUT /sites/{new_site}", ADMIN, NAME),
    Row("GET /companies", USERS, shows="vendor-contact"),
    Row("POST /companies", ADMINS, COMPANY),
    Row("GET /companies/{vendor_company}", SITE_MANAGERS | VENDOR, shows="vendor-contact"),
    Row("GET /companies/{client_company}", SITE_MANAGERS | CLIENT, shows="client-contact"),
    Row("PUT /companies/{new_company}", ADMIN, COMPANY),
    Row("GET /imports/employees/template", ADMINS),
    Row("POST /imports/employees/preview", ADMINS, SPREADSHEET),
    Row("POST /imports/employees", ADMINS, b"Name,Site\nKim Lee,Harbour\n"),

    Row("POST /device-events", ADMINS | {"event_key"}, build_event(lat=51.5, lng=-0.1)),
    Row("GET /device-events/unmatched", ADMINS, shows="unmatched-event"),
    Row("POST /tag-assignments", ADMIN,
        {"tag": "{uuid}", "entity": "equipment", "recordId": "{new_item}"}),
    Row("GET /equipment", USERS, shows="serial"),
    Row("POST /equipment", ADMIN, AT_SITE),
    Row("GET /equipment/labels?equipmentId={item}", SITE_MANAGERS),
    Row("GET /equipment/{item}", SITE_STAFF, shows="service"),
    Row("PUT /equipment/{new_item}", ADMIN, AT_SITE),
    Row("GET /equipment/{item}/history", SITE_STAFF, shows="confidential-action"),
    Row("GET /equipment/{item}/last-seen", SITE_STAFF, shows="item-event"),
    Row("POST /equipment/{new_item}/service-status", SITE_MANAGERS,
        {"outOfService": True, "reason": "Leak"}),

    Row("GET /documents", USERS, shows="document-title"),
    Row("POST /documents", ADMINS, {**VERSION, "title": "Policy"}),
    Row("GET /documents/{document}", DOCUMENT_READERS, shows="document-title"),
    Row("PUT /documents/{new_document}", ADMIN, {"title": "Policy"}),
    Row("POST /documents/{new_document}/archive", ADMIN),
    Row("POST /documents/{new_document}/restore", ADMIN),
    Row("GET /documents/{document}/versions", ADMIN),
    Row("GET /documents/{document}/versions/1/acknowledgements", ADMIN),
    Row("POST /documents/{new_document}/versions", ADMIN, VERSION),
    Row("GET /documents/{document}/audience", SITE_MANAGERS),
    Row("GET /documents/{document}/progress", SITE_MANAGERS),
    Row("POST /documents/{document}/reminders", SITE_MANAGERS),
    Row("POST /acks", DOCUMENT_READERS, {"documentId": "{document}", "documentVersion": 1}),
    Row("GET /news", USERS, shows="news-body"),
    Row("POST /news", SITE_MANAGERS, {**POST, "scope": "site", "siteId": "{site}"}),
    Row("POST /news", ADMINS, {**POST, "scope": "company"}),
    Row("POST /news/read", USERS, {"postIds": ["{post}"]}),
    Row("GET /news/{post}", SITE_STAFF, shows="news-body"),
    Row("PUT /news/{new_post}", frozenset({"supervisor"}), POST),
    Row("DELETE /news/{new_post}", SITE_MANAGERS),
    Row("GET /notifications", USERS),
    Row("GET /notifications/unread", USERS),
    Row("PUT /notifications/push-token", USERS, {"token": "device-token"}),
    Row("POST /notifications/read", USERS),
    Row("POST /notifications/{notification}/read", frozenset({"employee"})),

    Row("GET /forms", USERS),
    Row("POST /forms", ADMINS, FORM),
    Row("GET /forms/summaries", ADMINS, shows="draft-title"),
    Row("GET /forms/starters", ADMINS),
    Row("GET /forms/{form}", SITE_STAFF | SITE_VENDORS, shows="form-title"),
    Row("GET /forms/{confidential_form}", SITE_STAFF, shows="confidential-title"),
    Row("GET /forms/{draft}", ADMIN, shows="draft-title"),
    Row("PUT /forms/{new_form}", ADMIN, FORM),
    Row("POST /forms/{new_form}/publish", ADMIN),
    Row("POST /forms/{form}/duplicate", ADMIN, {"title": "Copy"}),
    Row("POST /forms/{new_form}/retire", ADMIN),
    Row("POST /forms/{new_retired_form}/restore", ADMIN),
    Row("GET /forms/{form}/versions", ADMIN),
    Row("GET /forms/{form}/versions/1", ADMIN, shows="form-title"),
    Row("GET /schedules", MANAGERS),
    Row("POST /schedules", SITE_MANAGERS, SCHEDULE),
    Row("GET /schedules/due", USERS),
    Row("GET /schedules/forms", MANAGERS, shows="confidential-title"),
    Row("GET /schedules/occurrences", MANAGERS, shows="site-name"),
    Row("GET /schedules/occurrence-counts", MANAGERS),
    Row("PUT /schedules/{new_schedule}", SITE_MANAGERS, SCHEDULE),
    Row("POST /schedules/{new_schedule}/stop", SITE_MANAGERS),

    Row("POST /submissions", SITE_STAFF | SITE_VENDORS, SUBMISSION),
    Row("GET /submissions", USERS),
    Row("GET /submissions?siteId={site}&userId={employee}&search=marker", USERS),
    Row("GET /submissions/counts", USERS),
    Row("GET /submissions/forms", USERS),
    Row("GET /submissions/{approved}", APPROVED_READERS, shows="reject-reason"),
    Row("GET /submissions/{pending}", SUBMISSION_STAFF, shows="pending-answer"),
    Row("GET /submissions/{confidential}", SUBMISSION_STAFF, shows="confidential-answer"),
    Row("GET /submissions/{vendor_submission}", SITE_MANAGERS | VENDOR, shows="vendor-answer"),
    Row("GET /submissions/{approved}/comments", APPROVED_READERS, shows="staff-comment"),
    Row("POST /submissions/{new_approved}/comments", APPROVED_READERS, {"body": "Thanks"}),
    Row("GET /submissions/{approved}/links", APPROVED_READERS),
    Row("GET /submissions/{approved}/map", APPROVED_READERS),
    Row("GET /submissions/{approved}/pdf", APPROVED_READERS),
    Row("GET /submissions/{confidential}/pdf", SUBMISSION_STAFF),
    Row("POST /submissions/{new_pending}/approve", SITE_MANAGERS, {"revision": 1}),
    Row("POST /submissions/{new_pending}/reject", SITE_MANAGERS, {"revision": 1, "reason": "No"}),
    Row("POST /submissions/{new_approved}/signoff", CLIENT,
        {"revision": 1, "signatureMediaId": "{own_signature}"}),
    Row("GET /record-links/employees", USERS),
    Row("GET /record-links/equipment", USERS, shows="serial"),
    Row("GET /record-links/companies", USERS, shows="certificate-name"),

    Row("POST /media", USERS, {"id": "{uuid}", "kind": "document"}),
    Row("POST /media/uploads", USERS, {"id": "{uuid}", "kind": "document", "bytes": 5}),
    Row("PUT /media/uploads/{new_upload}?offset=0", frozenset({"employee"}), b"%PDF-"),
    Row("GET /media/{photo}", APPROVED_READERS),
    Row("GET /media/{photo}/info", APPROVED_READERS),
    Row("GET /media/{photo}/thumbnail", APPROVED_READERS),
    Row("GET /media/{rejected_photo}", SUBMISSION_STAFF),
    Row("GET /media/{confidential_photo}", SUBMISSION_STAFF),
    Row("GET /media/{action_photo}", SUBMISSION_STAFF),
    Row("GET /media/{training_file}", SUBMISSION_STAFF),
    Row("GET /media/{certificate_file}", SITE_MANAGERS | VENDOR),
    Row("GET /media/{document_file}", DOCUMENT_READERS),

    Row("GET /roster", STAFF, shows="badge"),
    Row("POST /roster", ADMIN, AT_SITE),
    Row("GET /roster/summary", MANAGERS),
    Row("GET /roster/{entry}", SUBMISSION_STAFF, shows="badge"),
    Row("PUT /roster/{new_entry}", ADMIN, AT_SITE),
    Row("GET /roster/{entry}/device-events", SITE_MANAGERS, shows="badge-event"),
    Row("POST /training-records", SITE_MANAGERS, {**COURSE, "employeeId": "{entry}"}),
    Row("POST /training-records", SITE_MANAGERS | VENDOR,
        {**COURSE, "companyId": "{vendor_company}"}),
    Row("PUT /training-records/{new_training}", SITE_MANAGERS, COURSE),
    Row("DELETE /training-records/{new_training}", SITE_MANAGERS),
    Row("POST /training-classes", SITE_MANAGERS, {**COURSE, "employeeIds": ["{entry}"]}),
    Row("GET /certifications", STAFF | SITE_VENDORS),
    Row("GET /certifications?employeeId={entry}", SUBMISSION_STAFF, shows="training-name"),
    Row("GET /certifications?companyId={vendor_company}", SITE_MANAGERS | VENDOR),
    Row("GET /certifications/expiring", STAFF | SITE_VENDORS),
    Row("GET /courses", MANAGERS, shows="training-name"),
    Row("GET /job-requirements", MANAGERS),
    Row("PUT /job-requirements", ADMINS, {"jobTitle": "Rigger", "courseNames": ["First aid"]}),
    Row("GET /training-matrix", MANAGERS),

    Row("GET /reports", REPORT_READERS, shows="report-name"),
    Row("POST /reports", ADMINS, REPORT),
    Row("GET /reports/{report}", SHARED_REPORT_READERS, shows="report-name"),
    Row("PUT /reports/{new_report}", ADMIN, REPORT),
    Row("DELETE /reports/{new_report}", ADMIN),
    Row("GET /reports/{report}/export", SHARED_REPORT_READERS, shows="approved-answer"),
    Row("GET /reports/overview", MANAGERS),
    Row("GET /reports/sources", REPORT_READERS, shows="confidential-title"),
    Row("GET /reports/sources/{confidential_form}", SITE_MANAGERS),
    Row("POST /reports/run", REPORT_READERS, {"source": "submissions"}, "confidential-title"),
    Row("POST /reports/run", SHARED_REPORT_READERS, {"source": "{form}"}, "pending-answer"),
    Row("POST /reports/export", SITE_MANAGERS, {"source": "{confidential_form}"},
        "confidential-answer"),
    *(
        Row("POST /reports/export", MANAGERS | REPORT_KEY, {"source": source}, marker)
        for source, marker in {
            "acknowledgements": "document-title",
            "actions": "confidential-action",
            "companies": "site-name",
            "deviceEvents": "unmatched-event",
            "employees": "badge",
            "equipment": "serial",
            "scheduledForms": "site-name",
            "training": "certificate-name",
        }.items()
    ),
    Row("GET /reports/archives", MANAGERS, shows="site-name"),
    Row("POST /reports/archives", SITE_MANAGERS, ARCHIVE),
    Row("GET /reports/archives/{archive}/file", SITE_MANAGERS),
]
# fmt: on

# These take no token, or end the session that it names; test_sessions.py covers them.
PUBLIC_OPERATIONS = {
    "accept_invite",
    "confirm_reset",
    "get_health",
    "get_liveness",
    "refresh_session",
    "register_organisation",
    "send_reset_link",
    "sign_in",
    "sign_out",
}
