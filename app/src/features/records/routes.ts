import type { Screens } from '../../navigation/types';
import { AuditLogScreen } from './AuditLogScreen';
import { IntegrityCheckScreen } from './IntegrityCheckScreen';
import { RecordDetailScreen } from './RecordDetailScreen';

export type RecordsRoutes = {
  RecordDetail: { completionId: string };
  AuditLog: undefined;
  IntegrityCheck: undefined;
};

export const recordsScreens: Screens<RecordsRoutes> = {
  RecordDetail: () => RecordDetailScreen,
  AuditLog: () => AuditLogScreen,
  IntegrityCheck: () => IntegrityCheckScreen,
};
