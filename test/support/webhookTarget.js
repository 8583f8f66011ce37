import { once } from "node:events";
import { createServer } from "node:http";
import { text } from "node:stream/consumers";
import { Webhook } from "standardwebhooks";
import { adminJson } from "./commands.js";

/** A company's platform, listening on loopback. `verified` gives the receipts that it accepted. */
export async function startWebhookTarget(t, server, company) {
  const accepted = [];
  const listener = createServer(async (request, response) => {
    const body = await text(request);
    if (target.status < 300) accepted.push([body, request.headers]);
    response.writeHead(target.status, { location: "/elsewhere" }).end();
  }).listen(0, "127.0.0.1");
  t.after(() => listener.close().closeAllConnections());
  await once(listener, "listening");

  const url = `http://127.0.0.1:${listener.address().port}/receipts`;
  const { secret } = await adminJson(server, ["webhook", "set", url, "--company", company.id]);
  const target = {
    status: 204,
    verified: () => accepted.map((call) => new Webhook(secret).verify(...call).data),
  };
  return target;
}
