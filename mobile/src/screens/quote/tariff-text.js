/** "Day tariff, airport supplement". */
export const tariffSummary = (t, { tariff, supplements }) =>
  [
    t(`quote.tariffs.${tariff.name}`),
    ...supplements.map((code) => t(`quote.supplementsInline.${code}`)),
  ].join(', ');

/** Why this tariff and no other, in sentences. */
export function tariffReasons(t, { tariff }) {
  if (tariff.name === 'fixed') return [t('quote.why.fixed')];
  return [
    t(`quote.why.scopes.${tariff.zoneScope}`, { zone: tariff.zoneName }),
    tariff.dayReason && t(`quote.why.days.${tariff.dayReason}`),
    tariff.name === 'night' && t('quote.why.night'),
  ].filter(Boolean);
}
