import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Template, TEMPLATE_CATEGORY_LABELS } from '../../catalog/templates/template';
import { TEMPLATES } from '../../catalog/templates/templates';
import { createPageSize, type PageSizeInput } from '../../document/pageSize';
import { Button } from '../../ui/components/Button';
import { CardGrid } from '../../ui/components/CardGrid';
import { ChoiceChips } from '../../ui/components/inputs/ChoiceChips';
import { EmptyState } from '../../ui/components/EmptyState';
import { SearchField } from '../../ui/components/inputs/SearchField';
import { SPACING } from '../../ui/theme/tokens';
import { useLayout } from '../../ui/theme/useLayout';
import { GalleryCard } from './GalleryCard';
import { searchTemplates } from './searchTemplates';
import { BLANK_ID, type DesignCreation } from './useDesignCreation';

const ALL_CATEGORIES = 'all';
const CATEGORY_OPTIONS = Object.entries({
  [ALL_CATEGORIES]: 'All',
  ...TEMPLATE_CATEGORY_LABELS,
}).map(([value, label]) => ({ value, label }));

interface GalleryItem {
  id: string;
  template: Template | null;
  size: PageSizeInput;
}

interface TemplateGalleryProps {
  initialCategory?: string;
  initialQuery?: string;
  creation: DesignCreation;
}

export function TemplateGallery({
  initialCategory = ALL_CATEGORIES,
  initialQuery = '',
  creation,
}: TemplateGalleryProps) {
  const { isTablet, isShort } = useLayout();
  const isWide = isTablet || isShort;
  const [category, setCategory] = useState(initialCategory);
  const [query, setQuery] = useState(initialQuery);
  const items = useMemo(() => listGalleryItems(category, query), [category, query]);

  function showCategory(newCategory: string) {
    setCategory(newCategory);
    setQuery('');
  }

  function searchAllCategories(newQuery: string) {
    setCategory(ALL_CATEGORIES);
    setQuery(newQuery);
  }

  function openItem({ template, size }: GalleryItem) {
    if (template) creation.openTemplate(template);
    else creation.openBlankPage(createPageSize(size), null);
  }

  return (
    <>
      <View style={isWide && styles.filterRow}>
        <SearchField
          label="Search templates"
          value={query}
          onChangeText={searchAllCategories}
          containerStyle={isWide ? styles.searchInRow : styles.search}
        />
        <View style={isWide && styles.chipsInRow}>
          <ChoiceChips options={CATEGORY_OPTIONS} value={category} onChange={showCategory} />
        </View>
      </View>
      <CardGrid
        masonry
        items={items}
        scrollResetKey={`${category} ${query}`}
        renderCard={(item, width) => (
          <GalleryCard
            template={item.template}
            size={item.size}
            width={width}
            busy={item.id === creation.creatingId}
            onPress={() => openItem(item)}
          />
        )}
        emptyState={
          <EmptyState
            icon={SearchX}
            title="No matching templates"
            message="Try another word, such as sale, birthday or school."
          >
            <Button
              label="Show all templates"
              variant="secondary"
              onPress={() => showCategory(ALL_CATEGORIES)}
            />
          </EmptyState>
        }
      />
    </>
  );
}

/** A category ends with a blank page in the size of its first template. */
function listGalleryItems(category: string, query: string): GalleryItem[] {
  const items = searchTemplates(TEMPLATES, query)
    .filter((template) => category === ALL_CATEGORIES || template.category === category)
    .map((template) => ({ id: template.id, template, size: template.sizePreset }));
  const [firstItem] = items;
  if (!firstItem || category === ALL_CATEGORIES) return items;
  return [...items, { id: BLANK_ID, template: null, size: firstItem.size }];
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
  filterRow: { flexDirection: 'row', alignItems: 'center' },
  searchInRow: { width: 260, marginLeft: SPACING.lg },
  chipsInRow: { flex: 1 },
});
