/** A phone has no document, and loads every font at start. See web-document.web.ts. */

export function preloadFonts(): void {}

export function useDocumentTitle(_title: string): void {}

export function useFocusRestoration(): void {}
