import { ExportScreen } from './export-screen';
import { ImportPreviewScreen } from './import-preview-screen';
import { ImportScreen } from './import-screen';

export const transferScreens = {
  Export: ExportScreen,
  Import: ImportScreen,
  ImportPreview: ImportPreviewScreen,
};
