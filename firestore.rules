rules_version = '2';

// Whatever is not matched below is closed to clients and reached only through the functions.
// That includes all of Arena: players, clans, battles, scores, rewards and reports.
service cloud.firestore {
  match /databases/{database}/documents {
    match /users/{uid} {
      function isOwner() {
        return request.auth != null
          && request.auth.uid == uid
          && request.auth.token.firebase.sign_in_provider != 'anonymous';
      }

      match /backup/state {
        allow read: if isOwner();
      }

      match /backupGenerations/{generation}/partitions/{partitionId} {
        function isCurrentGeneration() {
          let state = get(/databases/$(database)/documents/users/$(uid)/backup/state).data;
          return state.isOn && string(state.generation) == generation;
        }

        function isPartition(data) {
          return partitionId.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}|library-[0-9]{1,2}')
            && data.keys().hasOnly(['revision', 'recordsJson'])
            && data.revision is int && data.revision > 0
            && data.recordsJson is string && data.recordsJson.size() <= 900000;
        }

        allow read, delete: if isOwner();
        allow create, update: if isOwner() && isCurrentGeneration() && isPartition(request.resource.data);
      }
    }
  }
}
