// Builders of SQL expressions. Every argument is SQL source text, never request input.

/** A JSON object of the `columns` select list. Unlike json_build_object, it emits no whitespace. */
export function buildObjectSql(columns: string): string {
  return `(SELECT row_to_json(fields) FROM (SELECT ${columns}) AS fields)`;
}

/** The format of `Date.toISOString`, whatever the session's time zone. */
export function buildTimestampSql(timestamp: string): string {
  return `to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Null if `imageId` is null. */
export function buildImageUrlSql(imageId: string): string {
  return `'/images/' || ${imageId}::text`;
}
