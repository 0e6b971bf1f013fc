import { createContext, use } from 'react';

import { type Editor } from '../../editor/editor';

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('useEditor requires an EditorContext provider');
  return editor;
}
