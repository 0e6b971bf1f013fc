import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useTransition } from 'react';

import { StorageFullError } from '../../services/errors';
import { UnsupportedVersionError } from '../../storage/errors';
import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { describeError, type ErrorDescription } from '../../ui/describeError';
import { useToast } from '../../ui/overlays/useToast';
import { PageIllustration } from './PageIllustration';

interface StorageErrorScreenProps {
  error: unknown;
  /** Resolves to whether the storage opened. */
  onRetry: () => Promise<boolean>;
}

export function StorageErrorScreen({ error, onRetry }: StorageErrorScreenProps) {
  const toast = useToast();
  const [isRetrying, startTransition] = useTransition();

  function retryLaunch() {
    startTransition(async () => {
      if (!(await onRetry())) toast.showToast({ message: "Still can't open your designs" });
    });
  }

  return (
    <Screen>
      <EmptyState
        illustration={<PageIllustration icon={HardDrive} />}
        {...describeStorageError(error)}
      >
        <Button label="Try again" busy={isRetrying} onPress={retryLaunch} />
      </EmptyState>
    </Screen>
  );
}

function describeStorageError(error: unknown): ErrorDescription {
  if (error instanceof StorageFullError) return describeError(error);
  if (error instanceof UnsupportedVersionError) {
    return {
      title: 'Update the app',
      message: 'Your designs were saved by a newer version. Update the app to open them.',
    };
  }
  return {
    title: "Can't open your designs",
    message: 'Nothing has been deleted. Try again, or restart this device if it keeps happening.',
  };
}
