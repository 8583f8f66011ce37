import { promisify } from "node:util";
import { gunzip } from "node:zlib";
import { Refusal, invalid } from "../refusal.js";

export const MEGABYTE = 1024 * 1024;

const unzip = promisify(gunzip);

export function acceptBodies(app) {
  const parseJson = promisify(app.getDefaultJsonParser("error", "error"));

  // Many clients name a JSON content type on calls that have no body.
  app.addContentTypeParser("application/json", { parseAs: "string" }, async (request, body) =>
    body === "" ? undefined : parseJson(request, body),
  );

  // Phones can't say Content-Encoding: React Native on Android drops it from a binary body.
  app.addContentTypeParser("application/gzip", { parseAs: "buffer" }, async (request, body) => {
    const json = await unzip(body, {
      chunkSize: 128 * 1024,
      maxOutputLength: request.routeOptions.bodyLimit,
    }).catch((error) => {
      throw error.code === "ERR_BUFFER_TOO_LARGE"
        ? new Refusal(413, "too_large", "Request body is too large.")
        : invalid("The body is not gzipped JSON.");
    });
    return parseJson(request, json.toString());
  });
}
