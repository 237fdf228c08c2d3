import { createContext, useContext } from 'react';

export const BottomInsetContext = createContext(0);

/** Returns the height of the system bar that covers the bottom of the enclosing Screen's content. */
export function useBottomInset(): number {
  return useContext(BottomInsetContext);
}
