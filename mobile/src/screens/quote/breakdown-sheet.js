import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/banner';
import { DetailRow } from '@/components/detail-row';
import { Sheet } from '@/components/sheet';
import { Heading, Text } from '@/components/text';
import { layout } from '@/design/layout';
import { useFormat } from '@/i18n/format';
import { FareHeadline } from './fare-headline';
import { FareReceipt } from './fare-receipt';
import { tariffReasons } from './tariff-text';

export function BreakdownSheet({ quote, onClose }) {
  const { t } = useTranslation();
  const isMetered = quote.breakdown.fixedFare === null;
  return (
    <Sheet title={t('quote.breakdown.title')} onClose={onClose}>
      <FareHeadline quote={quote} />
      {isMetered && <FareReceipt quote={quote} />}
      <Section title={t('quote.why.title')}>
        <Text tone="soft">{tariffReasons(t, quote).join(' ')}</Text>
        <TariffFacts tariff={quote.tariff} />
      </Section>
      {isMetered && (
        <Section title={t('quote.extras.title')}>
          <MeterExtras quote={quote} />
        </Section>
      )}
      <Banner icon={ShieldCheck} tone="success" text={t('quote.breakdown.noFees')} />
    </Sheet>
  );
}

function Section({ title, children }) {
  return (
    <View style={layout.tightStack}>
      <Heading level={3} variant="label" tone="muted">
        {title}
      </Heading>
      {children}
    </View>
  );
}

function TariffFacts({ tariff }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    [t('quote.why.zone'), tariff.zoneName],
    [t('quote.why.meterNumber'), tariff.meterNumber],
    [
      t('quote.why.validFrom'),
      tariff.validFrom ? format.date(tariff.validFrom) : t('quote.why.undated'),
    ],
    [t('quote.why.validUntil'), tariff.validUntil && format.date(tariff.validUntil)],
  ];
  return (
    <>
      {facts.map(
        ([label, value]) => value && <DetailRow key={label} label={label} value={value} />,
      )}
      <Text variant="caption" tone="muted">
        {t(`quote.why.standings.${tariff.standing}`)}
      </Text>
    </>
  );
}

function extraAmount(t, format, { amount, upTo }) {
  if (amount === null) return t('quote.extras.amountUnknown');
  if (upTo === null) return format.money(amount);
  if (amount === 0) return t('quote.extras.upTo', { amount: format.money(upTo) });
  return format.fare({ fareLow: amount, fareHigh: upTo });
}

function MeterExtras({ quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      {quote.breakdown.meterMayAdd.map((extra) => (
        <DetailRow
          key={extra.code}
          label={t(`quote.extras.names.${extra.code}`)}
          value={extraAmount(t, format, extra)}
        />
      ))}
      <DetailRow
        label={t('quote.extras.tolls')}
        value={
          quote.notices.includes('toll_road') ? t('quote.extras.onRoute') : t('quote.extras.ifUsed')
        }
      />
    </>
  );
}
