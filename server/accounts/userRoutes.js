import { flag, list, object, oneOf, text } from "../http/schemas.js";
import { NAME_LENGTH } from "../names.js";
import { userFields } from "./authRoutes.js";
import { USER_ACTIONS, addUser, listUsers } from "./users.js";

const tags = ["Users"];
const user = object({
  ...userFields,
  hasAuthenticator: flag,
  status: oneOf("invited", "active", "disabled"),
});

export function userRoutes(app, services) {
  app.get("/platform/users", {
    schema: { tags, summary: "List users", response: { 200: object({ users: list(user) }) } },
    handler: async ({ companyId }) => ({ users: await listUsers(services, companyId) }),
  });

  app.post("/platform/users", {
    schema: {
      tags,
      summary: "Invite a user by mail",
      body: object({ email: text(320), displayName: text(NAME_LENGTH) }, { mfaRequired: flag }),
      response: { 200: user },
    },
    handler: ({ companyId, body: { email, displayName, mfaRequired } }) =>
      addUser(services, companyId, { email, displayName, mfaRequired }),
  });

  const params = object({ user: { ...text(320), description: "The user's id or e-mail address" } });
  for (const [name, { summary, run }] of Object.entries(USER_ACTIONS)) {
    app.post(`/platform/users/:user/${name}`, {
      schema: { tags, summary, params, response: { 200: user } },
      handler: (request) => run(services, request.companyId, request.params.user),
    });
  }
}
