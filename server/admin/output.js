function cellOf(value) {
  if (value === null || value === undefined) return "-";
  if (typeof value === "boolean") return value ? "yes" : "no";
  return value instanceof Date ? value.toISOString() : String(value);
}

const wordsOf = (field) => field.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

function aligned(lines) {
  const widths = lines[0].map((_, at) =>
    lines.reduce((most, line) => Math.max(most, line[at].length), 0),
  );
  return lines
    .map((line) =>
      line
        .map((cell, at) => cell.padEnd(widths[at]))
        .join("  ")
        .trimEnd(),
    )
    .join("\n");
}

/** A list as a table, and a single thing as a line per field. */
export function forPeople(result) {
  const rows = Object.values(result).find(Array.isArray);
  if (!rows)
    return aligned(Object.entries(result).map(([field, value]) => [wordsOf(field), cellOf(value)]));
  if (rows.length === 0) return "None.";
  return aligned([
    Object.keys(rows[0]).map(wordsOf),
    ...rows.map((row) => Object.values(row).map(cellOf)),
  ]);
}
