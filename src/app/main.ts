import {registerRootComponent} from 'expo';

import {App} from '@/app/App';
import {surviveErrors} from '@/app/surviveErrors';
import {startLanguage} from '@/runtime/language';
import {startPosition} from '@/runtime/position';
import {startStatus} from '@/runtime/status';

// These run with no screen too, when the system wakes the location task.
surviveErrors();
startLanguage();
startStatus();
startPosition();

registerRootComponent(App);
