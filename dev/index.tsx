// Provides Fast Refresh in a browser, and `location` on a phone.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { createPreview } from './src/preview/preview';
import { PreviewRoot } from './src/preview/preview-root';
import { resolveApiUrl } from './src/preview/resolve-api-url';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const preview = createPreview(apiUrl ? resolveApiUrl(apiUrl, location.href) : null);

globalThis.preview = preview;
registerRootComponent(() => <PreviewRoot preview={preview} />);
