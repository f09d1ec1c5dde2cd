import { useState } from 'react';
import { useServices } from '../../../services/ServicesContext';
import type { DraftSession } from '../draft/DraftSession';
import { translateLanguage } from './translateLanguage';

export type TranslationJob = { status: 'running' } | { status: 'failed'; error: unknown };

/** Runs one translation for each language, independently of the others. */
export function useTranslationJobs(session: DraftSession) {
  const { api } = useServices();
  const [jobs, setJobs] = useState<Partial<Record<string, TranslationJob>>>({});

  function setJob(language: string, job: TranslationJob | undefined) {
    setJobs((current) => ({ ...current, [language]: job }));
  }

  function startTranslation(language: string) {
    setJob(language, { status: 'running' });
    translateLanguage(api, session, language).then(
      () => setJob(language, undefined),
      (error: unknown) => setJob(language, { status: 'failed', error }),
    );
  }

  return { jobs, startTranslation };
}

export type TranslationJobs = ReturnType<typeof useTranslationJobs>;
