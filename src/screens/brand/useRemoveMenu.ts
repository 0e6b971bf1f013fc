import Trash2 from 'lucide-react-native/icons/trash-2';
import { type GestureResponderEvent } from 'react-native';

import { getPressAnchor, useMenu } from '../../ui/overlays/useMenu';

/** Returns the function that offers, beside a pressed tile, to remove it. */
export function useRemoveMenu(label: string) {
  const menu = useMenu();
  return (event: GestureResponderEvent, onPress: () => void) =>
    menu.showMenu({
      anchor: getPressAnchor(event),
      sections: [{ items: [{ label, icon: Trash2, isDestructive: true, onPress }] }],
    });
}
