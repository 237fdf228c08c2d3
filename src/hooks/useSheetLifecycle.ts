import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

/** Presents a sheet while mounted, and calls `onClose` on Android back or when its screen loses focus. */
export function useSheetLifecycle(onClose: () => void): RefObject<BottomSheetModal | null> {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isScreenFocused = useIsFocused();
  const requestClose = useEffectEvent(onClose);
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  // Unmounted without `dismiss`, the modal stays in its portal if it has not started to open,
  // or if the keyboard hides while it closes. A layout cleanup runs before the ref is cleared.
  useLayoutEffect(() => () => sheetRef.current?.dismiss(), []);

  useEffect(() => {
    if (!isScreenFocused) requestClose();
  }, [isScreenFocused]);

  return sheetRef;
}
