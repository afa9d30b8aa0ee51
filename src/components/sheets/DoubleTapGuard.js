import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 400;

/** Ignores touches just after mounting, so the tap that asked a question cannot also answer it. */
const DoubleTapGuard = ({ children }) => {
  const [isBlocking, setIsBlocking] = useState(true);

  useEffect(() => {
    const timeout = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <View collapsable={false} style={isBlocking && styles.blocking}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'box-only' },
});

export default DoubleTapGuard;
