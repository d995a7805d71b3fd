import { day, line, shape } from '@mohar/domain/contract/fields';
import { invalidFields } from '@mohar/domain/contract/refusal';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, ScrollView } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { OfflineError } from '@/lib/api/errors';
import { goBack, navigationRef } from '@/lib/navigation/navigate';
import { device, press, renderScreen } from '@mohar/test/screens/index';
import { DateField, FormSheet, TextField, useAppForm, useConfirmLeaving } from '.';

const schema = shape({ note: line('Enter a note'), heardOn: day() });

async function openSheet() {
  const handlers = { onSubmit: jest.fn(), onClose: jest.fn() };
  await renderScreen(
    <FormSheet title="Hearing" submitLabel="Save" schema={schema} {...handlers}>
      {(form) => (
        <>
          <TextField form={form} name="note" label="Note" />
          <DateField form={form} name="heardOn" label="Date" />
        </>
      )}
    </FormSheet>,
  );
  return handlers;
}

async function pickInCalendar(date: Date) {
  await press('Open the calendar');
  if (Platform.OS === 'android') {
    const [{ minimumDate, onValueChange }] = jest.mocked(DateTimePickerAndroid.open).mock.lastCall;
    expect(minimumDate).toEqual(new Date('1900-01-01T12:00+05:30'));
    return act(() => onValueChange({}, date));
  }
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
  await press('Done');
}

test('every kind of failure is shown, and nothing typed is lost', async () => {
  const { onSubmit, onClose } = await openSheet();
  await press('Save');
  expect(await screen.findByText('Enter a note')).toBeOnTheScreen();
  if (Platform.OS === 'ios')
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall[0]).toBe('Enter a note');

  fireEvent.changeText(screen.getByLabelText('Note'), ' Adjourned ');
  await pickInCalendar(new Date('2027-03-04T19:00:00Z'));
  expect(screen.getByLabelText('Date')).toHaveDisplayValue('05/03/2027');

  for (const failure of [
    invalidFields({ note: 'Say more' }),
    invalidFields({ unseen: 'Not on this form' }),
    new OfflineError(),
  ]) {
    onSubmit.mockRejectedValueOnce(failure);
    await press('Save');
    expect(await screen.findByText(failure.message)).toBeOnTheScreen();
  }
  expect(onClose).not.toHaveBeenCalled();

  await press('Save');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
  expect(onSubmit).toHaveBeenLastCalledWith({ note: 'Adjourned', heardOn: '2027-03-05' });
});

test('closing asks first only when something was typed, also from the back button', async () => {
  const { onClose } = await openSheet();
  await press('Close');
  expect(onClose).toHaveBeenCalledTimes(1);

  fireEvent.changeText(screen.getByLabelText('Note'), 'Half a thought');
  if (Platform.OS === 'android') await device.pressBack();
  else fireEvent(screen.getByLabelText('Hearing'), 'accessibilityEscape');
  await screen.findByText('Discard your changes?');
  // Queries find only what a screen reader can reach.
  expect(screen.queryByLabelText('Note')).toBeNull();
  await press('Keep editing');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Half a thought');

  await press('Close');
  await press('Discard');
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(2));
});

test('a long pull closes a sheet, and a short one does not', async () => {
  const { onClose } = await openSheet();
  const pull = (translationY: number) =>
    act(async () => fireGestureHandler(getByGestureTestId('pull-down'), [{ translationY, velocityY: 0 }]));
  await pull(30);
  expect(onClose).not.toHaveBeenCalled();
  await pull(200);
  expect(onClose).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('the field being typed in stays above the keyboard, also as it grows', async () => {
    await openSheet();
    const note = await screen.findByLabelText('Note');
    const area = screen.UNSAFE_getByType(ScrollView);
    const scrolls = jest.mocked(area.instance.scrollTo).mockClear().mock.calls;
    let height = 112;
    const target = { measureLayout: (_content, report) => report(0, 300, 320, height) };

    fireEvent(area, 'layout', { nativeEvent: { layout: { height: 600 } } });
    fireEvent(area, 'focus', { target });
    expect(scrolls).toEqual([]);
    fireEvent(area, 'layout', { nativeEvent: { layout: { height: 300 } } });
    fireEvent(note, 'contentSizeChange');
    height += 24;
    fireEvent(note, 'contentSizeChange');
    expect(scrolls).toEqual([[{ y: 144 }], [{ y: 168 }]]);
  });
}

test('a screen with a half-filled form asks before going back', async () => {
  function NoteScreen() {
    const form = useAppForm({ schema, onSubmit: jest.fn() });
    useConfirmLeaving(form);
    return <TextField form={form} name="note" label="Note" />;
  }
  await renderScreen(<NoteScreen />);
  act(() => navigationRef.dispatch(StackActions.push('Part')));
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Half a thought');

  act(goBack);
  expect(navigationRef.canGoBack()).toBe(true);
  await press('Discard');
  await waitFor(() => expect(navigationRef.canGoBack()).toBe(false));
});
