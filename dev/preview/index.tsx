import { registerRootComponent } from 'expo';

import { App } from '../../App';
import { previewAdapters } from './adapters';
import { loadPreviewFiles } from './adapters/blobStore';
import { apiUrl } from './apiUrl';
import { installFontScale } from './fontScale';

installFontScale();

void loadPreviewFiles().then(() =>
  registerRootComponent(() => <App adapters={previewAdapters} apiUrl={apiUrl} />),
);
