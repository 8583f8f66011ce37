import { readFileSync } from "node:fs";
import { renderSVG } from "uqr";
import { html } from "../html.js";
import { enrolmentUri } from "./authenticator.js";
import { PASSWORD_LENGTH } from "./passwords.js";

const STYLE = html([`<style>${readFileSync(new URL("pages.css", import.meta.url))}</style>`]);

const WORDS = {
  invite: { title: "Set up your account", action: "Finish set-up", done: "Your account is ready" },
  reset: { title: "Choose a new password", action: "Save password", done: "Password changed" },
  enrol: { title: "Set up your authenticator", action: "Confirm", done: "Authenticator set up" },
};

const page = (title, content) =>
  String(
    html`<!doctype html>
      <html lang="en">
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width, initial-scale=1" />
          <link rel="icon" href="data:," />
          <title>${title} · Tallybay</title>
          ${STYLE}
        </head>
        <body>
          <main>
            <p class="eyebrow">TALLYBAY</p>
            <h1>${title}</h1>
            ${content}
          </main>
        </body>
      </html>`,
  );

const field = ({ name, label, attributes, hint, error }) =>
  html`<label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      required
      aria-describedby="${name}-help"
      aria-invalid="${String(Boolean(error))}"
      ${attributes}
    />
    ${
      error
        ? html`<p id="${name}-help" class="error" role="alert">${error}</p>`
        : html`<p id="${name}-help" class="hint">${hint}</p>`
    }`;

const passwordCard = (error) =>
  html`<div class="card">
    ${field({
      name: "password",
      label: "New password",
      attributes: html`type="password" autocomplete="new-password"
      minlength="${PASSWORD_LENGTH.least}"`,
      hint: `At least ${PASSWORD_LENGTH.least} characters.`,
      error,
    })}
  </div>`;

function authenticatorCard({ secret, account }, error) {
  const uri = enrolmentUri(secret, account.email);
  const picture = Buffer.from(renderSVG(uri, { border: 2 })).toString("base64");
  return html`<div class="card">
    <h2>Authenticator app</h2>
    <p>Scan this with your authenticator app, or <a href="${uri}">add it on this phone</a>.</p>
    <img src="data:image/svg+xml;base64,${picture}" alt="QR code for your authenticator app" />
    <p>Or type this key: <code>${secret.match(/.{4}/g).join(" ")}</code></p>
    ${field({
      name: "code",
      label: "6-digit code",
      attributes: html`inputmode="numeric" autocomplete="one-time-code"`,
      hint: "The code that the authenticator now shows for Tallybay.",
      error,
    })}
  </div>`;
}

export function formPage(link, refusal) {
  const { title, action } = WORDS[link.purpose];
  const errorIf = (code) => refusal?.error === code && refusal.reason;
  return page(
    title,
    html`<p>For ${link.account.email} at ${link.account.companyName}.</p>
      <form method="post">
        ${link.setsPassword && passwordCard(errorIf("weak_password"))}
        ${link.secret && authenticatorCard(link, errorIf("wrong_code"))}
        <button type="submit">${action}</button>
      </form>`,
  );
}

export const donePage = (link) =>
  page(
    WORDS[link.purpose].done,
    html`<div class="card">
      Open the Tallybay app and sign in as ${link.account.email}.
      ${link.secret && "A code works once, so sign in with your authenticator's next one."}
    </div>`,
  );

export const expiredPage = () =>
  page(
    "This link has expired",
    html`<div class="card">
      A link works once, and only for a while. For a new password, tap “Forgot password” in the app.
      For a new invitation, ask your employer.
    </div>`,
  );
