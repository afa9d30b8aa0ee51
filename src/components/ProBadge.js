import Badge from './Badge';

const ProBadge = () => <Badge label="Pro" tone="warning" />;

export default ProBadge;
