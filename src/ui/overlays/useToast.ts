import { useOverlayStore } from './OverlayContext';
import { type OverlayStore } from './OverlayStore';

export function useToast(): Pick<OverlayStore, 'showToast'> {
  return useOverlayStore();
}
