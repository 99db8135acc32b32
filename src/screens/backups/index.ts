import { BackupsScreen } from './backups-screen';
import { RestorePreviewScreen } from './restore-preview-screen';
import { RestoreResultScreen } from './restore-result-screen';

export const backupScreens = {
  Backups: BackupsScreen,
  RestorePreview: RestorePreviewScreen,
  RestoreResult: RestoreResultScreen,
};
