import { GameDetailScreen } from './game-detail-screen';
import { GameTotalsScreen } from './game-totals-screen';
import { PlayerDetailScreen } from './player-detail-screen';
import { SummariesScreen } from './summaries-screen';
import { UnplayedGamesScreen } from './unplayed-games-screen';

export const summaryScreens = {
  Summaries: SummariesScreen,
  GameTotals: GameTotalsScreen,
  UnplayedGames: UnplayedGamesScreen,
  GameDetail: GameDetailScreen,
  PlayerDetail: PlayerDetailScreen,
};
