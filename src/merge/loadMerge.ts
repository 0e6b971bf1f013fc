import { type Design } from '../document/design';
import { type MergeList } from '../document/mergeList';
import { type TextNode } from '../document/node';
import { createSingleDesignSequence, type DesignSequence } from '../export/designSequence';
import { splitParagraphs } from '../text/textBox';
import { type TextEngine } from '../text/textLayout';
import { getFields, type Field } from './fields';
import { fillText } from './fillText';
import { getPrintedTable, validateTable } from './mergeTable';

/** A value with characters that no font has. */
export interface UnprintableValue {
  recordIndex: number;
  value: string;
  characters: string[];
}

export interface Merge {
  /** Creates the design of a record when it is asked for. */
  sequence: DesignSequence;
  /** In record order. */
  unprintableValues: UnprintableValue[];
}

/** Loads the fonts that the list needs, so that each record's text can be measured. */
export async function loadMerge(
  design: Design,
  list: MergeList,
  textEngine: TextEngine,
): Promise<Merge> {
  // A list from a design file has not been checked yet.
  const { records, nameColumnIndex } = validateTable(getPrintedTable(list));
  const fields = getFields(design, list.columnIndexByNodeId);
  const unprintableValues: UnprintableValue[] = [];
  for (const field of fields) {
    unprintableValues.push(...(await loadFieldFonts(field, records, textEngine)));
  }
  unprintableValues.sort((first, second) => first.recordIndex - second.recordIndex);
  // A column that is not printed stays out of the file names too.
  const nameField = fields.find(({ columnIndex }) => columnIndex === nameColumnIndex) ?? fields[0];

  function getDesign(recordIndex: number): Design {
    const getValue = ({ columnIndex }: Field) => records[recordIndex]?.[columnIndex] ?? '';
    const nodes = { ...design.nodes };
    for (const field of fields) {
      nodes[field.node.id] = fillText(design, field.node, getValue(field), textEngine);
    }
    const recordName = (nameField && getValue(nameField)) || String(recordIndex + 1);
    return { ...design, nodes, name: `${recordName} - ${design.name}` };
  }

  const sequence = {
    ...createSingleDesignSequence(design),
    designCount: records.length,
    getDesign,
  };
  return { sequence, unprintableValues };
}

/**
 * Lays out each distinct character once instead of each value. Only the values with a character
 * that is missing by itself are laid out, because it may be drawn as a part of an emoji.
 */
async function loadFieldFonts(
  { node, columnIndex }: Field,
  records: string[][],
  textEngine: TextEngine,
): Promise<UnprintableValue[]> {
  const values = records.map((record) => record[columnIndex] ?? '');
  const getDrawnText = (content: string) => splitParagraphs({ ...node, content }).join('');
  const alphabet = [...new Set(getDrawnText(values.join('\n')))].join('\n');
  await textEngine.loadTexts([node]);
  const missingAlone = new Set(await loadMissingCharacters(node, alphabet, textEngine));
  if (missingAlone.size === 0) return [];

  const unprintableValues: UnprintableValue[] = [];
  for (const [recordIndex, value] of values.entries()) {
    if (![...getDrawnText(value)].some((character) => missingAlone.has(character))) continue;
    const characters = await loadMissingCharacters(node, value, textEngine);
    if (characters.length > 0) unprintableValues.push({ recordIndex, value, characters });
  }
  return unprintableValues;
}

async function loadMissingCharacters(
  node: TextNode,
  content: string,
  textEngine: TextEngine,
): Promise<string[]> {
  const text = { ...node, content };
  await textEngine.loadTexts([text]);
  return textEngine.layoutText(text).missingCharacters;
}
