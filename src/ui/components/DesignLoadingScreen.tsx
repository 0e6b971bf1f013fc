import { router } from 'expo-router';
import FileQuestionMark from 'lucide-react-native/icons/file-question-mark';
import { type ComponentProps } from 'react';

import { describeError } from '../describeError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { Spinner } from './Spinner';

interface DesignLoadingScreenProps extends ComponentProps<typeof ScreenHeader> {
  state: { status: 'loading' } | { status: 'failed'; error: unknown };
}

/** Shown while a screen loads its design, and when the loading fails. */
export function DesignLoadingScreen({ state, ...headerProps }: DesignLoadingScreenProps) {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      {state.status === 'loading' ? (
        <Spinner label="Opening design" />
      ) : (
        <EmptyState icon={FileQuestionMark} {...describeError(state.error)}>
          <Button label="Back to designs" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
