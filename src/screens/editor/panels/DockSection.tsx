import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../../ui/components/IconButton';
import { Text } from '../../../ui/components/Text';
import { SPACING } from '../../../ui/theme/tokens';

interface DockSectionProps {
  title: string;
  isExpanded: boolean;
  onToggle: () => void;
  /** The share of the dock's height while expanded, relative to the other section. */
  flex?: number;
  headerActions?: ReactNode;
  children: ReactNode;
}

export function DockSection({
  title,
  isExpanded,
  onToggle,
  flex = 1,
  headerActions,
  children,
}: DockSectionProps) {
  return (
    <View style={isExpanded && { flex }}>
      <DockHeader title={title}>
        {isExpanded && headerActions}
        <IconButton
          label={`${isExpanded ? 'Fold' : 'Unfold'} ${title}`}
          icon={isExpanded ? ChevronUp : ChevronDown}
          iconSize={20}
          onPress={onToggle}
        />
      </DockHeader>
      {isExpanded && <View style={styles.fill}>{children}</View>}
    </View>
  );
}

interface DockHeaderProps {
  title: string;
  /** Shown instead of the title. */
  tabs?: ReactNode;
  children: ReactNode;
}

export function DockHeader({ title, tabs, children }: DockHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.fill}>
        {tabs ?? (
          <Text role="heading" variant="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
});
