import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard } from 'react-native';

import { useHardwareBack } from './useHardwareBack';

/** Presents a sheet on mount, and calls `onClose` on Android back or when its screen loses focus. */
export function useSheetLifecycle(onClose: () => void): RefObject<BottomSheetModal | null> {
  const sheetRef = useRef<BottomSheetModal>(null);
  const isScreenFocused = useIsFocused();
  const requestClose = useEffectEvent(onClose);
  useHardwareBack(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    sheetRef.current?.present();
  }, []);

  useEffect(() => {
    if (!isScreenFocused) requestClose();
  }, [isScreenFocused]);

  return sheetRef;
}
