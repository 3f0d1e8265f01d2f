import { registerRootComponent } from 'expo';

import { App } from '../app/App';
import { LazyGallery, addressAsksForGallery } from './gallery';
import { createDevPlatform } from './platform/devPlatform';

const platform = createDevPlatform();

// Browser tests and benchmarks read and fill the database through this.
globalThis.devPlatform = platform;

const Root = addressAsksForGallery ? LazyGallery : App;

registerRootComponent(() => <Root platform={platform} />);
