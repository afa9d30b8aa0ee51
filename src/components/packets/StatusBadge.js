import { STATUS_LABELS } from '../../domain/labels';
import Badge from '../Badge';

const STATUS_ICONS = {
  draft: { icon: 'pencil-outline', tone: 'warning' },
  ready: { icon: 'check-circle-outline', tone: 'success' },
  archived: { icon: 'archive-outline', tone: 'neutral' },
};

const StatusBadge = ({ status }) => (
  <Badge label={STATUS_LABELS[status]} {...STATUS_ICONS[status]} />
);

export default StatusBadge;
