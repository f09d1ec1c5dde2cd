import { countDaysBetween, DEFAULT_TIME_ZONE, getLocalDate } from '@lanyard/domain/dates';
import type { Completion } from '@lanyard/domain/entities/completion';
import type { Membership } from '@lanyard/domain/entities/membership';
import { getModuleVersionId } from '@lanyard/domain/entities/moduleVersion';
import type { Site } from '@lanyard/domain/entities/site';
import {
  compareUrgency,
  getRequirements,
  getSiteRequirements,
  isSatisfied,
  type Requirement,
  worksAtSite,
} from '@lanyard/domain/training/requirements';

import type { CompletionItem } from '../outbox/outboxItem';
import type { StartedModule } from '../progress/moduleProgress';
import { addLocalCompletions } from './addLocalCompletions';
import type { MyTraining, SiteTraining, TrainingItem, TrainingStatus } from './myTraining';
import type { Employer } from './trainingPlan';

export interface TrainingSources {
  employers: Employer[];
  memberships: Membership[];
  completions: Completion[];
  completionItems: CompletionItem[];
  startedModules: StartedModule[];
  now: Date;
}

interface Employment extends Employer {
  membership: Membership;
}

function isPendingSync(requirement: Requirement, sources: TrainingSources): boolean {
  return sources.completionItems.some((item) => item.request.id === requirement.completion?.completionId);
}

/** A started module keeps its version, unless that version no longer counts and is not yet passed. */
function findStartedModule(requirement: Requirement, employment: Employment, sources: TrainingSources) {
  if (requirement.status === 'complete') return null;
  const minVersion = Math.max(
    ...employment.assignments
      .filter((assignment) => requirement.assignmentIds.includes(assignment.id))
      .map((assignment) => assignment.minVersion),
  );
  return (
    sources.startedModules.find(
      (entry) => entry.moduleId === requirement.moduleId && (entry.version >= minVersion || entry.isPassed),
    ) ?? null
  );
}

function getStatus(
  requirement: Requirement,
  startedModule: StartedModule | null,
  sources: TrainingSources,
): TrainingStatus {
  if (requirement.status === 'complete')
    return isPendingSync(requirement, sources) ? 'pendingSync' : 'verified';
  if (startedModule?.isPassed) return 'readyToSign';
  if (requirement.status === 'refresherDue')
    return isPendingSync(requirement, sources) ? 'pendingSync' : 'refresherDue';

  const latestCompletion = sources.completions.find(
    (completion) => completion.moduleId === requirement.moduleId,
  );
  if (!startedModule && latestCompletion?.status === 'revoked') return 'revoked';
  if (requirement.status === 'overdue') return 'overdue';
  return startedModule ? 'inProgress' : 'notStarted';
}

/** Returns the completed modules that no assignment asks for any more, which can still be read again. */
function listPastRequirements(membership: Membership, requirements: Requirement[]): Requirement[] {
  const entries = Object.values(membership.completionSummary)
    .filter((entry) => !requirements.some((requirement) => requirement.moduleId === entry.moduleId))
    .sort((first, second) => first.version - second.version);
  const latestEntries = new Map(entries.map((entry) => [entry.moduleId, entry]));
  return [...latestEntries.values()].map((entry) => ({
    moduleId: entry.moduleId,
    moduleVersionId: getModuleVersionId(entry.moduleId, entry.version),
    version: entry.version,
    status: 'complete',
    dueDate: null,
    validUntil: null,
    completion: entry,
    assignmentIds: [],
    siteIds: [],
  }));
}

function buildItem(requirement: Requirement, employment: Employment, sources: TrainingSources): TrainingItem {
  const { moduleId, dueDate, validUntil, completion, siteIds } = requirement;
  const timeZone = employment.sites.find((site) => site.id === siteIds[0])?.timeZone ?? DEFAULT_TIME_ZONE;
  const startedModule = findStartedModule(requirement, employment, sources);
  const status = getStatus(requirement, startedModule, sources);
  const isCompleted = status === 'verified' || status === 'pendingSync';
  return {
    orgId: employment.organisation.id,
    moduleId,
    versionId: startedModule?.moduleVersionId ?? requirement.moduleVersionId,
    status,
    siteIds,
    isAssigned: siteIds.length > 0,
    isCompleted,
    isRequiredNow: !isSatisfied(requirement),
    dueDate,
    daysUntilDue: dueDate === null ? null : countDaysBetween(getLocalDate(sources.now, timeZone), dueDate),
    validUntil,
    completedDate: completion && getLocalDate(completion.completedAt, timeZone),
    isStarted: startedModule !== null,
    isRefused:
      !isCompleted &&
      sources.completionItems.some((item) => item.isRefused && item.moduleVersion.moduleId === moduleId),
  };
}

function buildSiteTraining(site: Site, employment: Employment, sources: TrainingSources): SiteTraining {
  const { membership, assignments, organisation, crews, jobRoles } = employment;
  const requirements = getSiteRequirements(membership, assignments, site, sources.now);
  return {
    site,
    organisationName: organisation.name,
    crewName:
      crews.find((crew) => crew.siteId === site.id && membership.crewIds.includes(crew.id))?.name ?? null,
    jobRoleName: jobRoles.find((jobRole) => jobRole.id === membership.jobRoleId)?.name ?? null,
    requiredCount: requirements.length,
    remainingCount: requirements.filter((requirement) => !isSatisfied(requirement)).length,
    hasPendingSync: requirements.some((requirement) => isPendingSync(requirement, sources)),
  };
}

/** `sources.completions` is newest first. */
export function buildMyTraining(sources: TrainingSources): MyTraining {
  const employments = sources.employers.flatMap((employer): Employment[] => {
    const membership = sources.memberships.find(
      ({ orgId, status }) => orgId === employer.organisation.id && status === 'active',
    );
    if (!membership) return [];
    return [
      {
        ...employer,
        membership: addLocalCompletions(membership, sources.completions, sources.completionItems),
      },
    ];
  });

  const entries = employments
    .flatMap((employment) => {
      const { membership, assignments, sites } = employment;
      const requirements = getRequirements(membership, assignments, sites, sources.now);
      return [...requirements, ...listPastRequirements(membership, requirements)].map((requirement) => ({
        requirement,
        item: buildItem(requirement, employment, sources),
      }));
    })
    .sort(
      (first, second) =>
        Number(second.item.status === 'readyToSign') - Number(first.item.status === 'readyToSign') ||
        Number(first.item.status === 'verified') - Number(second.item.status === 'verified') ||
        compareUrgency(first.requirement, second.requirement) ||
        Number(second.item.isStarted) - Number(first.item.isStarted),
    );

  return {
    items: entries.map(({ item }) => item),
    nextItem: entries.find(({ item }) => item.isRequiredNow)?.item ?? null,
    sites: employments.flatMap((employment) =>
      employment.sites
        .filter((site) => worksAtSite(employment.membership, site))
        .map((site) => buildSiteTraining(site, employment, sources)),
    ),
    defaultLanguages: Object.fromEntries(
      sources.employers.map(({ organisation }) => [organisation.id, organisation.defaultLanguage]),
    ),
  };
}
