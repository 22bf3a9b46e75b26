import { expect } from '../support/fixtures';
import { mapIdle, setFix } from '../support/map';
import { button, downloadPack, shown } from '../support/steps';
import { test } from '../support/tour';
import {
  courseFor,
  follow,
  packContent,
  placeSheet,
  shortOfStop,
  stageCard,
  tapPlace,
} from '../support/trail';

test('the map, its notes and its cards', async ({ page, inspect }) => {
  const inspectMap = (name: string) => mapIdle(page).then(() => inspect(name));
  const circuit = courseFor('annapurna-circuit');
  const { dayNo } = circuit.stages.find(({ day }) => day.toName === 'Muktinath')!.day;
  await downloadPack(page);
  await expect(shown(page, 'Location off')).toBeVisible();
  await inspectMap('map-location-off');
  await button(page, 'Layers').click();
  await inspectMap('map-layers');
  await button(page, 'Close').click();
  await tapPlace(
    page,
    packContent().pois.find(({ name }) => name === 'Manang')!,
  );
  await inspectMap('map-tapped');
  await button(page, 'Close').click();

  await setFix(page, { lon: 85.32, lat: 27.71, altitude: 1320 });
  await expect(shown(page, /outside the map/i)).toBeVisible();
  await inspectMap('map-outside');

  await setFix(page, { ...shortOfStop(circuit, dayNo, 10_500), altitude: 5200 });
  await follow(page, circuit);
  await expect(button(page, /^Next pass/)).toBeAttached();
  await inspectMap('map-stage');
  await stageCard(page).getByRole('button', { name: /^Day/ }).click();
  await inspectMap('map-stage-open');
  await button(page, /^Next pass/).click();
  await expect(placeSheet(page)).toContainText('Along the trail');
  await inspectMap('map-place');
});
