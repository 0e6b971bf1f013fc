import { type Color } from '../../../document/paint';
import { prependRecentItem } from '../../../storage/records/preferences';
import { useApp } from '../../../ui/contexts/AppContext';
import { useErrorDialog } from '../../../ui/hooks/useErrorDialog';

export function useRecentColors() {
  const { preferences } = useApp();
  const showError = useErrorDialog();

  function addRecentColor(color: Color): void {
    const recentColors = prependRecentItem(preferences.value.recentColors, color);
    preferences.updateValue({ recentColors }).catch(showError);
  }

  return { addRecentColor };
}
