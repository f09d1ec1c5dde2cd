import type { Assignment } from '@lanyard/domain/entities/assignment';
import type { AuditEvent } from '@lanyard/domain/entities/auditEvent';
import type { Crew } from '@lanyard/domain/entities/crew';
import type { JobRole } from '@lanyard/domain/entities/jobRole';
import type { Membership } from '@lanyard/domain/entities/membership';
import type { Module } from '@lanyard/domain/entities/module';
import type { ModuleVersion } from '@lanyard/domain/entities/moduleVersion';
import type { Organisation } from '@lanyard/domain/entities/organisation';
import type { Site, SiteCode } from '@lanyard/domain/entities/site';
import type { User } from '@lanyard/domain/entities/user';
import type { CollectionReference, DocumentData, Firestore } from 'firebase-admin/firestore';

/** Types a collection that only the server writes. */
export function getCollection<T extends DocumentData>(firestore: Firestore, name: string) {
  return firestore.collection(name) as CollectionReference<T, T>;
}

/** The collections that several features share. */
export function createCollections(firestore: Firestore) {
  return {
    assignments: getCollection<Assignment>(firestore, 'assignments'),
    auditEvents: getCollection<AuditEvent>(firestore, 'auditEvents'),
    crews: getCollection<Crew>(firestore, 'crews'),
    jobRoles: getCollection<JobRole>(firestore, 'jobRoles'),
    memberships: getCollection<Membership>(firestore, 'memberships'),
    modules: getCollection<Module>(firestore, 'modules'),
    moduleVersions: getCollection<ModuleVersion>(firestore, 'moduleVersions'),
    organisations: getCollection<Organisation>(firestore, 'organisations'),
    siteCodes: getCollection<SiteCode>(firestore, 'siteCodes'),
    sites: getCollection<Site>(firestore, 'sites'),
    users: getCollection<User>(firestore, 'users'),
  };
}

export type Collections = ReturnType<typeof createCollections>;
