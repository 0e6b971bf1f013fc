import { useEffect, useState } from 'react';

import { type LeafData } from '../../../document/nodeData';
import { renderTextPreview } from '../../../editor/text/renderTextPreview';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';

/** The content of a tile on a 3× screen. */
const PREVIEW_SIZE_PX = { width: 420, height: 210 };

/** Keyed by the text's JSON. Null stands for a preview that could not be rendered. */
type PreviewUris = Readonly<Record<string, string | null>>;

/** Lets a reopened panel show its previews in the first frame. */
const renderedUris: Record<string, string> = {};

/**
 * Returns an image URI for each text: undefined while it is pending, and null when it failed. Each
 * preview may parse a font, so they are rendered one per timer callback and taps get through.
 */
export function useTextPreviews(texts: readonly LeafData<'text'>[]): (string | null | undefined)[] {
  const { clock } = useApp().services;
  const { resources } = useEditor();
  const [urisByKey, setUrisByKey] = useState<PreviewUris>({ ...renderedUris });
  const uris = texts.map((text) => urisByKey[JSON.stringify(text)]);
  const nextText = texts[uris.indexOf(undefined)];

  useEffect(() => {
    if (!nextText) return;
    return clock.startTimer(async () => {
      const key = JSON.stringify(nextText);
      const uri = await renderTextPreview(nextText, PREVIEW_SIZE_PX, resources).catch(() => null);
      if (uri) renderedUris[key] = uri;
      setUrisByKey((previousUris) => ({ ...previousUris, [key]: uri }));
    }, 0);
  }, [nextText, clock, resources]);

  return uris;
}
