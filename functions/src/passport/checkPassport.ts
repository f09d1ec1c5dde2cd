import { checkPassport } from '@lanyard/domain/api/passport';
import { defineHandler } from '../core/feature';
import { getRecordCollections } from '../records/collections';
import { listRecords } from '../records/readDocuments';
import { checkRecords } from './checkRecords';

export const checkPassportHandler = defineHandler(checkPassport, async (_request, context) => {
  const query = getRecordCollections(context).completions.where('userId', '==', context.userId);
  const records = await checkRecords(context, context.userId, await listRecords(query));
  return Object.fromEntries(records.map(({ completion, ...check }) => [completion.id, check]));
});
