import type { QueueState } from '../cutover';

export type CutoverRoutes = {
  Checklist: undefined;
  StepDetail: { stepId: string };
  /** Without `stepId`, appends a step. */
  StepEditor: { stepId: string } | undefined;
  StepCables: { stepId: string };
  GenerateSteps: { mappingIds: string[] } | undefined;
  /** `mappingId` opens that cable, ready to mark. */
  Cutover: { mappingId: string } | undefined;
  VerificationQueue: { state: QueueState } | undefined;
  BackOut: undefined;
  Rollbacks: undefined;
};
