import { useState } from 'react';
import { StyleSheet } from 'react-native';

import Button from '../components/Button';
import ExportSheet from '../components/export/ExportSheet';
import HandoffTimesNotice from '../components/export/HandoffTimesNotice';
import LayoutPicker from '../components/export/LayoutPicker';
import SensitiveSwitch from '../components/export/SensitiveSwitch';
import SummaryView from '../components/export/SummaryView';
import PacketLoader from '../components/packets/PacketLoader';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import { useSummaryOptions } from '../hooks/useSummaryOptions';
import { contentColumn, spacing } from '../styles/theme';

const PreviewScreen = ({ navigation, route }) => {
  const { packetId } = route.params;
  const options = useSummaryOptions();
  const [isExporting, setIsExporting] = useState(false);

  const handleOpenEditor = (target) => navigation.navigate('Editor', { packetId, target });

  const header = (
    <ScreenHeader title="Preview">
      <LayoutPicker layout={options.layout} style={styles.layouts} onChange={options.setLayout} />
    </ScreenHeader>
  );

  const footer = (
    <>
      <SensitiveSwitch options={options} style={styles.sensitiveSwitch} />
      <Button label="Export" icon="export-variant" onPress={() => setIsExporting(true)} />
    </>
  );

  return (
    <PacketLoader packetId={packetId}>
      {(packet) => (
        <Screen header={header} footer={footer}>
          <HandoffTimesNotice packet={packet} onOpenEditor={handleOpenEditor} />
          <SummaryView packet={packet} options={options} onOpenEditor={handleOpenEditor} />
          {isExporting && (
            <ExportSheet
              packet={packet}
              options={options}
              onOpenEditor={handleOpenEditor}
              onClose={() => setIsExporting(false)}
            />
          )}
        </Screen>
      )}
    </PacketLoader>
  );
};

const styles = StyleSheet.create({
  layouts: {
    ...contentColumn,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  sensitiveSwitch: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});

export default PreviewScreen;
