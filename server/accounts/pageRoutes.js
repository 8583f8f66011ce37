import formbody from "@fastify/formbody";
import { object, string } from "../http/schemas.js";
import { completeLink, openLink } from "./links.js";
import { donePage, expiredPage, formPage } from "./pages.js";

const blank = { ...string, default: "" };
const schema = { hide: true, querystring: object({}, { token: blank }) };

const show = (reply, status, page) =>
  reply.code(status).type("text/html; charset=utf-8").send(page);

/** The pages that invitation, reset and enrolment mails link to. */
export async function pageRoutes(app, services) {
  await app.register(formbody);
  app.setErrorHandler((error, request, reply) => {
    if (error.body?.error !== "link_expired") throw error;
    return show(reply, error.status, expiredPage());
  });

  app.get("/account", { schema }, async (request, reply) =>
    show(reply, 200, formPage(await openLink(services, request.query.token))),
  );

  app.post(
    "/account",
    { schema: { ...schema, body: object({}, { password: blank, code: blank }) } },
    async (request, reply) => {
      const link = await openLink(services, request.query.token);
      try {
        await completeLink(services, link, request.body);
      } catch (error) {
        if (!["weak_password", "wrong_code"].includes(error.body?.error)) throw error;
        return show(reply, error.status, formPage(link, error.body));
      }
      return show(reply, 200, donePage(link));
    },
  );
}
