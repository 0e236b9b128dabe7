rules_version = '2';

// Anything without a rule is server-only: feedback (which holds the Pro fields),
// usage, sign-in codes, rate limits, purchases and cleanup tasks.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null && request.auth.uid == uid;
      }

      // The ID token of a deleted account stays valid for up to an hour.
      function isExistingOwner() {
        return isOwner() && exists(/databases/$(database)/documents/users/$(uid));
      }

      function isValidProfileUpdate(previous, next) {
        return next.diff(previous).affectedKeys().hasOnly([
            'timezone', 'walkthroughStep', 'walkthroughDone', 'reminderTime', 'aiConsentAt', 'updatedAt'
          ])
          && next.timezone.matches('[A-Za-z0-9_+/:-]{1,64}')
          && next.walkthroughStep is int
          && next.walkthroughStep >= previous.walkthroughStep
          && next.walkthroughStep <= 5
          && next.walkthroughDone in [true, previous.walkthroughDone]
          && (next.reminderTime == null
            || next.reminderTime.matches('([01][0-9]|2[0-3]):[0-5][0-9]'))
          && (next.aiConsentAt == null
            || (next.aiConsentAt is int && next.aiConsentAt >= 0))
          && next.updatedAt == request.time;
      }

      function isValidGoal(goal) {
        return goal.keys().hasOnly(['scenarios', 'focusSkill', 'updatedAt'])
          && goal.scenarios is list
          && goal.scenarios.size() >= 1
          && goal.scenarios.size() <= 3
          && goal.scenarios.size() == goal.scenarios.toSet().size()
          && goal.scenarios.hasOnly(['interview', 'dating', 'on-camera', 'pitching', 'social'])
          && goal.focusSkill in ['clarity', 'confidence', 'pace', 'presence', 'charisma']
          && goal.updatedAt == request.time;
      }

      allow get: if isOwner();
      allow update: if isOwner() && isValidProfileUpdate(resource.data, request.resource.data);

      match /goals/current {
        allow get: if isExistingOwner();
        allow create, update: if isExistingOwner() && isValidGoal(request.resource.data);
      }

      match /draws/{date} {
        allow read: if isExistingOwner();
      }

      match /sessions/{sessionId} {
        allow read: if isExistingOwner();
      }
    }
  }
}
