import { html } from "../html.js";

// A mail is a list of blocks, each written once as plain text and once as HTML.

export const paragraph = (text) => ({ text, html: html`<p style="margin:0 0 16px">${text}</p>` });

export const bigCode = (code) => ({
  text: code,
  html: html`<p style="margin:0 0 16px;font-size:34px;font-weight:700;letter-spacing:6px">
    ${code}
  </p>`,
});

const BUTTON =
  "display:inline-block;padding:15px 28px;border-radius:28px;background:#7A1FE0;color:#FFFFFF;font-weight:600;text-decoration:none";

export const button = (label, url) => ({
  text: `${label}:\n${url}`,
  html: html`<p style="margin:0 0 16px"><a href="${url}" style="${BUTTON}">${label}</a></p>`,
});

export const section = (title, lines) => ({
  text: [title, ...lines.map((line) => `  ${line}`)].join("\n"),
  html: html`<h2 style="margin:0 0 4px;font-size:17px">${title}</h2>
    <ul style="margin:0 0 16px;padding-left:20px">
      ${lines.map((line) => html`<li>${line}</li>`)}
    </ul>`,
});

const PAGE =
  "margin:0;padding:20px;background:#FAF7FF;color:#1C1526;font:16px/1.5 Arial,sans-serif";
const CARD =
  "max-width:520px;margin:auto;padding:24px 24px 8px;background:#FFFFFF;border:1px solid #EBE1F8;border-radius:24px";
const EYEBROW = "margin:0;color:#7A1FE0;font-size:13px;font-weight:700;letter-spacing:2px";

export function composeMail(subject, blocks) {
  const shown = blocks.filter(Boolean);
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style="${PAGE}">
        <div style="${CARD}">
          <p style="${EYEBROW}">TALLYBAY</p>
          <h1 style="margin:4px 0 16px;font-size:24px;line-height:1.25">${subject}</h1>
          ${shown.map((block) => block.html)}
        </div>
      </body>
    </html>`;
  return { subject, text: shown.map((block) => block.text).join("\n\n"), html: String(page) };
}
