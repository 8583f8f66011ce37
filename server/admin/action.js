import { getCompany } from "../accounts/companies.js";
import { systemClock } from "../clock.js";
import { migrate } from "../database/migrate.js";
import { openPool } from "../database/pool.js";
import { createAnnouncer } from "../live/announcer.js";
import { readDatabaseUrl, readEnvironment } from "../settings.js";
import { forPeople } from "./output.js";

/**
 * A command's action. `run` gets the services, then the command's arguments and options, and what
 * it returns is printed: as JSON with `--json`, and otherwise through `describe`.
 */
export const action =
  (run, describe = forPeople) =>
  async (...args) => {
    const options = args.pop().optsWithGlobals();
    const pool = await openPool(readDatabaseUrl(readEnvironment()));
    const announcer = createAnnouncer(pool);
    try {
      await migrate(pool);
      const result = await run(
        { pool, announcer, clock: systemClock },
        ...args.slice(0, -1),
        options,
      );
      if (result) console.log(options.json ? JSON.stringify(result) : describe(result, options));
    } finally {
      await announcer.flush();
      await pool.end();
    }
  };

/** A command that works on one company. Its `run` gets the company's id after the services. */
export const companyCommand = (parent, usage, summary, run, describe) =>
  parent
    .command(usage)
    .description(summary)
    .requiredOption("--company <id>", 'the company\'s id, from "company list"')
    .action(
      action(async (services, ...args) => {
        const { id } = await getCompany(services, args.at(-1).company);
        return run(services, id, ...args);
      }, describe),
    );
