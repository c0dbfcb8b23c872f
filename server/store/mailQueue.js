import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';

const QUEUE_NAME = 'support-mail';
const BATCH_SIZE = 5;
const POLL_INTERVAL_MS = 500;

// pg-boss has no unlimited setting. These values keep a job until it succeeds.
const RETRY_LIMIT = 2 ** 31 - 1;
const JOB_RETENTION_DAYS = 3650;

/** Adapts a pg pool or client to the database interface of pg-boss. */
function createExecutor(queryable) {
  return { executeSql: (text, values) => queryable.query(text, values) };
}

function createBoss(queryable, schema, options) {
  return new PgBoss({ db: createExecutor(queryable), schema: `${schema}_jobs`, schedule: false, ...options });
}

/** Creates or upgrades the queue's tables. `client` must hold the migration lock: concurrent calls can deadlock. */
export async function installMailQueue(client, schema) {
  const boss = createBoss(client, schema, { supervise: false });
  await boss.start();
  await boss.createQueue(QUEUE_NAME);
  await boss.stop();
}

/** Starts the job queue and a worker that calls `mailRequest(requestId)` for each job until it resolves. */
export async function startMailQueue({ pool, database, mailRequest, log }) {
  const boss = createBoss(pool, database.schema, {
    migrate: false,
    // Maintenance requeues the jobs of a worker that died.
    maintenanceIntervalSeconds: database.mailRetrySeconds,
  });
  const logQueueError = error => log.error({ err: error }, 'Mail queue operation failed');
  boss.on('error', logQueueError);
  await boss.start();
  let isStopping = false;

  async function processJob({ id, data: { requestId } }) {
    try {
      await mailRequest(requestId);
    } catch (error) {
      log.warn({ err: error, jobId: id }, 'Support mail failed; it will be retried');
      await boss.fail(QUEUE_NAME, id);
      return;
    }
    await boss.complete(QUEUE_NAME, id);
  }

  /** Resolves to the number of jobs processed. */
  async function processBatch() {
    try {
      const jobs = await boss.fetch(QUEUE_NAME, { batchSize: BATCH_SIZE });
      await Promise.all(jobs.map(processJob));
      return jobs.length;
    } catch (error) {
      logQueueError(error);
      return 0;
    }
  }

  // boss.work() does not await complete() or fail(), so a database outage would be an unhandled rejection.
  async function runWorker() {
    while (!isStopping) {
      if ((await processBatch()) === 0) await sleep(POLL_INTERVAL_MS);
    }
  }
  const workerCompletion = runWorker();

  return {
    /** Inserts the job through `client`, as part of its open transaction. */
    async enqueueMail(client, requestId) {
      await boss.send(
        QUEUE_NAME,
        { requestId },
        {
          db: createExecutor(client),
          retryLimit: RETRY_LIMIT,
          retryDelay: database.mailRetrySeconds,
          expireInSeconds: database.mailJobTimeoutSeconds,
          retentionDays: JOB_RETENTION_DAYS,
        },
      );
    },

    /** Resolves once the jobs in progress have finished. */
    async stop() {
      isStopping = true;
      await workerCompletion;
      await boss.stop();
    },
  };
}
