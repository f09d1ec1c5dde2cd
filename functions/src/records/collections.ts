import type { Attempt } from '@lanyard/domain/entities/attempt';
import type { Checkpoint } from '@lanyard/domain/entities/checkpoint';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Signature } from '@lanyard/domain/entities/signature';
import { getCollection } from '../core/collections';
import type { Context } from '../core/context';

/** Outlives the profile, and is deleted when the person's last record is pseudonymised. The id is the user id. */
interface DeletionRequest {
  id: string;
  schemaVersion: number;
  requestedAt: string;
  /** The pseudonymisation job has nothing to do for this person before this time. */
  nextRunAt: string;
}

export function getRecordCollections({ firestore }: Pick<Context, 'firestore'>) {
  return {
    attempts: getCollection<Attempt>(firestore, 'attempts'),
    checkpoints: getCollection<Checkpoint>(firestore, 'checkpoints'),
    completions: getCollection<Completion>(firestore, 'completions'),
    deletionRequests: getCollection<DeletionRequest>(firestore, 'deletionRequests'),
    signatures: getCollection<Signature>(firestore, 'signatures'),
  };
}
