import { act, renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createFakeServices } from 'dev/fakes/createFakeServices';
import { i18n } from 'i18n/i18n';

import { useMutation } from './useMutation';
import { ServicesContext } from './useServices';
import { ToastContext } from './useToast';

const storageError = new Error('Disk full');

async function runInHook(mutate) {
  const services = createFakeServices();
  const showToast = jest.fn();
  const hook = renderHook(useMutation, {
    wrapper: ({ children }) => (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <ToastContext value={showToast}>{children}</ToastContext>
        </ServicesContext>
      </I18nextProvider>
    ),
  });
  const result = await act(() => hook.result.current.runMutation(mutate));
  return { result, services, showToast };
}

it('resolves with the value of a successful mutation', async () => {
  const { result } = await runInHook(async () => 7);

  expect(result).toEqual({ status: 'succeeded', value: 7 });
});

it('resolves as failed when the mutation rejects', async () => {
  const { result } = await runInHook(() => Promise.reject(storageError));

  expect(result).toEqual({ status: 'failed' });
});

it('reports the error of a failed mutation', async () => {
  const { services } = await runInHook(() => Promise.reject(storageError));

  expect(services.crashReporter.errors).toEqual([storageError]);
});

it('shows a toast for a failed mutation', async () => {
  const { showToast } = await runInHook(() => Promise.reject(storageError));

  expect(showToast).toHaveBeenCalledWith({
    message: expect.stringContaining("We couldn't save that."),
    tone: 'danger',
  });
});
