export function useEquipmentCaption(): string | undefined {
  return undefined; // SCAFFOLD
}
