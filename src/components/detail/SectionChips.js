import { useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { countSectionItems, DETAIL_SECTION_KEYS, DETAIL_SECTION_LABELS } from './sections';
import { spacing } from '../../styles/theme';
import Chip from '../Chip';

// Leaves the previous chip partly in view.
const LEADING_MARGIN = 48;

const SectionChips = ({ packet, activeKey, onSelect }) => {
  const scrollViewRef = useRef(null);
  const offsetsRef = useRef({});

  useEffect(() => {
    const offset = offsetsRef.current[activeKey] ?? 0;
    scrollViewRef.current.scrollTo({ x: Math.max(0, offset - LEADING_MARGIN) });
  }, [activeKey]);

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
      <View role="tablist" style={styles.chips}>
        {DETAIL_SECTION_KEYS.map((sectionKey) => (
          <Chip
            key={sectionKey}
            role="tab"
            aria-selected={sectionKey === activeKey}
            label={[DETAIL_SECTION_LABELS[sectionKey], countSectionItems(packet, sectionKey)]
              .filter(Boolean)
              .join(' ')}
            variant={sectionKey === activeKey ? 'selected' : 'plain'}
            onLayout={({ nativeEvent }) => {
              offsetsRef.current[sectionKey] = nativeEvent.layout.x;
            }}
            onPress={() => onSelect(sectionKey)}
          />
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
});

export default SectionChips;
