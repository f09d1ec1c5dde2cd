rules_version = '2';

// Whatever is not allowed here is denied. Functions write everything but the content of a draft.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(userId) {
      return request.auth != null && request.auth.uid == userId;
    }

    // Roles are read from the membership, not from token claims, so that removal is immediate.
    function getMembership(orgId) {
      return get(/databases/$(database)/documents/memberships/$(orgId + '_' + request.auth.uid)).data;
    }

    function isMember(orgId) {
      return request.auth != null && getMembership(orgId).status == 'active';
    }

    function isAdmin(orgId) {
      return isMember(orgId) && getMembership(orgId).role == 'admin';
    }

    function isSupervisor(orgId) {
      return isMember(orgId) && getMembership(orgId).role == 'supervisor';
    }

    function supervisesSite(orgId, siteId) {
      return isSupervisor(orgId) && siteId in getMembership(orgId).supervisedSiteIds;
    }

    function supervisesAnySite(orgId, siteIds) {
      return isSupervisor(orgId) && siteIds.hasAny(getMembership(orgId).supervisedSiteIds);
    }

    match /users/{userId} {
      allow get: if isUser(userId);
    }

    match /organisations/{orgId} {
      allow get: if isMember(orgId);
    }

    match /memberships/{membershipId} {
      allow read: if isUser(resource.data.userId)
        || isAdmin(resource.data.orgId)
        || supervisesAnySite(resource.data.orgId, resource.data.siteIds);
    }

    match /sites/{siteId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /siteCodes/{code} {
      allow read: if isAdmin(resource.data.orgId) || supervisesSite(resource.data.orgId, resource.data.siteId);
    }

    match /crews/{crewId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /jobRoles/{jobRoleId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /invitations/{invitationId} {
      allow read: if isAdmin(resource.data.orgId);
    }

    match /sourceDocuments/{documentId} {
      allow read: if isAdmin(resource.data.orgId);
    }

    match /modules/{moduleId} {
      allow read: if isAdmin(resource.data.orgId)
        || (isMember(resource.data.orgId) && resource.data.status == 'published');
    }

    match /moduleDrafts/{moduleId} {
      allow read: if isAdmin(resource.data.orgId);
      allow update: if isUser(resource.data.ownerId)
        && isAdmin(resource.data.orgId)
        && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['content', 'updatedAt'])
        && request.resource.data.content is map
        && request.resource.data.updatedAt is string;
    }

    match /moduleVersions/{versionId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /assignments/{assignmentId} {
      allow read: if isMember(resource.data.orgId);
    }

    match /attempts/{attemptId} {
      allow read: if isUser(resource.data.userId) || isAdmin(resource.data.orgId);
    }

    match /completions/{completionId} {
      allow read: if isUser(resource.data.userId)
        || isAdmin(resource.data.orgId)
        || supervisesSite(resource.data.orgId, resource.data.siteId);
    }

    match /signatures/{signatureId} {
      allow read: if isUser(resource.data.userId) || isAdmin(resource.data.orgId);
    }

    match /auditEvents/{eventId} {
      allow read: if isAdmin(resource.data.orgId) || supervisesAnySite(resource.data.orgId, resource.data.siteIds);
    }

    match /checkpoints/{checkpointId} {
      allow read: if isAdmin(resource.data.orgId);
    }

    match /passportShares/{shareId} {
      allow read: if isUser(resource.data.userId);
    }
  }
}
