import swagger from "@fastify/swagger";
import { refusal } from "./schemas.js";

const bearer = (description) => ({ type: "http", scheme: "bearer", description });

export async function publishOpenApi(app) {
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Tallybay", version: "1" },
      components: {
        securitySchemes: {
          session: bearer("A receiver's token, from signing in"),
          platformKey: bearer("A company's key, from `admin key add`"),
        },
      },
    },
    transform: ({ schema, url }) => ({
      url,
      schema: { ...schema, response: { ...schema?.response, default: refusal } },
    }),
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
}
