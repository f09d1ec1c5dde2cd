import type { RecordStatus } from '@lanyard/domain/passport/standing';

export const STATUS_LABELS: Record<RecordStatus, string> = {
  current: 'Verified',
  expired: 'Expired',
  redoRequired: 'Must be redone',
  revoked: 'Revoked',
};
