import { ActivityIndicator } from 'react-native';
import { useTheme } from 'react-native-paper';

import Icon from '../Icon';
import LinkRow from '../LinkRow';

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

  return (
    <LinkRow
      {...FORMATS[format]}
      aria-busy={isBusy}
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
