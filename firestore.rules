rules_version = '2';

// Everything is denied unless a rule below allows it. A client writes only its own documents; shared state and
// roles are written by functions. String sizes are UTF-16 units and mirror the limits in src/domain.
service cloud.firestore {
  match /databases/{database}/documents {
    function getSessionPath() {
      return /databases/$(database)/documents/deviceSessions/$(request.auth.token.deviceId);
    }

    function hasDeviceSession() {
      return request.auth != null && exists(getSessionPath());
    }

    // A function sets `sendPausedUntil` past the limit of messages, or that of edits, reactions and note updates.
    function isBelowRateLimit() {
      return request.time >= get(getSessionPath()).data.get('sendPausedUntil', request.time);
    }

    function isUser(userId) {
      return request.auth.uid == userId && hasDeviceSession();
    }

    function getMembershipPath(conversationId) {
      return /databases/$(database)/documents/conversations/$(conversationId)/members/$(request.auth.uid);
    }

    // A direct conversation has the id of its contact link, which joins its users' ids. Both are members from its
    // creation until their account closes, which first deletes their sessions, so this needs no lookup.
    function isDirectMember(conversationId) {
      return conversationId.split('_').size() == 2 && request.auth.uid in conversationId.split('_');
    }

    function isMember(conversationId) {
      return hasDeviceSession() && (isDirectMember(conversationId) || exists(getMembershipPath(conversationId)));
    }

    function canDeliver(conversationId) {
      return isDirectMember(conversationId)
        ? get(/databases/$(database)/documents/contactLinks/$(conversationId)).data.state == 'accepted'
        : get(getMembershipPath(conversationId)).data.conversationKind == 'group';
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function hasServerUpdatedAt() {
      return request.resource.data.serverUpdatedAt == request.time;
    }

    function isString(value, maxSize) {
      return value is string && value.size() <= maxSize;
    }

    function isNonBlankString(value, maxSize) {
      return isString(value, maxSize) && value.trim().size() > 0;
    }

    function hasVisibleCharacter(value) {
      return !value.matches('[\\pZ\\p{Cc}\\p{Cf}\\x{34f}\\x{115f}\\x{1160}\\x{2800}\\x{3164}\\x{fe00}-\\x{fe0f}\\x{ffa0}]*');
    }

    function isIntegerInRange(value, min, max) {
      return value is int && value >= min && value <= max;
    }

    // A larger integer has no exact JavaScript value, so no client could page past it.
    function isSequence(value) {
      return isIntegerInRange(value, 0, 9007199254740991);
    }

    function isUuid(value) {
      return value.matches('[0-9a-f-]{36}');
    }

    function isDocumentId(value) {
      return value.matches('[0-9A-Za-z_-]{1,128}');
    }

    function isVideoSize(video) {
      return video.size() == 2 && isIntegerInRange(video.width, 1, 100000) && isIntegerInRange(video.height, 1, 100000);
    }

    function isAttachment(attachment, kind) {
      return attachment.keys().hasOnly([
          'id', 'objectKey', 'mime', 'bytes', 'fileName', 'width', 'height', 'durationMs', 'waveform', 'video', 'preview'
        ])
        && isUuid(attachment.id)
        && attachment.objectKey.matches('[0-9a-f-]{36}/[0-9a-f-]{36}')
        && isString(attachment.mime, 255)
        && isString(attachment.fileName, 1024)
        && isIntegerInRange(attachment.bytes, 0, (kind == 'image' ? 20 : 100) * 1048576)
        && isIntegerInRange(attachment.get('width', 1), 1, 100000)
        && isIntegerInRange(attachment.get('height', 1), 1, 100000)
        && isIntegerInRange(attachment.get('durationMs', 0), 0, 86400000)
        && attachment.get('waveform', '').matches('[0-9a-f]{0,32}')
        && (!('video' in attachment) || kind == 'file' && isVideoSize(attachment.video))
        && isString(attachment.get('preview', ''), 24000);
    }

    match /users/{userId} {
      function isValidProfile(user) {
        return isNonBlankString(user.displayName, 640)
          && (user.displayName == resource.data.displayName || hasVisibleCharacter(user.displayName))
          && (user.avatarKey == null || user.avatarKey.matches(userId + '/[0-9a-f-]{36}'))
          && user.language in [null, 'en', 'es', 'hi', 'id', 'it', 'ja', 'pt', 'th', 'zh-Hans', 'zh-Hant'];
      }

      allow get: if hasDeviceSession();
      allow update: if isUser(userId) && hasServerUpdatedAt()
        && changesOnly(['displayName', 'avatarKey', 'language', 'serverUpdatedAt'])
        && isValidProfile(request.resource.data);

      // Functions write the membership periods.
      match /conversationStates/{conversationId} {
        function getOwnerFields() {
          return ['muted', 'mutedUntil', 'isArchived', 'isMarkedUnread', 'draft', 'nickname', 'serverUpdatedAt'];
        }

        function isValidDraft(draft) {
          return draft.keys().hasOnly(['text', 'replyToMessageId', 'updatedAt'])
            && isString(draft.text, 16000)
            && (draft.replyToMessageId == null || isDocumentId(draft.replyToMessageId))
            && isSequence(draft.updatedAt);
        }

        function isValidState(state) {
          return state.get('muted', false) is bool
            && isIntegerInRange(state.get('mutedUntil', 0), 0, 8640000000000000)
            && state.get('isArchived', false) is bool
            && state.get('isMarkedUnread', false) is bool
            && isString(state.get('nickname', ''), 640)
            && (!('draft' in state) || isValidDraft(state.draft));
        }

        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && hasServerUpdatedAt() && isValidState(request.resource.data)
          && (resource == null ? request.resource.data.keys().hasOnly(getOwnerFields()) : changesOnly(getOwnerFields()));
      }

      match /callNotes/{callId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && hasServerUpdatedAt() && isUuid(callId)
          && request.resource.data.keys().hasOnly(['noteId', 'serverUpdatedAt'])
          && isUuid(request.resource.data.noteId);
      }

      match /hiddenMessages/{messageId} {
        allow read: if isUser(userId);
        allow create, update: if isUser(userId) && hasServerUpdatedAt()
          && request.resource.data.keys().hasOnly(['conversationId', 'serverUpdatedAt'])
          && isDocumentId(request.resource.data.conversationId);
      }
    }

    match /devices/{deviceId} {
      allow read: if isUser(resource.data.userId);
      allow update: if isUser(resource.data.userId) && request.auth.token.deviceId == deviceId
        && changesOnly(['name', 'pushToken', 'lastSeenAt'])
        && request.resource.data.lastSeenAt == request.time
        && isNonBlankString(request.resource.data.name, 200)
        && (request.resource.data.pushToken == null || isString(request.resource.data.pushToken, 4096));
    }

    // Checks the claim alone, so that a revoked device can observe the deletion.
    match /deviceSessions/{deviceId} {
      allow get: if request.auth.token.deviceId == deviceId;
    }

    // A function adds a chat's new member to `memberIds` after it has compacted the deleted text away.
    match /sharedNotes/{noteId} {
      function getNote() {
        return get(/databases/$(database)/documents/sharedNotes/$(noteId)).data;
      }

      function isNoteMember() {
        return isMember(getNote().conversationId) && request.auth.uid in getNote().memberIds && !getNote().isPurged;
      }

      allow read: if hasDeviceSession() && request.auth.uid in resource.data.memberIds;

      match /updates/{updateId} {
        allow read: if isNoteMember();
        allow create: if isUser(request.resource.data.authorId) && isUuid(updateId) && hasServerUpdatedAt()
          && request.resource.data.keys().hasOnly(['authorId', 'clientId', 'update', 'serverUpdatedAt'])
          && isSequence(request.resource.data.clientId)
          && isString(request.resource.data.update, 400000)
          && isNoteMember() && getNote().deletedAt == null && canDeliver(getNote().conversationId) && isBelowRateLimit();
      }

      match /sharedNoteVersions/{versionId} {
        allow read: if isNoteMember() && request.auth.uid in resource.data.memberIds;
      }
    }

    match /contactLinks/{linkId} {
      allow read: if hasDeviceSession() && request.auth.uid in resource.data.userIds;
    }

    match /{path=**}/members/{userId} {
      allow list: if isUser(resource.data.userId);
    }

    match /conversations/{conversationId} {
      allow read: if hasDeviceSession() && request.auth.uid in resource.data.memberIds;

      match /rosters/current {
        allow get: if isMember(conversationId);
      }

      match /members/{userId} {
        allow read: if isMember(conversationId);
        allow update: if isUser(userId) && hasServerUpdatedAt()
          && changesOnly(['lastReadMessageId', 'lastReadAt', 'lastReadSequence', 'serverUpdatedAt'])
          && isDocumentId(request.resource.data.lastReadMessageId)
          && isSequence(request.resource.data.get('lastReadSequence', 0))
          && (request.resource.data.lastReadAt > resource.data.lastReadAt
            || request.resource.data.lastReadAt == resource.data.lastReadAt
              && request.resource.data.get('lastReadSequence', 0) >= resource.data.get('lastReadSequence', 0))
          && request.resource.data.lastReadAt <= request.time;
      }

      match /typingStates/{userId} {
        allow get: if hasDeviceSession() && isDirectMember(conversationId);
        // The app writes at most once in 5 s; the other second allows for network jitter.
        allow create, update: if isUser(userId) && isDirectMember(conversationId) && hasServerUpdatedAt()
          && request.resource.data.keys().hasOnly(['userId', 'serverUpdatedAt'])
          && request.resource.data.userId == userId
          && (resource == null || request.time >= resource.data.serverUpdatedAt + duration.value(4, 's'))
          && canDeliver(conversationId);
      }

      match /messages/{messageId} {
        // An attachment's `body` is its caption. Rules cannot loop, so readers validate each entity.
        function hasValidText(message) {
          return (message.kind == 'text' ? isNonBlankString(message.body, 16000) : isString(message.get('body', ''), 16000))
            && message.get('entities', []) is list
            && message.get('entities', []).size() <= 200;
        }

        function isValidMessage(message) {
          return message.keys().hasOnly([
              'conversationId', 'senderId', 'kind', 'state', 'createdAt', 'clientSequence', 'serverAt',
              'serverUpdatedAt', 'replyToMessageId', 'isForwarded', 'body'
            ].concat(message.kind == 'sharedNote' ? [] : message.kind == 'text' ? ['entities']
              : 'albumId' in message ? ['entities', 'attachment', 'albumId', 'albumSize'] : ['entities', 'attachment']))
            && (!('albumId' in message) || isUuid(message.albumId) && isIntegerInRange(message.albumSize, 2, 30))
            && message.conversationId == conversationId
            && message.state == 'sent'
            && message.serverAt == request.time
            && message.createdAt is timestamp
            && isSequence(message.clientSequence)
            && message.get('isForwarded', false) is bool
            && isDocumentId(message.get('replyToMessageId', messageId))
            && message.kind in ['text', 'image', 'file', 'voice', 'sharedNote']
            && (message.kind == 'sharedNote'
              ? isString(message.body, 1600)
              : hasValidText(message) && (message.kind == 'text' || isAttachment(message.attachment, message.kind)));
        }

        // Mirrors canEditMessage. A former member can still read the messages that precede `lastDepartureAt`.
        function isEditable(message) {
          let membership = get(getMembershipPath(conversationId)).data;
          return message.state == 'sent' && !message.get('isForwarded', false)
            && (message.kind == 'text' || 'attachment' in message && message.kind != 'voice')
            && request.time <= message.serverAt + duration.value(24, 'h')
            && message.serverAt >= membership.joinedAt
            && (membership.conversationKind == 'direct' || message.serverAt
              > get(/databases/$(database)/documents/conversations/$(conversationId)).data
                .get('lastDepartureAt', timestamp.value(0)));
        }

        allow read: if hasDeviceSession() && (isDirectMember(conversationId)
          || resource.data.serverAt >= get(getMembershipPath(conversationId)).data.joinedAt);
        // A sender reads an id back to distinguish a lost acknowledgement from a rejection.
        allow get: if hasDeviceSession() && (resource == null || resource.data.senderId == request.auth.uid);
        allow create: if isUser(request.resource.data.senderId) && isUuid(messageId) && hasServerUpdatedAt()
          && isValidMessage(request.resource.data) && canDeliver(conversationId) && isBelowRateLimit();
        // An edit that waited on an offline device does not replace a later one.
        allow update: if isUser(resource.data.senderId) && hasServerUpdatedAt()
          && changesOnly(['body', 'entities', 'editedAt', 'serverUpdatedAt'])
          && request.resource.data.editedAt.toMillis() > resource.data.get('editedAt', timestamp.value(0)).toMillis()
          && hasValidText(request.resource.data) && canDeliver(conversationId) && isEditable(resource.data)
          && isBelowRateLimit();

        // Clients read reactions from the message's `reactions` field, which a function writes.
        match /reactions/{userId} {
          // A keycap, a flag, or pictographs with their modifiers, joined into one emoji.
          function isEmoji(value) {
            let element = '[\\x{a9}\\x{ae}\\x{203c}\\x{2049}\\x{2122}-\\x{2b55}\\x{3030}\\x{303d}\\x{3297}\\x{3299}'
              + '\\x{1f000}-\\x{1faff}][\\x{fe0f}\\x{1f3fb}-\\x{1f3ff}\\x{e0020}-\\x{e007f}]*';
            return isString(value, 16) && value.matches(
              '[0-9#*]\\x{fe0f}\\x{20e3}|[\\x{1f1e6}-\\x{1f1ff}]{2}|' + element + '(\\x{200d}' + element + ')*'
            );
          }

          // `null` removes the reaction.
          function isValidReaction(reaction) {
            return reaction.keys().hasOnly(['userId', 'emoji', 'serverUpdatedAt'])
              && reaction.userId == userId
              && (reaction.emoji == null || isEmoji(reaction.emoji));
          }

          function acceptsReactions(message) {
            return message.state == 'sent' && message.kind in ['text', 'image', 'file', 'voice', 'sharedNote']
              && message.serverAt >= get(getMembershipPath(conversationId)).data.joinedAt;
          }

          allow create, update: if isUser(userId) && hasServerUpdatedAt()
            && isValidReaction(request.resource.data) && canDeliver(conversationId) && isBelowRateLimit()
            && acceptsReactions(
              get(/databases/$(database)/documents/conversations/$(conversationId)/messages/$(messageId)).data
            );
        }
      }
    }

    // Rules cannot loop, so a note's attachments are only counted. Only its owner reads them.
    function isNoteContent(note) {
      return isString(note.title, 1600)
        && isString(note.bodyMarkdown, 80000)
        && note.get('attachments', []) is list
        && note.get('attachments', []).size() == note.get('objectKeys', []).size()
        && note.get('objectKeys', []).size() <= 100
        && note.get('objectKeys', []).join('').matches('([0-9a-f-]{36}/[0-9a-f-]{36})*');
    }

    // An update is a resend after a lost acknowledgement.
    match /users/{userId}/noteVersions/{versionId} {
      allow read: if isUser(userId);
      allow create, update: if isUser(userId) && isUuid(versionId) && isNoteContent(request.resource.data)
        && request.resource.data.keys().hasOnly([
          'noteId', 'title', 'bodyMarkdown', 'attachments', 'objectKeys', 'savedAt', 'expiresAt'
        ])
        && isUuid(request.resource.data.noteId)
        && isIntegerInRange(request.resource.data.savedAt, 0, 8640000000000000)
        && request.resource.data.expiresAt is timestamp;
    }

    match /favorites/{favoriteId} {
      function hasFields(favorite, contentFields, optionalFields) {
        return favorite.keys().removeAll(optionalFields.concat(['isPinned', 'purgeAt'])).toSet() == contentFields.concat([
          'ownerId', 'kind', 'deleted', 'updatedAt', 'serverUpdatedAt', 'writeId', 'baseWriteId', 'revision', 'writeLog'
        ]).toSet();
      }

      function isValidConflict(conflict) {
        return conflict.keys().hasOnly(['noteId', 'deviceId', 'base'])
          && isUuid(conflict.noteId)
          && isString(conflict.deviceId, 36)
          && conflict.base.keys().hasOnly(['title', 'bodyMarkdown'])
          && isNoteContent(conflict.base);
      }

      function isValidNote(note) {
        return hasFields(note, ['title', 'bodyMarkdown', 'isConflictedCopy'], ['attachments', 'objectKeys', 'conflict'])
          && isNoteContent(note)
          && note.isConflictedCopy is bool
          && (!('conflict' in note) || isValidConflict(note.conflict));
      }

      function isValidSavedItem(item) {
        return favoriteId == item.ownerId + '_' + item.sourceMessageId
          && item.source.keys().hasOnly(['conversationId', 'chatTitle', 'senderName', 'sentAt'])
          && isDocumentId(item.source.conversationId)
          && isString(item.source.chatTitle, 640)
          && isString(item.source.senderName, 640)
          && isIntegerInRange(item.source.sentAt, 0, 8640000000000000)
          && (item.kind == 'message'
            ? hasFields(item, ['sourceMessageId', 'source', 'bodyMarkdown'], [])
              && isNonBlankString(item.bodyMarkdown, 16000)
            : hasFields(item, ['sourceMessageId', 'source', 'attachment', 'attachmentKind'], ['caption'])
              && isString(item.get('caption', ''), 16000)
              && item.attachmentKind in ['image', 'file', 'voice']
              && isAttachment(item.attachment, item.attachmentKind));
      }

      // The id of a saved item is predictable, so its owner prefix keeps other users from occupying it.
      function isValidFavorite(favorite) {
        return favorite.kind in ['note', 'message', 'file']
          && (favorite.kind == 'note' ? isUuid(favoriteId) : favoriteId.matches(favorite.ownerId + '_[0-9a-f-]{36}'))
          && favorite.deleted is bool
          && favorite.updatedAt is timestamp
          && isUuid(favorite.writeId)
          && favorite.writeLog is list && favorite.writeLog.size() <= 10 && favorite.writeLog.join('').size() <= 730
          && favorite.get('isPinned', false) is bool
          && isSequence(favorite.get('purgeAt', 0))
          // A deleted favorite keeps its content only with the time at which the server erases it.
          && (favorite.deleted && hasFields(favorite, [], [])
            || favorite.deleted == ('purgeAt' in favorite)
              && (favorite.kind == 'note' ? isValidNote(favorite) : isValidSavedItem(favorite)));
      }

      function isValidWrite(baseWriteId, baseRevision) {
        return isUser(request.resource.data.ownerId) && hasServerUpdatedAt()
          && request.resource.data.baseWriteId == baseWriteId
          && request.resource.data.revision == baseRevision + 1
          && isValidFavorite(request.resource.data);
      }

      allow read: if isUser(resource.data.ownerId);
      // A device reads an id back to distinguish a lost acknowledgement from a rejection. Another user's saved
      // item is denied even when it is missing, or the result would reveal which messages they have saved.
      allow get: if hasDeviceSession() && resource == null
        && favoriteId.matches('(' + request.auth.uid + '_)?[0-9a-f-]{36}');
      allow create: if isValidWrite(null, 0);
      allow update: if request.auth.uid == resource.data.ownerId && request.resource.data.kind == resource.data.kind
        && isValidWrite(resource.data.writeId, resource.data.revision);
    }

    match /calls/{callId} {
      // `busyUserIds` is a subset of `participantIds`, but a query is allowed only by the field that it filters.
      allow read: if hasDeviceSession()
        && (request.auth.uid in resource.data.participantIds || request.auth.uid in resource.data.busyUserIds);
      allow get: if isMember(resource.data.conversationId);

      match /signals/{signalId} {
        function isValidSignal(signal) {
          return signal.keys().hasOnly([
              'senderDeviceId', 'senderEndpointId', 'recipientDeviceId', 'recipientEndpointId', 'kind', 'sequence',
              'payload'
            ])
            && signal.senderDeviceId == request.auth.token.deviceId
            && signalId.split('_')[0] == signal.senderDeviceId
            && isUuid(signal.senderEndpointId)
            && isUuid(signal.recipientEndpointId)
            && signal.kind in ['offer', 'answer', 'candidate', 'restart']
            && isSequence(signal.sequence)
            && isString(signal.payload, 32000);
        }

        // A joining device sends its first offer while its request is in flight. A finished call has no devices.
        function canSendSignal(signal, call) {
          return signal.recipientDeviceId in call.deviceIds
            && (signal.senderDeviceId in call.deviceIds
              || signal.kind == 'offer' && signal.sequence == 0 && canDeliver(call.conversationId));
        }

        allow read: if hasDeviceSession() && resource.data.recipientDeviceId == request.auth.token.deviceId;
        allow create: if hasDeviceSession() && isValidSignal(request.resource.data)
          && canSendSignal(request.resource.data, get(/databases/$(database)/documents/calls/$(callId)).data);
      }
    }
  }
}
