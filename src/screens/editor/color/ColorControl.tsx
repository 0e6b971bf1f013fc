import Pipette from 'lucide-react-native/icons/pipette';
import { observer } from 'mobx-react-lite';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { CURATED_COLORS } from '../../../catalog/palettes';
import { listDesignColors } from '../../../document/nodeColors';
import { BLACK, type Color } from '../../../document/paint';
import { Icon } from '../../../ui/components/Icon';
import { Section } from '../../../ui/components/Section';
import { useApp } from '../../../ui/contexts/AppContext';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { useStableCallback } from '../../../ui/hooks/useStableCallback';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADIUS } from '../../../ui/theme/tokens';
import { BrandColorButton } from '../../brand/BrandColorButton';
import { type LiveEdit } from '../controls/useLiveEdit';
import { ColorWheelIcon } from './ColorWheelIcon';
import { CustomColorPicker } from './CustomColorPicker';
import { ColorSwatches, Swatch, SWATCH_SIZE, SwatchRow } from './Swatch';
import { useRecentColors } from './useRecentColors';

const MAX_DESIGN_COLOR_COUNT = 24;

interface ColorControlProps {
  color: Color | null;
  edit: LiveEdit<Color>;
  /** Controls for the custom picker, such as the color's opacity. */
  customControls?: ReactNode;
  /** Shown instead of the curated palette while the custom picker is closed. */
  presets?: ReactNode;
}

/** The eyedropper, the custom picker and the swatches, for one color. */
export const ColorControl = observer(function ColorControl(props: ColorControlProps) {
  const { color, customControls, presets } = props;
  const { tools } = useEditor();
  const styles = useStyles();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const sections = useColorSections();
  const edit = useRecordedEdit(props.edit);
  const toggleEyedropper = useEyedropperToggle(edit.onChange);
  const renderSwatches = (colors: readonly Color[]) => (
    <ColorSwatches colors={colors} selectedColor={color} onSelect={edit.onChange} />
  );

  return (
    <>
      <SwatchRow>
        <Swatch
          label="Pick a color from the page"
          selected={tools.activeToolId === 'eyedropper'}
          onPress={toggleEyedropper}
        >
          <View style={styles.eyedropper}>
            <Icon icon={Pipette} size={18} />
          </View>
        </Swatch>
        <Swatch
          label="Custom color"
          selected={isPickerOpen}
          onPress={() => setIsPickerOpen(!isPickerOpen)}
        >
          <ColorWheelIcon size={SWATCH_SIZE} />
        </Swatch>
        {renderSwatches([...new Set(sections.flatMap(({ colors }) => colors))])}
      </SwatchRow>
      {isPickerOpen ? (
        <>
          <CustomColorPicker color={color ?? BLACK} edit={edit} />
          {customControls}
          {color && <BrandColorButton color={color} />}
          {[...sections, { title: 'Palette', colors: CURATED_COLORS }].map(({ title, colors }) => (
            <Section key={title} title={title}>
              <SwatchRow>{renderSwatches(colors)}</SwatchRow>
            </Section>
          ))}
        </>
      ) : (
        <SwatchRow>{presets ?? renderSwatches(CURATED_COLORS)}</SwatchRow>
      )}
    </>
  );
});

/** Used colors are listed once, so that swatches do not move under the finger as colors are tried. */
function useColorSections(): { title: string; colors: readonly Color[] }[] {
  const { document } = useEditor();
  const { brandColors, recentColors } = useApp().preferences.value;
  const [usageSections] = useState(() => [
    {
      title: 'In this design',
      colors: listDesignColors(document.design).slice(0, MAX_DESIGN_COLOR_COUNT),
    },
    { title: 'Recent', colors: recentColors },
  ]);
  const sections = [{ title: 'My brand', colors: brandColors }, ...usageSections];
  return sections.filter(({ colors }) => colors.length > 0);
}

/** Adds the last color that passed through `edit` to the recent colors when the control closes. */
function useRecordedEdit(edit: LiveEdit<Color>): LiveEdit<Color> {
  const { addRecentColor } = useRecentColors();
  const lastColorRef = useRef<Color | null>(null);
  const recordLastColor = useStableCallback(() => {
    if (lastColorRef.current) addRecentColor(lastColorRef.current);
  });
  useEffect(() => recordLastColor, [recordLastColor]);
  const onChange = useStableCallback((color: Color) => {
    lastColorRef.current = color;
    edit.onChange(color);
  });
  return { ...edit, onChange };
}

/** Cancels an unfinished pick on unmount, because `onPick` would edit what is no longer shown. */
function useEyedropperToggle(onPick: (color: Color) => void): () => void {
  const { tools } = useEditor();
  const eyedropper = tools.getTool('eyedropper');
  useEffect(() => () => eyedropper.cancelRequest(onPick), [eyedropper, onPick]);
  return () => {
    if (tools.activeToolId === 'eyedropper') tools.activateTool('select');
    else eyedropper.requestColor(onPick);
  };
}

const useStyles = createThemedStyles((colors) => ({
  eyedropper: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
