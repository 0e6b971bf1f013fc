import Download from 'lucide-react-native/icons/download';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { type DesignSequence } from '../../export/designSequence';
import { type DesignState } from '../../storage/designState';
import { Button } from '../../ui/components/Button';
import { Screen } from '../../ui/components/Screen';
import { ScreenHeader } from '../../ui/components/ScreenHeader';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { READABLE_WIDTH, SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { ExportPreview } from './ExportPreview';
import { isRasterFormat, type ExportSettings } from './exportSettings';
import { FormatPicker } from './FormatPicker';
import { FormatOptions } from './options/FormatOptions';
import { ProgressDialog } from './ProgressDialog';
import { useExportActions } from './useExportActions';

const OPTIONS_COLUMN_WIDTH = 420;
const PREVIEW_HEIGHT_RATIOS = { phone: 0.34, tablet: 0.52 };

interface ExportViewProps {
  /** Keep its identity between renders. */
  sequence: DesignSequence;
  /** The content of a design file. Null hides that format. */
  designState: DesignState | null;
  initialSettings: ExportSettings;
}

/** The whole Export screen for one design or for a sequence of them. */
export function ExportView({ sequence, designState, initialSettings }: ExportViewProps) {
  const styles = useStyles();
  const { width, height, isTablet, insets } = useLayout();
  const [settings, setSettings] = useState(initialSettings);
  const onChange = (changes: Partial<ExportSettings>) =>
    setSettings((current) => ({ ...current, ...changes }));
  const { progress, startExport, cancelExport } = useExportActions(sequence, designState, onChange);
  const settingsProps = { sequence, settings, onChange };
  const isSideBySide = width > height;
  const previewHeight = height * PREVIEW_HEIGHT_RATIOS[isTablet ? 'tablet' : 'phone'];

  return (
    <Screen>
      <ScreenHeader
        title="Export"
        navigation="close"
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
      <View style={styles.columns}>
        {isSideBySide && (
          <ExportPreview
            {...settingsProps}
            style={[styles.sidePreview, { marginBottom: Math.max(insets.bottom, SPACING.md) }]}
          />
        )}
        <View style={isSideBySide ? styles.sideColumn : styles.fullColumn}>
          <KeyboardAwareScrollView
            bottomOffset={SPACING.xl}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.readable, styles.options]}
          >
            {!isSideBySide && (
              <ExportPreview {...settingsProps} style={{ height: previewHeight }} />
            )}
            <FormatPicker
              value={settings.format}
              hasDesignFile={designState !== null}
              onChange={(format) => onChange({ format })}
            />
            <FormatOptions {...settingsProps} hasMergeList={Boolean(designState?.mergeList)} />
          </KeyboardAwareScrollView>
          <View
            style={[
              !isSideBySide && styles.footer,
              { paddingBottom: Math.max(insets.bottom, SPACING.md) },
            ]}
          >
            <View style={[styles.readable, styles.actions]}>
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
            </View>
          </View>
        </View>
      </View>
      {progress && <ProgressDialog progress={progress} onCancel={cancelExport} />}
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  columns: { flex: 1, flexDirection: 'row' },
  fullColumn: { flex: 1 },
  sideColumn: { width: OPTIONS_COLUMN_WIDTH, maxWidth: '60%' },
  sidePreview: { flex: 1, marginLeft: SPACING.lg },
  readable: {
    width: '100%',
    maxWidth: READABLE_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  options: { gap: SPACING.md, paddingBottom: SPACING.lg },
  footer: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', gap: SPACING.sm, paddingTop: SPACING.md },
  action: { flex: 1, paddingHorizontal: SPACING.sm },
}));
