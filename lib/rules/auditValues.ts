import type { AuditValues } from '@/types/audit';

export interface ValueChanges {
  before: AuditValues;
  after: AuditValues;
}

/** Returns the fields of `next` that differ from `current`, or null when none does. */
export function diffValues<Field extends string>(
  current: Record<NoInfer<Field>, AuditValues[string]>,
  next: Record<Field, AuditValues[string]>,
): ValueChanges | null {
  const changes: ValueChanges = { before: {}, after: {} };
  for (const field in next) {
    if (current[field] === next[field]) continue;
    changes.before[field] = current[field];
    changes.after[field] = next[field];
  }
  return Object.keys(changes.after).length > 0 ? changes : null;
}
