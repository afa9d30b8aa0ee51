import { View } from 'react-native';

/** A test reads the document from the `html` prop of the element with testID "html-view". */
const FakeHtmlView = ({ html, accessibilityLabel }) => (
  <View testID="html-view" accessible accessibilityLabel={accessibilityLabel} html={html} />
);

export default FakeHtmlView;
