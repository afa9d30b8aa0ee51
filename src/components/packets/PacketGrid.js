import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { NEW_PACKET_BUTTON_CLEARANCE } from './NewPacketButton';
import PacketCard from './PacketCard';
import { MIN_TOUCH_SIZE, spacing, WIDE_LAYOUT_WIDTH } from '../../styles/theme';
import { formatCount } from '../../utils/text';
import AppText from '../AppText';
import Button from '../Button';

const MIN_COLUMN_WIDTH = WIDE_LAYOUT_WIDTH / 2;
const CELL_PADDING = spacing.md / 2;

const PacketGrid = ({ rows, notice, selection, onOpen }) => {
  const { isSelecting, selectedIds, startSelection, selectAll, toggleRow } = selection;
  const columnCount = Math.max(1, Math.floor(useWindowDimensions().width / MIN_COLUMN_WIDTH));
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderCard = ({ item: row }) => (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <PacketCard
        row={row}
        isSelecting={isSelecting}
        isSelected={selectedIds.has(row.id)}
        onOpen={onOpen}
        onToggle={toggleRow}
      />
    </View>
  );

  return (
    <FlatList
      // FlatList cannot change numColumns while it is mounted.
      key={columnCount}
      ref={listRef}
      data={rows}
      numColumns={columnCount}
      renderItem={renderCard}
      initialNumToRender={8}
      maxToRenderPerBatch={4}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="small" color="secondaryText">
            {formatCount(rows.length, 'packet')}
          </AppText>
          {isSelecting ? (
            <Button label="Select all" variant="text" onPress={selectAll} />
          ) : (
            <Button label="Select" variant="text" onPress={startSelection} />
          )}
        </View>
      }
      ListFooterComponent={<View style={styles.cell}>{notice}</View>}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg - CELL_PADDING,
    paddingBottom: NEW_PACKET_BUTTON_CLEARANCE,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: spacing.sm,
    marginBottom: -CELL_PADDING,
  },
  cell: { padding: CELL_PADDING },
});

export default PacketGrid;
