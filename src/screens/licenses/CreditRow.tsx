import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/components/Icon';
import { ListRow } from '../../ui/components/ListRow';
import { Text } from '../../ui/components/Text';
import { Touchable } from '../../ui/components/Touchable';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADIUS, SPACING } from '../../ui/theme/tokens';
import { type Credit } from './credit';

interface CreditRowProps {
  credit: Credit;
  paragraphs: readonly string[];
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card, which expands to show the license text. */
export function CreditRow({ credit, paragraphs, isFirst, isLast }: CreditRowProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Touchable
        label={credit.name}
        accessibilityHint={credit.summary}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <ListRow
          label={credit.name}
          description={credit.summary}
          trailing={
            <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textMuted" />
          }
        />
      </Touchable>
      {isExpanded &&
        credit.paragraphIndexes.map((paragraphIndex, index) => (
          <Text
            key={index}
            selectable
            variant="footnote"
            color="textMuted"
            style={styles.paragraph}
          >
            {paragraphs[paragraphIndex]}
          </Text>
        ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  paragraph: { paddingVertical: SPACING.xs },
}));
