import Check from 'lucide-react-native/icons/check';
import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

export const SHEET_HEADER_HEIGHT = 60;

interface SheetHeaderContent {
  title: string;
  tabs: ReactNode;
  actions: ReactNode;
  onDone: () => void;
}

/** The bottom sheet takes its handle as a component and passes it none of the caller's props. */
export const SheetHeaderContext = createContext<SheetHeaderContent | null>(null);

export function SheetHeader() {
  const styles = useStyles();
  const { insets } = useLayout();
  const content = use(SheetHeaderContext);
  if (!content) throw new Error('SheetHeader must be rendered by Sheet');

  return (
    <View style={[styles.header, { marginLeft: insets.left, marginRight: insets.right }]}>
      <View style={styles.grabber} />
      <View style={styles.row}>
        <View style={styles.title}>
          {content.tabs ?? (
            <Text role="heading" variant="heading" numberOfLines={1}>
              {content.title}
            </Text>
          )}
        </View>
        {content.actions}
        <IconButton label="Done" icon={Check} variant="muted" onPress={content.onDone} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { height: SHEET_HEADER_HEIGHT, paddingTop: SPACING.sm },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.border,
  },
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.md,
  },
  title: { flex: 1 },
}));
