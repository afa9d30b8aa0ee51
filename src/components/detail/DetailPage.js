import { View } from 'react-native';

import ItemSection from './ItemSection';
import NotesSection from './NotesSection';
import PacketNotices from './PacketNotices';
import { DETAIL_SECTION_KEYS } from './sections';
import TripSection from './TripSection';
import ScrollContent from '../ScrollContent';

const SECTION_COMPONENTS = { notes: NotesSection, trip: TripSection };

const DetailPage = ({ packet, scrollViewRef, onScroll, onSectionLayout, onOpenEditor }) => (
  <ScrollContent ref={scrollViewRef} scrollEventThrottle={64} onScroll={onScroll}>
    <PacketNotices packet={packet} onOpenEditor={onOpenEditor} />
    {DETAIL_SECTION_KEYS.map((sectionKey) => {
      const Section = SECTION_COMPONENTS[sectionKey] ?? ItemSection;
      return (
        <View key={sectionKey} onLayout={(event) => onSectionLayout(sectionKey, event)}>
          <Section packet={packet} sectionKey={sectionKey} onOpenEditor={onOpenEditor} />
        </View>
      );
    })}
  </ScrollContent>
);

export default DetailPage;
