import type { Membership } from '../entities/membership';

// Completion summaries are most of a workforce's bytes, and repeat the same few versions and field names.

type PackedVersion = [moduleVersionId: string, moduleId: string, version: number];
type PackedEntry = [versionIndex: number, completionId: string, completedAt: string];

interface PackedMemberships {
  versions: PackedVersion[];
  members: (Omit<Membership, 'completionSummary'> & { completionSummary: PackedEntry[] })[];
}

/** Returns JSON text, because the callable protocol and a schema would each copy every value in script. */
export function packMemberships(memberships: Membership[]): string {
  const versions: PackedVersion[] = [];
  const indexesByVersionId = new Map<string, number>();

  const members = memberships.map((member) => ({
    ...member,
    completionSummary: Object.entries(member.completionSummary).map(([versionId, entry]): PackedEntry => {
      if (!indexesByVersionId.has(versionId)) {
        indexesByVersionId.set(versionId, versions.length);
        versions.push([versionId, entry.moduleId, entry.version]);
      }
      return [indexesByVersionId.get(versionId)!, entry.completionId, entry.completedAt];
    }),
  }));
  return JSON.stringify({ versions, members } satisfies PackedMemberships);
}

export function unpackMemberships(text: string): Membership[] {
  const { versions, members } = JSON.parse(text) as PackedMemberships;
  return members.map((member) => {
    const completionSummary: Membership['completionSummary'] = {};
    for (const [versionIndex, completionId, completedAt] of member.completionSummary) {
      const [versionId, moduleId, version] = versions[versionIndex]!;
      completionSummary[versionId] = { completionId, moduleId, version, completedAt };
    }
    return { ...member, completionSummary };
  });
}
