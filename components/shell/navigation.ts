import { router, type Href } from "expo-router";

/** Goes to `fallback` when the screen was opened by a link and has no history. */
export function navigateBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

/** Opens a module directly above Home, so that moving between modules builds no deep stack. */
export function openModule(href: Href): void {
  router.dismissTo("/");
  if (href !== "/") router.push(href);
}

/** The path of the menu item that `pathname` belongs to. */
export function getModulePath(pathname: string): string {
  const [, segment = ""] = pathname.split("/");
  return ["fill", "submissions"].includes(segment) ? "/forms" : `/${segment}`;
}
