"""Who may read each marker of the scenario, as docs/security.md states it."""

ADMIN = frozenset({"admin"})
SITE_MANAGERS = ADMIN | {"supervisor"}
SUBMISSION_STAFF = SITE_MANAGERS | {"employee"}
SITE_STAFF = SUBMISSION_STAFF | {"colleague"}
CLIENT, VENDOR = frozenset({"client"}), frozenset({"vendor"})
SITE_VENDORS = VENDOR | {"other_vendor"}
REPORT_KEY = frozenset({"report_key"})

# These groups cross sites and organisations; each member gets only their own records.
ADMINS = ADMIN | {"other_admin"}
MANAGERS = ADMINS | {"supervisor", "other_site_supervisor"}
STAFF = MANAGERS | {"employee", "colleague", "other_site_employee"}
CLIENTS = CLIENT | {"other_client"}
USERS = STAFF | CLIENTS | SITE_VENDORS
REPORT_READERS = MANAGERS | CLIENTS | REPORT_KEY

MARKER_READERS = {
    "action-text": SUBMISSION_STAFF | REPORT_KEY,
    "approved-answer": SUBMISSION_STAFF | CLIENT | REPORT_KEY,
    "badge": SUBMISSION_STAFF | REPORT_KEY,
    "badge-event": SITE_MANAGERS | REPORT_KEY,
    "certificate-name": SITE_STAFF | VENDOR | REPORT_KEY,
    "client-comment": SUBMISSION_STAFF | CLIENT,
    "client-contact": SITE_MANAGERS | CLIENT,
    "closing-note": SUBMISSION_STAFF,
    "confidential-action": SUBMISSION_STAFF,
    "confidential-answer": SUBMISSION_STAFF,
    "confidential-title": SITE_STAFF,
    "document-title": SITE_STAFF | VENDOR | REPORT_KEY,
    "draft-title": ADMIN,
    "form-title": SITE_STAFF | CLIENT | SITE_VENDORS | REPORT_KEY,
    "invite-name": ADMIN,
    "item-event": SITE_STAFF | REPORT_KEY,
    "key-name": ADMIN,
    "news-body": SITE_STAFF,
    "news-title": SITE_STAFF,
    "pending-answer": SUBMISSION_STAFF | REPORT_KEY,
    "reject-reason": SUBMISSION_STAFF,
    "rejected-answer": SUBMISSION_STAFF,
    "serial": SITE_STAFF | REPORT_KEY,
    "service": SITE_STAFF,
    "site-name": SITE_STAFF | CLIENT | SITE_VENDORS | REPORT_KEY,
    "staff-comment": SUBMISSION_STAFF,
    "unmatched-event": ADMIN | REPORT_KEY,
    "vendor-answer": SITE_MANAGERS | VENDOR | REPORT_KEY,
    "vendor-contact": SITE_MANAGERS | VENDOR,
    # A report shared with supervisors is shared with all of them, with its form's title.
    "report-name": SITE_MANAGERS | CLIENT | REPORT_KEY | {"other_site_supervisor"},
    # Course names are one list for the organisation, without their holders.
    "training-name": SUBMISSION_STAFF | REPORT_KEY | {"other_site_supervisor"},
}
MARKER_READERS["form-title"] |= {"other_site_supervisor"}


def find_leaks(caller_name, text):
    return [
        marker
        for marker, readers in MARKER_READERS.items()
        if caller_name not in readers and f"marker-{marker}" in text
    ]
