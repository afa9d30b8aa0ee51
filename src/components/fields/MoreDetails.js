import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/theme';
import Button from '../Button';

/** Hides rare fields behind a button, unless one of the fields in names has a value. */
const MoreDetails = ({ names, children }) => {
  const { getValues } = useFormContext();
  const [isExpanded, setIsExpanded] = useState(() => getValues(names).some(Boolean));

  if (isExpanded) {
    return children;
  }
  return (
    <Button
      label="More details"
      icon="chevron-down"
      variant="text"
      style={styles.button}
      onPress={() => setIsExpanded(true)}
    />
  );
};

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -spacing.sm, marginVertical: -spacing.sm },
});

export default MoreDetails;
