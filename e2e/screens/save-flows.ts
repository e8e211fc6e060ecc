/** One write on each screen that saves something, for the saving and success screenshots. */
import { DEMO_PASSWORD, DEMO_USERS } from "~/dev/demo/logins";

import {
  arrangeAction,
  arrangeCompany,
  arrangeDocument,
  arrangeDraft,
  arrangeEmployee,
  arrangeEquipment,
  arrangeInvite,
  arrangeSignOff,
  arrangeSubmission,
  arrangeUnpublishedForm,
  arrangeVendorLogin,
  PDF_BYTES,
  startAt,
  type Arrangement,
} from "./save-fixtures";
import { enterText, clickButton, selectOption, selectTab, type Step } from "./steps";
import { chooseFile } from "../support/files";
import { addSignature } from "../support/fill";
import { generateEmail, PASSWORD } from "../support/fixtures";

interface SaveFlow {
  name: string;
  arrange: Arrangement;
  steps: Step[];
  saveButton: string | RegExp;
}

function attachFile(name: string, mimeType: string, content: string | Uint8Array): Step {
  return (page) =>
    chooseFile(page, "Choose a file", { name, mimeType, buffer: Buffer.from(content) });
}

const attachPdf = attachFile("Lifting plan.pdf", "application/pdf", PDF_BYTES);
const enterNewEmail: Step = (page) => enterText("Email", generateEmail())(page);

function defineFlow(
  name: string,
  arrange: Arrangement,
  steps: Step[],
  saveButton: string | RegExp = "Save",
): SaveFlow {
  return { name, arrange, steps, saveButton };
}

export const SAVE_FLOWS: SaveFlow[] = [
  defineFlow(
    "sign-in",
    startAt("/sign-in", null),
    [enterText("Email", DEMO_USERS.employee.email), enterText("Password", DEMO_PASSWORD)],
    "Sign in",
  ),
  defineFlow(
    "register",
    startAt("/register", null),
    [
      enterText("Organisation", "Northgate"),
      enterText("Your name", "Alex Kim"),
      enterNewEmail,
      enterText("Password", PASSWORD),
    ],
    "Create organisation",
  ),
  defineFlow("join", arrangeInvite, [enterText("Choose a password", PASSWORD)], "Join"),
  defineFlow("forgot-password", startAt("/forgot-password", null), [enterNewEmail], "Send link"),
  defineFlow(
    "fill",
    arrangeDraft,
    [enterText("Notes", "Hinge is loose"), clickButton("Check answers")],
    "Submit",
  ),
  defineFlow("submission-approval", arrangeSubmission(), [], "Approve"),
  defineFlow(
    "submission-rejection",
    arrangeSubmission(),
    [clickButton("Reject"), enterText("Reason", "Add a photo of the lock")],
    "Reject",
  ),
  defineFlow(
    "submission-comment",
    arrangeSubmission(),
    [
      selectTab(/^Comments/),
      clickButton("Add a comment"),
      enterText("Comment", "Which gate is this?"),
    ],
    "Send",
  ),
  defineFlow(
    "sign-off",
    arrangeSignOff,
    [clickButton("Sign off"), (page) => addSignature(page, "Your signature")],
    "Sign off",
  ),
  defineFlow("actions", startAt("/actions"), [
    clickButton("Add an action"),
    enterText("What needs doing", "Refit the guard rail"),
    clickButton(/^Assigned to/),
    selectOption(/^Sam/),
  ]),
  defineFlow("notifications", arrangeAction("/notifications"), [], "Mark all read"),
  defineFlow(
    "action",
    arrangeAction("/actions/:id"),
    [clickButton("Close action"), enterText("What was done", "Rail refitted")],
    "Close action",
  ),
  defineFlow("schedules", arrangeSubmission("/schedules"), [
    clickButton("Schedule a form"),
    clickButton(/^Form:/),
    selectOption(/^Gate check/),
    clickButton(/^Role:/),
    selectOption(/^Employee/),
  ]),
  defineFlow(
    "documents",
    startAt("/documents"),
    [clickButton("Add a document"), attachPdf],
    "Publish",
  ),
  defineFlow("document", arrangeDocument("employee"), [], "Acknowledge"),
  defineFlow(
    "document-versions",
    arrangeDocument("admin"),
    [
      clickButton("Details"),
      clickButton(/Publish new version/),
      attachPdf,
      enterText("What changed", "Tools must be tethered"),
    ],
    "Publish",
  ),
  defineFlow("document-audience", arrangeDocument("admin", "/audience"), [], "Send reminder"),
  defineFlow(
    "news",
    startAt("/news"),
    [
      clickButton("Write a post"),
      enterText("Title", "Gate 2 is closed"),
      enterText("Message", "Use gate 1 today."),
    ],
    "Post",
  ),
  defineFlow("roster", startAt("/roster"), [
    clickButton("Add or import"),
    clickButton(/Add an employee/),
    enterText("Name", "Lee Tran"),
  ]),
  defineFlow("employee", arrangeEmployee("/roster/:id"), [
    clickButton("Add training"),
    enterText("Course", "First aid"),
  ]),
  defineFlow("job-requirements", arrangeEmployee("/roster/requirements"), [
    clickButton(/Scaffolder/),
    enterText("New course", "Working at height"),
  ]),
  defineFlow("certifications", arrangeVendorLogin, [
    clickButton("Add a certificate"),
    enterText(/^Certificate/, "Liability insurance"),
    attachPdf,
  ]),
  defineFlow("equipment", startAt("/equipment"), [
    clickButton("Add equipment"),
    enterText("Name", "Toyota 8FG25"),
  ]),
  defineFlow(
    "equipment-item",
    arrangeEquipment,
    [clickButton("Take out of service"), enterText("Reason", "Leaking mast hose")],
    "Confirm",
  ),
  defineFlow("companies", startAt("/companies"), [
    clickButton("Add a client"),
    enterText("Company name", "Meridian Homes"),
  ]),
  defineFlow("company", arrangeCompany, [
    clickButton("Add a contact"),
    enterText("Name", "Jo Bell"),
  ]),
  defineFlow(
    "form-library",
    startAt("/builder"),
    [clickButton("New form"), enterText("Title", "Gate check")],
    "Create",
  ),
  defineFlow("builder", arrangeUnpublishedForm, [], /^Publish/),
  defineFlow("report", arrangeSubmission('/reports/new?query={"source":"actions"}'), [
    clickButton("Save report"),
    enterText("Name", "Open actions"),
  ]),
  defineFlow(
    "archives",
    arrangeSubmission("/reports/archives"),
    [clickButton("New archive")],
    "Build archive",
  ),
  defineFlow("sites", startAt("/sites"), [
    clickButton("Add a site"),
    enterText("Site name", "Harbour Yard"),
  ]),
  defineFlow(
    "team",
    startAt("/team"),
    [
      clickButton("Invite someone"),
      enterText("Name", "Lee Tran"),
      enterNewEmail,
      clickButton(/^Sites:/),
      selectOption("Riverside Tower", "checkbox"),
      clickButton("Done"),
    ],
    "Send invite",
  ),
  defineFlow(
    "import",
    startAt("/import?kind=employees"),
    [attachFile("crew.csv", "text/csv", "Name,Site\nLee Tran,Riverside Tower\n")],
    "Import 1 row",
  ),
  defineFlow(
    "integrations",
    startAt("/integrations"),
    [clickButton("Create an API key"), enterText("Name", "Gate readers")],
    "Create",
  ),
  defineFlow("settings", startAt("/settings"), [
    clickButton(/Change password/),
    enterText("Current password", PASSWORD),
    enterText("New password", `${PASSWORD} staple`),
  ]),
];
