import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import AppText from './AppText';

/** A line that the screen reader speaks whenever it changes. iOS has no live regions. */
const LiveText = ({ children: text, ...textProps }) => {
  const previousTextRef = useRef(text);

  useEffect(() => {
    if (text !== previousTextRef.current) {
      previousTextRef.current = text;
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

  return <AppText {...textProps}>{text}</AppText>;
};

export default LiveText;
