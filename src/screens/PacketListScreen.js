import { useCallback } from 'react';

import Notice from '../components/Notice';
import NewPacketButton, {
  NEW_PACKET_BUTTON_CLEARANCE,
} from '../components/packets/NewPacketButton';
import PacketGrid from '../components/packets/PacketGrid';
import PacketListEmpty from '../components/packets/PacketListEmpty';
import PacketListHeader from '../components/packets/PacketListHeader';
import SelectionActions from '../components/packets/SelectionActions';
import Screen from '../components/Screen';
import { usePacketQuery } from '../context/PacketQueryContext';
import { countActiveFilters } from '../domain/filters';
import { usePacketList } from '../hooks/usePacketList';
import { useSelection } from '../hooks/useSelection';
import { formatCount } from '../utils/text';

const PacketListScreen = ({ navigation, route }) => {
  const isArchivedTab = route.name === 'Archived';
  const otherTabName = isArchivedTab ? 'Active' : 'Archived';
  const { rows, otherTabMatchCount, hasPackets } = usePacketList(isArchivedTab);
  const { query, filters } = usePacketQuery();
  const selection = useSelection(rows);

  const isFiltered = hasPackets && (query !== '' || countActiveFilters(filters) > 0);
  const hasRows = rows.length > 0;
  const showsNewPacketButton = hasRows && !isArchivedTab && !selection.isSelecting;

  const handleOpen = useCallback(
    (packetId) => navigation.navigate('PacketDetail', { packetId }),
    [navigation],
  );

  const otherTabNotice = isFiltered && otherTabMatchCount > 0 && (
    <Notice
      icon="magnify"
      title={`${formatCount(otherTabMatchCount, 'match', 'matches')} in ${otherTabName}`}
      onPress={() => navigation.navigate(otherTabName)}
    />
  );

  return (
    <Screen
      header={
        <PacketListHeader
          title={isArchivedTab ? 'Archived' : 'Packets'}
          showsSearch={hasPackets}
          selection={selection}
        />
      }
      snackbarOffset={
        showsNewPacketButton || selection.isSelecting ? NEW_PACKET_BUTTON_CLEARANCE : 0
      }
    >
      {hasRows ? (
        <PacketGrid rows={rows} notice={otherTabNotice} selection={selection} onOpen={handleOpen} />
      ) : (
        <PacketListEmpty
          isArchivedTab={isArchivedTab}
          isFiltered={isFiltered}
          hasPackets={hasPackets}
          notice={otherTabNotice}
        />
      )}
      {showsNewPacketButton && <NewPacketButton />}
      {selection.isSelecting && (
        <SelectionActions
          rows={selection.selectedRows}
          isArchivedTab={isArchivedTab}
          onDone={selection.endSelection}
        />
      )}
    </Screen>
  );
};

export default PacketListScreen;
