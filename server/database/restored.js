/**
 * A restore turns back the numbers that others use as cursors. A new epoch makes phones download
 * afresh and send again all that they hold; receipts go on from beyond any cursor handed out so far.
 */
export async function markRestored({ pool, clock, announcer }) {
  await pool.query("update companies set receipt_count = greatest(receipt_count, $1)", [
    clock.now().getTime(),
  ]);
  const { rows } = await pool.query(
    `update bookings set epoch = 1 + floor(random() * 2e9), version = version + 1
     returning id, company_id`,
  );
  for (const row of rows) announcer.announce(row.company_id, [row.id]);
  return { bookings: rows.length };
}
