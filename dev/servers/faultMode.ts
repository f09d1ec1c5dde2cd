/** `fail` answers with an error, `stall` withholds the answer, and `down` refuses connections. */
export const FAULT_MODES = ['none', 'fail', 'stall', 'down'] as const;
export type FaultMode = (typeof FAULT_MODES)[number];
