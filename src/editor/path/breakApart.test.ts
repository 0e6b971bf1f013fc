import { createTestEditor } from '../../../test/support/createTestEditor';
import { createPath } from '../../catalog/templates/nodeBuilder';
import { formatPathData } from '../../geometry/pathData';
import { breakApartSelection } from './breakApart';
import { getPageSubpaths } from './pageSubpaths';

const OUTER = 'M0 0L100 0L100 100L0 100Z';
const HOLE = 'M20 20L80 20L80 80Z';
const SEPARATE = 'M200 0L300 0L300 100Z';

function breakApartPath(pathData) {
  const editor = createTestEditor();
  editor.selection.selectNodes([
    editor.addNode(createPath({ name: '', pathData, fillRule: 'evenodd' })),
  ]);
  breakApartSelection(editor);
  return editor.selection.nodes.map((node) =>
    formatPathData(getPageSubpaths(editor.document.design, node)),
  );
}

test('each separate shape becomes a path that keeps its holes', () => {
  expect(breakApartPath(OUTER + SEPARATE + HOLE)).toEqual([OUTER + HOLE, SEPARATE]);
});

test('a single shape releases its holes', () => {
  expect(breakApartPath(OUTER + HOLE)).toEqual([OUTER, HOLE]);
});
