import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PermissionDeniedError } from '../../../services/errors';
import { type ExternalFile } from '../../../services/services';
import { Icon } from '../../../ui/components/Icon';
import { Notice } from '../../../ui/components/Notice';
import { Text } from '../../../ui/components/Text';
import { TileGrid } from '../../../ui/components/TileGrid';
import { Touchable } from '../../../ui/components/Touchable';
import { useApp } from '../../../ui/contexts/AppContext';
import { describeError } from '../../../ui/describeError';
import { useExclusiveTask } from '../../../ui/hooks/useExclusiveTask';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { useTheme } from '../../../ui/theme/ThemeContext';
import { RADIUS, SPACING } from '../../../ui/theme/tokens';

const ICON_SIZE = 26;
const SOURCES = [
  { id: 'photoLibrary', label: 'Library', icon: Images },
  { id: 'camera', label: 'Camera', icon: Camera },
  { id: 'files', label: 'Files', icon: FolderOpen },
] as const;

interface ImageSourceChooserProps {
  /** Explains a denied photo library permission before the user picks a source. */
  checksAccessOnMount?: boolean;
  /** The chooser is busy until the promise settles, and explains a rejection. */
  onPick: (file: ExternalFile) => Promise<void>;
}

export function ImageSourceChooser({
  checksAccessOnMount = false,
  onPick,
}: ImageSourceChooserProps) {
  const { filePicker, imagePicker, systemSettings } = useApp().services;
  const { colors } = useTheme();
  const styles = useStyles();
  const { runningId, runTask } = useExclusiveTask();
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    if (checksAccessOnMount) imagePicker.checkLibraryAccess().catch(setError);
  }, [checksAccessOnMount, imagePicker]);

  async function pickImage(sourceId: (typeof SOURCES)[number]['id']) {
    setError(null);
    try {
      const file = await (sourceId === 'files'
        ? filePicker.pickFile('image')
        : imagePicker.pickImage(sourceId));
      if (file) await onPick(file);
    } catch (pickError) {
      setError(pickError);
    }
  }

  const settingsAction = {
    label: 'Open settings',
    onPress: () => void runTask('settings', () => systemSettings.openAppSettings()),
  };
  return (
    <>
      {error !== null && (
        <Notice
          tone="warning"
          {...describeError(error)}
          action={error instanceof PermissionDeniedError ? settingsAction : undefined}
        />
      )}
      <TileGrid columnCount={SOURCES.length}>
        {SOURCES.map(({ id, label, icon }) => {
          const isBusy = runningId === id;
          return (
            <Touchable
              key={id}
              label={label}
              aria-busy={isBusy}
              disabled={runningId !== null && !isBusy}
              onPress={() => void runTask(id, () => pickImage(id))}
              style={styles.tile}
            >
              <View style={styles.icon}>
                {isBusy ? (
                  <ActivityIndicator color={colors.accent} />
                ) : (
                  <Icon icon={icon} size={ICON_SIZE} color="accent" />
                )}
              </View>
              <Text variant="label">{isBusy ? 'Loading…' : label}</Text>
            </Touchable>
          );
        })}
      </TileGrid>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surfaceMuted,
  },
  icon: { justifyContent: 'center', height: ICON_SIZE },
}));
