import { observer } from 'mobx-react-lite';

import { getPixelsPerTypographicUnit } from '../../../document/pageSize';
import { BLACK, type Shadow } from '../../../document/paint';
import { updateNodes } from '../../../editor/commands/nodes';
import { SwitchRow } from '../../../ui/components/inputs/SwitchRow';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ColorControl } from '../color/ColorControl';
import { LengthSlider } from '../controls/LengthSlider';
import { PercentSlider } from '../controls/PercentSlider';
import { mapLiveEdit, useLiveEdit } from '../controls/useLiveEdit';

// Fractions of the shorter page side.
const DEFAULT_OFFSET_RATIO = 0.008;
const MAX_LENGTH_RATIO = 0.1;

export const ShadowPanel = observer(function ShadowPanel() {
  const { document, selection } = useEditor();
  const shadow = selection.firstUnlockedNode?.shadow ?? null;
  const edit = useLiveEdit<Shadow | null>('Shadow', (draft, nodeIds, value) =>
    updateNodes(draft, nodeIds, { shadow: value }),
  );
  const pageSidePx = Math.min(document.design.widthPx, document.design.heightPx);
  const toggle = (
    <SwitchRow
      label="Drop shadow"
      value={shadow !== null}
      onChange={(isOn) =>
        edit.onChange(isOn ? createDefaultShadow(pageSidePx * DEFAULT_OFFSET_RATIO) : null)
      }
    />
  );
  if (!shadow) return <>{toggle}</>;

  const max = Math.ceil(
    (pageSidePx * MAX_LENGTH_RATIO) / getPixelsPerTypographicUnit(document.design),
  );
  const editField = <Field extends keyof Shadow>(field: Field) =>
    mapLiveEdit(edit, (value: Shadow[Field]) => ({ ...shadow, [field]: value }));
  return (
    <>
      {toggle}
      <LengthSlider
        label="Across"
        lengthPx={shadow.offsetX}
        min={-max}
        max={max}
        edit={editField('offsetX')}
      />
      <LengthSlider
        label="Down"
        lengthPx={shadow.offsetY}
        min={-max}
        max={max}
        edit={editField('offsetY')}
      />
      <LengthSlider
        label="Blur"
        lengthPx={shadow.blur}
        min={0}
        max={max}
        edit={editField('blur')}
      />
      <PercentSlider label="Strength" ratio={shadow.alpha} edit={editField('alpha')} />
      <ColorControl color={shadow.color} edit={editField('color')} />
    </>
  );
});

function createDefaultShadow(offsetPx: number): Shadow {
  return { color: BLACK, alpha: 0.4, offsetX: offsetPx, offsetY: offsetPx, blur: 2 * offsetPx };
}
