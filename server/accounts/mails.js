import { bigCode, button, composeMail, paragraph } from "../mail/compose.js";

export const codeMail = (code, minutes) =>
  composeMail("Your Tallybay sign-in code", [
    paragraph("Enter this code in the app:"),
    bigCode(code),
    paragraph(
      `It works once, for ${minutes} minutes. If you are not signing in, someone else knows your password: reset it from the app.`,
    ),
  ]);

const LINK_MAILS = {
  invite: ({ companyName }) => ({
    subject: "Set up your Tallybay account",
    lead: `${companyName} has given you an account for Tallybay, the app for receiving cartons at the dock.`,
    action: "Set up my account",
    advice: "After that, ask your employer for a new one.",
  }),
  reset: () => ({
    subject: "Reset your Tallybay password",
    lead: "Someone asked to reset the password of your Tallybay account.",
    action: "Choose a new password",
    advice: "If you did not ask, ignore this e-mail: your password stays as it is.",
  }),
  enrol: ({ companyName }) => ({
    subject: "Set up your authenticator for Tallybay",
    lead: `${companyName} asks you to set up an authenticator app for your Tallybay account.`,
    action: "Set up my authenticator",
    advice: "Any authenticator that you used before no longer works.",
  }),
};

export function linkMail(purpose, account, url, lifetime) {
  const { subject, lead, action, advice } = LINK_MAILS[purpose](account);
  return composeMail(subject, [
    paragraph(`Hello ${account.displayName},`),
    paragraph(lead),
    button(action, url),
    paragraph(`The link works once, for ${lifetime}. ${advice}`),
  ]);
}
