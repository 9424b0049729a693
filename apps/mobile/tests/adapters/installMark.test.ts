import { Platform } from 'react-native';

import { installMark } from '@/lib/device/installMark';

import { device, temporaryPaths } from '../support/jestDevice';

test('documents that come back without the cache are a restore on iOS, and a first start or an update is none', async () => {
  const answers = [await installMark.read()];
  await installMark.place();
  answers.push(await installMark.read());
  for (const path of temporaryPaths()) device.files.remove(path);
  answers.push(await installMark.read());
  await installMark.place();
  answers.push(await installMark.read());
  expect(answers).toEqual(
    Platform.OS === 'ios' ? ['none', 'placed', 'restored', 'placed'] : Array(4).fill('placed'),
  );
});
