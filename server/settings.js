import dotenv from "dotenv";
import { Refusal } from "./refusal.js";

export const isLoopback = (url) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

const hasProtocol = (url, ...names) =>
  URL.canParse(url) && names.includes(new URL(url).protocol.slice(0, -1));

export const isSafeWebAddress = (url) =>
  hasProtocol(url, "https") || (hasProtocol(url, "http") && isLoopback(url));

/** The process's environment, over whatever `.env` holds. */
export function readEnvironment() {
  dotenv.config({ quiet: true });
  return process.env;
}

function setting(env, name, wanted, isValid, fallback = "") {
  const value = env[name]?.trim() || fallback;
  if (value && isValid(value)) return value;
  throw new Refusal(500, "bad_setting", `Set ${name} to ${wanted}, in the environment or in .env.`);
}

export const readDatabaseUrl = (env) =>
  setting(
    env,
    "DATABASE_URL",
    "your PostgreSQL database's address, such as postgres://user:password@localhost/tallybay",
    (url) => /^postgres(ql)?:\/\//.test(url),
  );

export const readPort = (env) =>
  Number(
    setting(env, "PORT", "a port number", (port) => /^\d+$/.test(port) && port < 65536, "4000"),
  );

export function readSettings(env) {
  return {
    databaseUrl: readDatabaseUrl(env),
    smtpUrl: setting(
      env,
      "SMTP_URL",
      "your mail server's address, such as smtps://user:password@mail.example.com",
      (url) => hasProtocol(url, "smtp", "smtps"),
    ),
    mailFrom: setting(env, "MAIL_FROM", "the address that Tallybay's mail comes from", (from) =>
      from.includes("@"),
    ),
    publicUrl: setting(
      env,
      "PUBLIC_URL",
      "the https address at which people reach this server",
      isSafeWebAddress,
    ).replace(/\/+$/, ""),
    secretKey: Buffer.from(
      setting(env, "SECRET_KEY", "64 hex digits (openssl rand -hex 32 makes them)", (key) =>
        /^[\da-f]{64}$/i.test(key),
      ),
      "hex",
    ),
    sessionIdleDays: Number(
      setting(
        env,
        "SESSION_IDLE_DAYS",
        "a number of days up to 3650",
        (days) => days > 0 && days <= 3650,
        "14",
      ),
    ),
    port: readPort(env),
    host: env.HOST || "localhost",
  };
}
