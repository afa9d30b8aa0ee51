import { useCallback } from 'react';

import { useServices } from '../../context/ServicesContext';
import { isPacketEmpty } from '../../domain/packetState';
import { hasTripDates } from '../../domain/trip';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLoadSummary } from '../../hooks/useLoadSummary';
import { renderSummaryHtml } from '../../summary';
import Button from '../Button';
import EmptyState from '../EmptyState';
import LoadingState from '../LoadingState';

/** Shows the PDF's own HTML. */
const SummaryView = ({ packet, options: { layout, includeSensitive }, onOpenEditor }) => {
  const { HtmlView } = useServices();
  const isAppActive = useIsAppActive();
  const loadSummary = useLoadSummary(packet, includeSensitive);
  const {
    value: html,
    error,
    retryLoad,
  } = useAsyncValue(
    useCallback(async () => renderSummaryHtml(await loadSummary(), layout), [loadSummary, layout]),
  );

  if (isPacketEmpty(packet)) {
    return (
      <EmptyState
        illustration="packet"
        title="Nothing to show yet"
        message="Add a pet, and your sitter’s summary takes shape here."
      >
        <Button label="Add a pet" icon="plus" onPress={() => onOpenEditor({ form: 'pets' })} />
      </EmptyState>
    );
  }
  if (layout === 'dayByDay' && !hasTripDates(packet)) {
    return (
      <EmptyState
        illustration="calendar"
        title="When is your trip?"
        message="Add your first and last day, and each day gets its own checklist."
      >
        <Button label="Add trip dates" onPress={() => onOpenEditor({ form: 'trip' })} />
      </EmptyState>
    );
  }
  if (error) {
    return (
      <EmptyState
        illustration="error"
        title="Couldn’t show the preview"
        message="Your packet wasn’t changed."
      >
        <Button label="Try again" onPress={retryLoad} />
      </EmptyState>
    );
  }
  // Keeps door codes out of the app switcher's snapshot.
  if (!html || (includeSensitive && !isAppActive)) {
    return <LoadingState label="Preparing the summary" />;
  }
  return <HtmlView html={html} accessibilityLabel="Summary preview" />;
};

export default SummaryView;
