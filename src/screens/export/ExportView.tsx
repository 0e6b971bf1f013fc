import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { type DesignSequence } from '../../export/designSequence';
import { type DesignState } from '../../storage/designState';
import { Button } from '../../ui/components/Button';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { SPACING } from '../../ui/theme/tokens';
import { ExportPreview } from './ExportPreview';
import { isRasterFormat, type ExportSettings } from './exportSettings';
import { FormatPicker } from './FormatPicker';
import { FormatOptions } from './options/FormatOptions';
import { PreviewLayout } from './PreviewLayout';
import { ProgressDialog } from './ProgressDialog';
import { useExportActions } from './useExportActions';

interface ExportViewProps {
  /** Keep its identity between renders. */
  sequence: DesignSequence;
  /** The content of a design file. Null hides that format. */
  designState: DesignState | null;
  initialSettings: ExportSettings;
  /** Returns to an earlier step of the same route. Without it, the header closes the route. */
  onBack?: () => void;
}

/** The whole Export screen for one design or for a sequence of them. */
export function ExportView({ sequence, designState, initialSettings, onBack }: ExportViewProps) {
  const [settings, setSettings] = useState(initialSettings);
  const onChange = (changes: Partial<ExportSettings>) =>
    setSettings((current) => ({ ...current, ...changes }));
  const { progress, startExport, cancelExport } = useExportActions(sequence, designState, onChange);
  const settingsProps = { sequence, settings, onChange };

  return (
    <Screen>
      <ScreenHeader
        title="Export"
        navigation={onBack ? 'back' : 'close'}
        onNavigate={onBack}
        trailing={
          settings.format === 'pdf' && (
            <Button
              label="Print"
              icon={Printer}
              variant="ghost"
              size="compact"
              onPress={() => void startExport('print', settings)}
            />
          )
        }
      />
      <PreviewLayout
        renderPreview={(style) => <ExportPreview {...settingsProps} style={style} />}
        actions={
          <>
            <Button
              label="Save to device"
              icon={Download}
              variant="secondary"
              style={styles.action}
              onPress={() =>
                void startExport(isRasterFormat(settings.format) ? 'photos' : 'files', settings)
              }
            />
            <Button
              label="Share"
              icon={Share}
              style={styles.action}
              onPress={() => void startExport('share', settings)}
            />
          </>
        }
      >
        <FormatPicker
          value={settings.format}
          hasDesignFile={designState !== null}
          onChange={(format) => onChange({ format })}
        />
        <FormatOptions {...settingsProps} hasMergeList={Boolean(designState?.mergeList)} />
      </PreviewLayout>
      {progress && <ProgressDialog progress={progress} onCancel={cancelExport} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, paddingHorizontal: SPACING.sm },
});
