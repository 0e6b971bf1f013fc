import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { View } from 'react-native';

import { type Color } from '../../document/paint';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { Text } from '../../ui/components/Text';
import { TileGrid } from '../../ui/components/TileGrid';
import { Touchable } from '../../ui/components/Touchable';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { useTheme } from '../../ui/theme/ThemeContext';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme/tokens';
import { CustomColorPicker } from '../editor/color/CustomColorPicker';
import { useBrand } from './useBrand';
import { useRemoveMenu } from './useRemoveMenu';

export const BrandColors = observer(function BrandColors() {
  const styles = useStyles();
  const { accent } = useTheme().colors;
  const brand = useBrand();
  const showRemoveMenu = useRemoveMenu('Remove color');
  const [newColor, setNewColor] = useState<Color | null>(null);

  function saveColor(color: Color) {
    brand.addColor(color);
    setNewColor(null);
  }

  return (
    <Card padded>
      <TileGrid columnCount={4}>
        {brand.colors.map((color) => (
          <Touchable
            key={color}
            label={`Color ${color}`}
            onPress={(event) => showRemoveMenu(event, () => brand.removeColor(color))}
            style={styles.tile}
          >
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text
              variant="footnote"
              color="textMuted"
              align="center"
              tabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {color}
            </Text>
          </Touchable>
        ))}
        <Touchable
          label="Add color"
          selected={newColor !== null}
          onPress={() => setNewColor(newColor ? null : accent)}
          style={styles.tile}
        >
          <View style={[styles.swatch, newColor !== null && { backgroundColor: newColor }]}>
            {newColor === null && <Icon icon={Plus} color="accent" />}
          </View>
          <Text variant="footnote" weight="semibold" color="accent" align="center">
            Add color
          </Text>
        </Touchable>
      </TileGrid>
      {newColor !== null && (
        <>
          <CustomColorPicker color={newColor} edit={{ onChange: setNewColor }} />
          <View style={styles.buttons}>
            <Button
              label="Cancel"
              variant="secondary"
              size="compact"
              onPress={() => setNewColor(null)}
              style={styles.button}
            />
            <Button
              label="Save color"
              size="compact"
              onPress={() => saveColor(newColor)}
              style={styles.button}
            />
          </View>
        </>
      )}
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  tile: { gap: SPACING.xs },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: FIXED_COLORS.hairline,
    backgroundColor: colors.surfaceMuted,
  },
  buttons: { flexDirection: 'row', gap: SPACING.sm },
  button: { flex: 1 },
}));
