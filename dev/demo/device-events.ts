import { subMinutes } from "date-fns";

import { createApiKey, createDeviceEvents, type DeviceEventInput } from "~/lib/api/generated";
import { createClient } from "~/lib/api/generated/client";

import type { DemoOrganisation } from "./organisation";

const DAY_COUNT = 14;
const MINUTES_PER_DAY = 24 * 60;
const READER_NAMES = {
  riverside: ["Riverside main gate", "Riverside loading bay"],
  harbour: ["Harbour Yard gate", "Harbour fuel store"],
};
const RFID_TAGS = {
  riverside: ["04:A2:2C:10", "04:A2:3D:55", "04:A2:5F:08", "NG-1041", "NG-1042", "04:9C:77:E3"],
  harbour: ["04:A2:1B:7F", "04:A2:4E:92", "NG-1040"],
};
const ROUTE = [
  { lat: 53.4797, lng: -2.2565 },
  { lat: 53.4712, lng: -2.331 },
  { lat: 53.4454, lng: -3.0081 },
];

type Sighting = Omit<DeviceEventInput, "at">;

/** One event a day from `getSighting`, the latest `minuteOffset` minutes ago. */
function buildDailyEvents(
  minuteOffset: number,
  getSighting: (daysAgo: number) => Sighting,
): DeviceEventInput[] {
  return Array.from({ length: DAY_COUNT }, (_, daysAgo) => ({
    ...getSighting(daysAgo),
    at: subMinutes(
      new Date(),
      daysAgo * MINUTES_PER_DAY + minuteOffset + ((daysAgo * 37) % 90),
    ).toISOString(),
  }));
}

async function connectDevice(
  { admin: { client }, timeline }: DemoOrganisation,
  name: string,
  events: DeviceEventInput[],
): Promise<void> {
  const key = await createApiKey({ client, body: { name, scopes: ["sendDeviceEvents"] } });
  const { baseURL } = client.getConfig();
  const device = createClient({ baseURL, auth: key.data.secret, throwOnError: true });
  timeline.addEvent(new Date(), () => createDeviceEvents({ client: device, body: events }));
}

/** `04:9C:77:E3` and `TRK-2063` belong to no record, and so are unmatched. */
export async function planDeviceEvents(demo: DemoOrganisation): Promise<void> {
  const readings = (["riverside", "harbour"] as const).flatMap((site) =>
    RFID_TAGS[site].flatMap((tagId, index) =>
      buildDailyEvents(95 + index * 11, (daysAgo) => ({
        source: "rfid",
        deviceId: READER_NAMES[site][daysAgo % 3 === 2 ? 1 : 0] ?? "",
        tagId,
      })),
    ),
  );
  const beacon = buildDailyEvents(20, () => ({
    source: "beacon",
    deviceId: "Riverside plant store",
    tagId: "BCN-0012",
  }));
  const fixes = ["TRK-2041", "TRK-2063", "TRK-2057"].flatMap((deviceId, index) =>
    buildDailyEvents(12 + index * 9, (daysAgo) => ({
      source: "fleetGps",
      deviceId,
      ...ROUTE[(daysAgo + index) % ROUTE.length],
    })),
  );
  await connectDevice(demo, "Gate readers", [...readings, ...beacon]);
  await connectDevice(demo, "Fleet tracking", fixes);
  await createApiKey({
    client: demo.admin.client,
    body: { name: "Safety dashboard", scopes: ["readReports"] },
  });
}
