/** User actions that lead to a view. Their English names also match the Spanish app. */
import type { Page } from "@playwright/test";

import english from "~/lib/locales/en.json";
import spanish from "~/lib/locales/es.json";

export type Step = (page: Page) => Promise<unknown>;

/** A string is a whole text of the app; a pattern matches the name as it is. */
type ControlName = string | RegExp;

function listTranslations(text: string, source: unknown, target: unknown): string[] {
  if (typeof source === "string") return source === text ? [String(target)] : [];
  return Object.entries(source as object).flatMap(([key, value]) =>
    listTranslations(text, value, (target as Record<string, unknown>)[key]),
  );
}

function findControl(page: Page, role: Parameters<Page["getByRole"]>[0], name: ControlName) {
  const names =
    typeof name === "string" ? [name, ...listTranslations(name, english, spanish)] : [name];
  // The last match is in the topmost sheet.
  return names
    .map((candidate) => page.getByRole(role, { name: candidate, exact: true }))
    .reduce((locator, alternative) => locator.or(alternative))
    .last();
}

export function clickButton(name: ControlName): Step {
  return (page) => findControl(page, "button", name).click();
}

export function selectTab(name: ControlName): Step {
  return (page) => findControl(page, "tab", name).click();
}

export function selectOption(name: ControlName, role: "radio" | "checkbox" = "radio"): Step {
  return (page) => findControl(page, role, name).click();
}

export function enterText(label: ControlName, text: string): Step {
  return (page) => findControl(page, "textbox", label).fill(text);
}

export function combineSteps(...steps: Step[]): Step {
  return async (page) => {
    for (const step of steps) await step(page);
  };
}

export function findToasts(page: Page) {
  return page.getByTestId("toastAnimatedContainer").getByRole("status");
}
