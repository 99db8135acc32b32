import { deriveId } from './derived-ids';
import {
  UNDATED_TIMESTAMP,
  type SourceParticipant,
  type SourcePlay,
  type SourcePlayer,
} from './import-source';

/** Returns the player that stands for the `guestNumber`th unnamed participant of any play. */
export function createGuest(guestNumber: number): SourcePlayer {
  return {
    id: deriveId('guest', guestNumber),
    name: `Guest ${guestNumber}`,
    isGuest: true,
    modifiedAt: UNDATED_TIMESTAMP,
  };
}

/** A ledger play needs a participant, so a play that lists nobody gets one guest. */
export function getSeatedParticipants({ participants }: SourcePlay): SourceParticipant[] {
  if (participants.length > 0) return participants;
  return [{ player: createGuest(1), scoreText: '', isWinner: false, team: null }];
}
