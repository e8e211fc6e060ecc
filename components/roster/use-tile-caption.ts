export function useRosterCaption(): string | undefined {
  return undefined; // SCAFFOLD
}
