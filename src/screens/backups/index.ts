import { BackupsScreen } from './backups-screen';

export const backupScreens = { Backups: BackupsScreen };
