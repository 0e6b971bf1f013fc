import { useCallback, useEffect, useState } from 'react';

import { createAppStores, type AppStores } from '../../editor/session/appStores';
import { useServices } from '../../ui/contexts/ServicesContext';

type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; app: AppStores };

/** Opens the storage on mount. `openStorage` retries, and resolves to whether it succeeded. */
export function useLaunch(): { launch: LaunchState; openStorage: () => Promise<boolean> } {
  const services = useServices();
  const [launch, setLaunch] = useState<LaunchState>({ status: 'loading' });

  const openStorage = useCallback(async () => {
    try {
      setLaunch({ status: 'ready', app: await createAppStores(services) });
      return true;
    } catch (error) {
      setLaunch({ status: 'failed', error });
      return false;
    }
  }, [services]);

  useEffect(() => {
    void openStorage();
  }, [openStorage]);

  return { launch, openStorage };
}
