import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { App } from '../app/App';
import { LazyGallery, addressAsksForGallery } from './gallery';
import { createDevPlatform } from './platform/devPlatform';

// In a browser, sign-in returns to a popup, which must not open the database a second time.
const isSignInPopup = maybeCompleteAuthSession().type === 'success' && Boolean(window.opener);

if (!isSignInPopup) {
  const platform = createDevPlatform();
  // Browser tests and benchmarks read and fill the database through this.
  globalThis.devPlatform = platform;
  const Root = addressAsksForGallery ? LazyGallery : App;
  registerRootComponent(() => <Root platform={platform} />);
}
