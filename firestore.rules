rules_version = '2';

// Everything without a rule here is denied to clients. Functions use the Admin SDK and bypass rules.
service cloud.firestore {
  match /databases/{database}/documents {
    function isUser(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives its account by up to an hour.
    function hasActiveAccount() {
      let profile = get(/databases/$(database)/documents/users/$(request.auth.uid));
      return profile != null && !('deletionRequestedAt' in profile.data);
    }

    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isRequiredText(value, maxLength) {
      return isText(value, maxLength) && value.size() > 0;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9_-]{1,200}');
    }

    function isOptionalId(value) {
      return value == null || isId(value);
    }

    function isIdList(value) {
      return value is list && value.size() <= 5000;
    }

    function isOptionalTimestamp(value) {
      return value == null || value is timestamp;
    }

    function isIntegerBetween(value, minimum, maximum) {
      return value is int && value >= minimum && value <= maximum;
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function hasRecordFields(data, recordId, fields) {
      return data.keys().hasOnly(fields.concat([
          'id', 'ownerId', 'createdAt', 'updatedAt', 'deleted', 'deletedAt', 'purgedAt',
          'version', 'syncedAt', 'fieldUpdatedAt'
        ]))
        && data.id == recordId
        && isId(recordId)
        && data.createdAt is timestamp
        && data.updatedAt is timestamp
        && data.deleted is bool
        && data.version is int
        && data.syncedAt == request.time
        && data.fieldUpdatedAt is map;
    }

    function canGetRecord() {
      // After a refused batch, a client reads records that may not exist yet.
      return request.auth != null && (resource == null || isUser(resource.data.ownerId));
    }

    function canCreateRecord(data) {
      return isUser(data.ownerId)
        && data.version == 1
        && data.deletedAt == (data.deleted ? request.time : null)
        && data.purgedAt == null
        && hasActiveAccount();
    }

    // The version check refuses a write that was merged with an outdated copy, or replayed.
    function canUpdateRecord(data) {
      let previous = resource.data;
      let deletionTime = previous.deleted ? previous.deletedAt : request.time;
      return isUser(previous.ownerId)
        && data.ownerId == previous.ownerId
        && data.version == previous.version + 1
        && data.deletedAt == (data.deleted ? deletionTime : null)
        && data.purgedAt == previous.purgedAt
        && (data.deleted || data.purgedAt == null)
        && hasActiveAccount();
    }

    match /users/{uid} {
      allow get: if isUser(uid);
      allow update: if isUser(uid)
        && !('deletionRequestedAt' in resource.data)
        && getChangedFields().hasOnly(['displayName'])
        && isText(request.resource.data.displayName, 120);
    }

    match /payabilityCodes/{code} {
      allow get: if request.auth != null;
    }

    match /surgeons/{recordId} {
      function isValidSurgeon(data) {
        return hasRecordFields(data, recordId, [
            'firstName', 'lastName', 'specialty', 'hospital', 'phone', 'email', 'gloveSize',
            'generalPreferences', 'procedureIds', 'unlinkedIds'
          ])
          && isText(data.firstName, 120)
          && isRequiredText(data.lastName, 120)
          && isText(data.specialty, 200)
          && isText(data.hospital, 200)
          && isText(data.phone, 200)
          && isText(data.email, 254)
          && isText(data.gloveSize, 200)
          && isText(data.generalPreferences, 10000)
          && isIdList(data.procedureIds)
          && isIdList(data.unlinkedIds);
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create: if canCreateRecord(request.resource.data) && isValidSurgeon(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data) && isValidSurgeon(request.resource.data);
    }

    match /procedures/{recordId} {
      function areValidSections(sections) {
        return sections.size() == 7
          && isText(sections.positioning, 10000)
          && isText(sections.prepDrape, 10000)
          && isText(sections.instruments, 10000)
          && isText(sections.sutures, 10000)
          && isText(sections.medications, 10000)
          && isText(sections.equipment, 10000)
          && isText(sections.specialSteps, 10000);
      }

      function isValidPayabilityResult(result) {
        return result.size() == 8
          && isText(result.code, 5)
          && result.state in ['payable', 'notPayable', 'notFound']
          && result.checkedAt is int
          && (result.description == null || isText(result.description, 200))
          && (result.status == null || isText(result.status, 1))
          && (result.assistantPolicy == null || isText(result.assistantPolicy, 40))
          && isText(result.source, 200)
          && isText(result.release, 200);
      }

      function isValidProcedure(data) {
        return hasRecordFields(data, recordId, [
            'title', 'code', 'sections', 'surgeonIds', 'unlinkedIds', 'payability',
            'payabilityCheckedAt', 'payabilityResult', 'clonedFromId', 'confirmedAt'
          ])
          && isRequiredText(data.title, 120)
          && (data.code == null || data.code.matches('[A-Z0-9]{5}'))
          && areValidSections(data.sections)
          && isIdList(data.surgeonIds)
          && isIdList(data.unlinkedIds)
          && data.payability in ['unknown', 'payable', 'notPayable', 'notFound', 'error']
          && isOptionalTimestamp(data.payabilityCheckedAt)
          && (data.payabilityResult == null || isValidPayabilityResult(data.payabilityResult))
          && isOptionalId(data.clonedFromId)
          && isOptionalTimestamp(data.confirmedAt);
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create: if canCreateRecord(request.resource.data) && isValidProcedure(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data) && isValidProcedure(request.resource.data);
    }

    match /appointments/{recordId} {
      function isValidAppointment(data) {
        return hasRecordFields(data, recordId, [
            'startAt', 'durationMin', 'surgeonId', 'procedureId', 'location', 'reminderMin', 'notes'
          ])
          && data.startAt is timestamp
          && isIntegerBetween(data.durationMin, 1, 1440)
          && isOptionalId(data.surgeonId)
          && isOptionalId(data.procedureId)
          && isText(data.location, 200)
          && (data.reminderMin == null || isIntegerBetween(data.reminderMin, 0, 10080))
          && isText(data.notes, 10000);
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create: if canCreateRecord(request.resource.data) && isValidAppointment(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data) && isValidAppointment(request.resource.data);
    }

    match /photos/{recordId} {
      function isValidPhoto(data) {
        return hasRecordFields(data, recordId, [
            'procedureId', 'sourcePhotoId', 'storageKey', 'url', 'label', 'caption', 'width',
            'height', 'uploadState'
          ])
          && isId(data.procedureId)
          && isOptionalId(data.sourcePhotoId)
          && data.label in ['backTable', 'mayoStand']
          && isText(data.caption, 500)
          && isIntegerBetween(data.width, 1, 2048)
          && isIntegerBetween(data.height, 1, 2048);
      }

      // Only the function that receives the file sets storageKey and uploadState. url stays empty,
      // because a signed URL expires.
      function hasNoFile(data) {
        return data.storageKey == '' && data.url == '' && data.uploadState == 'pending';
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create: if canCreateRecord(request.resource.data)
        && isValidPhoto(request.resource.data)
        && hasNoFile(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data)
        && isValidPhoto(request.resource.data)
        && !getChangedFields().hasAny(['storageKey', 'url', 'uploadState']);
    }

    match /journalNotes/{recordId} {
      function isValidNote(data) {
        return hasRecordFields(data, recordId, [
            'title', 'body', 'surgeonId', 'procedureId', 'appointmentId'
          ])
          && isText(data.title, 200)
          && isText(data.body, 50000)
          && isOptionalId(data.surgeonId)
          && isOptionalId(data.procedureId)
          && isOptionalId(data.appointmentId);
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create: if canCreateRecord(request.resource.data) && isValidNote(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data) && isValidNote(request.resource.data);
    }

    match /revisions/{recordId} {
      function isValidRevision(data) {
        return hasRecordFields(data, recordId, [
            'recordCollection', 'recordId', 'field', 'text', 'reason', 'reviewedAt', 'expiresAt'
          ])
          && data.recordCollection in ['surgeons', 'procedures', 'appointments', 'photos', 'journalNotes']
          && isId(data.recordId)
          && isRequiredText(data.field, 120)
          && isText(data.text, 50000)
          && data.reason in ['edit', 'conflict']
          && isOptionalTimestamp(data.reviewedAt)
          && data.expiresAt is timestamp;
      }

      allow get: if canGetRecord();
      allow list: if isUser(resource.data.ownerId);
      allow create: if canCreateRecord(request.resource.data) && isValidRevision(request.resource.data);
      allow update: if canUpdateRecord(request.resource.data) && isValidRevision(request.resource.data);
    }
  }
}
