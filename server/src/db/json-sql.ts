// Builders of SQL expressions. Every argument is SQL source text, never request input.

/** A JSON object of the `columns` select list. Unlike json_build_object, it emits no whitespace. */
export function buildObjectSql(columns: string): string {
  return `(SELECT row_to_json(fields) FROM (SELECT ${columns}) AS fields)`;
}

/**
 * The JSON text of an object, for feed cards: row_to_json looks up each column's type and escapes its
 * name again for every row. Each of `members` must be a non-null number or JSON expression.
 */
export function buildObjectTextSql(members: Record<string, string>): string {
  const pairs = Object.entries(members).map(
    ([key, value], index) => `'${index === 0 ? '{' : ','}"${key}":', ${value}`,
  );
  return `concat(${pairs.join(', ')}, '}')`;
}

/** Any value as JSON, including null. */
export function buildJsonSql(value: string): string {
  return `coalesce(to_json(${value}), 'null')`;
}

/** An unescaped string member for buildObjectTextSql. Only for non-null ids, times and enums, never a rider's text. */
export function buildQuotedSql(value: string): string {
  return `'"', ${value}, '"'`;
}

/** The format of `Date.toISOString`, whatever the session's time zone. */
export function buildTimestampSql(timestamp: string): string {
  return `to_char(${timestamp} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Null if `imageId` is null. */
export function buildImageUrlSql(imageId: string): string {
  return `'/images/' || ${imageId}::text`;
}
