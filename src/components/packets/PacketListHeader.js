import { StyleSheet, View } from 'react-native';

import ActiveMeter from './ActiveMeter';
import FilterButton from './FilterButton';
import SearchField from './SearchField';
import { spacing } from '../../styles/theme';
import Button from '../Button';
import HeaderSurface from '../HeaderSurface';
import TabTitle from '../TabTitle';

const PacketListHeader = ({ title, showsSearch, selection }) => (
  <HeaderSurface>
    {selection.isSelecting ? (
      <TabTitle title={`${selection.selectedRows.length} selected`}>
        <Button label="Cancel" variant="text" onPress={selection.endSelection} />
      </TabTitle>
    ) : (
      <TabTitle title={title}>
        <ActiveMeter />
      </TabTitle>
    )}
    {showsSearch && (
      <View style={styles.searchRow}>
        <SearchField />
        <FilterButton />
      </View>
    )}
  </HeaderSurface>
);

const styles = StyleSheet.create({
  searchRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});

export default PacketListHeader;
