import AppText from './AppText';

const Heading = (textProps) => (
  <AppText role="heading" variant="title" color="heading" {...textProps} />
);

export default Heading;
