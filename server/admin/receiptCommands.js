import { pipeline } from "node:stream/promises";
import { Option } from "commander";
import { EXPORT_FORMATS, exportReceipts } from "../receipts/export.js";
import {
  listWebhookFailures,
  removeWebhook,
  retryWebhooks,
  setWebhook,
} from "../receipts/webhooks.js";
import { companyCommand } from "./action.js";

function printReceipts(services, companyId, { format, json, allRevisions }) {
  const text = exportReceipts(services, companyId, {
    format: format ?? (json ? "json" : "csv"),
    allRevisions,
  });
  return pipeline(text, process.stdout, { end: false });
}

export function receiptCommands(program) {
  companyCommand(program, "receipts", "Print a company's receipts", printReceipts)
    .addOption(
      new Option(
        "--format <format>",
        "csv (the default) has a row per carton; json has every revision",
      ).choices(Object.keys(EXPORT_FORMATS)),
    )
    .option("--all-revisions", "in a CSV, also the revisions that later ones have replaced");

  const webhook = program.command("webhook").description("Send every receipt to the platform");
  companyCommand(webhook, "set <url>", "Set the address, and show the signing secret", setWebhook);
  companyCommand(webhook, "remove", "Stop sending, and forget the secret", removeWebhook);
  companyCommand(
    webhook,
    "failures",
    "List the deliveries that have not succeeded",
    async (services, companyId) => ({
      failures: await listWebhookFailures(services, companyId),
    }),
  );
  companyCommand(webhook, "retry", "Try the failed deliveries again now", retryWebhooks);
}
