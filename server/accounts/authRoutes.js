import { bearerOf } from "../http/guards.js";
import { flag, object, oneOf, string, text, uuid } from "../http/schemas.js";
import { answerChallenge } from "./challenges.js";
import { endSession } from "./sessions.js";
import { requestReset, signIn } from "./signIn.js";

const tags = ["Sign-in"];
const email = text(320);

export const userFields = {
  id: uuid,
  email: string,
  displayName: string,
  companyId: uuid,
  mfaRequired: flag,
};
const session = { token: string, user: object(userFields) };
const challenge = {
  mfaRequired: flag,
  challengeToken: string,
  method: oneOf("authenticator", "email"),
};

export function authRoutes(app, services) {
  app.post("/auth/sign-in", {
    schema: {
      tags,
      summary: "Sign in: gives a session, or a challenge for the second factor",
      body: object({ email, password: text(1024) }),
      response: { 200: object({}, { ...session, ...challenge }) },
    },
    handler: ({ body }) => signIn(services, body.email, body.password),
  });

  app.post("/auth/code", {
    schema: {
      tags,
      summary: "Answer a challenge with the 6-digit code",
      body: object({ challengeToken: text(200), code: text(32) }),
      response: { 200: object(session) },
    },
    handler: ({ body }) => answerChallenge(services, body.challengeToken, body.code),
  });

  app.post("/auth/reset", {
    schema: {
      tags,
      summary: "Ask for a reset e-mail. Retry-After is set if this address has asked too often",
      body: object({ email }),
      response: { 202: object({ message: string }) },
    },
    async handler({ body }, reply) {
      const retryAfter = await requestReset(services, body.email);
      if (retryAfter > 0) reply.header("retry-after", retryAfter);
      reply.code(202);
      return { message: "If an account exists, a reset e-mail has been sent" };
    },
  });
}

export function signOutRoute(app, services) {
  app.post("/auth/sign-out", {
    schema: { tags, summary: "End this session", response: { 200: object({}) } },
    async handler(request) {
      await endSession(services, bearerOf(request));
      return {};
    },
  });
}
