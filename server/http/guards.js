import { findKeyCompany } from "../accounts/keys.js";
import { createSessionFinder } from "../accounts/sessions.js";
import { Refusal } from "../refusal.js";

export const bearerOf = (request) =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

function guard(app, scheme, check) {
  app.addHook("onRoute", (route) => {
    route.schema = { ...route.schema, security: [{ [scheme]: [] }] };
  });
  app.addHook("onRequest", check);
}

/** Every route of `app` needs a receiver's session, and gets `request.user`. */
export function requireReceiver(app, services) {
  const findUser = createSessionFinder(services);
  app.decorateRequest("user", null);
  guard(app, "session", async (request) => {
    request.user = await findUser(bearerOf(request));
    if (!request.user) throw new Refusal(401, "unauthorized", "Sign in to continue.");
  });
}

/** Every route of `app` needs a platform key, and gets `request.companyId`. */
export function requirePlatformKey(app, services) {
  app.decorateRequest("companyId", null);
  guard(app, "platformKey", async (request) => {
    request.companyId = await findKeyCompany(services, bearerOf(request));
    if (!request.companyId) {
      throw new Refusal(401, "unauthorized", "Send a platform key as Authorization: Bearer.");
    }
  });
}
