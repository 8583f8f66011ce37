import { Secret, TOTP } from "otpauth";

const totpFor = (secret, label) => new TOTP({ issuer: "Tallybay", label, secret });

export const newAuthenticatorSecret = () => new Secret({ size: 20 }).base32;

export const enrolmentUri = (secret, email) => totpFor(secret, email).toString();

/** A code as it is pasted or typed: "123 456" is 123456. */
export const digitsOf = (code) => code.normalize("NFKC").replace(/[\s-]/g, "");

/** The 30-second step that `code` belongs to, or null. One step either way allows for clock drift. */
export function stepOfCode(secret, code, now) {
  if (!/^\d{6}$/.test(code)) return null;
  const totp = totpFor(secret);
  const timestamp = now.getTime();
  const drift = totp.validate({ token: code, timestamp, window: 1 });
  return drift === null ? null : totp.counter({ timestamp }) + drift;
}
