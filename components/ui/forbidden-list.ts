import { createContext, use, useLayoutEffect } from "react";

/** Tells a screen that its list is forbidden, so that it can hide the list's filters and actions. */
export const ForbiddenListContext = createContext<((isForbidden: boolean) => void) | null>(null);

/** Returns true when the enclosing screen renders the not-permitted state in place of the list. */
export function useReportForbiddenList(isForbidden: boolean): boolean {
  const setIsForbidden = use(ForbiddenListContext);
  useLayoutEffect(() => {
    if (!isForbidden) return;
    setIsForbidden?.(true);
    return () => setIsForbidden?.(false);
  }, [isForbidden, setIsForbidden]);
  return isForbidden && setIsForbidden !== null;
}
