import AppText from '../components/AppText';
import Button from '../components/Button';
import DatedItemCard from '../components/detail/DatedItemCard';
import PacketLoader from '../components/packets/PacketLoader';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import ScrollContent from '../components/ScrollContent';
import { listDatedItems } from '../domain/redating';

/** Shown when a packet gets new dates, since the dates inside its schedules do not move. */
const ScheduleReviewScreen = ({ navigation, route }) => {
  const { packetId } = route.params;

  return (
    <PacketLoader packetId={packetId}>
      {(packet) => (
        <Screen
          header={<ScreenHeader title="Check the schedules" />}
          footer={<Button label="These are right" icon="check" onPress={navigation.goBack} />}
        >
          <ScrollContent>
            <AppText color="secondaryText">
              Your trip has new dates. These kept their own, so a finished course doesn’t start
              again. Tap any that should change.
            </AppText>
            {listDatedItems(packet).map(({ sectionKey, item }) => (
              <DatedItemCard
                key={item.id}
                packet={packet}
                sectionKey={sectionKey}
                item={item}
                onOpenEditor={(target) => navigation.navigate('Editor', { packetId, target })}
              />
            ))}
          </ScrollContent>
        </Screen>
      )}
    </PacketLoader>
  );
};

export default ScheduleReviewScreen;
