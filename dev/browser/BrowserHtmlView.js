// The sandbox lacks allow-scripts, as JavaScript is off in the phone's web view.
const BrowserHtmlView = ({ html, accessibilityLabel }) => (
  <iframe title={accessibilityLabel} srcDoc={html} sandbox="allow-same-origin" style={frameStyle} />
);

const frameStyle = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
  colorScheme: 'light',
  background: 'Canvas',
};

export default BrowserHtmlView;
