/** The cached queue, in the pages that the server deals it into. */
export async function openQueuePages(documents) {
  const pages = new Map();
  const bookings = new Map();
  let refreshedAt = null;
  let incomplete = false;

  function setPage(name, page) {
    for (const { id } of pages.get(name)?.bookings ?? []) bookings.delete(id);
    for (const booking of page?.bookings ?? []) bookings.set(booking.id, booking);
    if (page) pages.set(name, page);
    else pages.delete(name);
  }

  await Promise.all(
    documents.names("queue:").map(async (key) => {
      const name = key.slice("queue:".length);
      try {
        setPage(name, await documents.read(key));
      } catch {
        // No digest is this one, so the next refresh brings the page again.
        setPage(name, { digest: "unread", bookings: [] });
        incomplete = true;
      }
    }),
  );
  if (documents.names("refreshed").length > 0) {
    ({ refreshedAt = null } = await documents.read("refreshed").catch(() => ({})));
  }

  return {
    bookings,
    refreshedAt: () => refreshedAt,
    isIncomplete: () => incomplete,
    digests: () => Object.fromEntries([...pages].map(([name, { digest }]) => [name, digest])),

    async apply(changed, now) {
      for (const [name, page] of Object.entries(changed)) {
        if (page) documents.writeSoon(`queue:${name}`, () => page);
        else await documents.remove(`queue:${name}`);
        setPage(name, page);
      }
      [refreshedAt, incomplete] = [now, false];
      documents.writeSoon("refreshed", () => ({ refreshedAt }));
    },
  };
}
