import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '../../ui/components/IconButton';
import { Text } from '../../ui/components/Text';

interface PagerProps {
  noun: string;
  index: number;
  count: number;
  onChange: (index: number) => void;
  style?: StyleProp<ViewStyle>;
}

export function Pager({ noun, index, count, onChange, style }: PagerProps) {
  return (
    <View style={[styles.pager, style]}>
      <IconButton
        label={`Previous ${noun.toLowerCase()}`}
        icon={ChevronLeft}
        disabled={index === 0}
        onPress={() => onChange(index - 1)}
      />
      <Text variant="label" tabular aria-live="polite">
        {`${noun} ${index + 1} of ${count}`}
      </Text>
      <IconButton
        label={`Next ${noun.toLowerCase()}`}
        icon={ChevronRight}
        disabled={index === count - 1}
        onPress={() => onChange(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
});
