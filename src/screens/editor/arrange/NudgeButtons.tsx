import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import { getPixelsPerUnit, type Unit } from '../../../document/pageSize';
import { scalePoint, type Point } from '../../../geometry/point';
import { useEditor } from '../../../ui/contexts/EditorContext';
import { ButtonGroup } from './ButtonGroup';

const NUDGE_DISTANCES: Record<Unit, number> = { px: 1, mm: 0.5, in: 0.02 };

const DIRECTIONS = [
  { label: 'Nudge left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { label: 'Nudge up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { label: 'Nudge down', icon: ArrowDown, direction: { x: 0, y: 1 } },
  { label: 'Nudge right', icon: ArrowRight, direction: { x: 1, y: 0 } },
];

interface NudgeButtonsProps {
  /** Receives one step in page space. */
  onNudge: (offset: Point) => void;
  disabled?: boolean;
}

export function NudgeButtons({ onNudge, disabled }: NudgeButtonsProps) {
  const { document } = useEditor();
  const getDistancePx = () =>
    NUDGE_DISTANCES[document.design.unit] * getPixelsPerUnit(document.design);
  const buttons = DIRECTIONS.map(({ label, icon, direction }) => ({
    label,
    icon,
    onPress: () => onNudge(scalePoint(direction, getDistancePx())),
  }));
  return <ButtonGroup buttons={buttons} disabled={disabled} />;
}
