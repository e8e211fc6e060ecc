import { createCompany, createSite } from "~/lib/api/generated";

import { addMember, registerAdmin, type ApiUser } from "../api-users";
import { DEMO_PASSWORD, DEMO_USERS } from "./logins";
import type { Timeline } from "./timeline";

export interface DemoOrganisation extends Record<keyof typeof DEMO_USERS, ApiUser> {
  siteIds: { riverside: string; harbour: string };
  timeline: Timeline;
}

export async function createDemoOrganisation(
  apiUrl: string,
  timeline: Timeline,
): Promise<DemoOrganisation> {
  const admin = await registerAdmin(apiUrl, {
    ...DEMO_USERS.admin,
    organisationName: "Northgate",
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    password: DEMO_PASSWORD,
  });
  const addSite = async (name: string, lat: number, lng: number): Promise<string> =>
    (await createSite({ client: admin.client, body: { name, lat, lng } })).data.id;
  const riverside = await addSite("Riverside Tower", 53.4794, -2.2571);
  const harbour = await addSite("Harbour Yard", 53.4451, -3.0089);
  const addStaff = (name: keyof typeof DEMO_USERS, siteIds: string[]): Promise<ApiUser> =>
    addMember(admin, { ...DEMO_USERS[name], siteIds }, DEMO_PASSWORD);
  const addCompanyUser = async (kind: "client" | "vendor", name: string): Promise<ApiUser> => {
    const body = { kind, name, contactEmail: DEMO_USERS[kind].email, siteIds: [riverside] };
    const { data } = await createCompany({ client: admin.client, body });
    return addMember(admin, { ...DEMO_USERS[kind], companyId: data.id }, DEMO_PASSWORD);
  };
  return {
    admin,
    supervisor: await addStaff("supervisor", [riverside, harbour]),
    employee: await addStaff("employee", [riverside]),
    secondEmployee: await addStaff("secondEmployee", [harbour]),
    client: await addCompanyUser("client", "Meridian Homes"),
    vendor: await addCompanyUser("vendor", "Apex Scaffolding"),
    siteIds: { riverside, harbour },
    timeline,
  };
}
