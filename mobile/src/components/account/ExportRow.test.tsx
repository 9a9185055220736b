import { fireEvent, screen } from '@testing-library/react-native';

import { failure } from '@/services/testing/fakeServer';

import { launch, open, replies, services, settle } from '../../../testing/phone';

test('an export that comes late does not cover crisis help with the share sheet', async () => {
  const handOver = jest.spyOn(services.files, 'handOver').mockResolvedValue();
  let arrive: (stored: object) => void;
  replies['GET /service'] = () => Promise.reject(failure('offline'));
  replies['GET /account/export'] = () => new Promise((resolve) => (arrive = resolve));
  await launch('ana');
  await open('/settings');
  fireEvent.press(screen.getByRole('button', { name: /^Export my data/ }));
  await open('/help');
  arrive({ records: [] });
  await settle();
  expect(handOver).not.toHaveBeenCalled();
});
