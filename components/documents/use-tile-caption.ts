export function useDocumentsCaption(): string | undefined {
  return undefined; // SCAFFOLD
}
