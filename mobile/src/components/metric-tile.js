import { StyleSheet, View } from 'react-native';
import { colours, radius, space } from '@/design/tokens';
import { Text } from './text';

/** Holds two or three tiles, which wrap when text is large. */
export function MetricRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function MetricTile({ value, caption, testID }) {
  return (
    <View accessible style={styles.tile}>
      <Text variant="title" testID={testID}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    backgroundColor: colours.wash,
  },
});
