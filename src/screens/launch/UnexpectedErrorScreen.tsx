import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';

import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { useApp } from '../../ui/contexts/AppContext';
import { PageIllustration } from './PageIllustration';

const MESSAGES = {
  saving: 'Saving your work…',
  saved: 'Your work is saved. Open your design again to pick up where you left off.',
  failed:
    "Your latest changes aren't saved yet. Keep the app open, free up some space and try again.",
};

export function UnexpectedErrorScreen({ onContinue }: { onContinue: () => void }) {
  const { sessions } = useApp();
  const [status, setStatus] = useState<keyof typeof MESSAGES>('saving');

  useEffect(() => {
    if (status !== 'saving') return;
    void sessions.flushChanges().then((isFlushed) => setStatus(isFlushed ? 'saved' : 'failed'));
  }, [sessions, status]);

  return (
    <Screen>
      <EmptyState
        illustration={<PageIllustration icon={TriangleAlert} />}
        title="Something went wrong"
        message={MESSAGES[status]}
      >
        {status === 'failed' && <Button label="Save again" onPress={() => setStatus('saving')} />}
        <Button
          label="Back to my designs"
          variant={status === 'failed' ? 'ghost' : 'primary'}
          busy={status === 'saving'}
          onPress={onContinue}
        />
      </EmptyState>
    </Screen>
  );
}
