/**
 * The roles that can fill in a form or be notified by its triggers. A client cannot read a
 * submission until it is approved, which is later than every trigger event.
 */
export const AUDIENCE_ROLES = ["admin", "supervisor", "employee", "vendor"] as const;
