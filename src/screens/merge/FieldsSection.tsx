import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { getPageIndex, type Design } from '../../document/design';
import { type MergeList } from '../../document/mergeList';
import { type TextNode } from '../../document/node';
import { getNodePage } from '../../document/tree';
import {
  chooseColumnIndex,
  getFields,
  getTextNodes,
  replaceField,
  type Field,
} from '../../merge/fields';
import { type MergeTarget } from '../../merge/mergeLists';
import { getMergeTable } from '../../merge/mergeTable';
import { Button } from '../../ui/components/Button';
import { Card } from '../../ui/components/Card';
import { Icon } from '../../ui/components/Icon';
import { SelectButton } from '../../ui/components/inputs/SelectButton';
import { Notice } from '../../ui/components/Notice';
import { Section } from '../../ui/components/Section';
import { getPressAnchor, useMenu } from '../../ui/overlays/useMenu';
import { SPACING } from '../../ui/theme/tokens';
import { getColumnLabels, shortenLabel } from './labels';

interface FieldsSectionProps {
  list: MergeList;
  target: MergeTarget;
  onChange: (list: MergeList) => void;
}

/** Pairs text nodes with the columns that replace them. */
export function FieldsSection({ list, target, onChange }: FieldsSectionProps) {
  const menu = useMenu();
  const { design, selectedNodeId } = target;
  const table = getMergeTable(list);
  const fields = getFields(design, list.columnIndexByNodeId);
  const nodeOptions = getTextNodes(design).map((node) => ({
    value: node,
    label: getTextLabel(design, node),
  }));
  const isUnused = (node: TextNode) => fields.every((field) => field.node !== node);
  const unusedOptions = nodeOptions.filter(({ value }) => isUnused(value));
  const selectedOption = unusedOptions.find(({ value }) => value.id === selectedNodeId);
  const columnOptions = [
    ...getColumnLabels(table.columnNames).map((label, index) => ({ value: index, label })),
    { value: null, label: "Don't replace" },
  ];

  function changeField(oldField: Field | null, newField: Field | null) {
    onChange({ ...list, columnIndexByNodeId: replaceField(fields, oldField, newField) });
  }

  function addField(node: TextNode) {
    changeField(null, { node, columnIndex: chooseColumnIndex(fields, table) });
  }

  function showUnusedTexts(event: GestureResponderEvent) {
    const options = new Set(selectedOption ? [selectedOption, ...unusedOptions] : unusedOptions);
    const items = [...options].map(({ value, label }) => ({
      label,
      onPress: () => addField(value),
    }));
    menu.showMenu({ anchor: getPressAnchor(event), sections: [{ items }] });
  }

  return (
    <Section title="Text to replace">
      {fields.length === 0 && <Notice message="Choose the text that each name should replace." />}
      <Card divided>
        {fields.map((field) => (
          <View key={field.node.id} style={styles.field}>
            <SelectButton
              label={`Text ${getTextLabel(design, field.node)}`}
              options={nodeOptions.filter(({ value }) => value === field.node || isUnused(value))}
              value={field.node}
              onChange={(node) => changeField(field, { ...field, node })}
              style={styles.textSelect}
            />
            <Icon icon={ArrowRight} size={16} color="textMuted" />
            <SelectButton
              label={`Column for ${getTextLabel(design, field.node)}`}
              options={columnOptions}
              value={field.columnIndex}
              onChange={(columnIndex) =>
                changeField(field, columnIndex === null ? null : { ...field, columnIndex })
              }
              style={styles.columnSelect}
            />
          </View>
        ))}
        {unusedOptions.length > 0 && (
          <Button
            label={fields.length === 0 ? 'Choose a text' : 'Replace another text'}
            icon={Plus}
            variant="ghost"
            size="compact"
            style={styles.addButton}
            onPress={showUnusedTexts}
          />
        )}
      </Card>
    </Section>
  );
}

function getTextLabel(design: Design, node: TextNode): string {
  const label = `“${shortenLabel(node.content)}”`;
  if (design.pages.length === 1) return label;
  return `${label}, page ${getPageIndex(design, getNodePage(design, node.id).id) + 1}`;
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  textSelect: { flex: 4 },
  columnSelect: { flex: 3 },
  addButton: { justifyContent: 'flex-start', marginVertical: -SPACING.xs, paddingHorizontal: 0 },
});
