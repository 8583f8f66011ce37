import { text } from "node:stream/consumers";
import { addCompany, changeCompany, listCompanies } from "../accounts/companies.js";
import { addKey, listKeys, revokeKey } from "../accounts/keys.js";
import { USER_ACTIONS, addUser, listUsers } from "../accounts/users.js";
import { action, companyCommand } from "./action.js";

export function companyCommands(program) {
  const company = program.command("company").description("Add companies and change their settings");
  company
    .command("add <name>")
    .description("Add a company")
    .option("--require-mfa", "require the second factor of all its users")
    .action(
      action((services, name, { requireMfa }) =>
        addCompany(services, name, { mfaRequired: requireMfa }),
      ),
    );
  company
    .command("list")
    .description("List companies and their ids")
    .action(action(async (services) => ({ companies: await listCompanies(services) })));
  companyCommand(
    company,
    "set",
    "Change a company's settings",
    (services, id, { requireMfa, officeEmail }) =>
      changeCompany(services, id, { mfaRequired: requireMfa, officeEmail }),
  )
    .option("--require-mfa", "require the second factor of all its users")
    .option("--no-require-mfa", "leave the second factor to each user's own setting")
    .option("--office-email <address>", "mail this address when a receive is short or over")
    .option("--no-office-email", "send no such mail");
}

export function userCommands(program) {
  const user = program.command("user").description("Issue and manage receivers' accounts");
  companyCommand(
    user,
    "add <email>",
    "Add a receiver. Without a password, the running server mails an invitation",
    async (services, companyId, email, { name, requireMfa, passwordStdin }) =>
      addUser(services, companyId, {
        email,
        displayName: name,
        mfaRequired: requireMfa,
        password: passwordStdin && (await text(process.stdin)).replace(/\r?\n$/, ""),
      }),
  )
    .alias("invite")
    .requiredOption("--name <name>", "the name that colleagues and receipts show")
    .option("--password-stdin", "read the password from standard input")
    .option("--require-mfa", "require the second factor of this user");
  companyCommand(user, "list", "List a company's users", async (services, companyId) => ({
    users: await listUsers(services, companyId),
  }));
  for (const [name, { summary, run }] of Object.entries(USER_ACTIONS)) {
    companyCommand(user, `${name} <email-or-id>`, summary, run);
  }
}

export function keyCommands(program) {
  const key = program.command("key").description("Manage the keys of the platform API");
  companyCommand(key, "add", "Make a key. It is shown this once", addKey);
  companyCommand(key, "list", "List a company's keys", async (services, companyId) => ({
    keys: await listKeys(services, companyId),
  }));
  companyCommand(key, "revoke <id>", "Make a key stop working", revokeKey);
}
