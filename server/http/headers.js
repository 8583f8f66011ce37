const HEADERS = {
  // Phones tell our answers from a Wi-Fi login page's or a proxy's by this header.
  "tallybay-api": "1",
  "cache-control": "no-store",
  "content-security-policy":
    "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; base-uri 'none'; frame-ancestors 'none'",
  "referrer-policy": "no-referrer",
  "strict-transport-security": "max-age=31536000",
  "x-content-type-options": "nosniff",
};

export function setHeaders(request, reply, done) {
  reply.headers(HEADERS).header("x-request-id", request.id);
  done();
}
