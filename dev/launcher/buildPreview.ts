// `npm run build:preview`: exports the dev entry point again while `npm run preview` serves it.
import { runLauncher } from './lifecycle';
import { exportPreview } from './previewExport';

runLauncher(() => exportPreview().then(() => 0));
