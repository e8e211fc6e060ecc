export function useActionsCaption(): string | undefined {
  return undefined; // SCAFFOLD
}
