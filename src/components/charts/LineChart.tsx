import {useMemo, useState} from 'react';
import {StyleSheet, View, type GestureResponderEvent} from 'react-native';
import Svg, {Circle, G, Line, Path, Text} from 'react-native-svg';

import {
  plotRuns,
  rangeOf,
  tickLabel,
  ticksOf,
  type Range,
  type Samples,
} from '@/model/charts/plot';
import {colors, paperTheme} from '@/theme';

export type Series = Samples & {
  color: string;
  /** Fills down to the axis, at this opacity. */
  fill?: number;
  isDashed?: boolean;
};

export type Axis = {
  format: (value: number) => string;
  /** Ticks fall on round multiples of this, such as a foot or a minute. */
  unit?: number;
  /** Keeps noise from filling the chart. */
  leastSpan?: number;
  startsAtZero?: boolean;
};

type Props = {
  label: string;
  /** Bottom first. Memoise it. */
  series: Series[];
  xAxis: Axis;
  yAxis: Axis;
  height?: number;
  marks?: {x: number; y: number; color: string}[];
  cursorX?: number;
  /** Called as a finger moves over the chart. */
  onCursor?: (x: number) => void;
  testID?: string;
};

const MARGIN = {left: 56, right: 16, top: 8, bottom: 20};
const TICK_TEXT = {
  fontSize: 11,
  fontFamily: paperTheme.fonts.bodySmall.fontFamily,
  fill: colors.textSecondary,
};

const scaleOf = (range: Range, from: number, to: number) => (value: number) =>
  from + ((value - range.min) / (range.max - range.min)) * (to - from);

export const LineChart = (props: Props) => {
  const {series, xAxis, yAxis, height = 140, cursorX, onCursor} = props;
  const [width, setWidth] = useState(0);
  const right = width - MARGIN.right;
  const floor = height - MARGIN.bottom;

  const {xRange, yRange, toX, toY, lines} = useMemo(() => {
    const xRange = rangeOf(
      series.map(({xs}) => xs),
      xAxis.leastSpan,
    );
    const yRange = rangeOf(
      [...series.map(({ys}) => ys), yAxis.startsAtZero ? [0] : []],
      yAxis.leastSpan,
    );
    const toX = scaleOf(xRange, MARGIN.left, right);
    const toY = scaleOf(yRange, floor - 4, MARGIN.top);
    const lines = (right > MARGIN.left ? series : []).flatMap(line =>
      plotRuns(line, toX, toY).map(run => {
        const stroke = `M${run.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
        return {line, stroke, area: `${stroke}V${floor}H${run[0][0]}Z`};
      }),
    );
    return {xRange, yRange, toX, toY, lines};
  }, [
    series,
    right,
    floor,
    xAxis.leastSpan,
    yAxis.leastSpan,
    yAxis.startsAtZero,
  ]);

  const follow = ({nativeEvent}: GestureResponderEvent) => {
    const share = (nativeEvent.locationX - MARGIN.left) / (right - MARGIN.left);
    const within = Math.max(0, Math.min(1, share));
    onCursor?.(xRange.min + within * (xRange.max - xRange.min));
  };

  return (
    <View
      accessible
      role="img"
      aria-label={props.label}
      testID={props.testID}
      style={{height}}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !!onCursor}
      onResponderGrant={follow}
      onResponderMove={follow}>
      {right > MARGIN.left && (
        <Svg width={width} height={height} style={styles.untouched}>
          {ticksOf(yRange, 2, yAxis.unit).map(tick => (
            <G key={tick}>
              <Line
                x1={MARGIN.left}
                x2={right}
                y1={toY(tick)}
                y2={toY(tick)}
                stroke={colors.divider}
              />
              <Text
                {...TICK_TEXT}
                x={MARGIN.left - 6}
                y={toY(tick) + 4}
                textAnchor="end">
                {tickLabel(yAxis.format(tick))}
              </Text>
            </G>
          ))}
          {ticksOf(xRange, width / 180, xAxis.unit).map(tick => (
            <Text
              key={tick}
              {...TICK_TEXT}
              x={Math.min(toX(tick), width - 24)}
              y={height - 4}
              textAnchor="middle">
              {tickLabel(xAxis.format(tick))}
            </Text>
          ))}
          {lines.map(({line, stroke, area}, index) => (
            <G key={index}>
              {!!line.fill && (
                <Path d={area} fill={line.color} fillOpacity={line.fill} />
              )}
              <Path
                d={stroke}
                fill="none"
                stroke={line.color}
                strokeWidth={2}
                strokeLinejoin="round"
                strokeDasharray={line.isDashed ? '5 4' : undefined}
              />
            </G>
          ))}
          {cursorX !== undefined && (
            <Line
              x1={toX(cursorX)}
              x2={toX(cursorX)}
              y1={0}
              y2={floor}
              stroke={colors.navy}
            />
          )}
          {props.marks?.map(({x, y, color}, index) => (
            <Circle
              key={index}
              cx={toX(x)}
              cy={toY(y)}
              r={5}
              fill={color}
              stroke={colors.surface}
              strokeWidth={2}
            />
          ))}
        </Svg>
      )}
    </View>
  );
};

const styles = StyleSheet.create({untouched: {pointerEvents: 'none'}});
