import { stopApp } from '@/stores/appStore';

import { quit } from './app';
import { resetPhone } from './fakeServices';

beforeEach(async () => {
  await quit();
  resetPhone();
});
afterEach(stopApp);
