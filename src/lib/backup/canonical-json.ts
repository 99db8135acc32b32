/** Serializes a JSON value as RFC 8785 does: keys sorted by UTF-16 code unit, no whitespace. */
export function toCanonicalJson(value: unknown): string {
  if (typeof value !== 'object' || value === null) return JSON.stringify(value);
  if (Array.isArray(value)) return `[${value.map(toCanonicalJson).join(',')}]`;

  const object = value as Record<string, unknown>;
  const members = Object.keys(object)
    .sort()
    .map((key) => `${JSON.stringify(key)}:${toCanonicalJson(object[key])}`);
  return `{${members.join(',')}}`;
}

export function areJsonValuesEqual(first: unknown, second: unknown): boolean {
  return toCanonicalJson(first) === toCanonicalJson(second);
}
