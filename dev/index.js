import { registerRootComponent } from 'expo';

import { App } from '../app/App';
import { createDevPlatform } from './platform/devPlatform';

const platform = createDevPlatform();

// Browser tests and benchmarks read and fill the database through this.
globalThis.devPlatform = platform;

registerRootComponent(() => <App platform={platform} />);
