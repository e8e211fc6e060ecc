/** Creates the record that a flow of save-flows.ts changes, and returns where the flow starts. */
import { randomUUID } from "node:crypto";

import { createPublishedForm, submitAnswers, uploadBytes } from "~/dev/api-records";
import type { ApiUser } from "~/dev/api-users";
import { createProcedurePdf } from "~/dev/procedure-pdf";
import * as api from "~/lib/api/generated";

import { createMember, generateEmail } from "../support/fixtures";

export interface Organisation {
  admin: ApiUser;
  employee: ApiUser;
  siteId: string;
}

interface FlowStart {
  path: string;
  /** The admin by default; null is a visitor. */
  user?: ApiUser | null;
}

export type Arrangement = (organisation: Organisation) => FlowStart | Promise<FlowStart>;

export const PDF_BYTES = createProcedurePdf("Working at height", 1, ["Clip on above 1.8 m."]);

const FORM: api.FormInput = {
  title: "Gate check",
  clientSignoff: true,
  fields: [{ key: "notes", type: "text", label: "Notes" }],
};

async function submitForm({ admin, employee, siteId }: Organisation) {
  const form = await createPublishedForm(admin, FORM);
  return (await submitAnswers(employee, form, { siteId, answers: { notes: "Locked" } })).id;
}

async function createCompanyUser({ admin, siteId }: Organisation, kind: api.CompanyKind) {
  const body = { kind, name: "Meridian", siteIds: [siteId] };
  const companyId = (await api.createCompany({ client: admin.client, body })).data.id;
  return createMember(admin, { name: "Priya Shah", role: kind, companyId });
}

export const startAt =
  (path: string, user?: null): Arrangement =>
  () => ({ path, user });

export const arrangeInvite: Arrangement = async ({ admin: { client } }) => {
  const body = { name: "Lee Tran", email: generateEmail(), role: "admin" } as const;
  const { code } = (await api.createInvite({ client, body })).data;
  return { path: `/join?code=${code}`, user: null };
};

export const arrangeDraft: Arrangement = async ({ admin, employee, siteId }) => {
  const { id } = await createPublishedForm(admin, FORM);
  return { path: `/fill/${randomUUID()}?formId=${id}&siteId=${siteId}`, user: employee };
};

export const arrangeUnpublishedForm: Arrangement = async ({ admin: { client } }) => ({
  path: `/builder/${(await api.createForm({ client, body: FORM })).data.id}`,
});

/** `:id` in `pattern` becomes the id of a submission that awaits review. */
export const arrangeSubmission =
  (pattern = "/submissions/:id"): Arrangement =>
  async (organisation) => ({
    path: pattern.replace(":id", await submitForm(organisation)),
  });

export const arrangeSignOff: Arrangement = async (organisation) => {
  const user = await createCompanyUser(organisation, "client");
  const id = await submitForm(organisation);
  const { client } = organisation.admin;
  await api.approveSubmission({ client, path: { id }, body: { revision: 1 } });
  return { path: `/submissions/${id}`, user };
};

export const arrangeVendorLogin: Arrangement = async (organisation) => ({
  path: "/certifications",
  user: await createCompanyUser(organisation, "vendor"),
});

/** `:id` in `pattern` becomes the id of an action that is assigned to the employee. */
export const arrangeAction =
  (pattern: string): Arrangement =>
  async ({ admin: { client }, employee, siteId }) => {
    const id = randomUUID();
    const details = {
      description: "Refit the guard rail",
      dueOn: new Date().toISOString().slice(0, 10),
    };
    await api.createAction({
      client,
      body: { id, siteId, assigneeId: employee.user.id, ...details },
    });
    return { path: pattern.replace(":id", id), user: employee };
  };

export const arrangeDocument =
  (role: "admin" | "employee", suffix = ""): Arrangement =>
  async (organisation) => {
    const { admin } = organisation;
    const mediaId = await uploadBytes(admin, "document", PDF_BYTES);
    const body = { title: "Working at height", requiresAck: true, mediaId };
    const { id } = (await api.createDocument({ client: admin.client, body })).data;
    return { path: `/documents/${id}${suffix}`, user: organisation[role] };
  };

/** `:id` in `pattern` becomes the id of a scaffolder on the roster. */
export const arrangeEmployee =
  (pattern: string): Arrangement =>
  async ({ admin: { client }, siteId }) => {
    const body = { name: "Lee Tran", jobTitle: "Scaffolder", siteId };
    return { path: pattern.replace(":id", (await api.createEmployee({ client, body })).data.id) };
  };

export const arrangeEquipment: Arrangement = async ({ admin: { client }, siteId }) => {
  const body = { name: "Toyota 8FG25", serial: "FL-07", siteId };
  return { path: `/equipment/${(await api.createEquipment({ client, body })).data.id}` };
};

export const arrangeCompany: Arrangement = async ({ admin: { client } }) => {
  const body = { kind: "vendor", name: "Apex Scaffolding" } as const;
  return { path: `/companies/${(await api.createCompany({ client, body })).data.id}` };
};
