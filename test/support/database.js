import { randomBytes } from "node:crypto";
import { devDatabaseUrl, maintain, withDatabase } from "../../dev/server/database.js";

/** A new, empty database on the server that DATABASE_URL names. */
export async function createDatabase() {
  const name = `tallybay_test_${randomBytes(6).toString("hex")}`;
  await maintain(devDatabaseUrl(), `create database ${name} encoding 'UTF8' template template0`);
  return {
    name,
    url: withDatabase(devDatabaseUrl(), name),
    drop: () => maintain(devDatabaseUrl(), `drop database ${name}`),
  };
}
