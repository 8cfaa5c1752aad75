rules_version = '2';

// Whatever is not allowed here is denied. The fields and limits mirror src/config/entities.js, and the
// rules tests hold the two together. Rules can't loop, so lists are checked for length and not by element.
service cloud.firestore {
  match /databases/{database}/documents {

    function signedInAs(uid) {
      return request.auth != null && request.auth.uid == uid;
    }

    // An ID token outlives its user by up to an hour, so a deleted account is shut out by its marker.
    function owns(uid) {
      return signedInAs(uid) && !exists(/databases/$(database)/documents/deletedAccounts/$(uid));
    }

    // The owner's other devices read this to learn that they should erase their copy.
    match /deletedAccounts/{uid} {
      allow get: if signedInAs(uid);
    }

    match /teachers/{uid} {
      // The role, any paid entitlement and the assistant's usage count: only the server writes them.
      allow get: if owns(uid);

      function sent() { return request.resource.data; }

      function text(value, min, max) { return value is string && value.size() >= min && value.size() <= max; }
      function whole(value, min, max) { return value is int && value >= min && value <= max; }
      function decimal(value, min, max) { return value is number && value >= min && value <= max; }
      function items(value, max) { return value is list && value.size() <= max; }
      function isId(value) { return value.matches('[A-Za-z0-9_-]{1,80}'); }
      function isDate(value) { return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'); }
      function isScore(value) { return decimal(value, -100000, 100000); }

      function maybeId(name) { return isId(sent().get(name, 'none')); }
      function maybeDate(name) { return isDate(sent().get(name, '2000-01-01')); }
      function maybeFlag(name) { return sent().get(name, false) is bool; }
      function maybeText(name, max) { return text(sent().get(name, ''), 0, max); }

      function holdsOnly(fields) {
        return sent().keys().hasOnly(fields.concat(['updatedAt', 'writeId', 'deleted', 'syncedAt']));
      }

      function live(fields) { return !sent().deleted && holdsOnly(fields); }
      function tombstone() { return sent().deleted && holdsOnly([]); }
      function courseTombstone() { return sent().deleted && holdsOnly(['courseId']); }

      // A record's course names its file on every device, so it never changes.
      function keepsCourse() {
        return maybeId('courseId')
          && (resource == null || resource.data.get('courseId', '') == sent().get('courseId', ''));
      }

      function inCourse() { return 'courseId' in sent() && keepsCourse(); }

      function stamped(id) {
        return owns(uid) && isId(id) && isId(sent().writeId) && sent().deleted is bool
          && sent().syncedAt == request.time
          && whole(sent().updatedAt, 0, request.time.toMillis() + 5 * 60 * 1000);
      }

      // An equal version passes, so that a write whose reply was lost can be sent again.
      function notOlder() {
        return sent().updatedAt > resource.data.updatedAt
          || (sent().updatedAt == resource.data.updatedAt && sent().writeId >= resource.data.writeId);
      }

      function wins(id) { return stamped(id) && (resource == null || notOlder()); }

      // For records whose deletion cascades, a tombstone of any age beats a live record.
      function winsAsParent(id) {
        return stamped(id)
          && (resource == null || (sent().deleted == resource.data.deleted ? notOlder() : sent().deleted));
      }

      match /{collection}/{id} {
        allow read: if owns(uid) && collection in [
          'profile', 'courses', 'daysOff', 'students', 'attendanceSessions', 'attendanceMarks',
          'lessonPlans', 'scales', 'periods', 'categories', 'assessments', 'grades', 'observations',
          'dailyLogs', 'materials', 'tasks'
        ];
      }

      // A device writes this and reads it back to learn the server's time.
      match /meta/clock {
        allow get: if owns(uid);
        allow create, update: if owns(uid) && sent() == {'syncedAt': request.time};
      }

      match /profile/{id} {
        allow create, update: if id == 'me' && wins(id) && (tombstone() || (
          live(['authId', 'displayName', 'createdAt'])
          && sent().authId == uid && text(sent().displayName, 1, 80) && sent().createdAt is int));
      }

      match /courses/{id} {
        allow create, update: if winsAsParent(id) && (tombstone() || (
          live(['teacherId', 'name', 'level', 'group', 'schoolYear', 'createdAt', 'slots', 'startsOn',
            'endsOn', 'weekAOn', 'slotsSince', 'color', 'archived', 'rollReminders', 'catchUp'])
          && sent().teacherId == uid && text(sent().name, 1, 80)
          && sent().level in ['preschool', 'elementary', 'middle', 'high', 'university']
          && text(sent().group, 0, 40) && text(sent().schoolYear, 0, 40) && sent().createdAt is int
          && items(sent().get('slots', []), 120)
          && maybeDate('startsOn') && maybeDate('endsOn') && maybeDate('weekAOn') && maybeDate('slotsSince')
          && sent().get('color', 'teal') in ['teal', 'rust', 'plum', 'olive', 'indigo', 'rose', 'ochre', 'slate']
          && maybeFlag('archived') && maybeFlag('rollReminders') && maybeFlag('catchUp')));
      }

      match /daysOff/{id} {
        allow create, update: if wins(id) && (tombstone() || (
          live(['from', 'to', 'label', 'courseId'])
          && isDate(sent().from) && isDate(sent().to) && text(sent().label, 0, 80) && maybeId('courseId')));
      }

      match /students/{id} {
        allow create, update: if winsAsParent(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'firstName', 'lastName', 'birthDate', 'notes', 'active', 'joinedOn', 'leftOn'])
          && text(sent().firstName, 1, 80) && text(sent().lastName, 1, 80) && text(sent().notes, 0, 2000)
          && sent().active is bool && maybeDate('birthDate') && maybeDate('joinedOn') && maybeDate('leftOn')));
      }

      match /attendanceSessions/{id} {
        allow create, update: if wins(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'date', 'studentIds', 'note'])
          && isDate(sent().date) && id == sent().courseId + '_' + sent().date
          && items(sent().studentIds, 1000) && maybeText('note', 2000)));
      }

      match /attendanceMarks/{id} {
        allow create, update: if wins(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'sessionId', 'studentId', 'status', 'note', 'minutesLate', 'caughtUp'])
          && isId(sent().sessionId) && isId(sent().studentId)
          && sent().status in ['present', 'absent', 'late', 'excused'] && maybeText('note', 2000)
          && whole(sent().get('minutesLate', 1), 1, 480) && items(sent().get('caughtUp', []), 120)));
      }

      match /lessonPlans/{id} {
        allow create, update: if wins(id) && keepsCourse() && (courseTombstone() || (
          live(['courseId', 'topic', 'gradeLevel', 'context', 'durationMin', 'objectives', 'activities',
            'resources', 'createdAt', 'date', 'start', 'pinned', 'unit', 'homework', 'support', 'extension',
            'reflection', 'taught', 'reteach'])
          && text(sent().topic, 1, 200) && text(sent().gradeLevel, 0, 80) && text(sent().context, 0, 2000)
          && whole(sent().durationMin, 5, 480) && sent().createdAt is int
          && items(sent().objectives, 30) && items(sent().activities, 30) && items(sent().resources, 30)
          && maybeDate('date') && sent().get('start', '00:00').matches('[0-9]{2}:[0-9]{2}')
          && maybeText('unit', 80) && maybeText('homework', 2000) && maybeText('support', 2000)
          && maybeText('extension', 2000) && maybeText('reflection', 2000)
          && maybeFlag('pinned') && maybeFlag('taught') && maybeFlag('reteach')));
      }

      match /scales/{id} {
        allow create, update: if wins(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'min', 'max', 'passMark'])
          && id == sent().courseId && isScore(sent().min) && isScore(sent().max) && isScore(sent().passMark)));
      }

      match /periods/{id} {
        allow create, update: if winsAsParent(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'name', 'startDate', 'endDate'])
          && text(sent().name, 1, 80) && isDate(sent().startDate) && isDate(sent().endDate)));
      }

      match /categories/{id} {
        allow create, update: if winsAsParent(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'periodId', 'name', 'weightPct'])
          && isId(sent().periodId) && text(sent().name, 1, 80) && decimal(sent().weightPct, 0, 100)));
      }

      match /assessments/{id} {
        allow create, update: if winsAsParent(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'categoryId', 'name', 'date'])
          && isId(sent().categoryId) && text(sent().name, 1, 80) && isDate(sent().date)));
      }

      match /grades/{id} {
        allow create, update: if wins(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'assessmentId', 'studentId', 'score'])
          && id == sent().assessmentId + '_' + sent().studentId && isScore(sent().get('score', 0))));
      }

      match /observations/{id} {
        allow create, update: if wins(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'studentId', 'text', 'aiAssisted', 'createdAt'])
          && isId(sent().studentId) && text(sent().text, 1, 2000) && sent().aiAssisted is bool
          && sent().createdAt is int));
      }

      match /dailyLogs/{id} {
        allow create, update: if wins(id) && inCourse() && (courseTombstone() || (
          live(['courseId', 'studentId', 'date', 'ate', 'slept', 'sleepMinutes', 'mood', 'bathroomCount',
            'accident', 'notes'])
          && isDate(sent().date) && id == sent().studentId + '_' + sent().date
          && sent().ate in ['all', 'some', 'none'] && sent().mood in ['happy', 'calm', 'sad', 'upset', 'tired']
          && sent().slept is bool && whole(sent().get('sleepMinutes', 0), 0, 720)
          && whole(sent().bathroomCount, 0, 30) && sent().accident is bool && text(sent().notes, 0, 2000)));
      }

      match /materials/{id} {
        allow create, update: if wins(id) && (tombstone() || (
          live(['lessonPlanId', 'type', 'title', 'body', 'slides', 'fileKey', 'createdAt'])
          && maybeId('lessonPlanId') && sent().type in ['text', 'image', 'presentation']
          && text(sent().title, 1, 200) && maybeText('body', 20000) && items(sent().get('slides', []), 40)
          && maybeText('fileKey', 200) && sent().createdAt is int));
      }

      match /tasks/{id} {
        allow create, update: if wins(id) && (tombstone() || (
          live(['title', 'dueAt', 'courseId', 'done'])
          && text(sent().title, 1, 200) && maybeId('courseId') && sent().done is bool
          && sent().get('dueAt', '2000-01-01').matches('[0-9]{4}-[0-9]{2}-[0-9]{2}(T[0-9]{2}:[0-9]{2})?')));
      }
    }
  }
}
