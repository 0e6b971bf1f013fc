import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';

import { Button } from '../../ui/components/Button';
import { EmptyState } from '../../ui/components/EmptyState';
import { Screen } from '../../ui/components/Screen';
import { PageIllustration } from './PageIllustration';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        illustration={<PageIllustration icon={Unlink} />}
        title="Nothing here"
        message="This link doesn't lead to any screen in the app. Your designs are where you left them."
      >
        <Button label="Back to my designs" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
