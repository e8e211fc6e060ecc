import type { Condition } from "~/lib/api/generated";

import { isNumber } from "./value-rules";

/** `0` and `false` are answers. */
export function isBlank(value: unknown): boolean {
  if (typeof value === "string") return value.trim() === "";
  return value === undefined || value === null || (Array.isArray(value) && value.length === 0);
}

function isEqual(answer: unknown, expected: unknown): boolean {
  return Array.isArray(answer)
    ? answer.length === 1 && answer[0] === expected
    : answer === expected;
}

/** Numbers compare by value; ISO dates and times compare as strings. */
function isLess(left: unknown, right: unknown): boolean {
  if (isNumber(left) && isNumber(right)) return left < right;
  return typeof left === "string" && typeof right === "string" && left < right;
}

/** A blank or hidden answer meets no condition, `notEquals` included. */
export function isConditionMet({ operator, value: expected }: Condition, answer: unknown): boolean {
  if (isBlank(answer)) return false;
  switch (operator) {
    case "isNotEmpty":
      return true;
    case "equals":
      return isEqual(answer, expected);
    case "notEquals":
      return !isEqual(answer, expected);
    case "contains":
      if (typeof answer === "string" && typeof expected === "string") {
        return answer.toLowerCase().includes(expected.toLowerCase());
      }
      return Array.isArray(answer) && answer.includes(expected);
    case "greaterThan":
      return isLess(expected, answer);
    case "lessThan":
      return isLess(answer, expected);
  }
}
