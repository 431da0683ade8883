import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { layout } from '@/design/layout';
import { colours, radius, size, space } from '@/design/tokens';
import { isLargeText } from '@/design/typography';

const ICONS = {
  breakdown: ReceiptEuro,
  otherTime: CalendarClock,
  driverCard: Languages,
  note: MessageSquareText,
};

/** A tile for each panel that opens over the screen. The note's shows the note, once there is one. */
export function QuoteActions({ note, disabled, onOpen }) {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {Object.entries(ICONS).map(([panel, icon]) => {
        const title = t(`quote.${panel}.title`);
        const value = panel === 'note' ? note : '';
        return (
          <Touchable
            key={panel}
            aria-label={value ? `${title}: ${value}` : title}
            disabled={disabled}
            onPress={() => onOpen(panel)}
            style={[layout.tightRow, styles.tile]}
          >
            <Icon icon={icon} tone={value ? 'success' : 'accent'} />
            <Text variant="label" numberOfLines={value ? 2 : undefined} style={layout.fill}>
              {value || title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    flexBasis: isLargeText ? '100%' : '40%',
    minHeight: size.button,
    paddingLeft: space.sm,
    paddingRight: space.xs,
    paddingVertical: 6,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colours.hairline,
  },
});
