import { fireEvent, render, screen } from '@testing-library/react-native';

import HtmlView from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const renderWebView = () => {
  render(<HtmlView html="<p>Miso</p>" accessibilityLabel="Summary" />);
  return screen.getByLabelText('Summary');
};

test('shows the html inline', () => {
  expect(renderWebView()).toHaveProp('source', { html: '<p>Miso</p>' });
});

test('turns scripts, data detectors and link previews off', () => {
  expect(renderWebView().props).toMatchObject({
    javaScriptEnabled: false,
    dataDetectorTypes: ['none'],
    allowsLinkPreview: false,
  });
});

test('lists every origin, so that no URL is passed to the system', () => {
  expect(renderWebView()).toHaveProp('originWhitelist', ['*']);
});

test('allows the load of the inline document', () => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test.each(['tel:5550100', 'https://example.com/'])('blocks a navigation to %s', (url) => {
  expect(renderWebView().props.onShouldStartLoadWithRequest({ url })).toBe(false);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'mounts a new web view after %s',
  (eventName) => {
    const firstWebView = renderWebView();

    fireEvent(firstWebView, eventName);

    expect(screen.getByLabelText('Summary') === firstWebView).toBe(false);
  },
);
