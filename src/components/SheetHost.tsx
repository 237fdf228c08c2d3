import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
  useContext,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import { layout } from './Layout';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Shows sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactNode {
  const [sheetCount, setSheetCount] = useState(0);

  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the view is flattened while no sheet is open, and opening one remounts the native stack.
          collapsable={false}
          importantForAccessibility={sheetCount > 0 ? 'no-hide-descendants' : 'auto'}
          accessibilityElementsHidden={sheetCount > 0}
          style={layout.fill}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Counts as an open sheet of the SheetHost for as long as it is in the portal. */
export function SheetContainer({ children }: PropsWithChildren): ReactNode {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return children;
}
