import { randomUUID } from 'node:crypto';
import {
  submitAttempt,
  submitCompletion,
  type AttemptSubmission,
  type CompletionSubmission,
} from '@lanyard/domain/api/records';
import { MINUTE_MS } from '@lanyard/domain/dates';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { SignatureContent } from '@lanyard/domain/entities/signature';
import { buildAnswers } from '@lanyard/domain/testing/builders';

import type { DemoApi } from './demoApi';

const ATTEMPT_DURATION_MS = 4 * MINUTE_MS;

interface TrainingSession {
  userId: string;
  siteId: string;
  language: string;
  version: ModuleVersion;
  signedAt: Date;
  hasFailedAttempt?: boolean;
}

/** Passes the quiz and signs. Resolves with the verified completion. */
export async function takeTraining(api: DemoApi, session: TrainingSession) {
  const { userId, version, signedAt } = session;

  if (session.hasFailedAttempt) {
    const failedAt = new Date(signedAt.getTime() - ATTEMPT_DURATION_MS);
    const correctCount = Math.floor(version.questions.length / 2);
    await api.createCallerAt(failedAt)(userId, submitAttempt, buildAttempt(session, failedAt, correctCount));
  }

  const { completion } = await api.createCallerAt(signedAt)(
    userId,
    submitCompletion,
    buildSubmission(session),
  );
  return completion;
}

export function buildSubmission(session: TrainingSession): CompletionSubmission {
  const { userId, siteId, version, signedAt } = session;
  return {
    id: randomUUID(),
    attempt: buildAttempt(session, signedAt, version.questions.length),
    siteId,
    declaration: 'I understood this induction',
    signature: drawSignature(userId),
    signedAt: signedAt.toISOString(),
    location: null,
  };
}

function buildAttempt(
  { version, language }: TrainingSession,
  finishedAt: Date,
  correctCount: number,
): AttemptSubmission {
  return {
    id: randomUUID(),
    orgId: version.orgId,
    moduleVersionId: version.id,
    contentHash: version.contentHash,
    language: version.languages.includes(language) ? language : version.sourceLanguage,
    startedAt: new Date(finishedAt.getTime() - ATTEMPT_DURATION_MS).toISOString(),
    finishedAt: finishedAt.toISOString(),
    deviceOffline: false,
    answers: buildAnswers(version.questions, { correctCount }),
  };
}

/** Draws a row of loops whose heights depend on `seedText`, so each person has one signature. */
function drawSignature(seedText: string): SignatureContent {
  const pointsPerLoop = 16;
  const points = Array.from({ length: 7 * pointsPerLoop }, (_, index) => {
    const angle = (2 * Math.PI * index) / pointsPerLoop;
    const loopHeight = 14 + (seedText.charCodeAt(Math.floor(index / pointsPerLoop)) % 9) * 9;
    const x = 40 + index * 2.2 + 14 * Math.sin(angle);
    const y = 130 - index * 0.15 - (loopHeight * (1 - Math.cos(angle))) / 2;
    return [Math.round(x), Math.round(y)];
  });
  return { type: 'drawn', width: 340, height: 180, strokes: [{ points: points.flat() }] };
}
