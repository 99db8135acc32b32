/** Text lengths are in code points. */
export const LIMITS = {
  gameNameLength: 100,
  gameNotesLength: 2000,
  nicknameLength: 40,
  playerNotesLength: 2000,
  locationLength: 200,
  playNotesLength: 10_000,
  reasonLength: 500,
  gamePlayerCount: 20,
  participantCount: 100,
  minutes: 1440,
  scoreMagnitude: 1e12,
  photoEdgePixels: 1600,
  totalPhotoBytes: 160_000_000,
} as const;
