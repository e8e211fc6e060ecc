import { isValid } from "date-fns/isValid";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

import type { DateMode, FieldType, RowField } from "~/lib/api/generated";

export const MAX_TEXT_LENGTH = 10_000;
export const MAX_PHOTO_COUNT = 10;
export const MAX_GPS_ACCURACY_METRES = 100;
const MAX_NUMBER_MAGNITUDE = 1e15;

export type ViolationCode =
  | "required"
  | "invalid"
  | "too_long"
  | "too_many"
  | "below_min"
  | "above_max"
  | "weak_gps"
  | "unknown_field";

type ValueCheck = (field: RowField, value: unknown) => ViolationCode | null;

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;
const SURROGATE_PAIR_PATTERN = /[\ud800-\udbff][\udc00-\udfff]/g;
const SURROGATE_PATTERN = /[\ud800-\udfff]/;
// Times have no offset: they are wall-clock values that read the same in every time zone.
const DATE_PATTERNS: Record<DateMode, RegExp> = {
  date: /^[1-9]\d{3}-\d\d-\d\d$/,
  time: /^([01]\d|2[0-3]):[0-5]\d$/,
  dateTime: /^[1-9]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d$/,
};

export const gpsFixSchema = z.strictObject({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  accuracyM: z.number().min(0),
  at: z.iso.datetime({ offset: true }),
});
export type GpsFix = z.infer<typeof gpsFixSchema>;

export function isNumber(value: unknown): value is number {
  return typeof value === "number" && Math.abs(value) <= MAX_NUMBER_MAGNITUDE;
}

function isUuid(value: unknown): boolean {
  return typeof value === "string" && UUID_PATTERN.test(value);
}

const checkText: ValueCheck = (_, value) => {
  if (typeof value !== "string") return "invalid";
  const codePoints = value.replace(SURROGATE_PAIR_PATTERN, "_");
  if (SURROGATE_PATTERN.test(codePoints)) return "invalid";
  return codePoints.length > MAX_TEXT_LENGTH ? "too_long" : null;
};

const checkNumber: ValueCheck = ({ min, max }, value) => {
  if (!isNumber(value)) return "invalid";
  if (value < (min ?? -Infinity)) return "below_min";
  return value > (max ?? Infinity) ? "above_max" : null;
};

const checkDate: ValueCheck = ({ dateMode = "date" }, value) => {
  if (typeof value !== "string" || !DATE_PATTERNS[dateMode].test(value)) return "invalid";
  return dateMode === "time" || isValid(parseISO(value.slice(0, 10))) ? null : "invalid";
};

const checkChoice: ValueCheck = ({ options, multiple }, value) => {
  const selected = multiple ? value : [value];
  if (!Array.isArray(selected) || selected.some((item) => !options?.includes(item))) {
    return "invalid";
  }
  return new Set(selected).size === selected.length ? null : "invalid";
};

const checkCheckbox: ValueCheck = ({ required }, value) => {
  if (typeof value !== "boolean") return "invalid";
  return required && !value ? "required" : null;
};

const checkPhotos: ValueCheck = (_, value) => {
  if (!Array.isArray(value) || !value.every(isUuid)) return "invalid";
  return value.length > MAX_PHOTO_COUNT ? "too_many" : null;
};

const checkId: ValueCheck = (_, value) => (isUuid(value) ? null : "invalid");

const checkGps: ValueCheck = (_, value) => {
  const fix = gpsFixSchema.safeParse(value).data;
  if (!fix) return "invalid";
  return fix.accuracyM > MAX_GPS_ACCURACY_METRES ? "weak_gps" : null;
};

/** Validation of one non-blank answer. Pages, instructions and groups have no value. */
export const VALUE_CHECKS: Partial<Record<FieldType, ValueCheck>> = {
  text: checkText,
  number: checkNumber,
  date: checkDate,
  choice: checkChoice,
  checkbox: checkCheckbox,
  photo: checkPhotos,
  video: checkId,
  gps: checkGps,
  signature: checkId,
  recordLink: checkId,
  file: checkId,
};
