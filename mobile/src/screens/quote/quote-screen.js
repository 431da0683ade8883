import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useQuote } from '@/api/quotes';
import { BackButton } from '@/components/back-button';
import { hasInteractiveMap } from '@/components/map/map-support';
import { MapScreen } from '@/components/map-screen';
import { Text } from '@/components/text';
import { layout } from '@/design/layout';
import { draftTrip, hasBothEnds, useTripDraft } from '@/state/trip-draft';
import { BreakdownSheet } from './breakdown-sheet';
import { DriverCard } from './driver-card';
import { EndsBar } from './ends-bar';
import { FareChangedDialog } from './fare-changed-dialog';
import { FareSummary, FareSummarySkeleton } from './fare-summary';
import { NoteSheet } from './note-sheet';
import { OtherTimeSheet } from './other-time-sheet';
import { QuoteActions } from './quote-actions';
import { QuoteNotices } from './quote-notices';
import { QuoteProblem } from './quote-problem';
import { SendBar } from './send-bar';
import { useIsExpired } from './use-is-expired';
import { useSendRequest } from './use-send-request';

const PANELS = {
  breakdown: BreakdownSheet,
  otherTime: OtherTimeSheet,
  driverCard: DriverCard,
  note: NoteSheet,
};

const movePin = (end, point) => draftTrip({ [end]: point });

export function QuoteScreen() {
  const draft = useTripDraft();
  return hasBothEnds(draft) ? <TripQuote draft={draft} /> : <Redirect href="/" />;
}

function TripQuote({ draft }) {
  const { t } = useTranslation();
  const { pickup, destination, passengers } = draft;
  const query = useQuote({ pickup, destination, passengers });
  const quote = query.data;
  const isExpired = useIsExpired(query);
  const sending = useSendRequest({ query, isExpired, draft });
  const ends = { pickup: quote?.pickup ?? pickup, destination: quote?.destination ?? destination };
  const [panel, setPanel] = useState(null);
  const Panel = PANELS[panel];
  const hasFailed = !quote && query.isError && !query.isFetching;

  const overlay = (
    <>
      <BackButton tall />
      <EndsBar ends={ends} disabled={sending.isSending} />
    </>
  );

  return (
    <MapScreen
      steadyMap
      mapShare={0.45}
      map={{ ...ends, route: quote, onMovePin: sending.isSending ? undefined : movePin }}
      overlay={overlay}
      footer={<SendBar passengers={passengers} canSend={Boolean(quote)} sending={sending} />}
    >
      {hasFailed && <QuoteProblem error={query.error} onRetry={query.refetch} />}
      {!hasFailed && !quote && <FareSummarySkeleton />}
      {quote && (
        <>
          <FareSummary
            query={query}
            isExpired={isExpired}
            onExplain={() => setPanel('breakdown')}
          />
          <QuoteNotices quote={quote} />
          <QuoteActions note={draft.note} disabled={sending.isSending} onOpen={setPanel} />
          {Panel && <Panel quote={quote} draft={draft} onClose={() => setPanel(null)} />}
          {hasInteractiveMap() && (
            <Text variant="caption" tone="muted" style={layout.centredText}>
              {t('quote.dragHint')}
            </Text>
          )}
        </>
      )}
      {sending.fareChange && <FareChangedDialog sending={sending} />}
    </MapScreen>
  );
}
