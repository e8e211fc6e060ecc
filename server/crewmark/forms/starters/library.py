"""Ready-made forms that an admin copies into a draft. They belong to no organisation."""

from crewmark.forms.starters import crew_forms, declarations, inspections

STARTER_FORMS = [
    crew_forms.HAZARD_ASSESSMENT,
    crew_forms.TOOLBOX_TALK,
    crew_forms.INCIDENT_REPORT,
    inspections.FORKLIFT_CHECK,
    inspections.VEHICLE_INSPECTION,
    inspections.SCAFFOLD_INSPECTION,
    declarations.HOT_WORK_PERMIT,
    declarations.INSURANCE_DECLARATION,
]
