import {registerRootComponent} from 'expo';

import {WatchApp} from '@watch/WatchApp';

registerRootComponent(WatchApp);
