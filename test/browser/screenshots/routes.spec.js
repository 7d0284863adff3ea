import {TRANSLATIONS} from '../../../src/locales/translations';
import {pressTab} from '../support/commonSteps';
import {addMapSteps, openMap} from '../support/mapSteps';
import {SMALL_PHONE_WITH_LARGE_TEXT} from '../support/phoneSizes';
import {test} from '../support/preview';

test('import before a radio is paired', async ({openPreview}) => {
  const map = addMapSteps(await openPreview());
  const {capture, pressButtons, importFile} = map;
  await pressButtons('Prepare a route');
  await capture('routes/empty');
  await importFile({name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Sunscreen')});
  await capture('routes/import-refused');
  await pressButtons('Back');
  await importFile('long-trail.gpx');
  await capture('routes/import-too-long');
  await pressButtons('Choose parts');
  await map.phone.getByText('Alpine trail 2/2').waitFor();
  await capture('routes/import-parts');
  await pressButtons('Back');
  await importFile('hut-walk.gpx');
  await pressButtons('Keep on this phone');
  await capture('routes/kept');
  await pressButtons('Offline maps');
  await capture('routes/offline-map');
  await pressButtons('Add a country');
  await capture('routes/nearby-countries');
});

test('a file that is still being read', async ({openPreview}) => {
  const {capture, pressButtons, runInPhone, systems} = addMapSteps(await openPreview());
  await runInPhone(({services}) => {
    services.documents.readFile = () => new Promise(() => {});
  });
  await pressButtons('Prepare a route', 'Import a GPX file');
  await systems[0].getByRole('button', {name: 'long-trail.gpx'}).click();
  await capture('routes/import-reading');
});

test('routes of a pack', async ({openPreview}) => {
  const {capture, pressButtons, importFile, phone} = await openMap(openPreview, {
    scenario: 'alone',
  });
  await pressButtons('More map actions', /^Routes/);
  await importFile('hut-walk.gpx');
  await capture('routes/import-preview');
  await pressButtons('Send to Ridge');
  await capture('routes/sent');
  await pressButtons('More map actions', /^Routes/);
  await capture('routes/list');
  await pressButtons(/^Rename/);
  await capture('routes/rename');
  await pressButtons('Cancel', 'Back', 'More map actions', /^Export the trip/);
  await capture('routes/export');
  await pressButtons('Back');
  await pressTab(phone, 'Chat');
  await capture('routes/bubbles');
});

test('routes on a small phone with large German text', async ({openPreview}) => {
  const map = addMapSteps(
    await openPreview({...SMALL_PHONE_WITH_LARGE_TEXT, scenario: 'trip', locale: 'de-DE'}),
  );
  const {capture, pressButtons, phone} = map;
  await pressButtons('Weiter');
  await pressTab(phone, 'Karte');
  await capture('routes/small-map');
  await pressButtons('Ort hinzufügen');
  await capture('routes/small-new-place');
  await pressButtons('Zurück', 'Weitere Kartenaktionen');
  await capture('routes/small-menu');
  await pressButtons(/^Routen/);
  await capture('routes/small-list');
  await pressButtons('GPX-Datei importieren');
  await map.systems[0].getByRole('button', {name: 'hut-walk.gpx'}).click();
  await phone.getByText('Auf diesem Handy behalten').waitFor();
  await capture('routes/small-import-preview');
  await pressButtons('Zurück', 'Zurück', 'Weitere Kartenaktionen', /^Tour exportieren/);
  await capture('routes/small-export');
  await pressButtons('Zurück');
  await map.raiseEveryBanner(TRANSLATIONS.de);
  await capture('routes/small-two-sos');
});
