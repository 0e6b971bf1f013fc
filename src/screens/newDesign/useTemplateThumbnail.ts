import { useEffect, useState } from 'react';

import { type Template } from '../../catalog/templates/template';
import { type AppStores } from '../../editor/session/appStores';
import { TemplateThumbnailStore } from '../../storage/TemplateThumbnailStore';
import { useApp } from '../../ui/contexts/AppContext';

/** The store is created here and not with the other stores, so that launch loads no template code. */
const storesByApp = new WeakMap<AppStores, TemplateThumbnailStore>();

function getThumbnailStore(app: AppStores): TemplateThumbnailStore {
  const store = storesByApp.get(app) ?? new TemplateThumbnailStore(app);
  storesByApp.set(app, store);
  return store;
}

/** Returns the thumbnail's URI: undefined while it loads, and null when it cannot be rendered. */
export function useTemplateThumbnail(template: Template): string | null | undefined {
  const store = getThumbnailStore(useApp());
  const [result, setResult] = useState<{ template: Template; uri: string | null }>();

  useEffect(() => {
    const controller = new AbortController();
    void store
      .loadUri(template, controller.signal)
      .catch(() => null)
      .then((uri) => {
        if (!controller.signal.aborted) setResult({ template, uri });
      });
    return () => controller.abort();
  }, [store, template]);

  // The list recycles a card for another template.
  return result?.template === template ? result.uri : store.getLoadedUri(template);
}
