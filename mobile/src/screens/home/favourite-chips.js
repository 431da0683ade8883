import Star from 'lucide-react-native/icons/star';
import { ScrollView, StyleSheet } from 'react-native';
import { useFavourites } from '@/api/favourites';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { layout } from '@/design/layout';
import { colours, radius, space } from '@/design/tokens';

export function FavouriteChips({ onPick }) {
  const { favourites } = useFavourites();
  if (!favourites?.length) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {favourites.map(({ id, label, place }) => (
        <Touchable key={id} onPress={() => onPick(place)} style={[layout.tightRow, styles.chip]}>
          <Icon icon={Star} tone="warning" size="sm" />
          <Text variant="label">{label}</Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.gutter },
  chips: { gap: space.xs, paddingHorizontal: space.gutter },
  chip: {
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
});
