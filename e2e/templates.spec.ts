import { startDraft } from '../test/acceptance';
import { expect, test } from './app';
import { goPro } from './stock';

test('a template takes a logo, cropped square with its transparency, onto the page', async ({
  app,
}) => {
  await goPro(app);
  await app.tap('tab-settings');
  await app.tap('logo-setting');
  await app.picks('choose-logo', 'not a picture', 'logo.png', 'image/png');
  await app.sees('logo-error', /could not be read/);
  const wide = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 800 });
    canvas.getContext('2d').fillRect(700, 300, 200, 200);
    return canvas.toDataURL().split(',')[1];
  });
  await app.picks('choose-logo', Buffer.from(wide, 'base64'), 'logo.png', 'image/png');
  await app.type('template-name', 'Brand');
  await app.type('template-accent', 'ff0');
  await app.type('template-footer', 'See you soon');
  await expect(app.find('sample-frame').contentFrame().getByAltText('Logo')).toBeVisible();
  await app.tap('save');
  await app.sees('logo-setting', /Brand/);

  await app.restart();
  await startDraft(app);
  await app.tapNamed('Brand');
  await app.tap('preview');
  const logo = app.find('pdf-frame').contentFrame().getByAltText('Logo');
  const pixels = await app.page.evaluate(
    async (src) => {
      const image = Object.assign(new Image(), { src });
      await image.decode();
      const pen = new OffscreenCanvas(512, 512).getContext('2d');
      pen.drawImage(image, 0, 0);
      const alphaAt = (at) => pen.getImageData(at, at, 1, 1).data[3];
      return [image.width, image.height, alphaAt(5), alphaAt(256)];
    },
    await logo.getAttribute('src'),
  );
  expect(pixels).toEqual([512, 512, 0, 255]);
  expect(await app.printed('share')).toContain('See you soon');
});

test('a starter is duplicated, and the copy edited and deleted', async ({ app }) => {
  await goPro(app);
  await app.tap('tab-templates');
  await app.tap('template-row');
  await app.counts('edit', 0);
  await app.tap('duplicate');
  await app.holds('template-name', 'Classic copy');
  await app.tap('save');
  await app.all('template-row').nth(3).click();
  await app.tap('edit');
  await app.tap('delete');
  await app.tap('confirm');
  await app.counts('template-row', 3);
});
