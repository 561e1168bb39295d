import type { ChecklistStep } from './entities';

/** A step with the figures of its linked mappings. */
export interface StepRow extends ChecklistStep {
  linkedCount: number;
  /** Linked mappings that are moved or verified. */
  movedCount: number;
  /** The step is done, but a linked mapping has since failed or been rolled back. */
  isFlagged: boolean;
}

/** A step that is not stored yet. */
export interface StepDraft {
  title: string;
  notes: string | null;
  mappingIds: readonly string[];
}
