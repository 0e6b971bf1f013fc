import { router } from 'expo-router';
import SwatchBook from 'lucide-react-native/icons/swatch-book';
import { observer } from 'mobx-react-lite';
import { ScrollView, StyleSheet } from 'react-native';

import {
  AUTO_SAVE_SECONDS_OPTIONS,
  type Settings,
  UNDO_LIMIT_OPTIONS,
} from '../../storage/records/settings';
import { Card } from '../../ui/components/Card';
import { SwitchRow } from '../../ui/components/inputs/SwitchRow';
import { ListRow } from '../../ui/components/ListRow';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { Section } from '../../ui/components/Section';
import { Text } from '../../ui/components/Text';
import { useApp } from '../../ui/contexts/AppContext';
import { useRetryableTask } from '../../ui/hooks/useRetryableTask';
import { SPACING } from '../../ui/theme/tokens';
import { useReadableColumn } from '../../ui/theme/useReadableColumn';
import { EntitlementCard } from './EntitlementCard';
import { NumberChoiceRow } from './NumberChoiceRow';
import { ThemePicker } from './ThemePicker';

export const SettingsScreen = observer(function SettingsScreen() {
  const { settings, entitlement } = useApp();
  const { theme, autoSave, autoSaveSeconds, undoLimit, keepHistoryInFile } = settings.value;
  const columnStyle = useReadableColumn();
  const runTask = useRetryableTask();

  function updateSettings(fields: Partial<Settings>) {
    void runTask(() => settings.updateValue(fields));
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" navigation="back" />
      <ScrollView contentContainerStyle={[columnStyle, styles.content]}>
        <EntitlementCard entitlement={entitlement.value} />
        <Section title="Theme">
          <ThemePicker themeId={theme} onChange={(value) => updateSettings({ theme: value })} />
        </Section>
        <Section title="Designs">
          <Card divided>
            <ListRow
              label="My brand"
              description="Your colors, fonts and logos"
              icon={SwatchBook}
              onPress={() => router.navigate('/brand')}
            />
          </Card>
        </Section>
        <Section title="Saving">
          <Card divided>
            <SwitchRow
              label="Auto save"
              description={autoSave ? undefined : "You'll be asked to save when you leave a design"}
              value={autoSave}
              onChange={(value) => updateSettings({ autoSave: value })}
            />
            <NumberChoiceRow
              label="Every"
              values={AUTO_SAVE_SECONDS_OPTIONS}
              suffix=" s"
              value={autoSaveSeconds}
              disabled={!autoSave}
              onChange={(value) => updateSettings({ autoSaveSeconds: value })}
            />
          </Card>
        </Section>
        <Section title="Undo">
          <Card divided>
            <NumberChoiceRow
              label="Steps"
              values={UNDO_LIMIT_OPTIONS}
              value={undoLimit}
              onChange={(value) => updateSettings({ undoLimit: value })}
            />
            <SwitchRow
              label="Keep history in saved files"
              description="Undo still works when you reopen one"
              value={keepHistoryInFile}
              onChange={(value) => updateSettings({ keepHistoryInFile: value })}
            />
          </Card>
        </Section>
        <Section title="About">
          <Card divided>
            <ListRow label="Licenses and credits" onPress={() => router.navigate('/licenses')} />
          </Card>
          <Text variant="caption" color="textMuted">
            Your designs stay on this device. The app works offline, needs no account and collects
            no data.
          </Text>
        </Section>
      </ScrollView>
    </Screen>
  );
});

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
