import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { layout } from '@/design/layout';
import { colours, gradients, iconSize, radius, size, space, tint } from '@/design/tokens';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const TONES = { primary: 'text', secondary: 'text', danger: 'danger', quiet: 'accent' };

/** `variant` is primary (one to a screen), secondary, danger or quiet. `busy` ignores presses. */
export function Button({ label, icon, variant = 'primary', busy, onPress, style, ...props }) {
  const tone = TONES[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      onPress={busy ? undefined : () => onPress()}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {variant === 'primary' && <ActionGradient />}
      {busy && <ActivityIndicator aria-hidden size={iconSize.md} color={colours[tone]} />}
      {!busy && icon && <Icon icon={icon} tone={tone} />}
      <Text variant="strong" tone={tone} style={[layout.shrink, layout.centredText]}>
        {label}
      </Text>
    </Touchable>
  );
}

/** A square button. `tall` matches a Button beside it; `plain` has no box. */
export function IconButton({ label, icon, tone = 'text', tall, plain, onPress, style, ...props }) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.square, !plain && styles.boxed, tall && styles.tall, style]}
      {...props}
    >
      <Icon icon={icon} tone={tone} />
    </Touchable>
  );
}

export function ActionGradient() {
  return (
    <LinearGradient
      colors={gradients.action}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={StyleSheet.absoluteFill}
    />
  );
}

const outlined = { borderWidth: 1, borderColor: colours.hairline };

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  secondary: { ...outlined, backgroundColor: colours.wash },
  danger: { ...outlined, borderColor: tint('danger', 0.4), backgroundColor: tint('danger', 0.08) },
  quiet: { minHeight: size.touch, paddingHorizontal: space.xs },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  boxed: { ...outlined, backgroundColor: colours.glass },
  tall: { minWidth: size.button, minHeight: size.button, borderRadius: radius.md },
});
