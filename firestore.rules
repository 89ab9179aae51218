rules_version = '2';

// Whatever no rule allows is denied: sign-in codes, purchases, push devices, Notion tokens,
// pipeline state and the search index are reachable only through the server.
// Lengths repeat core/src/limits.ts and languages repeat core/src/languages.ts; the tests compare them.
service cloud.firestore {
  match /databases/{database}/documents {
    function isText(value, maxLength) {
      return value is string && value.size() <= maxLength;
    }

    function isNonEmptyText(value, maxLength) {
      return isText(value, maxLength) && value.trim().size() > 0;
    }

    function isId(value) {
      return value is string && value.matches('[A-Za-z0-9][A-Za-z0-9_-]{0,127}');
    }

    // The upper bound is Number.MAX_SAFE_INTEGER; it also excludes NaN and infinity.
    function isNonNegative(value) {
      return value is number && value >= 0 && value <= 9007199254740991;
    }

    function isLanguage(value) {
      return value in [
        'en', 'zh', 'ja', 'ko', 'es', 'fr', 'de', 'pt', 'it', 'ru', 'ar',
        'hi', 'id', 'ms', 'vi', 'th', 'tr', 'nl', 'pl', 'uk', 'sv', 'cs'
      ];
    }

    function hasFields(data, fields) {
      return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
    }

    function getChangedFields() {
      return request.resource.data.diff(resource.data).affectedKeys();
    }

    function isUnchanged(field) {
      return !(field in getChangedFields());
    }

    match /users/{userId} {
      function isOwner() {
        return request.auth != null && request.auth.uid == userId;
      }

      // An ID token stays valid for up to an hour after its account is deleted. Deletion writes
      // the tombstone and removes the user document in one commit, which ends both kinds of access.
      function canRead() {
        return isOwner() && !exists(/databases/$(database)/documents/accountTombstones/$(userId));
      }

      function canWrite() {
        return isOwner() && exists(/databases/$(database)/documents/users/$(userId));
      }

      // Requiring the source keeps a queued write from outliving the source's purge.
      function canAnnotate(documentId) {
        let data = request.resource.data;
        return canWrite()
          && isText(documentId, 200)
          && data.id == documentId
          && isId(data.sourceId)
          && (resource == null || isUnchanged('sourceId'))
          && exists(/databases/$(database)/documents/users/$(userId)/sources/$(data.sourceId));
      }

      function isValidPreferenceChange(data) {
        return getChangedFields().hasOnly(['defaultLang', 'defaultTargetLang', 'notificationsEnabled'])
          && (data.defaultLang == 'auto' || isLanguage(data.defaultLang))
          && (data.defaultTargetLang == null || isLanguage(data.defaultTargetLang))
          && data.notificationsEnabled is bool;
      }

      allow get: if canRead();
      allow update: if canWrite() && isValidPreferenceChange(request.resource.data);

      match /sources/{sourceId} {
        function isValidSourceChange(data) {
          return getChangedFields().hasOnly(['title', 'collectionId'])
            && (isUnchanged('title') || isNonEmptyText(data.title, 300))
            && (data.collectionId == null || isId(data.collectionId));
        }

        allow read: if canRead();
        allow update: if canWrite() && isValidSourceChange(request.resource.data);

        match /speakers/{speakerId} {
          allow read: if canRead();
        }

        match /segmentPages/{pageId} {
          allow read: if canRead();
        }

        match /translations/{language} {
          allow read: if canRead();
        }

        match /translationPages/{pageId} {
          allow read: if canRead();
        }

        match /results/{resultId} {
          allow read: if canRead();
        }
      }

      match /collections/{collectionId} {
        function isValidCollection(data) {
          return hasFields(data, ['id', 'name', 'createdAt'])
            && isId(collectionId)
            && data.id == collectionId
            && isNonEmptyText(data.name, 60)
            && isNonNegative(data.createdAt);
        }

        allow read: if canRead();
        allow create, update: if canWrite() && isValidCollection(request.resource.data);
        allow delete: if canWrite();
      }

      match /bookmarks/{bookmarkId} {
        function isValidBookmark(data) {
          return hasFields(data, ['id', 'sourceId', 'startMs', 'segmentId', 'note', 'createdAt'])
            && isNonNegative(data.startMs)
            && (data.segmentId == null || isId(data.segmentId))
            && isText(data.note, 2000)
            && isNonNegative(data.createdAt);
        }

        allow read: if canRead();
        allow create, update: if canAnnotate(bookmarkId) && isValidBookmark(request.resource.data);
        allow delete: if canWrite();
      }

      match /actionItemEdits/{actionItemId} {
        function isValidActionItemEdit(data) {
          return hasFields(data, [
              'id', 'sourceId', 'startMs', 'text', 'ownerSpeakerId', 'dueText', 'isDone', 'isRemoved'
            ])
            && isNonNegative(data.startMs)
            && isNonEmptyText(data.text, 2000)
            && (data.ownerSpeakerId == null || isId(data.ownerSpeakerId))
            && (data.dueText == null || isText(data.dueText, 60))
            && data.isDone is bool
            && data.isRemoved is bool;
        }

        allow read: if canRead();
        allow create, update: if canAnnotate(actionItemId) && isValidActionItemEdit(request.resource.data);
        allow delete: if canWrite();
      }

      match /decks/{deckId} {
        allow read: if canRead();
      }

      match /cardEdits/{cardId} {
        function isValidCardEdit(data) {
          return hasFields(data, ['id', 'sourceId', 'question', 'answer', 'explanation', 'isRemoved'])
            && isNonEmptyText(data.question, 2000)
            && isNonEmptyText(data.answer, 2000)
            && isText(data.explanation, 2000)
            && data.isRemoved is bool;
        }

        allow read: if canRead();
        allow create, update: if canAnnotate(cardId) && isValidCardEdit(request.resource.data);
        allow delete: if canWrite();
      }

      match /reviews/{reviewId} {
        function isValidReview(data) {
          return hasFields(data, ['id', 'sourceId', 'cardId', 'grade', 'reviewedAt'])
            && isNonEmptyText(data.cardId, 200)
            && data.grade in ['again', 'hard', 'good', 'easy']
            && isNonNegative(data.reviewedAt);
        }

        allow read: if canRead();
        allow create: if canAnnotate(reviewId) && isValidReview(request.resource.data);
        // A review never changes, but the phone may send the same one again.
        allow update: if canWrite() && request.resource.data == resource.data;
        allow delete: if canWrite();
      }

      match /chatThreads/{threadId} {
        allow read: if canRead();
      }

      match /chatMessages/{messageId} {
        allow read: if canRead();
      }

      match /entitlements/{entitlementId} {
        allow read: if canRead();
      }
    }
  }
}
