import ExportSheet from './ExportSheet';
import { useSummaryOptions } from '../../hooks/useSummaryOptions';

/** An ExportSheet outside Preview. It owns its options, so they reset each time it opens. */
const StandaloneExportSheet = (sheetProps) => {
  const options = useSummaryOptions();
  return <ExportSheet options={options} {...sheetProps} />;
};

export default StandaloneExportSheet;
