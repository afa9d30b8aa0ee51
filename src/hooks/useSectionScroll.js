import { useCallback, useRef, useState } from 'react';

import { spacing } from '../styles/theme';

const ACTIVATION_MARGIN = 96;
const SCROLL_ANIMATION_MS = 800;

/** Links a page of sections to its navigation: scrolls to a section, and tracks the one in view. */
export const useSectionScroll = (sectionKeys) => {
  const [activeKey, setActiveKey] = useState(sectionKeys[0]);
  const scrollViewRef = useRef(null);
  const offsetsRef = useRef({});
  const pendingKeyRef = useRef(null);
  const trackingResumesAtRef = useRef(0);

  const scrollToSection = (sectionKey, { animated = true } = {}) => {
    // The last sections cannot reach the top, so tracking would deselect them at once.
    trackingResumesAtRef.current = Date.now() + SCROLL_ANIMATION_MS;
    setActiveKey(sectionKey);
    // The first section keeps the notices above it in view.
    const offset = sectionKey === sectionKeys[0] ? 0 : offsetsRef.current[sectionKey] - spacing.md;
    scrollViewRef.current?.scrollTo({ y: offset, animated });
  };

  /** Chooses the section at which the page opens the next time it mounts. */
  const setInitialSection = useCallback((sectionKey) => {
    pendingKeyRef.current = sectionKey;
  }, []);

  const handleSectionLayout = (sectionKey, { nativeEvent }) => {
    offsetsRef.current[sectionKey] = nativeEvent.layout.y;
    if (pendingKeyRef.current === sectionKey) {
      pendingKeyRef.current = null;
      scrollToSection(sectionKey, { animated: false });
    }
  };

  const handleScroll = ({ nativeEvent }) => {
    if (Date.now() >= trackingResumesAtRef.current) {
      const threshold = nativeEvent.contentOffset.y + ACTIVATION_MARGIN;
      setActiveKey(
        sectionKeys.findLast((key) => offsetsRef.current[key] <= threshold) ?? sectionKeys[0],
      );
    }
  };

  return {
    activeKey,
    scrollToSection,
    setInitialSection,
    pageProps: { scrollViewRef, onSectionLayout: handleSectionLayout, onScroll: handleScroll },
  };
};
