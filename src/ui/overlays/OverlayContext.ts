import { createContext, use } from 'react';

import { type OverlayStore } from './OverlayStore';

export const OverlayContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = use(OverlayContext);
  if (!store) throw new Error('useOverlayStore must be called below UiProvider');
  return store;
}
