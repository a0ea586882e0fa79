rules_version = '2';

// Whatever no rule allows is denied. Clients make two writes: a member creates
// their own movement and ticks their own task. Cloud Functions write the rest.
service cloud.firestore {
  match /databases/{database}/documents {
    function getClaims() {
      return request.auth.token;
    }

    function getRecord(collection, id) {
      return get(/databases/$(database)/documents/$(collection)/$(id)).data;
    }

    function getSession() {
      return getRecord('sessions', getClaims().sessionId);
    }

    function isLiveSession(session) {
      return session.userId == request.auth.uid
        && session.revoked == false
        && session.expiresAt > request.time;
    }

    function hasLiveSession() {
      return request.auth != null
        && getClaims().firebase.sign_in_provider == 'custom'
        && isLiveSession(getSession());
    }

    function hasRole(role) {
      return getClaims().role == role;
    }

    function isInNetwork(record) {
      return hasLiveSession() && record.networkId == getClaims().networkId;
    }

    function isAdministratorOf(record) {
      return isInNetwork(record) && hasRole('networkAdmin');
    }

    function isSupervisorOf(record) {
      return isInNetwork(record) && supervises(record);
    }

    function supervises(record) {
      return hasRole('networkAdmin')
        || (hasRole('branchManager')
          && getClaims().branchId is string
          && record.branchId == getClaims().branchId);
    }

    function sharesPointOfSale(record) {
      return hasRole('agent')
        && getClaims().posId is string
        && record.posId == getClaims().posId;
    }

    // Mirrors isInScope in domain/scope.ts.
    function isInScope(record) {
      return isInNetwork(record)
        && (supervises(record) || sharesPointOfSale(record));
    }

    function isOwnerOrAdministrator(record) {
      return isInNetwork(record)
        && (hasRole('networkAdmin') || record.userId == request.auth.uid);
    }

    function isText(value, maxLength) {
      return value is string
        && value.trim().size() > 0
        && value.size() <= maxLength;
    }

    match /workspaces/{workspaceId} {
      allow get: if hasLiveSession() && workspaceId == getClaims().networkId;
    }

    match /branches/{id} {
      allow read: if isSupervisorOf(resource.data);
    }

    match /pointsOfSale/{id} {
      allow read: if isInScope(resource.data);
    }

    match /users/{id} {
      allow read: if isInScope(resource.data);
    }

    match /sessions/{id} {
      allow read: if isOwnerOrAdministrator(resource.data);
    }

    match /authorisedDevices/{id} {
      allow read: if isOwnerOrAdministrator(resource.data);
    }

    match /deviceRequests/{id} {
      allow read: if isAdministratorOf(resource.data);
    }

    match /auditEntries/{id} {
      allow read: if isInScope(resource.data)
        && (hasRole('networkAdmin')
          || resource.data.targetType in ['movement', 'transaction']);
    }

    match /affiliations/{id} {
      allow read: if isInScope(resource.data);
    }

    match /affiliationSearchEntries/{id} {
      allow read: if isInScope(resource.data);
    }

    match /sims/{id} {
      allow read: if isInScope(resource.data);
    }

    match /balanceLines/{id} {
      allow read: if isInScope(resource.data);
    }

    match /monthTotals/{id} {
      allow read: if isInScope(resource.data);
    }

    match /transactions/{id} {
      allow read: if isInScope(resource.data);
    }

    match /searchableTransactions/{id} {
      allow read: if isInScope(resource.data);
    }

    match /statements/{id} {
      allow read: if isInScope(resource.data);
    }

    match /imports/{id} {
      allow read: if isAdministratorOf(resource.data);
    }

    match /verifications/{id} {
      allow read: if isAdministratorOf(resource.data);
    }

    function isInFieldScope(record) {
      return isInScope(record)
        && getRecord('workspaces', getClaims().networkId).fieldEnabled == true;
    }

    // A colleague at the same point of sale is left out.
    function isOwnerOrSupervisor(record) {
      return !hasRole('agent') || record.userId == request.auth.uid;
    }

    match /checkIns/{id} {
      allow read: if isInFieldScope(resource.data)
        && isOwnerOrSupervisor(resource.data);
    }

    match /kpis/{id} {
      allow read: if isInFieldScope(resource.data)
        && isOwnerOrSupervisor(resource.data);
    }

    match /tickets/{id} {
      allow read: if isInFieldScope(resource.data);
    }

    match /ticketPositions/{id} {
      allow get: if isInFieldScope(resource.data);
    }

    match /tasks/{id} {
      function isTick(task, stored) {
        return task.diff(stored).affectedKeys().hasOnly(['done', 'doneAt', 'deviceId'])
          && task.done is bool
          && task.doneAt == (task.done ? request.time : null)
          && task.deviceId == getSession().deviceId;
      }

      allow read: if isInFieldScope(resource.data);
      allow update: if isInFieldScope(resource.data)
        && resource.data.assigneeId == request.auth.uid
        && isTick(request.resource.data, resource.data);
    }

    // Mirrors domain/movements/: test/rules/movements.test.ts runs one table
    // of cases against both.
    match /movements/{id} {
      function hasExactFields(movement) {
        return movement.keys().toSet() == [
          'requestId', 'type', 'amount', 'simId', 'fromAgentId', 'note',
          'operatorReference', 'commissionMonth', 'adjustment', 'reversesId',
          'networkId', 'branchId', 'posId', 'affiliationId', 'agentId',
          'agentName', 'posName', 'operatorName', 'msisdnMasked', 'createdBy',
          'createdByName', 'deviceId', 'partyIds', 'status', 'rejectReason',
          'validatedBy', 'validatedAt', 'createdAt'
        ].toSet();
      }

      function isPendingByCaller(movement) {
        return movement.createdBy == request.auth.uid
          && movement.createdByName == getSession().userName
          && movement.deviceId == getSession().deviceId
          && movement.createdAt == request.time
          && movement.status == 'pending'
          && movement.rejectReason == null
          && movement.validatedBy == null
          && movement.validatedAt == null;
      }

      function hasAllowedType(movement) {
        return movement.type in [
            'topUp', 'cashHandover', 'collection', 'uvReturn', 'cashAdvance',
            'savingsPayout', 'reversal'
          ]
          || (movement.type in ['periodCommission', 'adjustment']
            && !hasRole('agent'));
      }

      function hasValidText(movement) {
        return isText(movement.requestId, 128)
          && movement.amount.matches('[1-9][0-9]{0,8}|1000000000')
          && (isText(movement.note, 1000)
            || (movement.note == null
              && !(movement.type in ['adjustment', 'reversal'])))
          && (movement.operatorReference == null
            || (movement.type in ['topUp', 'uvReturn']
              && isText(movement.operatorReference, 120)));
      }

      function matchesAffiliation(movement, affiliation) {
        return affiliation.closed == false
          && (!hasRole('agent') || affiliation.userId == request.auth.uid)
          && movement.networkId == affiliation.networkId
          && movement.branchId == affiliation.branchId
          && movement.posId == affiliation.posId
          && movement.posName == affiliation.posName
          && movement.operatorName == affiliation.operatorName
          && movement.agentId == affiliation.userId
          && movement.agentName == affiliation.userName
          && movement.partyIds == [request.auth.uid, affiliation.userId]
          && movement.fromAgentId
            == (movement.type == 'collection' ? affiliation.userId : null)
          && hasValidSim(movement, affiliation.sims);
      }

      function hasValidSim(movement, sims) {
        let requiresSim =
          movement.type in ['topUp', 'uvReturn', 'periodCommission']
          || (movement.type == 'adjustment'
            && movement.adjustment.figure == 'uvStock');
        return requiresSim
          ? sims[movement.simId].closed == false
            && sims[movement.simId].msisdnMasked == movement.msisdnMasked
          : movement.simId == null && movement.msisdnMasked == null;
      }

      function hasValidCommissionMonth(movement) {
        return movement.type == 'periodCommission'
          ? movement.commissionMonth.matches('20[0-9]{2}-(0[1-9]|1[0-2])')
          : movement.commissionMonth == null;
      }

      function hasValidAdjustment(movement) {
        return movement.type == 'adjustment'
          ? movement.adjustment.size() == 2
            && movement.adjustment.figure in ['cashDebt', 'savings', 'uvStock']
            && movement.adjustment.direction in ['increase', 'decrease']
          : movement.adjustment == null;
      }

      function reversesOriginal(movement, original) {
        return original.affiliationId == movement.affiliationId
          && original.amount == movement.amount
          && original.status == 'validated'
          && original.reversesId == null
          && !('reversedById' in original);
      }

      function hasValidReversal(movement) {
        return movement.type == 'reversal'
          ? reversesOriginal(movement, getRecord('movements', movement.reversesId))
          : movement.reversesId == null;
      }

      function isValidMovement(movement) {
        return hasExactFields(movement)
          && isPendingByCaller(movement)
          && hasAllowedType(movement)
          && hasValidText(movement)
          && hasValidCommissionMonth(movement)
          && hasValidAdjustment(movement)
          && matchesAffiliation(movement, getRecord('affiliations', movement.affiliationId))
          && hasValidReversal(movement);
      }

      allow read: if isInScope(resource.data);
      // The id pattern is the one that callables accept as movementId.
      allow create: if isInScope(request.resource.data)
        && id.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}')
        && isValidMovement(request.resource.data);
    }
  }
}
