import { LIMITS, canonicalCode } from "@tallybay/rules";
import { MEGABYTE } from "../http/bodies.js";
import { refusalFor } from "../http/errors.js";
import { count, list, object, string, uuid } from "../http/schemas.js";
import { Refusal } from "../refusal.js";
import { takeReceive } from "./receives.js";
import { takeScans } from "./scans.js";
import { newReceive, newScan, standingFields } from "./schemas.js";
import { createSingleScanTaker } from "./singleScans.js";
import { undoScan } from "./undo.js";

const tags = ["Receiving"];

const batchItem = {
  anyOf: [
    { description: "Anything but a scan gets an answer of its own, with status 400" },
    newScan,
  ],
};
const batchAnswer = object(
  { status: count },
  { ...standingFields, error: string, reason: string, countedBy: string },
);

async function takeBatch(services, request) {
  const { user, body } = request;
  if (body.scans.length > LIMITS.scansPerBatch) {
    throw new Refusal(413, "too_large", `A batch holds at most ${LIMITS.scansPerBatch} scans.`);
  }
  const isScan = request.compileValidationSchema(newScan);
  const faults = body.scans.map((scan) => {
    if (isScan(scan)) return null;
    const refusal = refusalFor({ validation: isScan.errors, validationContext: "scan" });
    return { status: refusal.status, ...refusal.body };
  });
  const sent = body.scans.filter((scan, at) => !faults[at]).map((scan) => ({ user, scan }));
  const answers = (await takeScans(services, user.companyId, sent)).values();
  return { answers: faults.map((fault) => fault ?? answers.next().value) };
}

export function receivingRoutes(app, services) {
  const takeScan = createSingleScanTaker(services);

  app.post("/scans", {
    schema: {
      tags,
      summary: "Count one scan. Sending the same id again is safe",
      body: newScan,
      response: { 200: object({ id: uuid, code: string, ...standingFields }) },
    },
    async handler({ user, body }, reply) {
      const { status, ...answer } = await takeScan(user, body);
      reply.code(status);
      return status === 200 ? { id: body.id, code: canonicalCode(body.code), ...answer } : answer;
    },
  });

  app.post("/scans/batch", {
    bodyLimit: MEGABYTE,
    schema: {
      tags,
      summary: `Count up to ${LIMITS.scansPerBatch} scans, with an answer for each in the same order`,
      body: object({ scans: list(batchItem) }),
      response: { 200: object({ answers: list(batchAnswer) }) },
    },
    handler: (request) => takeBatch(services, request),
  });

  app.delete("/scans/:id", {
    schema: {
      tags,
      summary: "Undo one of your own scans",
      params: object({ id: uuid }),
      querystring: object(
        {},
        {
          undo: { ...uuid, description: "Names this undo, so that a repeat gets the same answer" },
        },
      ),
      response: { 200: object({ id: uuid }) },
    },
    async handler({ user, params, query }) {
      await undoScan(services, user, params.id, query.undo?.toLowerCase());
      return { id: params.id };
    },
  });

  app.post("/receives", {
    bodyLimit: 16 * MEGABYTE,
    schema: {
      tags,
      summary: "Close a booking with its frozen counts. Sending the same id again is safe",
      body: newReceive,
      response: { 200: object({ id: uuid }) },
    },
    async handler({ user, body }) {
      await takeReceive(services, user, body);
      return { id: body.id };
    },
  });
}
