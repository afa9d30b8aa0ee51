import { StyleSheet } from 'react-native';

import { useLocale } from '../../context/LocaleContext';
import { NOT_DUE_TEXT } from '../../domain/scheduleText';
import { buildItemEntry } from '../../domain/sectionEntries';
import { describeTaskCount } from '../../domain/taskCount';
import { SECTION_ICONS } from '../../styles/icons';
import { spacing } from '../../styles/theme';
import Card from '../Card';
import Icon from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import Notice from '../Notice';

const DatedItemCard = ({ packet, sectionKey, item, onOpenEditor }) => {
  const { formatter } = useLocale();
  const { title, details, target } = buildItemEntry(packet, sectionKey, item, formatter);
  const countText = describeTaskCount(packet, sectionKey, item, formatter);
  const isDue = countText !== NOT_DUE_TEXT;

  return (
    <Card isList style={styles.card}>
      <ListRow
        title={title}
        details={details}
        leading={<IconTile {...SECTION_ICONS[sectionKey]} />}
        trailing={<Icon name="pencil-outline" color="primary" />}
        onPress={() => onOpenEditor(target)}
      />
      <Notice
        tone={isDue ? 'success' : 'warning'}
        icon={isDue ? 'calendar-check-outline' : 'alert-outline'}
        message={countText}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
});

export default DatedItemCard;
