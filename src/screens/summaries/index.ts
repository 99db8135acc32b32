import { SummariesScreen } from './summaries-screen';
import { GameDetailScreen } from './game-detail-screen';
import { PlayerDetailScreen } from './player-detail-screen';

export const summaryScreens = {
  Summaries: SummariesScreen,
  GameDetail: GameDetailScreen,
  PlayerDetail: PlayerDetailScreen,
};
