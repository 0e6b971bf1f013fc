import { FONT_IDS, type FontId } from '../../../document/textProps';
import { FONT_FAMILIES } from '../../../text/fonts/fontCatalog';
import { TileGrid } from '../../../ui/components/TileGrid';
import { Touchable } from '../../../ui/components/Touchable';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme/tokens';
import { FontLabel } from './FontLabel';

interface FontGridProps {
  value: FontId | null;
  onChange: (fontId: FontId) => void;
  /** Listed before the other fonts. */
  preferredFontIds?: readonly FontId[];
}

export function FontGrid({ value, onChange, preferredFontIds = [] }: FontGridProps) {
  const styles = useStyles();
  return (
    <TileGrid columnCount={3}>
      {[...new Set([...preferredFontIds, ...FONT_IDS])].map((fontId) => (
        <Touchable
          key={fontId}
          role="radio"
          label={FONT_FAMILIES[fontId].name}
          checked={fontId === value}
          onPress={() => onChange(fontId)}
          style={[styles.tile, fontId === value && styles.selected]}
        >
          <FontLabel fontId={fontId} color={fontId === value ? 'accent' : 'text'} />
        </Touchable>
      ))}
    </TileGrid>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    height: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));
