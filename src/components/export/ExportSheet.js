import { useState } from 'react';
import { View } from 'react-native';

import ExportFormatRow from './ExportFormatRow';
import HandoffTimesNotice from './HandoffTimesNotice';
import LayoutPicker from './LayoutPicker';
import LeakedCodeSheet from './LeakedCodeSheet';
import SensitiveSwitch from './SensitiveSwitch';
import { hasTripDates } from '../../domain/trip';
import { listSensitiveDigitWarnings } from '../../domain/warnings/sensitiveDigitWarnings';
import { useExport } from '../../hooks/useExport';
import Notice from '../Notice';
import WarningsNotice from '../packets/WarningsNotice';
import Sheet from '../sheets/Sheet';

const SUMMARY_FORMATS = ['pdf', 'textFile', 'message'];

const ExportSheet = ({ packet, options, onOpenEditor, onClose }) => {
  const { exportPacket, runningFormat } = useExport(packet, options);
  const [unconfirmedFormat, setUnconfirmedFormat] = useState(null);

  const omitsNotes = !options.includeSensitive && packet.accessNotes.some((note) => note.sensitive);
  const leakWarnings = omitsNotes ? listSensitiveDigitWarnings(packet) : [];

  const handleFormatPress = (format) =>
    leakWarnings.length > 0 ? setUnconfirmedFormat(format) : exportPacket(format);

  const handleConfirmLeak = () => {
    setUnconfirmedFormat(null);
    exportPacket(unconfirmedFormat);
  };

  const handleOpenEditor = (target) => {
    onClose();
    onOpenEditor(target);
  };

  return (
    <>
      <Sheet title="Export" onClose={onClose}>
        <WarningsNotice packet={packet} onOpenEditor={handleOpenEditor} />
        <HandoffTimesNotice packet={packet} onOpenEditor={handleOpenEditor} />
        <LayoutPicker layout={options.layout} onChange={options.setLayout} />
        {options.layout === 'dayByDay' && !hasTripDates(packet) && (
          <Notice
            icon="calendar-blank-outline"
            message="Add trip dates to get a checklist for each day."
            onPress={() => handleOpenEditor({ form: 'trip' })}
          />
        )}
        <View>
          <SensitiveSwitch options={options} />
          {SUMMARY_FORMATS.map((format) => (
            <ExportFormatRow
              key={format}
              format={format}
              isBusy={format === runningFormat}
              onPress={() => handleFormatPress(format)}
            />
          ))}
          {omitsNotes && (
            <ExportFormatRow
              format="sensitiveNotes"
              isBusy={runningFormat === 'sensitiveNotes'}
              onPress={() => exportPacket('sensitiveNotes')}
            />
          )}
        </View>
      </Sheet>
      {unconfirmedFormat && (
        <LeakedCodeSheet
          warnings={leakWarnings}
          onFix={handleOpenEditor}
          onConfirm={handleConfirmLeak}
          onClose={() => setUnconfirmedFormat(null)}
        />
      )}
    </>
  );
};

export default ExportSheet;
