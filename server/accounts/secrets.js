import { createCipheriv, createDecipheriv, createHmac, hash, randomBytes } from "node:crypto";

const IV_BYTES = 12;
const TAG_BYTES = 16;

export const newToken = (prefix = "") => prefix + randomBytes(32).toString("base64url");

export const hashToken = (token) => hash("sha256", token);

/** Six digits are too few for a plain hash: without the key, a stolen table can't be searched. */
export const hashCode = (secretKey, salt, code) =>
  createHmac("sha256", secretKey).update(`${salt}:${code}`).digest("hex");

export function encrypt(secretKey, text) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv("aes-256-gcm", secretKey, iv);
  return Buffer.concat([iv, cipher.update(text), cipher.final(), cipher.getAuthTag()]);
}

export function decrypt(secretKey, sealed) {
  const decipher = createDecipheriv("aes-256-gcm", secretKey, sealed.subarray(0, IV_BYTES));
  decipher.setAuthTag(sealed.subarray(-TAG_BYTES));
  const body = sealed.subarray(IV_BYTES, -TAG_BYTES);
  return Buffer.concat([decipher.update(body), decipher.final()]).toString();
}
