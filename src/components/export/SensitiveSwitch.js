import SwitchRow from '../SwitchRow';

const SensitiveSwitch = ({ options, style }) => (
  <SwitchRow
    label="Include sensitive access notes"
    value={options.includeSensitive}
    style={style}
    onChange={options.setIncludeSensitive}
  />
);

export default SensitiveSwitch;
