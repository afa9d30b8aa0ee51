import { View } from 'react-native';

import { DETAIL_SECTION_LABELS } from './sections';
import { useStyles } from '../../hooks/useStyles';
import { SECTION_ICONS } from '../../styles/icons';
import { spacing } from '../../styles/theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import Heading from '../Heading';
import IconTile from '../IconTile';

/** action holds the props of the header's button. emptyText shows when there are no children. */
const SectionCard = ({ sectionKey, action, emptyText, children }) => {
  const styles = useStyles(createStyles);

  return (
    <Card isList>
      <View style={styles.header}>
        <View style={styles.title}>
          <IconTile {...SECTION_ICONS[sectionKey]} />
          <Heading variant="subtitle" aria-level={2}>
            {DETAIL_SECTION_LABELS[sectionKey]}
          </Heading>
        </View>
        <Button variant="text" style={styles.action} {...action} />
      </View>
      {children || (
        <AppText variant="small" color="secondaryText" style={styles.emptyText}>
          {emptyText}
        </AppText>
      )}
    </Card>
  );
};

const createStyles = (colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: '72%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  action: { marginRight: -spacing.sm, marginVertical: -2 },
  emptyText: { paddingVertical: spacing.md },
});

export default SectionCard;
