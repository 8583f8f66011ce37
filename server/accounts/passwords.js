import { hash, verify } from "@node-rs/argon2";
import { Refusal } from "../refusal.js";

export const PASSWORD_LENGTH = { least: 8, most: 256 };

export async function hashPassword(password) {
  const { least, most } = PASSWORD_LENGTH;
  if (password.length < least || password.length > most) {
    throw new Refusal(400, "weak_password", `The password needs ${least} to ${most} characters.`);
  }
  // Keyboards differ in how they compose an accented letter.
  return hash(password.normalize("NFKC"));
}

/** Takes as long for an account that has no password as for one that has. */
export async function passwordMatches(passwordHash, password) {
  if (passwordHash) return verify(passwordHash, password.normalize("NFKC"));
  await hash(password);
  return false;
}
