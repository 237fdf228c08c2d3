import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import '../i18n';
import { Notice } from './Notice';

// Outside App the icon font is not preloaded, so an icon would render again after the test.
jest.mock('./Icon', () => ({ Icon: 'Icon' }));

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

beforeEach(() => announce.mockClear());

test('an error is announced on iOS only, since Android reads its live region', () => {
  render(<Notice tone="danger" message="Saving failed" />);

  expect(announce).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a plain note is not announced', () => {
  render(<Notice message="Prices include tax" />);

  expect(announce).not.toHaveBeenCalled();
});
