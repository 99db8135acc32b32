import { RecordPlayScreen } from './record-play-screen';
import { PlayDetailScreen } from './play-detail-screen';
import { PlayListScreen } from './play-list-screen';

export const playScreens = {
  RecordPlay: RecordPlayScreen,
  PlayDetail: PlayDetailScreen,
  PlayList: PlayListScreen,
};
