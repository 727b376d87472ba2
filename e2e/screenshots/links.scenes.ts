import { test } from '../support/fixtures';
import { captureState } from './support/capture';
import { restartWithoutCatalog } from './support/states';

const CATALOG_PATHS_BY_AREA = { recipes: '/recipes', programs: '/programs' };
const RECORD_PATHS_BY_AREA = { cooking: '/cook', workouts: '/workouts', runs: '/runs' };

test('links to something that no longer exists', async ({ phone }) => {
  for (const [area, path] of Object.entries({ ...CATALOG_PATHS_BY_AREA, ...RECORD_PATHS_BY_AREA })) {
    await phone.page.goto(`${path}/unknown`);
    await phone.getButton(/^(Go back|Browse recipes|Open Train)$/).waitFor();
    await captureState(phone, `${area}/not-found`);
  }
});

for (const [area, path] of Object.entries(CATALOG_PATHS_BY_AREA)) {
  test(`a link into ${area} before the catalog has downloaded`, async ({ phone }) => {
    await phone.suspendRequests();
    await restartWithoutCatalog(phone);
    await phone.page.goto(`${path}/unknown`);
    await phone.getButton('Back').waitFor();
    await captureState(phone, `${area}/detail-loading`);

    await phone.goOffline();
    await phone.page.reload();
    await phone.getButton('Retry').waitFor();
    await captureState(phone, `${area}/detail-offline`);
  });
}
