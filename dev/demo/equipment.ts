/** A small fleet with three weeks of inspections, one breakdown and one repair. */
import { addDays, format, subHours } from "date-fns";
import { randomUUID } from "node:crypto";

import {
  approveSubmission,
  createAction,
  createEquipment,
  listEmployeeOptions,
  listForms,
  setServiceStatus,
} from "~/lib/api/generated";

import { loadDeviceEvents } from "./device-events";
import { FormFiller } from "./form-filler";
import type { DemoOrganisation } from "./organisation";

const FORKLIFT_FORM = "Forklift pre-use check";
const VEHICLE_FORM = "Vehicle inspection";
const INTERVAL_DAYS = 7;

interface DemoItem {
  serial: string;
  name: string;
  site: "riverside" | "harbour";
  tagId?: string;
  active?: boolean;
  formTitle?: string;
  operator?: string;
  /** The age of each inspection in days, oldest first. */
  inspectionAges?: number[];
  /** What the latest inspection found. */
  failure?: { key: string; defects: string; action?: string; repair?: string };
}

const FLEET: DemoItem[] = [
  {
    ...{ serial: "FL-07", name: "Toyota 8FG25", site: "harbour", tagId: "04:A2:1B:7F" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Lee Tran", inspectionAges: [19, 13, 8, 0] },
    failure: {
      key: "hoses",
      defects: "Weeping at the mast coupling, left side.",
      action: "Replace the left mast hose and coupling",
    },
  },
  {
    ...{ serial: "FL-03", name: "Linde H30", site: "riverside", tagId: "04:A2:2C:10" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Darius Novak", inspectionAges: [20, 14, 8, 2] },
  },
  {
    ...{ serial: "FL-04", name: "Hyster J2.0", site: "riverside", tagId: "04:A2:3D:55" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Darius Novak", inspectionAges: [17, 10] },
  },
  {
    ...{ serial: "FL-09", name: "Jungheinrich EFG", site: "harbour", tagId: "04:A2:4E:92" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Imran Sheikh", inspectionAges: [15, 9, 3] },
    failure: {
      key: "alarms",
      defects: "The reversing alarm cuts out.",
      repair: "Loose connector replaced and the alarm tested.",
    },
  },
  {
    ...{ serial: "TH-01", name: "JCB telehandler", site: "riverside", tagId: "04:A2:5F:08" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Darius Novak", inspectionAges: [11, 4] },
  },
  {
    ...{ serial: "VN-12", name: "Ford Transit", site: "riverside", tagId: "TRK-2041" },
    ...{ formTitle: VEHICLE_FORM, inspectionAges: [18, 12, 5] },
  },
  {
    ...{ serial: "VN-15", name: "Iveco flatbed", site: "harbour", tagId: "TRK-2057" },
    ...{ formTitle: VEHICLE_FORM, inspectionAges: [13, 6] },
  },
  { serial: "GN-02", name: "Pramac generator", site: "riverside", tagId: "BCN-0012" },
  { serial: "CP-05", name: "Wacker compactor", site: "riverside" },
  { serial: "FL-01", name: "Nissan DX25", site: "harbour", active: false },
];

async function reportFailure(
  { supervisor, secondEmployee }: DemoOrganisation,
  { key, action, repair }: NonNullable<DemoItem["failure"]>,
  source: { itemId: string; siteId: string; submissionId: string },
): Promise<void> {
  const { client } = supervisor;
  if (repair) {
    const body = { outOfService: false, reason: repair };
    await setServiceStatus({ client, path: { id: source.itemId }, body });
  }
  if (!action) return;
  await createAction({
    client,
    body: {
      ...{ id: randomUUID(), siteId: source.siteId, submissionId: source.submissionId },
      ...{ answerPath: key, description: action, priority: "high" },
      assigneeId: secondEmployee.user.id,
      dueOn: format(addDays(new Date(), 2), "yyyy-MM-dd"),
    },
  });
}

export async function loadEquipment(demo: DemoOrganisation): Promise<void> {
  const { client } = demo.admin;
  const forms = (await listForms({ client })).data.items;
  const people = (await listEmployeeOptions({ client })).data.items;
  const fillers = {
    riverside: await FormFiller.create(demo.employee, demo.siteIds.riverside),
    harbour: await FormFiller.create(demo.secondEmployee, demo.siteIds.harbour),
  };

  async function addItem(item: DemoItem, index: number): Promise<void> {
    const { name, serial, tagId, active, site, formTitle, inspectionAges = [], failure } = item;
    const siteId = demo.siteIds[site];
    const inspection = formTitle && {
      inspectionFormId: forms.find(({ title }) => title === formTitle)?.id,
      inspectionIntervalDays: INTERVAL_DAYS,
    };
    const body = { name, serial, tagId, active, siteId, ...inspection };
    const itemId = (await createEquipment({ client, body })).data.id;
    const operator = people.find((person) => person.name === item.operator)?.id;
    for (const age of inspectionAges) {
      const answers =
        formTitle === VEHICLE_FORM
          ? { vehicle: itemId, odometer: 61_400 + index * 3100 - age * 85, safeToDrive: "Yes" }
          : {
              forklift: itemId,
              operator,
              hourMeter: 4182.5 - index * 430 - age * 5,
              safeToUse: "Yes",
            };
      const found = age === inspectionAges.at(-1) ? failure : undefined;
      const defect = found && { [found.key]: "Fail", safeToUse: "No", defects: found.defects };
      const filledAt = subHours(new Date(), age * 24 + 1 + (index % 3));
      const id = await fillers[site].submitForm(formTitle ?? "", filledAt, {
        ...answers,
        ...defect,
      });
      if (found) await reportFailure(demo, found, { itemId, siteId, submissionId: id });
      if (age > 2) {
        await approveSubmission({
          client: demo.supervisor.client,
          path: { id },
          body: { revision: 1 },
        });
      }
    }
  }

  await Promise.all(FLEET.map(addItem));
  await loadDeviceEvents(demo);
}
