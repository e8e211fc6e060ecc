from crewmark.core.principal import Role
from crewmark.forms.schemas import StarterForm
from crewmark.forms.starters.fields import (
    build_condition,
    build_crew_sign_on,
    build_field,
    build_pass_fail_fields,
    build_yes_no_field,
)

HOT_WORK_PERMIT = StarterForm(
    id="hotWorkPermit",
    title="Hot work permit",
    approver_role=Role.SUPERVISOR,
    client_signoff=True,
    fields=[
        build_field("workPage", "page", "The work"),
        build_field(
            "permitNote",
            "instruction",
            "Do not start until this permit is approved. It covers one area for one shift.",
        ),
        build_field(
            "workType",
            "choice",
            "Type of work",
            multiple=True,
            options=["Welding", "Cutting", "Grinding", "Brazing or soldering", "Torch-on roofing"],
        ),
        build_field("area", "text", "Exact location"),
        build_field("workDate", "date", "Date"),
        build_field("startTime", "date", "Start time", date_mode="time"),
        build_field("endTime", "date", "Finish time", date_mode="time"),
        build_field("precautionsPage", "page", "Precautions"),
        *build_pass_fail_fields(
            combustibles="Combustibles within 11 m are removed or covered",
            openings="Floor and wall openings are sealed",
            extinguisher="A charged extinguisher is within reach",
            equipment="Hoses, leads and flashback arrestors are sound",
            ventilation="Ventilation and screens are in place",
            detection="Isolated fire detection is logged with the site",
        ),
        build_yes_no_field("confinedSpace", "Is the work in a confined space or near fuel or gas?"),
        build_field(
            "gasReading",
            "number",
            "Flammable gas reading",
            min=0,
            max=100,
            unit="% LEL",
            visible_when=build_condition("confinedSpace", "Yes"),
        ),
        build_field("photos", "photo", "Photo of the prepared area", required=False),
        build_field("watchPage", "page", "Fire watch"),
        build_field("fireWatch", "text", "Who is the fire watch?"),
        build_field(
            "watchMinutes",
            "number",
            "Fire watch after the work ends",
            min=60,
            max=480,
            unit="minutes",
        ),
        build_crew_sign_on(required=False),
        build_field("signature", "signature", "Permit holder's signature"),
    ],
)

INSURANCE_DECLARATION = StarterForm(
    id="insuranceDeclaration",
    title="Vendor insurance declaration",
    audience_roles=[Role.VENDOR],
    approver_role=Role.ADMIN,
    confidential=True,
    fields=[
        build_field("liabilityPage", "page", "Public liability"),
        build_field("insurer", "text", "Insurer"),
        build_field("policyNumber", "text", "Policy number"),
        build_field("coverAmount", "number", "Limit of cover", min=0),
        build_field("expiresOn", "date", "Policy expiry date"),
        build_field("certificate", "file", "Certificate of insurance"),
        build_field("workersPage", "page", "Your workers"),
        build_yes_no_field("hasEmployees", "Do you employ anyone?"),
        build_field(
            "employerPolicy",
            "text",
            "Employer's liability or workers' compensation policy number",
            visible_when=build_condition("hasEmployees", "Yes"),
        ),
        build_field(
            "employerExpiresOn",
            "date",
            "That policy's expiry date",
            visible_when=build_condition("hasEmployees", "Yes"),
        ),
        build_yes_no_field(
            "hasClaims", "Any claims or enforcement notices in the last 3 years?", flagged="Yes"
        ),
        build_field(
            "claims",
            "text",
            "Give the dates and outcomes",
            multiline=True,
            visible_when=build_condition("hasClaims", "Yes"),
        ),
        build_field("signPage", "page", "Declaration"),
        build_field(
            "declared",
            "checkbox",
            "These details are true, and we will tell you if our cover changes or ends",
        ),
        build_field("position", "text", "Your position in the company"),
        build_field("signature", "signature", "Your signature"),
    ],
)
