function arrayOf(values) {
  // Without escapes, JSON's array is PostgreSQL's too, and is made several times faster than pg's.
  const json = JSON.stringify(values);
  return json.includes("\\") ? values : `{${json.slice(1, -1)}}`;
}

/** One array parameter per field, for a statement that takes many rows through `unnest`. */
export const columnsOf = (rows, ...fields) =>
  fields.map((field) => arrayOf(rows.map((row) => row[field])));
