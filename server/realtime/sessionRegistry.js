/** Creates the index of this process's socket sessions by account. */
function createSessionRegistry() {
  const sessionsByUserId = new Map();

  function addSession(session) {
    const userSessions = sessionsByUserId.get(session.viewer.id) ?? [];
    sessionsByUserId.set(session.viewer.id, [...userSessions, session]);
  }

  function removeSession(session) {
    const userId = session.viewer.id;
    const otherSessions = sessionsByUserId.get(userId).filter((other) => other !== session);
    if (otherSessions.length > 0) sessionsByUserId.set(userId, otherSessions);
    else sessionsByUserId.delete(userId);
  }

  return {
    addSession,
    removeSession,
    findSessions: (userIds) => userIds.flatMap((userId) => sessionsByUserId.get(userId) ?? []),
    listSessions: () => [...sessionsByUserId.values()].flat(),
  };
}

module.exports = { createSessionRegistry };
