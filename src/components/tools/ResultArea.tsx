import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';

import {WorkStatus} from '@/components/tools/WorkStatus';
import type {ToolWork} from '@/hooks/tools/useToolWork';
import {spacing} from '@/theme';

type Props = PropsWithChildren<{work: ToolWork<unknown>; height: number}>;

/** Keeps a result's room while the next is worked out, so that the map holds still. */
export const ResultArea = ({work, height, children}: Props) => (
  <View style={[styles.area, {minHeight: height}]}>
    <WorkStatus work={work} />
    {children}
  </View>
);

const styles = StyleSheet.create({
  area: {justifyContent: 'center', gap: spacing.xs},
});
