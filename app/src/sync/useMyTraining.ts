import { useContext } from 'react';

import type { QueryResult } from '../data/queryResult';
import type { MyTraining } from './training/myTraining';
import { MyTrainingContext } from './training/MyTrainingProvider';

/** Returns the user's training at every employer. It counts unsent completions, so it is right offline. */
export function useMyTraining(): QueryResult<MyTraining> {
  const training = useContext(MyTrainingContext);
  if (!training) throw new Error('useMyTraining was called outside a SyncProvider');
  return training;
}
