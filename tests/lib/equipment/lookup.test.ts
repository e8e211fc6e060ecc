import { findItemsByCode } from "~/lib/equipment/lookup";
import { findNearestSite } from "~/lib/equipment/position";

const ID = "77777777-7777-4777-8777-777777777777";
const ITEMS = [
  { id: ID, serial: "FL-07", tagId: "04:A2:1B" },
  { id: "second", serial: "FL 07", tagId: null },
  { id: "third", serial: "04A21B", tagId: null },
  { id: "unmarked", serial: "", tagId: null },
];

it.each([
  [`https://crewmark.example/equipment/${ID}`, [ID]],
  ["04-a2-1b", [ID]],
  ["fl07", [ID, "second"]],
  ["04A2", []],
  [" - ", []],
])("finds the items for the code %s", (code, expected) => {
  expect(findItemsByCode(ITEMS, code).map(({ id }) => id)).toEqual(expected);
});

it("finds the nearest site that has coordinates", () => {
  const sites = [
    { name: "Unmapped", lat: null, lng: null },
    { name: "Far", lat: 54, lng: -2 },
    { name: "Near", lat: 53.001, lng: -2 },
  ];

  expect(findNearestSite(sites, { lat: 53, lng: -2 })).toEqual({
    name: "Near",
    metres: expect.closeTo(111.2, 1),
  });
});
