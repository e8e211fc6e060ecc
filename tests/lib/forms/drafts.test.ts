import {
  createDraft,
  createRevisionDraft,
  finaliseDraft,
  findResumableDrafts,
  mapRefusedAnswers,
  prefillEquipment,
} from "~/lib/sync/drafts";

const PHOTO_ID = "77777777-7777-4777-8777-777777777777";
const FIELDS = [
  { key: "operator", type: "recordLink", linkEntity: "employee", label: "Operator" },
  { key: "truck", type: "recordLink", linkEntity: "equipment", label: "Truck" },
  { key: "trailer", type: "recordLink", linkEntity: "equipment", label: "Trailer" },
  {
    key: "defects",
    type: "group",
    label: "Defects",
    fields: [{ key: "photos", type: "photo", label: "Photos" }],
  },
];
const BLANK = createDraft(
  "new",
  { id: "form", version: 1, title: "Check", fields: FIELDS },
  "site",
);
const VALUES = { defects: [{ photos: [PHOTO_ID] }] };

it("prefills only the first equipment link", () => {
  const { values } = prefillEquipment(BLANK, "FL-07");

  expect(values).toMatchObject({ operator: null, truck: "FL-07", trailer: null });
});

it.each([
  ["the same equipment", {}, 1],
  ["other equipment", { values: { truck: "FL-08" } }, 0],
  ["another site", { siteId: "other" }, 0],
  ["a later revision", { revision: 2 }, 0],
  ["the status queued", { status: "queued" }, 0],
])("counts an item with %s as resumable or not", (_, changes, expectedCount) => {
  const blank = prefillEquipment(BLANK, "FL-07");

  expect(findResumableDrafts([{ ...blank, ...changes }], blank)).toHaveLength(expectedCount);
});

it("maps a refused media id to the answer that holds it", () => {
  const failure = { code: "media_missing", fields: { [PHOTO_ID]: "media_missing" } };

  expect(mapRefusedAnswers({ ...BLANK, values: VALUES, failure })).toEqual({
    "defects.0.photos": "media_missing",
  });
});

it("attaches the files of a row and not a file that was removed", () => {
  const files = [PHOTO_ID, "removed"].map((id) => ({ id, kind: "photo" }));

  expect(finaliseDraft({ ...BLANK, values: VALUES, files }).attachmentIds).toEqual([PHOTO_ID]);
});

it("resubmits a rejected submission's media without uploading them again", () => {
  const rejected = {
    id: "old",
    templateId: "form",
    templateVersion: 1,
    fields: FIELDS,
    revision: 1,
    answers: VALUES,
    rejectReason: "Blurred",
  };

  expect(finaliseDraft(createRevisionDraft(rejected))).toMatchObject({
    id: "old",
    revision: 2,
    rejectReason: "Blurred",
    answers: VALUES,
    attachmentIds: [],
  });
});
