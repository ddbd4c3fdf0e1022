import {useMemo} from 'react';

import {placeAlong} from '@/model/sight/course';
import type {Pin} from '@/model/sight/pathScene';
import type {Profile} from '@/model/sight/profile';
import {colors} from '@/theme';

/** The map's twin of the chart's cursor. Rust would pass for a user's point. */
export const useDot = (profile?: Profile, alongM?: number) =>
  useMemo((): Pin | undefined => {
    if (!profile || alongM === undefined) return undefined;
    const place = placeAlong(profile.course, alongM);
    return {...place, label: '', color: colors.primary};
  }, [profile, alongM]);
