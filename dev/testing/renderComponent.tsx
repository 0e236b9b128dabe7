import { render, userEvent } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ThemeProvider } from 'components/ThemeProvider';
import { i18n } from 'i18n/i18n';

function Providers({ children }: PropsWithChildren) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>{children}</ThemeProvider>
    </I18nextProvider>
  );
}

/** Renders a component that needs the theme and translations, but no services or navigation. */
export function renderComponent(element: ReactElement) {
  jest.useFakeTimers();
  render(element, { wrapper: Providers });
  return { user: userEvent.setup() };
}
