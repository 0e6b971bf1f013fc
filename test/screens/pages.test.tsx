import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDesignWithPages } from '../support/outputs';
import { chooseMenuItem, pressControl, pressControls } from '../support/pressControl';
import { renderEditor } from '../support/renderApp';

const getPageIds = ({ document }) => document.design.pages.map(({ id }) => id);

describe('the page strip', () => {
  async function openStrip(pageCount) {
    const view = await renderEditor(createDesignWithPages(Array(pageCount).fill([])));
    await pressControl(pageCount === 1 ? 'Pages' : `Pages 1/${pageCount}`);
    return view;
  }

  test('adds a page, and the chip shows its number after the strip folds', async () => {
    await openStrip(1);

    await pressControls('Add page', 'Fold Pages');

    expect(screen.getByRole('button', { name: 'Pages 2/2' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add page' })).toBeNull();
  });

  test('reorders through the menu, with no gesture', async () => {
    const { editor } = await openStrip(3);

    await chooseMenuItem('Page 1', 'Later');

    expect(getPageIds(editor)).toEqual(['page-2', 'page-1', 'page-3']);
  });

  test('reorders with a long press and a drag', async () => {
    const { editor } = await openStrip(3);
    const getListProps = () => screen.getByTestId('page-list').props;

    fireEvent(screen.getByLabelText('Page 1'), 'longPress', { nativeEvent: { pageX: 50 } });
    act(() => getListProps().onResponderMove({ nativeEvent: { pageX: 200 } }));
    act(() => getListProps().onResponderRelease());

    expect(getPageIds(editor)).toEqual(['page-2', 'page-3', 'page-1']);
  });

  test('cannot delete the only page', async () => {
    await openStrip(1);

    await pressControl('Page 1');

    expect(screen.getByRole('menuitem', { name: 'Delete page' })).toBeDisabled();
  });

  test('shows a deleted page again on Undo', async () => {
    await openStrip(2);
    await pressControls('Page 2', 'Page 2');
    await pressControl('Delete page', 'menuitem');

    await pressControl('Undo');

    expect(screen.getByRole('button', { name: 'Page 2' })).toBeSelected();
  });

  test('mounts only the first tiles of 200', async () => {
    await openStrip(200);

    expect(screen.getAllByLabelText(/^Page \d+$/)).toHaveLength(10);
  });

  test('names the limit at 200 pages', async () => {
    await openStrip(200);

    await pressControl('Add page');

    expect(screen.getByText('A design can have up to 200 pages.')).toBeOnTheScreen();
  });
});
