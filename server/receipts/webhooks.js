import { randomBytes } from "node:crypto";
import { Webhook } from "standardwebhooks";
import { invalid } from "../refusal.js";
import { isSafeWebAddress } from "../settings.js";
import { readReceipt } from "./read.js";
import { queueWebhook } from "./record.js";

const TIMEOUT_MS = 15000;

/** Sets the address, and gives the signing secret. The secret stays until the webhook is removed. */
export async function setWebhook({ pool }, companyId, url) {
  if (!isSafeWebAddress(url) || new URL(url).username) {
    throw invalid("The webhook's address must be an https URL without a user name.");
  }
  const { rows } = await pool.query(
    `update companies set webhook_url = $2, webhook_secret = coalesce(webhook_secret, $3)
     where id = $1 returning webhook_url as url, webhook_secret as secret`,
    [companyId, url, `whsec_${randomBytes(32).toString("base64")}`],
  );
  return rows[0];
}

export async function removeWebhook({ pool }, companyId) {
  await pool.query("update companies set webhook_url = null, webhook_secret = null where id = $1", [
    companyId,
  ]);
  return { url: null };
}

export async function listWebhookFailures({ pool }, companyId) {
  const { rows } = await pool.query(
    `select r.id as "receiptId", b.reference, r.revision, f.attempts, f.failed_at as "failedAt", f.error
     from webhook_failures f join receipts r on r.id = f.receipt_id
       join bookings b on b.id = r.booking_id
     where r.company_id = $1 order by r.position`,
    [companyId],
  );
  return rows;
}

export async function retryWebhooks(services, companyId) {
  const failures = await listWebhookFailures(services, companyId);
  for (const { receiptId } of failures) await queueWebhook(services.pool, companyId, receiptId);
  return { queued: failures.length };
}

async function deliver({ url, secret }, receipt, now) {
  const body = JSON.stringify({
    type: "receipt.revised",
    timestamp: receipt.createdAt,
    data: receipt,
  });
  const response = await fetch(url, {
    method: "POST",
    body,
    headers: {
      "content-type": "application/json",
      "webhook-id": receipt.id,
      "webhook-timestamp": String(Math.floor(now / 1000)),
      "webhook-signature": new Webhook(secret).sign(receipt.id, now, body),
    },
    // Only the address that the operator set is ever called.
    redirect: "manual",
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`The address answered ${response.status}`);
}

/** A job. It throws on failure, so that the queue tries again later. */
export async function sendWebhook({ pool, clock }, { receiptId }) {
  const {
    rows: [webhook],
  } = await pool.query(
    `select webhook_url as url, webhook_secret as secret
     from receipts r join companies c on c.id = r.company_id where r.id = $1`,
    [receiptId],
  );
  try {
    if (webhook.url) await deliver(webhook, await readReceipt(pool, receiptId), clock.now());
  } catch (error) {
    await pool.query(
      `insert into webhook_failures (receipt_id, error, failed_at) values ($1, $2, $3)
       on conflict (receipt_id) do update
         set attempts = webhook_failures.attempts + 1, error = $2, failed_at = $3`,
      [receiptId, error.cause?.code ?? error.message, clock.now()],
    );
    throw error;
  }
  await pool.query("delete from webhook_failures where receipt_id = $1", [receiptId]);
}
