import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useLocale } from '../../context/LocaleContext';
import { useShowSnackbar } from '../../context/SnackbarContext';
import { useStores } from '../../context/StoresContext';
import { isPastPacket } from '../../domain/packetState';
import { isActive } from '../../domain/status';
import { useFeature } from '../../hooks/useFeature';
import { usePacketActions } from '../../hooks/usePacketActions';
import { useStatusActions } from '../../hooks/useStatusActions';
import { useTierGate } from '../../hooks/useTierGate';
import MenuButton from '../sheets/MenuButton';
import TemplateNameSheet from '../templates/TemplateNameSheet';

/** onBeforeOpen resolves to whether the menu may open. */
const PacketMenu = ({ packet, onPreview, onExport, onOpenEditor, onBeforeOpen }) => {
  const navigation = useNavigation();
  const { today } = useLocale();
  const { templateRepository } = useStores();
  const { getTier } = useTierGate();
  const templates = useFeature('templates');
  const showSnackbar = useShowSnackbar();
  const { archivePackets, unarchivePackets, deletePackets } = usePacketActions([packet]);
  const { setManualDraft, startReuse } = useStatusActions(packet, onOpenEditor);
  const [isNamingTemplate, setIsNamingTemplate] = useState(false);

  const handleSaveTemplate = async (name) => {
    await templateRepository.saveTemplate(packet.id, name, { tier: getTier() });
    showSnackbar({ message: 'Template saved. Pick it for your next packet.' });
  };

  const actions = [
    { label: 'Preview', icon: 'eye-outline', onPress: onPreview },
    { label: 'Export', icon: 'export-variant', onPress: onExport },
    {
      label: 'Edit trip details',
      icon: 'pencil-outline',
      onPress: () => onOpenEditor({ form: 'trip' }),
    },
    isPastPacket(packet, today) && {
      label: 'Use again with new dates',
      icon: 'calendar-refresh-outline',
      onPress: startReuse,
    },
    packet.status === 'ready' && {
      label: 'Mark as draft',
      icon: 'file-edit-outline',
      onPress: () => setManualDraft(true),
    },
    {
      label: 'Save as template',
      icon: 'bookmark-outline',
      isLocked: templates.isLocked,
      onPress: async () => setIsNamingTemplate(await templates.requestAccess()),
    },
    isActive(packet)
      ? {
          label: 'Archive',
          icon: 'archive-outline',
          onPress: () => archivePackets({ onDone: navigation.goBack }),
        }
      : { label: 'Unarchive', icon: 'archive-arrow-up-outline', onPress: unarchivePackets },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deletePackets({ onDone: navigation.goBack }),
    },
  ];

  return (
    <>
      <MenuButton
        title={packet.title}
        label="Packet options"
        actions={actions}
        onBeforeOpen={onBeforeOpen}
      />
      {isNamingTemplate && (
        <TemplateNameSheet
          title="Save as template"
          initialName={packet.title}
          hint="Keeps everything but the dates, the visits and the permission to treat."
          onSubmit={handleSaveTemplate}
          onClose={() => setIsNamingTemplate(false)}
        />
      )}
    </>
  );
};

export default PacketMenu;
