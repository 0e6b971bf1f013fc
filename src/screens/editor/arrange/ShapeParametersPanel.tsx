import { observer } from 'mobx-react-lite';

import { MAX_VERTEX_COUNT, MIN_VERTEX_COUNT, type NodeOfType } from '../../../document/node';
import { getPixelsPerTypographicUnit } from '../../../document/pageSize';
import { updateNodesOfType } from '../../../editor/commands/nodes';
import { SliderField } from '../../../ui/components/inputs/SliderField';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { LengthSlider } from '../controls/LengthSlider';
import { PercentSlider } from '../controls/PercentSlider';
import { useLiveEdit } from '../controls/useLiveEdit';

const VERTEX_COUNT_RANGE = { min: MIN_VERTEX_COUNT, max: MAX_VERTEX_COUNT };
const MIN_INNER_RADIUS_RATIO = 0.05;

export const ShapeParametersPanel = observer(function ShapeParametersPanel() {
  const node = useEditor().selection.firstUnlockedNode;
  switch (node?.type) {
    case 'rect':
    case 'image':
      return <CornerRadiusSlider node={node} />;
    case 'polygon':
      return <PolygonSlider node={node} />;
    case 'star':
      return <StarSliders node={node} />;
    default:
      return null;
  }
});

const CornerRadiusSlider = observer(function CornerRadiusSlider({
  node,
}: {
  node: NodeOfType<'rect' | 'image'>;
}) {
  const { design } = useEditor().document;
  const edit = useLiveEdit<number>('Corner radius', (draft, nodeIds, cornerRadius) =>
    updateNodesOfType(draft, nodeIds, node.type, { cornerRadius }),
  );
  const maxRadius = Math.min(node.width, node.height) / 2 / getPixelsPerTypographicUnit(design);
  return (
    <LengthSlider
      label="Radius"
      lengthPx={node.cornerRadius}
      min={0}
      max={Math.max(1, Math.ceil(maxRadius))}
      edit={edit}
    />
  );
});

const PolygonSlider = observer(function PolygonSlider({ node }: { node: NodeOfType<'polygon'> }) {
  const edit = useLiveEdit<number>('Side count', (draft, nodeIds, sideCount) =>
    updateNodesOfType(draft, nodeIds, 'polygon', { sideCount }),
  );
  return <SliderField label="Sides" value={node.sideCount} {...VERTEX_COUNT_RANGE} {...edit} />;
});

const StarSliders = observer(function StarSliders({ node }: { node: NodeOfType<'star'> }) {
  const countEdit = useLiveEdit<number>('Point count', (draft, nodeIds, pointCount) =>
    updateNodesOfType(draft, nodeIds, 'star', { pointCount }),
  );
  const radiusEdit = useLiveEdit<number>('Inner radius', (draft, nodeIds, innerRadiusRatio) =>
    updateNodesOfType(draft, nodeIds, 'star', { innerRadiusRatio }),
  );
  return (
    <>
      <SliderField label="Points" value={node.pointCount} {...VERTEX_COUNT_RANGE} {...countEdit} />
      <PercentSlider
        label="Inner size"
        ratio={node.innerRadiusRatio}
        minRatio={MIN_INNER_RADIUS_RATIO}
        edit={radiusEdit}
      />
    </>
  );
});
