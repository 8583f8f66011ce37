import { count, flag, list, nullable, object, string, text, uuid } from "../http/schemas.js";
import { crewScan, feedScan } from "../receiving/schemas.js";
import { readListFeeds, readScanFeeds } from "./feeds.js";
import { changedPages } from "./queuePages.js";
import { listAtDock, listCrewScans } from "./read.js";
import { bookingFields, queueFields } from "./schemas.js";

const tags = ["Dock queue"];

const byPage = (value) => ({ type: "object", additionalProperties: value, maxProperties: 256 });
const queueRow = object({ ...queueFields, epoch: count, listVersion: count, scanVersion: count });
const feedFields = { bookingId: uuid, epoch: count, reset: flag, version: count, more: flag };

export function dockRoutes(app, services) {
  app.get("/bookings", {
    schema: {
      tags,
      summary: "The bookings at the dock, with their lists",
      response: {
        200: object({ bookings: list(object({ ...bookingFields, expectedCodes: list(string) })) }),
      },
    },
    handler: async ({ user }) => ({ bookings: await listAtDock(services, user.companyId) }),
  });

  app.get("/bookings/:id/scans", {
    schema: {
      tags,
      summary: "The counted scans of the whole crew",
      params: object({ id: uuid }),
      response: { 200: object({ scans: list(crewScan) }) },
    },
    handler: async ({ user, params }) => ({
      scans: await listCrewScans(services, user.companyId, params.id),
    }),
  });

  app.post("/sync/queue", {
    schema: {
      tags,
      summary: "The pages of the queue whose digests differ from the phone's",
      body: object({ digests: byPage(text(64)) }),
      response: {
        200: object({
          pages: byPage(nullable(object({ digest: string, bookings: list(queueRow) }))),
        }),
      },
    },
    handler: async ({ user, body }) => ({
      pages: await changedPages(services, user.companyId, body.digests),
    }),
  });

  const feedRoute = (summary, entries, read) => ({
    schema: {
      tags,
      summary,
      body: object({ feeds: list(object({ bookingId: uuid, epoch: count, after: count }), 200) }),
      response: { 200: object({ feeds: list(object({ ...feedFields, ...entries })) }) },
    },
    handler: async ({ user, body }) => ({
      feeds: await read(services, user.companyId, body.feeds),
    }),
  });

  app.post(
    "/sync/lists",
    feedRoute(
      "The cartons added to and removed from lists after given versions",
      { added: list(string), removed: list(string) },
      readListFeeds,
    ),
  );
  app.post(
    "/sync/scans",
    feedRoute(
      "The scans that changed after given versions",
      { scans: list(feedScan) },
      readScanFeeds,
    ),
  );
}
