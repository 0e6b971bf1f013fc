import { act, screen } from '@testing-library/react-native';

import { createRect, createText } from '../../src/catalog/templates/nodeBuilder';
import { readDesignFile } from '../../src/storage/designFile/readDesignFile';
import { BADGE } from '../export/fixtures';
import { createDesignWithNodes, createDesignWithPages } from '../support/outputs';
import { decodeImage, getPixel } from '../support/pixels';
import { pressControl } from '../support/pressControl';
import { flushUpdates, navigateTo, renderApp, renderEditor } from '../support/renderApp';
import { createDesignFile } from '../support/testSession';
import { getPdfBoxSizes } from '../support/viewers';

const TEXT = createText({ x: 60, y: 60, width: 100, size: 20, content: 'Sale', fill: '#000000' });
const DESIGN = createDesignWithNodes([TEXT]);
const TWO_PAGE_DESIGN = createDesignWithPages(
  ['#FF0000', '#0000FF'].map((fill) => [
    createRect({ name: '', x: 0, y: 0, width: 200, height: 200, fill }),
  ]),
);

async function renderExport(design = DESIGN) {
  const rendered = await renderApp({ designs: [design] });
  await navigateTo(`/export/${design.id}`);
  return rendered;
}

function getPreviewImage() {
  const { uri } = screen.getByRole('img', { name: 'Preview' }).props.source;
  return decodeImage(Buffer.from(uri.split(',')[1], 'base64'));
}

describe('images', () => {
  test('Save to device puts a PNG at the chosen scale in Photos and confirms it', async () => {
    const { services } = await renderExport();

    await pressControl('2×', 'radio');
    await pressControl('Save to device');

    const [{ name, bytes }] = services.mediaLibrary.savedImages;
    expect([name, decodeImage(bytes).width]).toEqual(['Test.png', 400]);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
    expect(services.haptics.events).toEqual(['success']);
  });

  test('the preview drops the background when the export is transparent', async () => {
    await renderExport();

    await pressControl('Transparent background', 'switch');

    expect(getPixel(getPreviewImage(), 5, 5)[3]).toBe(0);
  });

  test('JPG has a quality instead of a transparent background', async () => {
    await renderExport();

    await pressControl('JPG', 'radio');

    expect(screen.getByText('Quality')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('scales over a limit are disabled with the reason', async () => {
    await renderExport(
      createDesignWithNodes([], { size: { width: 297, height: 420, unit: 'mm' } }),
    );

    expect(screen.getByRole('radio', { name: '2×' })).toBeEnabled();
    expect(screen.getByRole('radio', { name: '3×' })).toBeDisabled();
    expect(screen.getByText('3× and 4× would be over 100 megapixels.')).toBeOnTheScreen();
  });

  test('a page that is too large at 1× is offered the largest size that fits', async () => {
    await renderExport(
      createDesignWithNodes([], { size: { width: 20_000, height: 100, unit: 'px' } }),
    );

    expect(screen.getByRole('radio', { name: '1×' })).toBeDisabled();
    expect(screen.getByText(/Even 1× would be over 16384 px on one side/)).toBeOnTheScreen();
    expect(screen.getByText('16384 × 82 px')).toBeOnTheScreen();
  });

  test('the previewed page is the one that is exported', async () => {
    const { services } = await renderExport(TWO_PAGE_DESIGN);

    await pressControl('Next page');
    await pressControl('Share');

    const colors = services.share.sharedFiles.map(({ bytes }) =>
      getPixel(decodeImage(bytes), 0, 0),
    );
    expect(colors).toEqual([[0, 0, 255, 255]]);
  });

  test('all pages as SVG with live text go to a location that the user picks', async () => {
    const { services } = await renderExport(createDesignWithPages([[TEXT], [TEXT]]));

    await pressControl('SVG', 'radio');
    await pressControl('All 2 pages', 'radio');
    await pressControl('Keep live text', 'switch');
    await pressControl('Save to device');

    const files = services.share.savedFiles.map(({ bytes }) => Buffer.from(bytes));
    expect(files.map((file) => file.includes('>Sale</text>'))).toEqual([true, true]);
  });
});

describe('PDF', () => {
  test('Print sends every page, with the chosen bleed', async () => {
    const { services } = await renderExport(TWO_PAGE_DESIGN);

    await pressControl('PDF', 'radio');
    await pressControl('Bleed', 'switch');
    await pressControl('Print');

    const [{ bytes }] = services.printer.printedFiles;
    expect(getPdfBoxSizes(bytes, 'BleedBox')).toEqual([
      [167.01, 167.01],
      [167.01, 167.01],
    ]);
  });

  test('several per sheet puts a badge on A4', async () => {
    const { services } = await renderExport(createDesignWithNodes([], { size: BADGE }));

    await pressControl('PDF', 'radio');
    await pressControl('Several per sheet', 'switch');
    await pressControl('Share');

    expect(screen.getByRole('radio', { name: '10 on A4' })).toBeChecked();
    expect(getPdfBoxSizes(services.share.sharedFiles[0].bytes, 'MediaBox')).toEqual([
      [595.28, 841.89],
    ]);
  });

  test.each([
    ['the editor', renderEditor],
    ['Home', (design) => renderApp({ designs: [design] })],
  ])(
    'a warning selects its node on its page, when Export was opened from %s',
    async (_label, render) => {
      const edgeText = createText({ x: 0, y: 60, width: 100, size: 20, content: 'Edge' });
      const design = createDesignWithPages([[], [edgeText]]);
      const { app, getPathname } = await render(design);
      await navigateTo(`/export/${design.id}`);

      await pressControl('PDF', 'radio');
      await pressControl('Text near the edge may be cut off');

      const { selection } = app.sessions.getSession(design.id).editor;
      expect(getPathname()).toBe(`/editor/${design.id}`);
      expect([selection.pageId, selection.firstUnlockedNode.content]).toEqual(['page-2', 'Edge']);
    },
  );
});

describe('design file', () => {
  const MERGE_LIST = { rows: [['Anna']], headerRowIndex: null, columnIndexByNodeId: {} };

  async function renderEditedDesignExport() {
    const { services, editor, session } = await renderEditor(DESIGN);
    act(() => {
      editor.document.runTransaction(
        'Edit',
        (draft) => void (draft.nodes['node-3'].content = 'New'),
      );
      session.setMergeList(MERGE_LIST);
    });
    await pressControl('Export');
    await pressControl('Design', 'radio');
    const readState = async ([{ bytes }]) =>
      (await readDesignFile(createDesignFile(bytes), services)).state;
    return { share: services.share, readState };
  }

  test('saving keeps the history and leaves out the merge list', async () => {
    const { share, readState } = await renderEditedDesignExport();

    await pressControl('Save to device');

    expect(await readState(share.savedFiles)).toMatchObject({
      history: { appliedCount: 1 },
      mergeList: null,
    });
  });

  test.each([
    ['Share without history', 0],
    ['Share with history', 1],
  ])('"%s" shares %d undo steps', async (choice, entryCount) => {
    const { share, readState } = await renderEditedDesignExport();

    await pressControl('Share');
    await pressControl(choice);

    expect((await readState(share.sharedFiles)).history.entries).toHaveLength(entryCount);
  });

  test('the merge list is included on request', async () => {
    const { share, readState } = await renderEditedDesignExport();

    await pressControl('Include the list of names', 'switch');
    await pressControl('Save to device');

    expect((await readState(share.savedFiles)).mergeList).toEqual(MERGE_LIST);
  });
});

describe('interruptions', () => {
  test('Cancel stops an export that is in progress', async () => {
    const { services } = await renderExport();
    const startTimer = jest.spyOn(services.clock, 'startTimer').mockImplementationOnce(() => {});
    await pressControl('Share');

    await pressControl('Cancel');
    const [resumeJob] = startTimer.mock.calls[0];
    resumeJob();
    await flushUpdates();

    expect(screen.queryByText('Exporting…')).toBeNull();
    expect(services.share.sharedFiles).toEqual([]);
  });

  test('a dismissed save dialog is not reported as saved', async () => {
    const { services } = await renderExport();
    services.share.dialogResult = 'cancelled';

    await pressControl('SVG', 'radio');
    await pressControl('Save to device');

    expect(screen.queryByText('File saved')).toBeNull();
  });

  test('a denied Photos permission offers the system settings', async () => {
    const { services } = await renderExport();
    services.permissions.denyPermission('saveToPhotos');

    await pressControl('Save to device');
    await pressControl('Open settings');

    expect(services.systemSettings.openCount).toBe(1);
  });

  test('a full disk shows "Not enough space", and trying again exports', async () => {
    const { services } = await renderExport();
    services.disk.isFull = true;
    await pressControl('Save to device');
    expect(screen.getByText('Not enough space')).toBeOnTheScreen();

    services.disk.isFull = false;
    await pressControl('Try again');

    expect(services.mediaLibrary.savedImages).toHaveLength(1);
  });

  test('an allocation failure offers the next smaller scale', async () => {
    const { services } = await renderExport();
    await pressControl('3×', 'radio');
    jest.spyOn(services.skia.Surface, 'Make').mockReturnValueOnce(null);

    await pressControl('Save to device');
    await pressControl('Export at 2×');

    expect(decodeImage(services.mediaLibrary.savedImages[0].bytes).width).toBe(400);
  });

  test('a design that no longer exists leads back to Home', async () => {
    const { getPathname } = await renderApp({ url: '/export/deleted' });

    await pressControl('Back to designs');

    expect(getPathname()).toBe('/');
  });
});
