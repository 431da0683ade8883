import { StyleSheet, View, useWindowDimensions } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colours, radius, tint } from '@/design/tokens';

/** Below this height the form needs the room. */
const MIN_WINDOW_HEIGHT = 800;

const LAND = 'M0 0H350V62C318 60 300 84 262 86S206 80 176 96 120 108 84 120H0Z';
const STREETS =
  'M0 30 120 18 350 6M0 66 96 56 210 40 350 22M20 0 46 120M96 0 104 106M158 0 150 100M222 0 232 84M280 0 268 84M0 108 120 92';
const ROUTE = 'M40 88 92 80Q102 78 101 68L100 62Q100 55 110 54L206 41Q226 38 228 50T244 60L306 42';

/** A ride along a coast, in the map's own colours. */
export function WelcomeArt() {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  const line = { d: ROUTE, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  const pin = { r: 13, fill: colours.surface, stroke: colours.text, strokeWidth: 2 };
  return (
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 350 120">
        <Path d={LAND} fill={colours.raised} />
        <Path d={STREETS} fill="none" stroke={colours.hairline} strokeWidth={1.5} />
        <Path {...line} stroke={tint('accent', 0.2)} strokeWidth={12} />
        <Path {...line} stroke={colours.accent} strokeWidth={4} />
        <Circle cx={40} cy={88} {...pin} />
        <Circle cx={40} cy={88} r={4.5} fill="none" stroke={colours.accent} strokeWidth={3} />
        <Circle cx={306} cy={42} {...pin} />
        <Rect x={300.5} y={36.5} width={11} height={11} rx={3} fill={colours.violet} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 350 / 120,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colours.hairline,
    backgroundColor: colours.page,
    overflow: 'hidden',
  },
});
