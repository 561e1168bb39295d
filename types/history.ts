import type { AuditAction, AuditEntity } from './audit';

export interface HistoryFilter {
  searchQuery: string;
  entity: AuditEntity | null;
  action: AuditAction | null;
}

/** An issue, or the note of a step or mapping, whose current text matches a search. */
export interface NoteMatch {
  entity: Extract<AuditEntity, 'issue' | 'step' | 'mapping'>;
  id: string;
  label: string;
  text: string | null;
}
