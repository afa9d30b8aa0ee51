import { useLocale } from '../../context/LocaleContext';
import {
  describeMissingRequirements,
  isEditedSinceExport,
  isPacketEmpty,
  isPastPacket,
} from '../../domain/packetState';
import { isActive } from '../../domain/status';
import { useStatusActions } from '../../hooks/useStatusActions';
import Notice from '../Notice';
import WarningsNotice from '../packets/WarningsNotice';

const DraftNotice = ({ packet, onMarkReady, onOpenEditor }) => {
  const missingText = describeMissingRequirements(packet);
  if (!missingText) {
    return (
      <Notice
        icon="pencil-outline"
        title="Mark as ready"
        message="This packet stays a draft until you say it’s done."
        onPress={onMarkReady}
      />
    );
  }
  return (
    <Notice
      icon="pencil-outline"
      title={`Needs ${missingText}`}
      message="Then this packet is ready for your sitter."
      onPress={() => onOpenEditor({ form: packet.pets.length === 0 ? 'pets' : 'contacts' })}
    />
  );
};

const PacketNotices = ({ packet, onOpenEditor }) => {
  const { formatter, today } = useLocale();
  const { setManualDraft, startReuse } = useStatusActions(packet, onOpenEditor);

  return (
    <>
      {isPastPacket(packet, today) && (
        <Notice
          tone="success"
          icon="calendar-refresh-outline"
          title="Use again with new dates"
          message={isActive(packet) ? 'This trip has ended.' : 'This packet is archived.'}
          onPress={startReuse}
        />
      )}
      {packet.status === 'draft' && (
        <DraftNotice
          packet={packet}
          onMarkReady={() => setManualDraft(false)}
          onOpenEditor={onOpenEditor}
        />
      )}
      {!isPacketEmpty(packet) && <WarningsNotice packet={packet} onOpenEditor={onOpenEditor} />}
      {isEditedSinceExport(packet) && (
        <Notice
          icon="update"
          title="Edited since your last export"
          message={`The summary from ${formatter.formatTimestamp(packet.lastExportedAt)} may be out of date.`}
        />
      )}
    </>
  );
};

export default PacketNotices;
