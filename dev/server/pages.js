import bwip from "bwip-js";
import { TOTP } from "otpauth";
import { listCompanies } from "../../server/accounts/companies.js";
import { getBooking, listBookings } from "../../server/bookings/read.js";
import { html } from "../../server/html.js";
import { barcodeOf } from "./barcodes.js";
import { COMPANIES, PASSWORD } from "./samples.js";

const LABELS_PER_PAGE = 24;

const page = (title, content) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        <style>
          body {
            max-width: 920px;
            margin: 24px auto;
            padding: 0 16px;
            background: #faf7ff;
            color: #1c1526;
            font: 16px/1.6 system-ui;
            overflow-wrap: anywhere;
          }
          a {
            color: #7a1fe0;
          }
          section,
          figure {
            margin: 16px 0;
            padding: 8px 24px;
            border: 1px solid #ebe1f8;
            border-radius: 24px;
            background: #fff;
          }
          .labels {
            display: grid;
            grid-template-columns: repeat(auto-fill, minmax(320px, 1fr));
            gap: 32px 48px;
          }
          figure {
            padding: 24px 36px;
            break-inside: avoid;
            text-align: center;
          }
          img {
            width: 100%;
          }
          @media print {
            body {
              background: none;
            }
            nav {
              display: none;
            }
          }
        </style>
        <h1>${title}</h1>
        ${content}
      </html>`,
  );

function secondFactorOf({ authenticator, mfaRequired }) {
  if (!authenticator) return mfaRequired && "The code comes by mail, below";
  return html`Code now: <b>${new TOTP({ secret: authenticator }).generate()}</b><br />Key:
    <code>${authenticator}</code>`;
}

function companySection({ id, name }, bookings) {
  const { users = [], key } = COMPANIES.find((sample) => sample.name === name) ?? {};
  const labelsUrl = (reference) => `/dev/labels?${new URLSearchParams({ company: id, reference })}`;
  return html`<section>
    <h2>${name}</h2>
    <p>Company id <code>${id}</code>${key && html`, platform key <code>${key}</code>`}</p>
    ${users.map((user) => html`<p><b>${user.email}</b> / <code>${PASSWORD}</code><br />${secondFactorOf(user)}</p>`)}
    <ul>
      ${bookings.map(({ reference, expectedCount }) => html`<li><a href="${labelsUrl(reference)}">Labels of ${reference}</a> (${expectedCount})</li>`)}
    </ul>
  </section>`;
}

// The parser has escaped the text and turned its addresses into links.
const mailSection = (mail) =>
  html`<section>
    <h3>${mail.subject}</h3>
    <p>To ${mail.to.text}, ${mail.date.toLocaleTimeString()}</p>
    ${html([mail.textAsHtml])}
  </section>`;

function label(code) {
  const barcode = barcodeOf(code);
  const picture = Buffer.from(bwip.toSVG({ ...barcode, height: 14 })).toString("base64");
  return html`<figure>
    <img src="data:image/svg+xml;base64,${picture}" alt="" />
    <figcaption>${barcode.text}</figcaption>
  </figure>`;
}

/** /dev/: test logins, printable labels and caught mail. */
export function serveDevPages(app, services, inbox) {
  const get = (url, render) =>
    app.get(url, { schema: { hide: true } }, async ({ query }, reply) =>
      reply.type("text/html; charset=utf-8").send(await render(query)),
    );

  app.get("/dev", { schema: { hide: true } }, (request, reply) => reply.redirect("/dev/"));

  get("/dev/", async () => {
    const sections = [];
    for (const company of (await listCompanies(services)).reverse()) {
      sections.push(
        companySection(
          company,
          (await listBookings(services, company.id, { limit: 100 })).bookings,
        ),
      );
    }
    return page(
      "Tallybay for developers",
      html`<p><a href="/">Open the app</a> · <a href="/openapi.json">OpenAPI</a></p>
        ${sections}
        <h2>Caught mail (${inbox.mails.length})</h2>
        ${inbox.mails.map(mailSection).reverse()}`,
    );
  });

  get("/dev/labels", async ({ company, reference, from = "0" }) => {
    const { expectedCodes } = await getBooking(services, company, reference);
    const next = Number(from) + LABELS_PER_PAGE;
    return page(
      `Labels of ${reference}`,
      html`<nav>
          <a href="/dev/">Back</a>
          ${next < expectedCodes.length && html`· <a href="?${new URLSearchParams({ company, reference, from: next })}">Next page</a>`}
        </nav>
        <div class="labels">${expectedCodes.slice(Number(from), next).map(label)}</div>`,
    );
  });
}
