/** The qualification check. The server repeats it in `record_links/qualifications.py`. */
import type {
  CompanyOption,
  EmployeeOption,
  EquipmentOutput,
  QualificationWarning,
} from "~/lib/api/generated";
import { isOverdue } from "~/lib/equipment/status";

import { isEquipment, type LinkableRecord } from "./catalogue";

interface CheckOptions {
  /** `YYYY-MM-DD` in the organisation's time zone. */
  today: string;
  requiredCourses?: string[] | null;
  /** A course outside these keys is unknown to the device, so it is not reported as missing. */
  courseKeys?: string[];
}

export function normaliseCourseName(name: string): string {
  return name.replace(/\s/g, "").toLowerCase();
}

function checkEquipment(item: EquipmentOutput, today: string): QualificationWarning[] {
  const warnings: QualificationWarning[] = [];
  if (item.outOfService) {
    warnings.push({ code: "outOfService", courseName: null, since: item.serviceChangedAt });
  }
  if (isOverdue(item, today)) {
    warnings.push({ code: "inspectionOverdue", courseName: null, since: item.inspectionDueOn });
  }
  return warnings;
}

function checkTraining(
  holder: EmployeeOption | CompanyOption,
  { today, requiredCourses, courseKeys }: CheckOptions,
): QualificationWarning[] {
  const isCompany = "kind" in holder;
  const unmatched = new Map(requiredCourses?.map((name) => [normaliseCourseName(name), name]));
  const warnings: QualificationWarning[] = [];
  for (const { courseName, expiresOn } of holder.qualifications) {
    const key = normaliseCourseName(courseName);
    if ((isCompany || unmatched.has(key)) && expiresOn && expiresOn < today) {
      const code = isCompany ? "certificateExpired" : "courseExpired";
      warnings.push({ code, courseName: unmatched.get(key) ?? courseName, since: expiresOn });
    }
    unmatched.delete(key);
  }
  for (const [key, courseName] of unmatched) {
    if (!courseKeys || courseKeys.includes(key)) {
      warnings.push({ code: "courseMissing", courseName, since: null });
    }
  }
  return warnings;
}

export function computeWarnings(
  record: LinkableRecord,
  options: CheckOptions,
): QualificationWarning[] {
  return isEquipment(record)
    ? checkEquipment(record, options.today)
    : checkTraining(record, options);
}
