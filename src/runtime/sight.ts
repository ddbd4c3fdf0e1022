import type {SightPorts} from '@/model/sight/types';
import {elevation} from '@/runtime/elevation';
import {tileSource} from '@/runtime/tiles';

export const sightPorts: SightPorts = {elevation, tiles: tileSource};
