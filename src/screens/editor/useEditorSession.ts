import { useEffect, useState } from 'react';

import { type DesignId } from '../../document/design';
import { type EditorSession } from '../../editor/session/EditorSession';
import { useApp } from '../../ui/contexts/AppContext';

type SessionState =
  | { status: 'loading' }
  | { status: 'open'; session: EditorSession }
  | { status: 'failed'; error: unknown };

/** Keeps the design open while the component is mounted. */
export function useEditorSession(designId: DesignId): SessionState {
  const { sessions } = useApp();
  const [state, setState] = useState<SessionState>({ status: 'loading' });

  useEffect(() => {
    let isMounted = true;
    const opening = sessions.openSession(designId).then(
      (session): SessionState => ({ status: 'open', session }),
      (error: unknown): SessionState => ({ status: 'failed', error }),
    );
    void opening.then((result) => {
      if (isMounted) setState(result);
    });
    return () => {
      isMounted = false;
      void opening.then(async (result) => {
        if (result.status === 'open') await sessions.closeSession(result.session);
      });
    };
  }, [sessions, designId]);

  return state;
}
