import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { TextField } from './TextField';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  containerStyle?: StyleProp<ViewStyle>;
}

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      {...props}
      role="searchbox"
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon icon={Search} size={18} color="textMuted" />}
      trailing={
        props.value !== '' && (
          <IconButton
            label="Clear search"
            icon={X}
            iconSize={18}
            color="textMuted"
            onPress={() => props.onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { margin: -SPACING.sm } });
