import { type AssetKind } from '../../../catalog/assets/asset';
import { type PanelId } from '../../../editor/stores/PanelStore';

interface AssetTab {
  label: string;
  panelId: PanelId;
  /** Queries that have results in this tab. */
  exampleQueries: string;
}

export const ASSET_TABS: Record<AssetKind, AssetTab> = {
  shape: { label: 'Shapes', panelId: 'shapes', exampleQueries: '“arrow” or “animal”' },
  icon: { label: 'Icons', panelId: 'icons', exampleQueries: '“phone” or “food”' },
  emoji: { label: 'Emoji', panelId: 'emoji', exampleQueries: '“party” or “fruit”' },
};
