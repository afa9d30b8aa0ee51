import { useState } from 'react';
import { WebView } from 'react-native-webview';

// WebView passes a URL outside originWhitelist to the system without asking. With every origin
// listed, each navigation reaches isInlineDocument instead.
const ALL_ORIGINS = ['*'];
const NO_DATA_DETECTORS = ['none'];

const isInlineDocument = ({ url }) => url === 'about:blank';

const HtmlView = ({ html, accessibilityLabel }) => {
  const [restartCount, setRestartCount] = useState(0);

  // The system may end the web view's process in the background, which leaves the view blank.
  const handleProcessExit = () => setRestartCount(restartCount + 1);

  return (
    <WebView
      key={restartCount}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      javaScriptEnabled={false}
      cacheEnabled={false}
      allowsLinkPreview={false}
      dataDetectorTypes={NO_DATA_DETECTORS}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isInlineDocument}
      onContentProcessDidTerminate={handleProcessExit}
      onRenderProcessGone={handleProcessExit}
    />
  );
};

export default HtmlView;
