import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';

import { type NodeId } from '../../document/node';
import { type Editor } from '../../editor/editor';
import { type PropertyEntry } from '../editor/properties/propertyEntry';

export const MERGE_TITLE = 'Make one for each name';

/** A new list puts its names into the text node `nodeId`. */
export function createMergeEntry({ document }: Editor, nodeId?: NodeId): PropertyEntry {
  const params = { designId: document.design.id, ...(nodeId && { nodeId }) };
  return {
    label: 'One for each name',
    icon: Users,
    onPress: () => router.navigate({ pathname: '/merge/[designId]', params }),
  };
}
