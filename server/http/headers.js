import helmet from "@fastify/helmet";

export async function setHeaders(app) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'unsafe-inline'"],
        imgSrc: ["data:"],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  app.addHook("onRequest", (request, reply, done) => {
    reply.headers({
      // Phones tell our answers from a Wi-Fi login page's or a proxy's by this header.
      "tallybay-api": "1",
      "cache-control": "no-store",
      "x-request-id": request.id,
    });
    done();
  });
}
