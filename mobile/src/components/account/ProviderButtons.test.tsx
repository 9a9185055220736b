import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen } from '@testing-library/react-native';
import { TurboModuleRegistry } from 'react-native';

import { services } from '@/services';
import { thisShop } from '@/services/billing/thisShop';

import { ProviderButtons } from './ProviderButtons';

jest.mock('react-native-nitro-google-signin', () => {
  throw new Error('Loaded without its native half');
});

test('draws without Google’s or the store’s native code, as in Expo Go', async () => {
  jest.spyOn(services.service, 'fetch').mockReturnValue(new Promise(() => {}));
  expect([TurboModuleRegistry.get('NitroModules'), thisShop()]).toEqual([null, null]);
  const queries = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={queries}>
      <ProviderButtons />
    </QueryClientProvider>,
  );
  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeDisabled();
  expect(screen.getByText(/Google sign-in (is|are) not available on this device/)).toBeTruthy();
});
