import { snapshot } from "../database/transaction.js";
import { AT_DOCK, BOOKING, atDockValues } from "./rows.js";

const PAGE = "(get_byte(uuid_send(b.id), 0) % 32)::text";

/**
 * The parts of the queue that differ from what a phone has. The queue is dealt into 32 pages, each
 * with a digest of its bookings' versions, so a phone compares 32 digests instead of every version.
 * A page that has become empty is null.
 */
export const changedPages = ({ pool, clock }, companyId, knownDigests) =>
  snapshot(pool, async (db) => {
    const values = atDockValues(clock, companyId);
    const { rows: digests } = await db.query({
      name: "queue digests",
      text: `select ${PAGE} as page,
               left(md5(string_agg(concat_ws(':', id, epoch, version), ',' order by id)), 12) as digest
             from bookings b where ${AT_DOCK} group by 1`,
      values,
    });
    const pages = Object.fromEntries(Object.keys(knownDigests).map((page) => [page, null]));
    for (const { page, digest } of digests) {
      if (knownDigests[page] === digest) delete pages[page];
      else pages[page] = { digest, bookings: [] };
    }

    const wanted = Object.keys(pages).filter((page) => pages[page]);
    if (wanted.length > 0) {
      const { rows } = await db.query(
        `select ${PAGE} as page, ${BOOKING} from bookings b where ${AT_DOCK} and ${PAGE} = any($3)`,
        [...values, wanted],
      );
      for (const row of rows) pages[row.page].bookings.push(row);
    }
    return pages;
  });
