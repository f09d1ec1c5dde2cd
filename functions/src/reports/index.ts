import type { Feature } from '../core/feature';
import { createCheckerRouter } from './checker/checkerPage';
import { removeExpiredExportsSchedule } from './exportFiles';
import { exportReportHandler } from './exportReport';
import { listFormerNamesHandler } from './formerNames';
import { previewReportHandler } from './previewReport';

export const reportsFeature: Feature = {
  callables: [previewReportHandler, listFormerNamesHandler, exportReportHandler],
  schedules: [removeExpiredExportsSchedule],
  createRouter: createCheckerRouter,
};
