import {StyleSheet} from 'react-native';
import Svg, {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
  Text,
} from 'react-native-svg';

import {bearingDeg} from '@/model/geo/sphere';
import {cssColour} from '@/model/panorama/light';
import type {PathStep} from '@/model/panorama/sky';
import {project, type Direction, type View} from '@/model/panorama/view';
import type {Sky} from '@/screens/PanoramaScreen/hooks/useSky';
import {colors, paperTheme} from '@/theme';

const SUN = {disc: '#FFF8DC', glow: '#FFC94D', path: '#E8890C'};
const MOON = {lit: '#FFFFFF', dark: '#56648066', path: '#FFFFFF'};
const DISC_DEG = 0.27;
/** Both are drawn larger than life until the view is zoomed in. */
const LEAST_RADIUS = 8;
const ZENITH_COLOUR_DEG = 24;

type TrailProps = {view: View; path: PathStep[]; color: string; ink: string};

/** A day's path, with a dot at each hour. */
const Trail = ({view, path, color, ink}: TrailProps) => {
  const steps = path.map(step => ({time: step.time, ...project(view, step)}));
  const line = steps.map(({x, y}, at) => {
    const isJoined =
      at > 0 && Math.abs(x - steps[at - 1].x) < 180 * view.pointsPerDeg;
    return `${isJoined ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const hours = steps.filter(
    ({time, x}) => time.getMinutes() === 0 && x > -40 && x < view.width,
  );
  return (
    <G>
      <Path
        d={line.join('')}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeDasharray="2 4"
      />
      {hours.map(({time, x, y}) => (
        <G key={time.getTime()}>
          <Circle cx={x} cy={y} r={2.5} fill={color} />
          <Text
            x={x + 7}
            y={y + 4}
            fontSize={11}
            fontFamily={paperTheme.fonts.bodySmall.fontFamily}
            fill={ink}>
            {`${time.getHours()}:00`}
          </Text>
        </G>
      ))}
    </G>
  );
};

/** The lit part of a moon at the origin, with the sun straight above it. */
const litShape = (radius: number, litShare: number) =>
  `M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0` +
  `A${radius} ${radius * Math.abs(2 * litShare - 1)} 0 0 ${litShare > 0.5 ? 1 : 0} ${-radius} 0Z`;

const onGlobe = ({bearing, angleDeg}: Direction) => ({
  lat: angleDeg,
  lon: bearing,
});

/** Lies under the ridges, so that the sun and moon set behind them. */
export const SkyLayer = ({view, sky}: {view: View; sky: Sky}) => {
  const radius = Math.max(LEAST_RADIUS, DISC_DEG * view.pointsPerDeg);
  const sun = project(view, sky.sun);
  const moon = project(view, sky.moon);
  const sunward = bearingDeg(onGlobe(sky.moon), onGlobe(sky.sun));
  const yOf = (angleDeg: number) => project(view, {bearing: 0, angleDeg}).y;
  const ink = sky.sun.angleDeg < -4 ? colors.surface : colors.navy;
  return (
    <Svg width={view.width} height={view.height} style={styles.sky}>
      <Defs>
        <LinearGradient
          id="sky"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={yOf(ZENITH_COLOUR_DEG)}
          y2={yOf(0)}>
          <Stop offset={0} stopColor={cssColour(sky.light.zenith)} />
          <Stop offset={1} stopColor={cssColour(sky.light.haze)} />
        </LinearGradient>
        <RadialGradient id="glow">
          <Stop offset={0.15} stopColor={SUN.glow} stopOpacity={0.9} />
          <Stop offset={1} stopColor={SUN.glow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={view.width} height={view.height} fill="url(#sky)" />
      {sky.paths && (
        <>
          <Trail
            view={view}
            path={sky.paths.moon}
            color={MOON.path}
            ink={ink}
          />
          <Trail view={view} path={sky.paths.sun} color={SUN.path} ink={ink} />
        </>
      )}
      <Circle cx={sun.x} cy={sun.y} r={radius * 4} fill="url(#glow)" />
      <Circle testID="sun" cx={sun.x} cy={sun.y} r={radius} fill={SUN.disc} />
      <G transform={`translate(${moon.x} ${moon.y}) rotate(${sunward})`}>
        <Circle r={radius} fill={MOON.dark} />
        <Path d={litShape(radius, sky.moon.litShare)} fill={MOON.lit} />
      </G>
    </Svg>
  );
};

const styles = StyleSheet.create({
  sky: {position: 'absolute', pointerEvents: 'none'},
});
