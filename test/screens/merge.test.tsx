import { act, fireEvent, screen } from '@testing-library/react-native';

import { createText } from '../../src/catalog/templates/nodeBuilder';
import { createDesignWithNodes } from '../support/outputs';
import { chooseMenuItem, pressControl } from '../support/pressControl';
import { flushUpdates, renderEditor } from '../support/renderApp';
import { getPdfBoxSizes } from '../support/viewers';

const TEXT_FIELDS = { x: 20, width: 160, size: 20, fill: '#000000' };
const DESIGN = createDesignWithNodes(
  [
    createText({ ...TEXT_FIELDS, y: 15, name: 'Name', content: 'Sam' }),
    createText({ ...TEXT_FIELDS, y: 40, content: 'Room' }),
  ],
  { size: { width: 400, height: 100, unit: 'px' } },
);
const [NAME_ID, ROOM_ID] = DESIGN.pages[0].rootLayerIds;

async function renderMerge(design = DESIGN) {
  const rendered = await renderEditor(design);
  await pressControl('One for each name');
  return rendered;
}

function getListInput() {
  return screen.getByLabelText('Names, one on each line');
}

async function submitList(text) {
  fireEvent.changeText(getListInput(), text);
  await pressControl('Continue');
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /^Row \d+,/ })
    .map(({ props }) => props.accessibilityLabel);
}

describe('exporting', () => {
  test('pasted names become one PDF with a page each', async () => {
    const { services } = await renderMerge();
    await submitList('Ana\nBen\nCy');

    await pressControl('Export 3 copies');
    await pressControl('Share');

    const [{ name, bytes }] = services.share.sharedFiles;
    expect([name, getPdfBoxSizes(bytes, 'MediaBox').length]).toEqual(['Test.pdf', 3]);
  });

  test('rows with the same name become images with distinct file names', async () => {
    const { services } = await renderMerge();
    await submitList('Ana\nBen\nAna');

    await pressControl('Export 3 copies');
    await pressControl('PNG', 'radio');
    await pressControl('Share');

    expect(services.share.sharedFiles.map(({ name }) => name)).toEqual([
      'Ana - Test.png',
      'Ben - Test.png',
      'Ana - Test (2).png',
    ]);
  });
});

describe('reading a list', () => {
  test('a CSV file fills the table', async () => {
    const { services } = await renderMerge();
    services.filePicker.queueFile('class.csv', Buffer.from('\uFEFFName;Room\r\nZoë;4\r\n'));

    await pressControl('Choose CSV');

    expect(getRowLabels()).toEqual(['Row 1, Zoë, 4']);
  });

  test('a file that is not UTF-8 gets advice on saving it', async () => {
    const { services } = await renderMerge();
    services.filePicker.queueFile('class.csv', Buffer.from('Zoë', 'latin1'));

    await pressControl('Choose CSV');

    expect(screen.getByText(/use Save As and choose “CSV UTF-8”/)).toBeOnTheScreen();
  });

  test('an unclosed quote is named by its line, and the text is kept', async () => {
    await renderMerge();

    await submitList('Ana\n"Ben');

    expect(screen.getByText("A quote on line 2 isn't closed")).toBeOnTheScreen();
    expect(getListInput()).toHaveDisplayValue('Ana\n"Ben');
  });

  test('names with commas can be split into columns', async () => {
    const { session } = await renderMerge();
    await submitList('Lee, Ana');

    await chooseMenuItem('Columns', 'Split at commas');

    expect(session.mergeList.rows).toEqual([['Lee', 'Ana']]);
  });

  test('a row can be made the header', async () => {
    await renderMerge();
    await submitList('Class 5B\nAna');

    await chooseMenuItem('Header row', 'Class 5B');

    expect(getRowLabels()).toEqual(['Row 1, Ana']);
  });

  test('closing asks before typed names are lost', async () => {
    await renderMerge();
    fireEvent.changeText(getListInput(), 'Ana');

    await pressControl('Close');

    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });
});

describe('fields', () => {
  test('the chip of a selected text makes that text the field', async () => {
    const { editor, session } = await renderEditor(DESIGN);
    act(() => editor.selection.selectNodes([ROOM_ID]));
    await pressControl('One for each name');

    await submitList('Ana');

    expect(session.mergeList.columnIndexByNodeId).toEqual({ [ROOM_ID]: 0 });
  });

  test('another text takes the next unused column', async () => {
    const { session } = await renderMerge();
    await submitList('Ana\t4');

    await chooseMenuItem('Replace another text', '“Room”');

    expect(session.mergeList.columnIndexByNodeId).toEqual({ [NAME_ID]: 0, [ROOM_ID]: 1 });
  });

  test('exporting is disabled when the only field was deleted', async () => {
    const { session } = await renderMerge();

    act(() =>
      session.setMergeList({
        rows: [['Ana'], ['Ben']],
        headerRowIndex: null,
        columnIndexByNodeId: { deleted: 0 },
      }),
    );
    await flushUpdates();

    expect(screen.getByText('Choose the text that each name should replace.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export 2 copies' })).toBeDisabled();
  });

  test('a design without text says what to do first', async () => {
    await renderMerge(createDesignWithNodes([]));

    expect(screen.getByText('Add some text first')).toBeOnTheScreen();
  });
});

describe('previewing', () => {
  test('the preview draws each row', async () => {
    await renderMerge();
    await submitList('Ana\nBen\nAna');
    const getPreviewUri = () => screen.getByRole('img', { name: 'Preview' }).props.source.uri;
    const firstUri = getPreviewUri();

    await pressControl('Next page');
    const secondUri = getPreviewUri();
    await pressControl('Row 3, Ana');

    expect([secondUri === firstUri, getPreviewUri() === firstUri]).toEqual([false, true]);
  });

  test('a notice names and shows the row with characters that no font has', async () => {
    await renderMerge();
    await submitList('Ana\nMing 李');

    await pressControl('Show');

    expect(screen.getByText('Row 2: Ming 李')).toBeOnTheScreen();
    expect(screen.getByText('Page 2 of 2')).toBeOnTheScreen();
  });
});

describe('the stored list', () => {
  test('it can be edited after the screen is reopened', async () => {
    await renderMerge();
    await submitList('Ana\t4');
    await pressControl('Close');
    await pressControl('One for each name');

    await pressControl('Edit list');
    await submitList(`${getListInput().props.value}\nBen, 5`);

    expect(getRowLabels()).toEqual(['Row 1, Ana, 4', 'Row 2, Ben, 5']);
  });

  test('it is removed after a confirmation', async () => {
    const { session } = await renderMerge();
    await submitList('Ana');

    await pressControl('Remove list');
    await pressControl('Remove');

    expect(session.mergeList).toBeNull();
  });
});
