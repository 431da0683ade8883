import { StyleSheet } from 'react-native';
import { colours, size, space } from './tokens';

/** The few arrangements that every screen needs. */
export const layout = StyleSheet.create({
  window: { flex: 1, backgroundColor: colours.page },
  page: { flex: 1, width: '100%', maxWidth: size.maxPageWidth, alignSelf: 'center' },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  centredText: { textAlign: 'center' },
});
