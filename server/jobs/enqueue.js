/** Queues a job in the caller's transaction. Jobs of one `queue` run one at a time. */
export async function enqueue(db, task, payload, { queue, key, delaySeconds = 0 } = {}) {
  await db.query(
    `select graphile_worker.add_job($1, $2::json, queue_name => $3, job_key => $4,
       job_key_mode => 'preserve_run_at', run_at => now() + make_interval(secs => $5))`,
    [task, JSON.stringify(payload), queue, key, delaySeconds],
  );
}
