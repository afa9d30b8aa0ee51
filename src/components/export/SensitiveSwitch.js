import SwitchRow from '../SwitchRow';

const SensitiveSwitch = ({ options }) => (
  <SwitchRow
    label="Include sensitive access notes"
    value={options.includeSensitive}
    labelVariant="small"
    onChange={options.setIncludeSensitive}
  />
);

export default SensitiveSwitch;
