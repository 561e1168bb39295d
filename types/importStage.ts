/** The stages that a preview and an import share, in order. */
export const PLANNING_STAGES = ['reading', 'planning'] as const;

export const IMPORT_STAGES = [
  ...PLANNING_STAGES,
  'writing_ports',
  'writing_mappings',
  'committing',
] as const;
export type ImportStage = (typeof IMPORT_STAGES)[number];

/** Awaited before each stage starts. A rejection cancels the import and rolls it back. */
export type ImportStageListener = (stage: ImportStage) => Promise<void>;
