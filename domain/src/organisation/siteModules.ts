import { z } from 'zod';
import { targetTypeSchema } from '../entities/assignment';
import { idSchema, languageCodeSchema } from '../fields';

/** A module version that somebody at a site must take, as a person who has not joined may see it. */
export const siteModuleSchema = z.object({
  moduleId: idSchema,
  moduleVersionId: idSchema,
  version: z.int(),
  title: z.record(z.string(), z.string()),
  sourceLanguage: languageCodeSchema,
  pictureId: z.string().nullable(),
  stepCount: z.int(),
  questionCount: z.int(),
  /** The total size of the version's media. */
  sizeBytes: z.int(),
  targets: z.array(z.object({ type: targetTypeSchema, id: idSchema })),
});

export type SiteModule = z.infer<typeof siteModuleSchema>;

/** Returns what a worker with these choices must take: each module once, in its latest required version. */
export function selectRequiredModules(
  modules: SiteModule[],
  { crewId, jobRoleId }: { crewId: string | null; jobRoleId: string | null },
): SiteModule[] {
  const required = modules.filter(({ targets }) =>
    targets.some(({ type, id }) => type === 'site' || id === (type === 'crew' ? crewId : jobRoleId)),
  );
  return required.filter(
    ({ moduleId, version }) =>
      !required.some((other) => other.moduleId === moduleId && other.version > version),
  );
}
