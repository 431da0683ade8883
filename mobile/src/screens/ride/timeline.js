import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { layout } from '@/design/layout';
import { colours, radius, shadow, space, tint } from '@/design/tokens';
import { useFormat } from '@/i18n/format';

const STEPS = [
  { name: 'arriving', since: 'acceptedAt' },
  { name: 'arrived', since: 'arrivedAt' },
  { name: 'in_progress', since: 'startedAt' },
  { name: 'completed', since: 'completedAt' },
];

const TONES = { done: 'soft', current: 'accent', ahead: 'muted' };

function stateOf(step, ride) {
  if (!ride[step.since]) return 'ahead';
  return step.name === ride.status && !ride.completedAt ? 'current' : 'done';
}

/** A trip's four steps from left to right, each with the time when it was reached. */
export function Timeline({ ride }) {
  const { t } = useTranslation();
  const format = useFormat();
  const states = STEPS.map((step) => stateOf(step, ride));

  return (
    <View role="list" aria-label={t('rides.timeline.label')} style={styles.timeline}>
      {STEPS.map(({ name, since }, index) => {
        const state = states[index];
        const step = t(`rides.timeline.steps.${name}`);
        const time = ride[since] && format.time(ride[since]);
        return (
          <View
            key={name}
            accessible
            role="listitem"
            aria-label={t(`rides.timeline.states.${state}`, { step, time })}
            style={styles.step}
          >
            <View style={styles.track}>
              <Link to={index > 0 && state} />
              <View style={[styles.node, styles[state]]}>
                {state === 'done' && <Icon icon={Check} tone="page" size="sm" />}
                {state === 'current' && <View style={styles.dot} />}
              </View>
              <Link to={states[index + 1]} />
            </View>
            <Text variant="tab" tone={TONES[state]} style={layout.centredText}>
              {step}
            </Text>
            {!!time && (
              <Text variant="tab" tone="muted" figures>
                {time}
              </Text>
            )}
          </View>
        );
      })}
    </View>
  );
}

/** Half of the line that leads to a step in the state `to`. With none, only its space. */
function Link({ to }) {
  return <View style={[styles.link, to && (to === 'ahead' ? styles.unlit : styles.lit)]} />;
}

const NODE_SIZE = 24;

const styles = StyleSheet.create({
  timeline: { flexDirection: 'row', marginTop: space.xxs, marginHorizontal: -space.xs },
  step: { flex: 1, alignItems: 'center' },
  track: { flexDirection: 'row', alignItems: 'center', width: '100%', marginBottom: space.xxs },
  link: { flex: 1, height: 2 },
  lit: { backgroundColor: colours.accent },
  unlit: { backgroundColor: colours.hairline },
  node: {
    width: NODE_SIZE,
    height: NODE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colours.accent,
  },
  done: { backgroundColor: colours.accent },
  current: { backgroundColor: tint('accent'), boxShadow: shadow.glow },
  ahead: { borderColor: colours.fieldOutline },
  dot: { width: 8, height: 8, borderRadius: radius.pill, backgroundColor: colours.accent },
});
