import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import Button from '../components/Button';
import ExportSheet from '../components/export/ExportSheet';
import HandoffTimesNotice from '../components/export/HandoffTimesNotice';
import LayoutPicker from '../components/export/LayoutPicker';
import SensitiveSwitch from '../components/export/SensitiveSwitch';
import SummaryView from '../components/export/SummaryView';
import PacketLoader from '../components/packets/PacketLoader';
import Screen from '../components/Screen';
import ScreenHeader from '../components/ScreenHeader';
import SplitView from '../components/SplitView';
import { useIsShortLayout } from '../hooks/useIsShortLayout';
import { useSummaryOptions } from '../hooks/useSummaryOptions';
import { contentColumn, spacing } from '../styles/theme';

const PreviewScreen = ({ navigation, route }) => {
  const { packetId } = route.params;
  const options = useSummaryOptions();
  const [isExporting, setIsExporting] = useState(false);
  // In landscape the controls move to the side, which leaves the summary the full height.
  const { width, height } = useWindowDimensions();
  const isPortrait = height >= width;
  const isShort = useIsShortLayout();

  const handleOpenEditor = (target) => navigation.navigate('Editor', { packetId, target });

  const layoutPicker = <LayoutPicker layout={options.layout} onChange={options.setLayout} />;
  const exportControls = (
    <View style={styles.exportControls}>
      <SensitiveSwitch options={options} />
      <Button label="Export" icon="export-variant" onPress={() => setIsExporting(true)} />
    </View>
  );
  const header = (
    <ScreenHeader title="Preview">
      {isPortrait && <View style={styles.headerControls}>{layoutPicker}</View>}
    </ScreenHeader>
  );

  return (
    <PacketLoader packetId={packetId}>
      {(packet) => (
        <Screen header={header} footer={isPortrait && exportControls}>
          <SplitView
            sidebar={
              !isPortrait && (
                <View style={styles.sidebarControls}>
                  {layoutPicker}
                  {exportControls}
                </View>
              )
            }
          >
            {!isShort && (
              <HandoffTimesNotice
                packet={packet}
                style={styles.notice}
                onOpenEditor={handleOpenEditor}
              />
            )}
            <SummaryView packet={packet} options={options} onOpenEditor={handleOpenEditor} />
          </SplitView>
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
  headerControls: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  notice: { ...contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  sidebarControls: { gap: spacing.lg, padding: spacing.xs },
  exportControls: { gap: spacing.xs, marginTop: -spacing.sm },
});

export default PreviewScreen;
