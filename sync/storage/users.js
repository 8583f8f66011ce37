import { createCrewLogs } from "./crewLogs.js";
import { openDocuments } from "./documents.js";
import { openRecords } from "./records.js";

/** Whose items are waiting on this phone, and how many. */
export async function findUnsent(storage) {
  const owners = (await storage.getAllKeys()).map(
    (key) => /^v1:([^:]+):(?:scans|receive):/.exec(key)?.[1],
  );
  const unsent = [];
  for (const userId of new Set(owners.filter(Boolean))) {
    const documents = await openDocuments(storage, userId);
    const count = (await openRecords(documents)).total("waiting");
    const { displayName = "Another user" } = await documents.read("user").catch(() => ({}));
    if (count > 0) unsent.push({ userId, displayName, count });
  }
  return unsent;
}

/** Removes all that a user has on this phone. */
export async function eraseUser(storage, userId) {
  const documents = await openDocuments(storage, userId);
  const crewLogs = createCrewLogs(documents);
  for (const bookingId of new Set(crewLogs.bookingIds())) await crewLogs.forget(bookingId);
  for (const name of documents.names()) await documents.remove(name);
}
