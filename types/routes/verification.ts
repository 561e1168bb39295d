export type VerificationRoutes = {
  SwitchCheck: undefined;
};
