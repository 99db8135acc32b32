export const ARTWORK_COLORS = [
  '#AE4026',
  '#1F6F78',
  '#5B4B9A',
  '#3D6B35',
  '#8F5B0A',
  '#9C3563',
  '#2F5D9E',
  '#6B4F3A',
  '#46606E',
  '#7A3E8F',
] as const;

export const MUTED_COVER_COLOR = '#66686B';

const COVER_PATTERNS = ['hexagons', 'arcs', 'diamonds', 'pips', 'triangles', 'checks'] as const;
export type CoverPattern = (typeof COVER_PATTERNS)[number];

export interface Artwork {
  color: string;
  pattern: CoverPattern;
}

function hashId(id: string): number {
  let hash = 0;
  for (let index = 0; index < id.length; index += 1) {
    hash = (Math.imul(hash, 31) + id.charCodeAt(index)) >>> 0;
  }
  return hash;
}

/** The id selects the artwork, so a rename keeps it and every device draws the same. */
export function getArtwork(id: string): Artwork {
  const hash = hashId(id);
  const patternIndex = Math.floor(hash / ARTWORK_COLORS.length) % COVER_PATTERNS.length;
  return {
    color: ARTWORK_COLORS[hash % ARTWORK_COLORS.length] ?? ARTWORK_COLORS[0],
    pattern: COVER_PATTERNS[patternIndex] ?? COVER_PATTERNS[0],
  };
}

export function getInitial(name: string): string {
  const [firstCharacter = ''] = name.normalize('NFC').replace(/^[\s!-/:-@¡¿“‘]+(?=.)/, '');
  return firstCharacter.toUpperCase();
}
