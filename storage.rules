rules_version = '2';

// Phones reach their recordings only through signed URLs from the functions.
service firebase.storage {
  match /b/{bucket}/o {
    match /{objectName=**} {
      allow read, write: if false;
    }
  }
}
