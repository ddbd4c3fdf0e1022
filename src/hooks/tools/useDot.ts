import {useMemo} from 'react';

import type {Marker} from '@/model/pins/markerScene';
import type {Profile} from '@/model/sight/profile';
import {placeAlong} from '@/model/sight/transect';
import {colors} from '@/theme';

/** The map's twin of the chart's cursor. Rust would pass for a user's point. */
export const useDot = (profile?: Profile, alongM?: number) =>
  useMemo((): Marker | undefined => {
    if (!profile || alongM === undefined) return undefined;
    const place = placeAlong(profile.transect, alongM);
    return {...place, label: '', color: colors.primary};
  }, [profile, alongM]);
