import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { BackHandler, Dimensions, Platform } from 'react-native';
import { GestureHandlerRootView, State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { Button } from '../../src/ui/components/Button';
import { NumberField } from '../../src/ui/components/inputs/NumberField';
import { SelectButton } from '../../src/ui/components/inputs/SelectButton';
import { SliderField } from '../../src/ui/components/inputs/SliderField';
import { Sheet } from '../../src/ui/components/panels/Sheet';
import { useDialog } from '../../src/ui/overlays/useDialog';
import { useToast } from '../../src/ui/overlays/useToast';
import { UiProvider } from '../../src/ui/UiProvider';
import { setKeyboardHeight } from '../support/keyboard';
import { pressControl } from '../support/pressControl';

const WEIGHT_OPTIONS = [
  { value: 400, label: 'Regular' },
  { value: 700, label: 'Bold' },
];

function wrapper({ children }) {
  return (
    <GestureHandlerRootView>
      <UiProvider themeName={null}>{children}</UiProvider>
    </GestureHandlerRootView>
  );
}

beforeEach(() => jest.useFakeTimers());

describe('NumberField', () => {
  function typeNumber(text) {
    const onChange = jest.fn();
    render(<NumberField label="X" value={5} min={-10} max={10} onChange={onChange} />, { wrapper });
    const input = screen.getByLabelText('X');
    fireEvent.changeText(input, text);
    return { input, onChange };
  }

  test('commits once when a submit is followed by a blur', () => {
    const { input, onChange } = typeNumber('-8,5');

    fireEvent(input, 'submitEditing');
    fireEvent(input, 'blur');

    expect(onChange.mock.calls).toEqual([[-8.5]]);
  });

  test('commits when a press on a button begins, which blurs no field on a phone', async () => {
    const events = [];
    render(
      <>
        <NumberField label="X" value={5} min={0} max={10} onChange={(x) => events.push(x)} />
        <Button label="Share" onPress={() => events.push('press')} />
      </>,
      { wrapper },
    );
    fireEvent.changeText(screen.getByLabelText('X'), '7');

    await userEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(events).toEqual([7, 'press']);
  });

  test('commits when it unmounts', () => {
    const { onChange } = typeNumber('7');

    screen.unmount();

    expect(onChange.mock.calls).toEqual([[7]]);
  });

  test('commits to the callback from the time of typing', () => {
    const { input, onChange } = typeNumber('7');
    screen.rerender(<NumberField label="X" value={5} min={-10} max={10} onChange={jest.fn()} />);

    fireEvent(input, 'blur');

    expect(onChange.mock.calls).toEqual([[7]]);
  });

  test('names the range instead of committing a number outside it', () => {
    const { input, onChange } = typeNumber('11');

    fireEvent(input, 'blur');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from -10 to 10');
    expect(onChange).not.toHaveBeenCalled();
  });

  test('replaces invalid text when the value changes elsewhere', () => {
    const { input, onChange } = typeNumber('11');

    screen.rerender(<NumberField label="X" value={2} min={-10} max={10} onChange={onChange} />);

    expect(input).toHaveDisplayValue('2');
  });
});

describe('SliderField', () => {
  /** The thumb's center travels from x = 12 to x = 112. */
  function renderSlider() {
    const events = [];
    render(
      <SliderField
        label="Opacity"
        value={50}
        min={0}
        max={100}
        onChangeStart={() => events.push('start')}
        onChange={(value) => events.push(value)}
        onChangeEnd={() => events.push('end')}
      />,
      { wrapper },
    );
    const slider = screen.getByRole('adjustable', { name: 'Opacity' });
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 124 } } });
    return { slider, events };
  }

  test('reports a drag as one change', () => {
    const { events } = renderSlider();

    act(() =>
      fireGestureHandler(getByGestureTestId('Opacity slider'), [{ x: 72 }, { x: 92 }, { x: 300 }]),
    );

    expect(events).toEqual(['start', 60, 80, 100, 'end']);
  });

  test('ends the change when the system cancels the drag', () => {
    const { events } = renderSlider();

    act(() =>
      fireGestureHandler(getByGestureTestId('Opacity slider'), [
        { state: State.ACTIVE, x: 72 },
        { state: State.CANCELLED },
      ]),
    );

    expect(events).toEqual(['start', 60, 'end']);
  });

  test('ends the change when it unmounts during a drag', () => {
    const { events } = renderSlider();
    act(() => getByGestureTestId('Opacity slider').handlers.onStart({ x: 72 }));

    screen.unmount();

    expect(events).toEqual(['start', 60, 'end']);
  });

  test("reports a screen reader's step as one change", () => {
    const { slider, events } = renderSlider();

    fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(events).toEqual(['start', 55, 'end']);
  });

  test('reports a typed number as one change', () => {
    const { events } = renderSlider();

    fireEvent.changeText(screen.getByLabelText('Opacity value'), '25');
    fireEvent(screen.getByLabelText('Opacity value'), 'blur');

    expect(events).toEqual(['start', 25, 'end']);
  });
});

describe('overlays', () => {
  test('shows a second dialog after the first one closes', async () => {
    const dialog = renderHook(useDialog, { wrapper }).result.current;
    act(() => void dialog.showMessage({ title: 'First' }));
    act(() => void dialog.showMessage({ title: 'Second' }));

    await pressControl('OK');

    expect(screen.getByRole('heading')).toHaveTextContent('Second');
  });

  test('keeps typed text when the backdrop of a prompt is pressed', () => {
    const dialog = renderHook(useDialog, { wrapper }).result.current;
    act(() => void dialog.promptText({ title: 'Rename', label: 'Name', confirmLabel: 'Save' }));
    fireEvent.changeText(screen.getByLabelText('Name'), 'Spring menu');

    fireEvent.press(screen.getByTestId('backdrop'));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Spring menu');
  });

  test('hides a toast after its duration', () => {
    const toast = renderHook(useToast, { wrapper }).result.current;
    act(() => toast.showToast({ message: 'Saved' }));
    const message = screen.getByText('Saved');

    act(() => jest.advanceTimersByTime(3500));

    expect(message).not.toBeOnTheScreen();
  });

  test('a select button reports the option chosen in its menu', async () => {
    const onChange = jest.fn();
    render(
      <SelectButton label="Weight" options={WEIGHT_OPTIONS} value={400} onChange={onChange} />,
      { wrapper },
    );

    await pressControl('Weight');
    fireEvent.press(screen.getByRole('menuitem', { name: 'Bold' }));

    expect(onChange.mock.calls).toEqual([[700]]);
  });
});

describe('Sheet', () => {
  afterEach(() => setKeyboardHeight(0));

  function renderSheet({ keyboardHeight = 0 } = {}) {
    setKeyboardHeight(keyboardHeight);
    const callbacks = { onClose: jest.fn(), onCoveredHeightChange: jest.fn() };
    render(
      <Sheet title="Font" {...callbacks}>
        <SelectButton label="Weight" options={WEIGHT_OPTIONS} value={400} onChange={jest.fn()} />
      </Sheet>,
      { wrapper },
    );
    return callbacks;
  }

  test('closes on Done', async () => {
    const { onClose } = renderSheet();

    await pressControl('Done');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test('covers the keyboard and half of the window above it', () => {
    const { onCoveredHeightChange } = renderSheet({ keyboardHeight: 334 });

    expect(Dimensions.get('window').height).toBe(1334);
    expect(onCoveredHeightChange).toHaveBeenLastCalledWith(834);
  });

  test('reports that it covers nothing once it unmounts', () => {
    const { onCoveredHeightChange } = renderSheet();

    screen.unmount();

    expect(onCoveredHeightChange).toHaveBeenLastCalledWith(0);
  });

  if (Platform.OS === 'android') {
    test('stays open when the back button closes a menu above it', async () => {
      const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
      const { onClose } = renderSheet();
      await pressControl('Weight');

      const [, topmostListener] = addEventListener.mock.lastCall;
      act(() => void topmostListener());

      expect(screen.queryByRole('menuitem', { name: 'Bold' })).toBeNull();
      expect(onClose).not.toHaveBeenCalled();
    });
  }
});

test('a busy button tells screen readers so', () => {
  render(<Button label="Share" busy onPress={jest.fn()} />, { wrapper });

  expect(screen.getByRole('button', { name: 'Share' })).toBeBusy();
});
