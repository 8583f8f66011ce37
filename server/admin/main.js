import { Command } from "commander";
import { markRestored } from "../database/restored.js";
import { exitWithReason } from "../process.js";
import { companyCommands, keyCommands, userCommands } from "./accountCommands.js";
import { action } from "./action.js";
import { bookingCommands } from "./bookingCommands.js";
import { receiptCommands } from "./receiptCommands.js";

const program = new Command("npm run admin --")
  .description("Tallybay's command for the employer. It works on the database at DATABASE_URL.")
  .option("--json", "print one JSON value on standard output")
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError("Add --help to see how the command is used.");

companyCommands(program);
userCommands(program);
keyCommands(program);
bookingCommands(program);
receiptCommands(program);
program
  .command("restored")
  .description("After restoring a backup: make phones send again what they still hold")
  .action(action(markRestored));

await program.parseAsync().catch((error) => {
  // The reader of a pipe, such as head, has had enough.
  if (error.code === "EPIPE") process.exit(0);
  if (program.opts().json && error.body) console.log(JSON.stringify(error.body));
  exitWithReason(error);
});
