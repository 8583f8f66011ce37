import { randomUUID } from "node:crypto";
import compress from "@fastify/compress";
import Fastify, { LogController } from "fastify";
import { authRoutes, signOutRoute } from "./accounts/authRoutes.js";
import { createLimits } from "./accounts/limits.js";
import { pageRoutes } from "./accounts/pageRoutes.js";
import { userRoutes } from "./accounts/userRoutes.js";
import { dockRoutes } from "./bookings/dockRoutes.js";
import { platformBookingRoutes } from "./bookings/platformRoutes.js";
import { acceptBodies } from "./http/bodies.js";
import { answerError, answerUnknownRoute } from "./http/errors.js";
import { requirePlatformKey, requireReceiver } from "./http/guards.js";
import { setHeaders } from "./http/headers.js";
import { publishOpenApi } from "./http/openapi.js";
import { object, string } from "./http/schemas.js";
import { runJobs } from "./jobs/runner.js";
import { createAnnouncer } from "./live/announcer.js";
import { serveSockets } from "./live/sockets.js";
import { receiptRoutes } from "./receipts/routes.js";
import { receivingRoutes } from "./receiving/routes.js";

function logAnswer(request, reply, done) {
  // The route's pattern and never its URL, which can hold a link's token.
  const route = request.routeOptions.url;
  const ms = Math.round(reply.elapsedTime);
  request.log.info(
    { method: request.method, route, status: reply.statusCode, ms, ip: request.ip },
    "answered",
  );
  done();
}

/** The whole server, not yet listening. Closing it stops its sockets and jobs, but not the pool. */
export async function buildServer({ pool, mailer, clock, settings, logger = false }) {
  const app = Fastify({
    logger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: ({ headers }) =>
      /^[\w-]{8,64}$/.test(headers["x-request-id"] ?? "") ? headers["x-request-id"] : randomUUID(),
    trustProxy: "loopback, linklocal, uniquelocal",
    bodyLimit: 64 * 1024,
    requestTimeout: 120000,
    return503OnClosing: false,
    routerOptions: { maxParamLength: 1024 },
    frameworkErrors: answerError,
    // Coercion would turn an SSCC sent as a number into other digits.
    ajv: { customOptions: { coerceTypes: false } },
  });
  const announcer = createAnnouncer(pool);
  const services = { pool, mailer, clock, settings, announcer, limits: createLimits(pool) };

  app.setErrorHandler(answerError);
  app.setNotFoundHandler(answerUnknownRoute);
  app.addHook("onResponse", logAnswer);
  app.addHook("onClose", announcer.flush);
  acceptBodies(app);
  app.addHook("onRequest", setHeaders);
  await app.register(compress, { encodings: ["gzip"] });
  await publishOpenApi(app);

  app.get(
    "/health",
    {
      schema: {
        summary: "Whether the server and its database answer",
        response: { 200: object({ status: string }) },
      },
    },
    async () => {
      await pool.query("select");
      return { status: "ok" };
    },
  );
  authRoutes(app, services);
  app.register((pages) => pageRoutes(pages, services));
  app.register(async (dock) => {
    requireReceiver(dock, services);
    signOutRoute(dock, services);
    dockRoutes(dock, services);
    receivingRoutes(dock, services);
  });
  app.register(async (platform) => {
    requirePlatformKey(platform, services);
    platformBookingRoutes(platform, services);
    receiptRoutes(platform, services);
    userRoutes(platform, services);
  });

  serveSockets(app, services);
  runJobs(app, services);
  return app;
}
