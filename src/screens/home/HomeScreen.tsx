import { router } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/components/IconButton';
import { Screen } from '../../ui/components/Screen';
import { Text } from '../../ui/components/Text';
import { useApp } from '../../ui/contexts/AppContext';
import { BusyOverlay } from '../../ui/overlays/BusyOverlay';
import { SPACING } from '../../ui/theme/tokens';
import { DesignGallery } from './DesignGallery';
import { EmptyHome } from './EmptyHome';
import { useDesignFileImport } from './useDesignFileImport';

export const HomeScreen = observer(function HomeScreen() {
  const { summaries } = useApp().library;
  const { isImporting, pickDesignFile } = useDesignFileImport();
  const isEmpty = summaries.length === 0;

  return (
    <Screen>
      <View style={styles.header}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          Designs
        </Text>
        {!isEmpty && <IconButton label="Open file" icon={FolderOpen} onPress={pickDesignFile} />}
        <IconButton label="Settings" icon={Settings} onPress={() => router.navigate('/settings')} />
      </View>
      {isEmpty ? (
        <EmptyHome onOpenFile={pickDesignFile} />
      ) : (
        <DesignGallery summaries={summaries} />
      )}
      {isImporting && <BusyOverlay label="Opening file…" />}
    </Screen>
  );
});

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  title: { flex: 1 },
});
