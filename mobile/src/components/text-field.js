import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { layout } from '@/design/layout';
import { colours, radius, size, space } from '@/design/tokens';
import { typography } from '@/design/typography';
import { Text } from './text';

/**
 * A labelled input with its error under it. `limit` shows a count but never cuts what was typed;
 * `trailing` sits inside the box, at its end.
 */
export function TextField({ label, hideLabel, hint, error, limit, trailing, style, ...input }) {
  const message = error ?? hint;
  const length = input.value?.length ?? 0;
  return (
    <View style={[styles.field, style]}>
      {!hideLabel && (
        <Text variant="label" tone="soft" aria-hidden>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          mode="outlined"
          aria-label={label}
          aria-invalid={!!error}
          error={!!error}
          keyboardAppearance="dark"
          style={[styles.input, input.multiline && styles.multiline]}
          contentStyle={[
            input.multiline && styles.multilineText,
            trailing && styles.besideTrailing,
          ]}
          outlineStyle={styles.outline}
          {...input}
        />
        {trailing && <View style={styles.trailing}>{trailing}</View>}
      </View>
      {!!(message || limit) && (
        <View style={styles.footnotes}>
          <Text
            variant="caption"
            tone={error ? 'danger' : 'muted'}
            role={error ? 'alert' : undefined}
            style={layout.fill}
          >
            {message}
          </Text>
          {!!limit && (
            <Text variant="caption" tone={length > limit ? 'danger' : 'muted'} figures>
              {length}/{limit}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const { fontSize, lineHeight } = typography.body.style;

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { fontSize, minHeight: size.button, backgroundColor: colours.surface },
  multiline: { lineHeight },
  multilineText: { paddingTop: space.sm, paddingBottom: space.sm },
  besideTrailing: { paddingRight: size.button },
  outline: { borderRadius: radius.sm },
  trailing: { position: 'absolute', top: 0, bottom: 0, right: space.xxs, justifyContent: 'center' },
  footnotes: { flexDirection: 'row', gap: space.sm },
});
