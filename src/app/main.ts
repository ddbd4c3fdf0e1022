import {registerRootComponent} from 'expo';

import {App} from '@/app/App';
import {surviveErrors} from '@/app/surviveErrors';
import {startLanguage} from '@/runtime/language';
import {startStatus} from '@/runtime/status';
import {startTrip} from '@/runtime/trip';

// These run with no screen too, when the system wakes the location task.
surviveErrors();
startLanguage();
startStatus();
startTrip();

registerRootComponent(App);
