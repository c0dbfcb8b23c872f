const cleanupTasks = [];

afterEach(async () => {
  while (cleanupTasks.length > 0) await cleanupTasks.pop()();
});

/** Runs `task` after the current test. Tasks run in reverse order of registration. */
export function registerCleanup(task) {
  cleanupTasks.push(task);
}
