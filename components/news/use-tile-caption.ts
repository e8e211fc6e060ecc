export function useNewsCaption(): string | undefined {
  return undefined; // SCAFFOLD
}
