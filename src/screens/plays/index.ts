import { CorrectPlayScreen } from './correct-play-screen';
import { PlayDetailScreen } from './play-detail-screen';
import { PlayListScreen } from './play-list-screen';
import { PlayRevisionScreen } from './play-revision-screen';
import { RecordPlayScreen } from './record-play-screen';

export const playScreens = {
  RecordPlay: RecordPlayScreen,
  CorrectPlay: CorrectPlayScreen,
  PlayDetail: PlayDetailScreen,
  PlayRevision: PlayRevisionScreen,
  PlayList: PlayListScreen,
};
