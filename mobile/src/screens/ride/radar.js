import CarTaxiFront from 'lucide-react-native/icons/car-taxi-front';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { ActionGradient } from '@/components/button';
import { Icon } from '@/components/icon';
import { colours, radius, shadow, tint } from '@/design/tokens';

const DIAMETER = 168;
const TURN_MS = 3200;

function useSweep() {
  const [turn] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const sweep = Animated.loop(
      Animated.timing(turn, {
        toValue: 1,
        duration: TURN_MS,
        easing: Easing.linear,
        useNativeDriver: Platform.OS !== 'web',
      }),
    );
    let mounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then((still) => mounted && !still && sweep.start());
    return () => {
      mounted = false;
      sweep.stop();
    };
  }, [turn]);
  return turn.interpolate({ inputRange: [0, 1], outputRange: ['-30deg', '330deg'] });
}

/** Decoration while a request is open. It marks no taxis: their positions are private. */
export function Radar() {
  const rotate = useSweep();
  return (
    <View aria-hidden style={styles.radar}>
      <View style={styles.outerRing} />
      <View style={styles.innerRing} />
      <Animated.View style={[styles.arm, { transform: [{ rotate }] }]}>
        <View style={styles.beam} />
      </Animated.View>
      <View style={styles.hub}>
        <ActionGradient />
        <Icon icon={CarTaxiFront} tone="text" size="lg" />
      </View>
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };
const circle = (diameter) => ({ width: diameter, height: diameter, borderRadius: radius.pill });
const ring = (diameter, opacity) => ({
  ...circle(diameter),
  position: 'absolute',
  borderWidth: 1,
  borderColor: tint('accent', opacity),
  backgroundColor: tint('accent', 0.05),
});

const styles = StyleSheet.create({
  radar: { ...circle(DIAMETER), ...centred },
  outerRing: ring(DIAMETER, 0.2),
  innerRing: ring(DIAMETER * 0.66, 0.35),
  arm: { position: 'absolute', width: DIAMETER, alignItems: 'flex-end' },
  beam: { width: '50%', height: 2, backgroundColor: colours.accent, boxShadow: shadow.glow },
  hub: { ...circle(DIAMETER / 3), ...centred, overflow: 'hidden' },
});
