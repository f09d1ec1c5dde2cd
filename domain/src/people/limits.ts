export const PEOPLE_LIMITS = {
  /** A supervisor's queries use `array-contains-any`, which takes 30 values. */
  supervisedSiteCount: 30,
  /** Members changed in one transaction. The app splits a larger selection. */
  memberBatchSize: 200,
  invitationBatchSize: 100,
  invitationsPerDay: 500,
  invitationValidityDays: 14,
} as const;
