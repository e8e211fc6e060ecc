export function useReportsCaption(): string | undefined {
  return undefined; // SCAFFOLD
}
