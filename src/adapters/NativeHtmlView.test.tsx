import { render, screen } from '@testing-library/react-native';

import { NativeHtmlView } from './NativeHtmlView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebView(onPressLink = jest.fn()) {
  render(<NativeHtmlView html="<p>Body</p>" title="Guide" onPressLink={onPressLink} />);
  return screen.getByLabelText('Guide').props;
}

test('JavaScript is off', () => {
  expect(renderWebView().javaScriptEnabled).toBe(false);
});

test('the library is left no URL to open by itself', () => {
  expect(renderWebView().originWhitelist).toEqual(['*']);
});

test('the document itself may load', () => {
  expect(renderWebView().onShouldStartLoadWithRequest({ url: 'about:blank' })).toBe(true);
});

test('an https link goes to onPressLink instead of loading', () => {
  const onPressLink = jest.fn();
  const { onShouldStartLoadWithRequest } = renderWebView(onPressLink);

  expect(onShouldStartLoadWithRequest({ url: 'https://example.com/fees' })).toBe(false);
  expect(onPressLink).toHaveBeenCalledWith('https://example.com/fees');
});

test.each(['http://example.com', 'tel:0300000001', 'machipit://account/delete'])(
  '%s is neither loaded nor opened',
  (url) => {
    const onPressLink = jest.fn();
    const { onShouldStartLoadWithRequest } = renderWebView(onPressLink);

    expect(onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onPressLink).not.toHaveBeenCalled();
  },
);
