import Icon from './Icon';
import IconTile from './IconTile';
import ListRow from './ListRow';
import ProBadge from './ProBadge';

/** A row with an icon tile that leads to another screen or task. */
const LinkRow = ({ icon, tone, title, detail, isLocked, ...rowProps }) => (
  <ListRow
    title={title}
    details={[detail]}
    aria-label={title}
    accessibilityHint={detail}
    isLocked={isLocked}
    leading={<IconTile icon={icon} tone={tone} />}
    trailing={isLocked ? <ProBadge /> : <Icon name="chevron-right" />}
    {...rowProps}
  />
);

export default LinkRow;
