import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type FontId } from '../../document/textProps';
import { FONT_FAMILIES } from '../../text/fonts/fontCatalog';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { ListRow } from '../../ui/components/ListRow';
import { SPACING } from '../../ui/theme/tokens';
import { FontGrid } from '../editor/text/FontGrid';
import { useBrand, type BrandFontField } from './useBrand';

export function BrandFonts() {
  return (
    <Card divided>
      <FontRow label="Heading font" field="brandHeadingFontId" />
      <FontRow label="Body font" field="brandBodyFontId" />
    </Card>
  );
}

const FontRow = observer(function FontRow(props: { label: string; field: BrandFontField }) {
  const brand = useBrand();
  const [isExpanded, setIsExpanded] = useState(false);
  const fontId = brand.fontIds[props.field];

  function chooseFont(newFontId: FontId | null) {
    brand.setFont(props.field, newFontId);
    setIsExpanded(false);
  }

  return (
    <>
      <ListRow
        label={props.label}
        value={fontId ? FONT_FAMILIES[fontId].name : 'Not set'}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.choices}>
          <FontGrid value={fontId} onChange={chooseFont} />
          {fontId && (
            <Button
              label="Clear font"
              variant="ghost"
              size="compact"
              onPress={() => chooseFont(null)}
            />
          )}
        </View>
      )}
    </>
  );
});

const styles = StyleSheet.create({ choices: { gap: SPACING.sm, paddingBottom: SPACING.sm } });
