import type { Assignment } from '../entities/assignment';
import type { Crew } from '../entities/crew';
import type { JobRole } from '../entities/jobRole';
import { getMembershipId, type Membership } from '../entities/membership';
import type { Module } from '../entities/module';
import {
  calculateContentHash,
  getModuleVersionId,
  type ModuleVersion,
  type Question,
  type Step,
} from '../entities/moduleVersion';
import type { Organisation } from '../entities/organisation';
import type { Site } from '../entities/site';
import type { User } from '../entities/user';
import { getNameKey } from '../fields';
import type { Answer } from '../training/scoring';

const CREATED_AT = '2026-01-05T00:00:00.000Z';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: 'user1',
    schemaVersion: 1,
    displayName: 'Minh Nguyễn',
    email: 'minh@example.com',
    preferredLanguage: 'en',
    createdAt: CREATED_AT,
    deletionRequestedAt: null,
    ...fields,
  };
}

export function buildOrganisation(fields: Partial<Organisation> = {}): Organisation {
  return {
    id: 'org1',
    schemaVersion: 1,
    name: 'Southbank Constructions',
    abn: null,
    defaultLanguage: 'en',
    creatorEmailDomain: 'example.com',
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildSite({ name = 'Harbour Tower', ...fields }: Partial<Site> = {}): Site {
  return {
    id: 'site1',
    schemaVersion: 1,
    orgId: 'org1',
    name,
    nameKey: getNameKey(name),
    timeZone: 'Australia/Sydney',
    codeRotatedAt: CREATED_AT,
    archived: false,
    ...fields,
  };
}

export function buildCrew(fields: Partial<Crew> = {}): Crew {
  return {
    id: 'crew1',
    schemaVersion: 1,
    orgId: 'org1',
    siteId: 'site1',
    name: 'Formwork crew',
    archived: false,
    ...fields,
  };
}

export function buildJobRole(fields: Partial<JobRole> = {}): JobRole {
  return { id: 'jobRole1', schemaVersion: 1, orgId: 'org1', name: 'Carpenter', archived: false, ...fields };
}

export function buildMembership(fields: Partial<Membership> = {}): Membership {
  const { orgId = 'org1', userId = 'user1' } = fields;
  return {
    id: getMembershipId(orgId, userId),
    schemaVersion: 1,
    orgId,
    userId,
    role: 'worker',
    status: 'active',
    displayName: 'Minh Nguyễn',
    preferredLanguage: 'en',
    companyName: null,
    siteIds: ['site1'],
    pastSiteIds: [],
    supervisedSiteIds: [],
    siteJoinedAt: {},
    crewIds: [],
    jobRoleId: null,
    completionSummary: {},
    remindedAt: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildModule(fields: Partial<Module> = {}): Module {
  return {
    id: 'module1',
    schemaVersion: 1,
    orgId: 'org1',
    title: 'Working at heights',
    pictureId: 'ladder',
    status: 'published',
    currentVersion: 1,
    languageCount: 1,
    sourceDocIds: [],
    updatedAt: CREATED_AT,
    ...fields,
  };
}

export function buildSteps(count: number): Step[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `step${index + 1}`,
    order: index,
    title: { en: `Step title ${index + 1}` },
    body: { en: `Step body ${index + 1}.` },
    mediaType: 'none',
    mediaKey: null,
    pictureId: 'ladder',
    narrationKeys: {},
    source: null,
  }));
}

/** Each question has the options "Right answer" and "Wrong answer". */
export function buildQuestions(count: number): Question[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `question${index + 1}`,
    prompt: { en: `Question prompt ${index + 1}?` },
    options: [
      { id: 'correct', text: { en: 'Right answer' }, imageKey: null, pictureId: null },
      { id: 'incorrect', text: { en: 'Wrong answer' }, imageKey: null, pictureId: null },
    ],
    correctOptionId: 'correct',
    stepId: 'step1',
    narrationKeys: {},
  }));
}

/** Answers the first `correctCount` questions correctly. */
export function buildAnswers(questions: Question[], { correctCount = questions.length } = {}): Answer[] {
  return questions.map((question, index) => {
    const incorrectOption = question.options.find((option) => option.id !== question.correctOptionId)!;
    return {
      questionId: question.id,
      optionId: index < correctCount ? question.correctOptionId : incorrectOption.id,
    };
  });
}

export function buildModuleVersion(fields: Partial<ModuleVersion> = {}): ModuleVersion {
  const { moduleId = 'module1', version = 1 } = fields;
  const content: Omit<ModuleVersion, 'contentHash'> = {
    id: getModuleVersionId(moduleId, version),
    schemaVersion: 1,
    orgId: 'org1',
    moduleId,
    version,
    title: { en: 'Working at heights' },
    pictureId: 'ladder',
    sourceLanguage: 'en',
    languages: ['en'],
    translationStates: {},
    steps: buildSteps(2),
    questions: buildQuestions(5),
    passMark: 80,
    media: [],
    sourceDocuments: [],
    publishedAt: CREATED_AT,
    ...fields,
  };
  return { ...content, contentHash: calculateContentHash(content) };
}

export function buildAssignment(fields: Partial<Assignment> = {}): Assignment {
  const { moduleId = 'module1', version = 1, targetId = 'site1' } = fields;
  return {
    id: 'assignment1',
    schemaVersion: 1,
    orgId: 'org1',
    moduleId,
    moduleVersionId: getModuleVersionId(moduleId, version),
    version,
    minVersion: 1,
    targetType: 'site',
    targetId,
    siteId: targetId,
    dueDate: null,
    validityMonths: null,
    status: 'active',
    createdAt: CREATED_AT,
    ...fields,
  };
}
