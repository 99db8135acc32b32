export function getDecodedByteCount(base64: string): number {
  const paddingIndex = base64.indexOf('=');
  return Math.floor(((paddingIndex < 0 ? base64.length : paddingIndex) * 3) / 4);
}
