import type { Game } from '@/schemas/game';
import type { Player } from '@/schemas/player';

import { FIRST_UNPLAYED_INDEX, GAME_TEMPLATES } from './game-templates';
import type { Random } from './random';

export interface GameProfile {
  game: Game;
  typicalScore: number;
  isPlayed: boolean;
}

const NICKNAMES = ['Ann', 'Bo', 'Jo', 'Zoe', 'Max', 'Kit', 'Eli', 'Noor', 'Sam', 'Léa', 'Theo'];

/** Repeats `templates` up to `count` entries. Later rounds get the suffixes " 2", " 3", … */
function repeatTemplates<Template>(templates: Template[], count: number): [Template, string][] {
  return Array.from({ length: Math.ceil(count / templates.length) }, (_, round) =>
    templates.map((template): [Template, string] => [template, round ? ` ${round + 1}` : '']),
  )
    .flat()
    .slice(0, count);
}

export function generateGames(random: Random, gameCount: number, createdAt: string): GameProfile[] {
  return repeatTemplates(GAME_TEMPLATES, gameCount).map(([template, suffix], index) => {
    const [name, minPlayers, maxPlayers, typicalMinutes, resultMode, typicalScore, status] =
      template;
    const game: Game = {
      id: random.generateId(),
      name: name + suffix,
      minPlayers,
      maxPlayers,
      typicalMinutes,
      resultMode,
      collectionStatus: status,
      notes: status === 'borrowed' ? 'On loan from Jo. Return it with the sleeved cards.' : '',
      photoPath: null,
      createdAt,
      updatedAt: createdAt,
    };
    return { game, typicalScore, isPlayed: index % GAME_TEMPLATES.length < FIRST_UNPLAYED_INDEX };
  });
}

export function generatePlayers(random: Random, playerCount: number, createdAt: string): Player[] {
  return repeatTemplates(NICKNAMES, playerCount).map(([nickname, suffix]) => ({
    id: random.generateId(),
    nickname: nickname + suffix,
    notes: nickname === 'Theo' ? 'Moved away. Joins in when visiting.' : '',
    active: nickname !== 'Theo',
    createdAt,
    updatedAt: createdAt,
  }));
}
