"""What people call a report's built-in columns and fixed values, in the app and in a CSV."""

from crewmark.core.language import Language, TextContext, get_translation
from crewmark.reports.columns import Column
from crewmark.reports.schemas import ColumnType

COLUMN_NAMES = {
    "acknowledgedAt": "Acknowledged",
    "active": "Active",
    "assignee": "Assigned to",
    "certificate": "Has certificate",
    "closedAt": "Closed",
    "closedBy": "Closed by",
    "closingNote": "Closing note",
    "company": "Company",
    "completedOn": "Completed",
    "compliance": "Compliance",
    "course": "Course",
    "current": "Current version",
    "description": "Description",
    "device": "Device",
    "deviceType": "Device type",
    "document": "Document",
    "documentVersion": "Version",
    "dueAt": "Due",
    "dueOn": "Due",
    "earliestExpiry": "First expiry",
    "email": "Email",
    "employee": "Employee",
    "equipment": "Equipment",
    "expiresOn": "Expires",
    "flaggedAnswers": "Failed items",
    "form": "Form",
    "formVersion": "Form version",
    "hiredOn": "Hire date",
    "holder": "Held by",
    "inspectionDueOn": "Inspection due",
    "jobTitle": "Job title",
    "kind": "Type",
    "lastInspectedAt": "Last inspected",
    "latitude": "Latitude",
    "longitude": "Longitude",
    "name": "Name",
    "overdue": "Overdue",
    "person": "Person",
    "priority": "Priority",
    "question": "Question",
    "raisedAt": "Raised",
    "raisedBy": "Raised by",
    "role": "Role",
    "score": "Score",
    "seenAt": "Seen",
    "serial": "Identifier",
    "site": "Site",
    "sites": "Sites",
    "status": "Status",
    "submissionId": "Reference",
    "submittedAt": "Submitted",
    "submittedBy": "Submitted by",
    "tag": "Tag",
}
OPTION_NAMES = {
    "acknowledged": "Acknowledged",
    "admin": "Admin",
    "approved": "Approved",
    "beacon": "Beacon",
    "client": "Client",
    "closed": "Closed",
    "done": "On time",
    "doneLate": "Late",
    "due": "Due",
    "employee": "Employee",
    "expired": "Expired",
    "expiring": "Expiring",
    "fleetGps": "Fleet GPS",
    "high": "High",
    "inService": "In service",
    "low": "Low",
    "medium": "Medium",
    "missed": "Missed",
    "ok": "Valid",
    "open": "Open",
    "outOfService": "Out of service",
    "outstanding": "Outstanding",
    "rejected": "Rejected",
    "renewed": "Renewed",
    "rfid": "RFID",
    "signedOff": "Signed off",
    "submitted": "Submitted",
    "supervisor": "Supervisor",
    "vendor": "Vendor",
}


def get_column_name(column: Column, language: Language) -> str:
    """An answer's label stays as its author wrote it."""
    if column.label is not None:
        return column.label
    return get_translation(COLUMN_NAMES[column.key], language, TextContext.REPORT_COLUMN)


def get_option_names(column: Column, language: Language) -> dict[str, str]:
    """By value. Empty unless `column` is an enum."""
    if column.type is not ColumnType.ENUM:
        return {}
    return {
        option: get_translation(OPTION_NAMES[option], language, TextContext.REPORT_VALUE)
        for option in column.options
    }
