import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Languages from 'lucide-react-native/icons/languages';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ReceiptEuro from 'lucide-react-native/icons/receipt-euro';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { layout } from '@/design/layout';
import { colours, radius, size, space } from '@/design/tokens';
import { isLargeText } from '@/design/typography';
import { BreakdownSheet } from './breakdown-sheet';
import { DriverCard } from './driver-card';
import { NoteSheet } from './note-sheet';
import { OtherTimeSheet } from './other-time-sheet';

/** Four tiles, each of which opens something over the screen. */
export function QuoteActions({ quote, draft }) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(null);
  const actions = [
    { icon: ReceiptEuro, label: t('quote.breakdown.title'), Panel: BreakdownSheet },
    { icon: CalendarClock, label: t('quote.otherTime.title'), Panel: OtherTimeSheet },
    { icon: Languages, label: t('quote.driverCard.title'), Panel: DriverCard },
    { icon: MessageSquareText, label: t('quote.note.title'), value: draft.note, Panel: NoteSheet },
  ];

  return (
    <View style={styles.grid}>
      {actions.map((action) => (
        <Touchable
          key={action.label}
          aria-label={action.value ? `${action.label}: ${action.value}` : action.label}
          onPress={() => setOpened(action)}
          style={[layout.tightRow, styles.tile]}
        >
          <Icon icon={action.icon} tone={action.value ? 'success' : 'accent'} />
          <Text variant="label" numberOfLines={action.value ? 2 : undefined} style={layout.fill}>
            {action.value || action.label}
          </Text>
        </Touchable>
      ))}
      {opened && <opened.Panel quote={quote} draft={draft} onClose={() => setOpened(null)} />}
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
