import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { enableScreens } from 'react-native-screens';

import { App } from '../app/App';
import { LazyGallery, addressAsksForGallery } from './gallery';
import { createDevPlatform } from './platform/devPlatform';

// As on a phone, take hidden tabs off the page, or the Tab key would walk through them.
enableScreens();

// In a browser, sign-in returns to a popup, which must not open the database a second time.
const isSignInPopup = maybeCompleteAuthSession().type === 'success' && Boolean(window.opener);

if (!isSignInPopup) {
  const platform = createDevPlatform();
  // Browser tests and benchmarks read and fill the database through this.
  globalThis.devPlatform = platform;
  const Root = addressAsksForGallery ? LazyGallery : App;
  registerRootComponent(() => <Root platform={platform} />);
}
