import { useState } from 'react';

import FilterSheet from './FilterSheet';
import { usePacketQuery } from '../../context/PacketQueryContext';
import { countActiveFilters } from '../../domain/filters';
import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../styles/theme';
import IconButton from '../IconButton';

const FilterButton = () => {
  const styles = useStyles(createStyles);
  const filterCount = countActiveFilters(usePacketQuery().filters);
  const isFiltering = filterCount > 0;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="tune-variant"
        label={isFiltering ? `Filters, ${filterCount} on` : 'Filters'}
        color={isFiltering ? 'onPrimary' : 'onNeutralContainer'}
        style={[styles.button, isFiltering && styles.filteringButton]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FilterSheet onClose={() => setIsOpen(false)} />}
    </>
  );
};

const createStyles = (colors) => ({
  button: {
    width: 48,
    height: 'auto',
    borderRadius: radii.button,
    backgroundColor: colors.neutralContainer,
  },
  filteringButton: { backgroundColor: colors.primary },
});

export default FilterButton;
