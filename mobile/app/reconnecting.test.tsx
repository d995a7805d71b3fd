import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { object } from 'yup';
import { FormError, SubmitButton, useAppForm } from '@/components/form';
import { online } from '@/lib/api/connectivity';
import { OfflineError } from '@/lib/api/errors';
import { createUploadQueue } from '@/lib/files/uploadQueue';
import { toast } from '@/components/common';
import { renderScreen } from '@mohar/test/screens/index';

async function reconnect() {
  await act(async () => online.set(false));
  await act(async () => online.set(true));
}

function Form() {
  const form = useAppForm({ schema: object(), onSubmit: () => Promise.reject(new OfflineError()) });
  return (
    <>
      <FormError form={form} />
      <SubmitButton form={form} label="Save" />
    </>
  );
}

test('a form stops saying "Connect to continue" once the connection is back', async () => {
  await renderScreen(<Form />);
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  await screen.findByText('Connect to continue');
  await reconnect();
  expect(screen.queryByText('Connect to continue')).toBeNull();
  expect(screen.getByText('You are back online. Please try again.')).toBeOnTheScreen();
});

test('reconnecting hides that toast, and no other', async () => {
  const hide = jest.spyOn(Toast, 'hide');
  toast.error('Max 25 MB');
  await reconnect();
  expect(hide).not.toHaveBeenCalled();
  toast.error(new OfflineError());
  await reconnect();
  expect(hide).toHaveBeenCalled();
});

test('an upload that was cut off resumes on reconnecting, three times at most', async () => {
  const send = jest.fn(() => Promise.reject(new OfflineError()));
  createUploadQueue().add({ name: 'Bill.pdf' }, send);
  await waitFor(() => expect(send).toHaveBeenCalled());
  for (let count = 0; count < 5; count++) await reconnect();
  expect(send).toHaveBeenCalledTimes(4);
});
