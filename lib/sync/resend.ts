/** Sending a failed or refused item again by hand. */
import type { OutboxItem } from "./items";

export function hasConflict(item: OutboxItem): boolean {
  return item.failure?.status === 409;
}

/** A request about an existing record has no id to replace, so its conflict would recur. */
export function canResendItem(item: OutboxItem): boolean {
  return !hasConflict(item) || item.type === "submission" || item.body.id === item.id;
}

/** After a 409 the server holds another record under the id, so the item becomes a new record. */
export function prepareResend(item: OutboxItem, generateId: () => string): OutboxItem {
  if (!hasConflict(item) || !canResendItem(item)) return item;
  const id = generateId();
  if (item.type === "request") return { ...item, id, body: { ...item.body, id } };
  const actions = item.actions?.map((action) => ({ ...action, id: generateId() }));
  return { ...item, id, revision: 1, actions };
}
