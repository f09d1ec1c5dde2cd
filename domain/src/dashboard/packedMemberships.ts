import { z } from 'zod';
import { membershipSchema, type Membership } from '../entities/membership';

// Completion summaries are most of a workforce's bytes, and repeat the same few versions and field names.

const versionSchema = z.object({ id: z.string(), moduleId: z.string(), version: z.number() });

const packedMembershipSchema = membershipSchema.omit({ completionSummary: true }).extend({
  /** These three arrays have one element for each entry of the summary. */
  versionIndexes: z.array(z.number()),
  completionIds: z.array(z.string()),
  completionTimes: z.array(z.string()),
});

export const packedMembershipsSchema = z.object({
  versions: z.array(versionSchema),
  members: z.array(packedMembershipSchema),
});

export type PackedMemberships = z.infer<typeof packedMembershipsSchema>;

export function packMemberships(memberships: Membership[]): PackedMemberships {
  const versions: PackedMemberships['versions'] = [];
  const indexesByVersionId = new Map<string, number>();

  const members = memberships.map(({ completionSummary, ...fields }) => {
    const entries = Object.entries(completionSummary);
    for (const [id, { moduleId, version }] of entries) {
      if (indexesByVersionId.has(id)) continue;
      indexesByVersionId.set(id, versions.length);
      versions.push({ id, moduleId, version });
    }
    return {
      ...fields,
      versionIndexes: entries.map(([id]) => indexesByVersionId.get(id)!),
      completionIds: entries.map(([, entry]) => entry.completionId),
      completionTimes: entries.map(([, entry]) => entry.completedAt),
    };
  });
  return { versions, members };
}

export function unpackMemberships({ versions, members }: PackedMemberships): Membership[] {
  return members.map(({ versionIndexes, completionIds, completionTimes, ...fields }) => {
    const completionSummary: Membership['completionSummary'] = {};
    versionIndexes.forEach((versionIndex, index) => {
      const { id, moduleId, version } = versions[versionIndex]!;
      completionSummary[id] = {
        completionId: completionIds[index]!,
        moduleId,
        version,
        completedAt: completionTimes[index]!,
      };
    });
    return { ...fields, completionSummary };
  });
}
