import { ExportScreen } from './export-screen';
import { ImportScreen } from './import-screen';

export const transferScreens = { Export: ExportScreen, Import: ImportScreen };
