const MAIL_RETRY_DELAY_MS = 1000;

/** A stand-in for server/store/postgresStore.js. Its contents end with the process. */
export async function openMemoryStore({ sendSupportMail, log }) {
  const requestsById = new Map();
  const countersByDay = new Map();
  const retryTimers = [];

  async function mailRequest(request) {
    try {
      await sendSupportMail(request);
      requestsById.set(request.id, { ...request, mailedAt: new Date() });
    } catch (error) {
      log.warn({ err: error }, 'Support mail failed; it will be retried');
      retryTimers.push(setTimeout(mailRequest, MAIL_RETRY_DELAY_MS, request));
    }
  }

  return {
    getSupportRequest: async id => requestsById.get(id) ?? null,

    async insertSupportRequest(request) {
      if (requestsById.has(request.id)) return false;
      requestsById.set(request.id, { ...request, mailedAt: null });
      mailRequest(request);
      return true;
    },

    async incrementModelUsage({ day, key, limit }) {
      const counters = countersByDay.get(day) ?? new Map();
      const count = counters.get(key) ?? 0;
      if (count >= limit) return false;
      countersByDay.set(day, counters.set(key, count + 1));
      return true;
    },

    async deleteModelUsageBefore(firstKeptDay) {
      for (const day of countersByDay.keys()) {
        if (day < firstKeptDay) countersByDay.delete(day);
      }
    },

    async deleteRequestsMailedBefore(date) {
      for (const { id, mailedAt } of requestsById.values()) {
        if (mailedAt && mailedAt < date) requestsById.delete(id);
      }
    },

    checkConnection: async () => {},
    close: async () => retryTimers.forEach(clearTimeout),
  };
}
