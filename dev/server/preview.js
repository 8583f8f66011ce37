import serveStatic from "@fastify/static";

/** Serves a built preview beside the API. */
export function servePreview(app, root) {
  app.register(async (preview) => {
    // The server's own policy allows no scripts. This one allows the app's, and no other host.
    preview.addHook("onRequest", async (request, reply) => {
      reply.header(
        "content-security-policy",
        "default-src 'self' 'unsafe-inline' 'unsafe-eval' blob: data:",
      );
    });
    await preview.register(serveStatic, { root, wildcard: false });
  });
}
