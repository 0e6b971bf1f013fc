import { createContext, use } from 'react';

import { type AppStores } from '../../editor/session/appStores';

export const AppContext = createContext<AppStores | null>(null);

export function useApp(): AppStores {
  const app = use(AppContext);
  if (!app) throw new Error('useApp requires an AppContext provider');
  return app;
}
