import { StyleSheet, View } from 'react-native';
import { space } from '@/design/tokens';
import { isLargeText } from '@/design/typography';
import { Text } from './text';

/** A label and its value. `note` explains the label; `emphasised` marks a total. */
export function DetailRow({ label, note, value, emphasised }) {
  return (
    <View accessible style={!isLargeText && styles.row}>
      <View style={!isLargeText && styles.label}>
        <Text variant={emphasised ? 'strong' : 'body'} tone={emphasised ? 'text' : 'soft'}>
          {label}
        </Text>
        {!!note && (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        )}
      </View>
      <Text variant="strong" figures style={!isLargeText && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  label: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
