import { createNavigationContainerRef } from '@react-navigation/native';

import type { StackParamList } from './types';

/** Navigates from outside a screen, for example when a push is opened. */
export const navigationRef = createNavigationContainerRef<StackParamList>();
