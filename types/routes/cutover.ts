export type CutoverRoutes = {
  Checklist: undefined;
  StepDetail: { stepId: string };
  GenerateSteps: { mappingIds: string[] } | undefined;
  /** `mappingId` opens that cable, ready to mark. */
  Cutover: { mappingId: string } | undefined;
  VerificationQueue: undefined;
  Rollbacks: undefined;
};
