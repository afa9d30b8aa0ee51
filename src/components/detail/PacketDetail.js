import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import DetailHeader from './DetailHeader';
import DetailPage from './DetailPage';
import EditorPane from './EditorPane';
import PacketMenu from './PacketMenu';
import SectionChips from './SectionChips';
import { DETAIL_SECTION_KEYS, getTargetSectionKey } from './sections';
import SectionSidebar from './SectionSidebar';
import { useEditorPane } from '../../hooks/useEditorPane';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSectionScroll } from '../../hooks/useSectionScroll';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import StandaloneExportSheet from '../export/StandaloneExportSheet';
import Screen from '../Screen';
import SplitView from '../SplitView';

const PacketDetail = ({ packet }) => {
  const navigation = useNavigation();
  const isWide = useIsWideLayout();
  const { pane, formHost, openEditor, closePane } = useEditorPane(packet.id);
  const { activeKey, scrollToSection, setInitialSection, pageProps } =
    useSectionScroll(DETAIL_SECTION_KEYS);
  const [isExporting, setIsExporting] = useState(false);

  // A form that opened in the pane fills the screen once the screen turns narrow.
  const isFormFullScreen = Boolean(pane) && !isWide;

  // An unsaved dose in the pane must not be mistaken for part of the summary.
  const runAfterPaneCloses = async (action) => {
    if (await closePane()) {
      action();
    }
  };
  const handlePreview = () =>
    runAfterPaneCloses(() => navigation.navigate('Preview', { packetId: packet.id }));
  const handleExport = () => runAfterPaneCloses(() => setIsExporting(true));

  // Stable, so that scrolling, which changes activeKey, renders no section again.
  const handleOpenEditor = useCallback(
    (target) => {
      if (isWide) {
        setInitialSection(getTargetSectionKey(target));
      }
      openEditor(target);
    },
    [isWide, setInitialSection, openEditor],
  );

  const handleSelectSection = (sectionKey) =>
    pane ? runAfterPaneCloses(() => setInitialSection(sectionKey)) : scrollToSection(sectionKey);

  const mainActions = (
    <ButtonRow>
      <Button label="Preview" icon="eye-outline" variant="outlined" onPress={handlePreview} />
      <Button label="Export" icon="export-variant" onPress={handleExport} />
    </ButtonRow>
  );

  const header = (
    <DetailHeader
      packet={packet}
      onEditTrip={() => handleOpenEditor({ form: 'trip' })}
      mainActions={isWide && mainActions}
      menu={
        <PacketMenu
          packet={packet}
          onPreview={handlePreview}
          onExport={handleExport}
          onOpenEditor={handleOpenEditor}
          onBeforeOpen={closePane}
        />
      }
    >
      <SectionChips packet={packet} activeKey={activeKey} onSelect={scrollToSection} />
    </DetailHeader>
  );

  const sidebar = (
    <SectionSidebar
      packet={packet}
      activeKey={activeKey}
      target={pane?.target}
      onSelect={handleSelectSection}
      onOpenEditor={handleOpenEditor}
    />
  );

  return (
    <Screen
      header={!isFormFullScreen && header}
      footer={!isWide && !pane && mainActions}
      isNested={isFormFullScreen}
    >
      <SplitView sidebar={isWide && sidebar}>
        {pane ? (
          <EditorPane key={pane.key} packet={packet} target={pane.target} formHost={formHost} />
        ) : (
          <DetailPage packet={packet} onOpenEditor={handleOpenEditor} {...pageProps} />
        )}
      </SplitView>
      {isExporting && (
        <StandaloneExportSheet
          packet={packet}
          onOpenEditor={handleOpenEditor}
          onClose={() => setIsExporting(false)}
        />
      )}
    </Screen>
  );
};

export default PacketDetail;
