import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from '../Icon';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

const FORMATS = {
  pdf: { title: 'PDF', detail: 'To print or send', icon: 'file-document-outline', tone: 'success' },
  textFile: {
    title: 'Text file',
    detail: 'Plain text that opens anywhere',
    icon: 'text-box-outline',
    tone: 'info',
  },
  message: {
    title: 'Message',
    detail: 'The same text, in a chat or email',
    icon: 'message-text-outline',
    tone: 'warning',
  },
  sensitiveNotes: {
    title: 'Sensitive notes only',
    detail: 'A separate message, with no address',
    icon: 'key-outline',
    tone: 'neutral',
  },
};

const ExportFormatRow = ({ format, isBusy, onPress }) => {
  const { colors } = useTheme();
  const { title, detail, icon, tone } = FORMATS[format];

  return (
    <ListRow
      title={title}
      details={[detail]}
      aria-label={title}
      accessibilityHint={detail}
      aria-busy={isBusy}
      leading={<IconTile icon={icon} tone={tone} />}
      trailing={
        isBusy ? (
          <ActivityIndicator color={colors.primary} aria-hidden />
        ) : (
          <Icon name="export-variant" color="primary" />
        )
      }
      onPress={onPress}
    />
  );
};

export default ExportFormatRow;
