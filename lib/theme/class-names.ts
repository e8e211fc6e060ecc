import { clsx, type ClassValue } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names; a later utility overrides an earlier one of the same kind. */
export function mergeClasses(...classNames: ClassValue[]): string {
  return twMerge(clsx(classNames));
}
