from crewmark.core.principal import Role
from crewmark.forms.definition import Trigger, TriggerEvent
from crewmark.forms.schemas import StarterForm
from crewmark.forms.starters.fields import (
    build_condition,
    build_crew_sign_on,
    build_defect_fields,
    build_field,
    build_pass_fail_fields,
    build_value_trigger,
    build_yes_no_field,
)

HAZARD_ASSESSMENT = StarterForm(
    id="hazardAssessment",
    title="Daily hazard assessment",
    approver_role=Role.SUPERVISOR,
    triggers=[build_value_trigger("safeToStart", "No")],
    fields=[
        build_field("taskPage", "page", "Today's work"),
        build_field("task", "text", "What are you doing today?", multiline=True),
        build_field("area", "text", "Work area"),
        build_field(
            "weather",
            "choice",
            "Weather",
            options=["Dry", "Wet", "High wind", "Ice or snow", "Very hot"],
        ),
        build_field("location", "gps", "Location", required=False),
        build_field("hazardPage", "page", "Hazards and controls"),
        *build_pass_fail_fields(
            access="Access and exit routes are clear",
            edges="Edges and openings are protected",
            services="Buried and overhead services are identified",
            traffic="People are separated from vehicles and plant",
            tools="Tools and leads are in good condition",
            emergency="First aid kit and muster point are known",
        ),
        build_field(
            "hazards",
            "group",
            "Other hazards",
            required=False,
            fields=[
                build_field("hazard", "text", "Hazard"),
                build_field("control", "text", "How is it controlled?"),
                build_field(
                    "risk",
                    "choice",
                    "Risk with the control in place",
                    options=["Low", "Medium", "High"],
                    flagged_options=["High"],
                ),
            ],
        ),
        build_field(
            "ppe",
            "choice",
            "Protective equipment needed",
            multiple=True,
            options=[
                "Hard hat",
                "Hi-vis",
                "Safety boots",
                "Gloves",
                "Eye protection",
                "Hearing protection",
                "Dust mask",
                "Harness",
            ],
        ),
        build_field("signPage", "page", "Sign"),
        build_yes_no_field("safeToStart", "Is it safe to start?", flagged="No"),
        build_field(
            "stopWork",
            "instruction",
            "Do not start. Make the area safe and speak to your supervisor.",
            visible_when=build_condition("safeToStart", "No"),
        ),
        *build_defect_fields("safeToStart"),
        build_field("signature", "signature", "Your signature"),
    ],
)

TOOLBOX_TALK = StarterForm(
    id="toolboxTalk",
    title="Toolbox talk",
    fields=[
        build_field("talkPage", "page", "The talk"),
        build_field(
            "topic",
            "choice",
            "Topic",
            options=[
                "Working at height",
                "Manual handling",
                "Plant and pedestrians",
                "Electrical safety",
                "Dust and fumes",
                "Slips and trips",
                "Heat and cold",
                "Emergency procedures",
                "Other",
            ],
        ),
        build_field(
            "otherTopic", "text", "Which topic?", visible_when=build_condition("topic", "Other")
        ),
        build_field("keyPoints", "text", "Key points covered", multiline=True),
        build_field("duration", "number", "Length of the talk", min=1, max=240, unit="minutes"),
        build_yes_no_field("concernsRaised", "Did the crew raise any concerns?"),
        build_field(
            "concerns",
            "text",
            "What was raised, and who will follow it up?",
            multiline=True,
            visible_when=build_condition("concernsRaised", "Yes"),
        ),
        build_field("photos", "photo", "Photo of the briefing", required=False),
        build_field("signPage", "page", "Sign-on"),
        build_field(
            "signNote",
            "instruction",
            "Pass the phone around. Signing means that you heard and understood the talk.",
        ),
        build_crew_sign_on(required=True),
        build_field("signature", "signature", "Presenter's signature"),
    ],
)

INCIDENT_REPORT = StarterForm(
    id="incidentReport",
    title="Incident report",
    confidential=True,
    approver_role=Role.ADMIN,
    triggers=[Trigger(on_event=TriggerEvent.SUBMITTED, notify_role=Role.SUPERVISOR)],
    fields=[
        build_field("eventPage", "page", "What happened"),
        build_field(
            "helpFirst", "instruction", "Get help and make the area safe before you fill this in."
        ),
        build_field(
            "kind",
            "choice",
            "Type of incident",
            options=[
                "Injury or illness",
                "Near miss",
                "Property damage",
                "Spill or release",
                "Security",
            ],
        ),
        build_field("occurredAt", "date", "When did it happen?", date_mode="dateTime"),
        build_field("area", "text", "Where on site?"),
        build_field("location", "gps", "Location", required=False),
        build_field(
            "description",
            "text",
            "Describe what happened",
            multiline=True,
            help_text="Give the facts in order, without blame.",
        ),
        build_field("photos", "photo", "Photos", required=False),
        build_field("video", "video", "Video of the scene", required=False),
        build_field(
            "injuryPage",
            "page",
            "Injury",
            visible_when=build_condition("kind", "Injury or illness"),
        ),
        build_field("injuredName", "text", "Who was hurt?"),
        build_field(
            "bodyParts",
            "choice",
            "Part of the body",
            multiple=True,
            options=["Head", "Eye", "Neck or back", "Chest", "Arm or hand", "Leg or foot", "Other"],
        ),
        build_field(
            "treatment", "choice", "Treatment", options=["None", "First aid", "Doctor", "Hospital"]
        ),
        build_yes_no_field("lostTime", "Will they miss a shift?"),
        build_field("responsePage", "page", "Response"),
        build_field(
            "witnesses",
            "group",
            "Witnesses",
            required=False,
            fields=[
                build_field("witnessName", "text", "Name"),
                build_field("witnessStatement", "text", "What they saw", multiline=True),
            ],
        ),
        build_field("immediateAction", "text", "What was done straight away?", multiline=True),
        build_field(
            "potential",
            "choice",
            "How bad could it have been?",
            options=["Minor", "Serious", "Fatal"],
        ),
        build_field("signature", "signature", "Your signature"),
    ],
)
