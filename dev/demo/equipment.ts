/** A small fleet with three weeks of inspections, one breakdown and one repair. */
import {
  createEquipment,
  listEmployeeOptions,
  listForms,
  setServiceStatus,
} from "~/lib/api/generated";

import { planAction } from "./actions";
import { FormFiller } from "./form-filler";
import type { DemoOrganisation } from "./organisation";
import { getWorkTime } from "./timeline";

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
  /** The age of each inspection in workdays, oldest first. */
  inspectionAges?: number[];
  /** What the latest inspection found. */
  failure?: { key: string; defects: string; action?: string; repair?: string };
}

const FLEET: DemoItem[] = [
  {
    ...{ serial: "FL-07", name: "Toyota 8FG25", site: "harbour", tagId: "04:A2:1B:7F" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Lee Tran", inspectionAges: [14, 9, 5, 0] },
    failure: {
      key: "hoses",
      defects: "Weeping at the mast coupling, left side.",
      action: "Replace the left mast hose and coupling",
    },
  },
  {
    ...{ serial: "FL-03", name: "Linde H30", site: "riverside", tagId: "04:A2:2C:10" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Darius Novak", inspectionAges: [16, 11, 6, 1] },
  },
  {
    ...{ serial: "FL-04", name: "Hyster J2.0", site: "riverside", tagId: "04:A2:3D:55" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Darius Novak", inspectionAges: [12, 7] },
  },
  {
    ...{ serial: "FL-09", name: "Jungheinrich EFG", site: "harbour", tagId: "04:A2:4E:92" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Imran Sheikh", inspectionAges: [13, 8, 3] },
    failure: {
      key: "alarms",
      defects: "The reversing alarm cuts out.",
      repair: "Loose connector replaced and the alarm tested.",
    },
  },
  {
    ...{ serial: "TH-01", name: "JCB telehandler", site: "riverside", tagId: "04:A2:5F:08" },
    ...{ formTitle: FORKLIFT_FORM, operator: "Darius Novak", inspectionAges: [7, 2] },
  },
  {
    ...{ serial: "VN-12", name: "Ford Transit", site: "riverside", tagId: "TRK-2041" },
    ...{ formTitle: VEHICLE_FORM, inspectionAges: [13, 8, 3] },
  },
  {
    ...{ serial: "VN-15", name: "Iveco flatbed", site: "harbour", tagId: "TRK-2057" },
    ...{ formTitle: VEHICLE_FORM, inspectionAges: [9, 4] },
  },
  { serial: "GN-02", name: "Pramac generator", site: "riverside", tagId: "BCN-0012" },
  { serial: "CP-05", name: "Wacker compactor", site: "riverside" },
  { serial: "FL-01", name: "Nissan DX25", site: "harbour", active: false },
];

function planFollowUp(
  demo: DemoOrganisation,
  { key, action, repair }: NonNullable<DemoItem["failure"]>,
  { itemId, submissionId, age }: { itemId: string; submissionId: string; age: number },
): void {
  if (repair) {
    const body = { outOfService: false, reason: repair };
    demo.timeline.addEvent(getWorkTime(age - 1, 10), () =>
      setServiceStatus({ client: demo.supervisor.client, path: { id: itemId }, body }),
    );
  }
  if (!action) return;
  planAction(
    demo,
    {
      description: action,
      assignee: "secondEmployee",
      priority: "high",
      raisedWorkday: age,
      dueInDays: 2,
    },
    { submissionId, answerPath: key },
  );
}

export async function planEquipment(demo: DemoOrganisation): Promise<void> {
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
      demo.timeline.addEvent(getWorkTime(age, 7 + (index % 2)), async (time) => {
        const submissionId = await fillers[site].submitForm(formTitle ?? "", time, {
          ...answers,
          ...defect,
        });
        if (found) planFollowUp(demo, found, { itemId, submissionId, age });
      });
    }
  }

  await Promise.all(FLEET.map(addItem));
}
