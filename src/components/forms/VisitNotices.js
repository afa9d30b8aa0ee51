import { useWatch } from 'react-hook-form';

import { useLocale } from '../../context/LocaleContext';
import { describeDatesBriefly } from '../../domain/dateText';
import { listOverlappingVisits } from '../../domain/visitEdits';
import { isVisitOutsideTrip } from '../../domain/visits';
import { formatCount } from '../../utils/text';
import Notice from '../Notice';

const TIMING_FIELDS = ['scope', 'date', 'weekdays', 'start', 'end', 'endsNextDay'];

/** Shows, while the form is filled in, which visits it will save and what is odd about them. */
const VisitNotices = ({ packet, listVisits }) => {
  const { formatter } = useLocale();
  const [scope, date, weekdays, start, end, endsNextDay] = useWatch({ name: TIMING_FIELDS });

  const visits = listVisits({ scope, date, weekdays, start, end, endsNextDay });
  const outsideVisits = visits.filter((visit) => isVisitOutsideTrip(packet, visit));
  const overlappingVisits = start && end ? listOverlappingVisits(packet, visits) : [];

  const describeDates = (datedVisits) =>
    describeDatesBriefly(
      packet,
      datedVisits.map((visit) => visit.date),
      formatter,
    );

  return (
    <>
      {scope !== 'oneDate' && visits.length > 0 && (
        <Notice
          icon="calendar-check-outline"
          message={`${formatCount(visits.length, 'visit')}: ${describeDates(visits)}`}
        />
      )}
      {outsideVisits.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Outside your trip dates"
          message={describeDates(outsideVisits)}
        />
      )}
      {overlappingVisits.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title="Overlaps another visit"
          message={describeDates(overlappingVisits)}
        />
      )}
    </>
  );
};

export default VisitNotices;
