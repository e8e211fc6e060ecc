import { computeTicks } from "~/components/reports/chart-scale";

it.each([
  [
    [14, 26],
    [0, 10, 20, 30],
  ],
  [
    [0, 0],
    [0, 1],
  ],
  [
    [1, 2],
    [0, 1, 2],
  ],
  [
    [-7, 12],
    [-10, -5, 0, 5, 10, 15],
  ],
  [[-3], [-3, -2, -1, 0]],
  [
    [0.25, 0.3],
    [0, 0.1, 0.2, 0.3],
  ],
])("covers %j with the ticks %j", (values, expected) => {
  expect(computeTicks(values)).toEqual(expected);
});
