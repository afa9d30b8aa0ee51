import SectionCard from './SectionCard';
import { useLocale } from '../../context/LocaleContext';
import { describeTripDates } from '../../domain/trip';
import { joinDetails } from '../../utils/text';
import Icon from '../Icon';
import ListRow from '../ListRow';

const describeVetAuthorization = (authorization) =>
  authorization
    ? joinDetails(['Included', authorization.sitterName, authorization.spendingLimit])
    : 'Let your sitter get vet care for you';

const TripSection = ({ packet, onOpenEditor }) => {
  const { formatter, today } = useLocale();
  const { departureTime, returnTime, homeAddress, tags, vetAuthorization } = packet;
  const handleEdit = () => onOpenEditor({ form: 'trip' });

  const timesText = joinDetails([
    departureTime && `Leaving ${formatter.formatTime(departureTime)}`,
    returnTime && `Back ${formatter.formatTime(returnTime)}`,
  ]);

  return (
    <SectionCard
      sectionKey="trip"
      action={{
        label: 'Edit',
        'aria-label': 'Edit trip details',
        icon: 'pencil-outline',
        onPress: handleEdit,
      }}
    >
      <ListRow
        title="Dates"
        details={[describeTripDates(packet, formatter, today), timesText]}
        onPress={handleEdit}
      />
      <ListRow
        title="Home address"
        details={[homeAddress ?? 'Not added yet']}
        onPress={handleEdit}
      />
      <ListRow title="Tags" details={[tags.join(', ') || 'None yet']} onPress={handleEdit} />
      <ListRow
        title="Permission to treat"
        details={[describeVetAuthorization(vetAuthorization)]}
        trailing={<Icon name="chevron-right" />}
        onPress={() => onOpenEditor({ form: 'vetAuthorization' })}
      />
    </SectionCard>
  );
};

export default TripSection;
