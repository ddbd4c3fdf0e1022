import type {Bounds} from '@/model/geo/types';

/** Around all that GSI surveys. It takes in some of the mainland too. */
export const JAPAN: Bounds = {west: 122.9, south: 20.4, east: 154, north: 45.6};
