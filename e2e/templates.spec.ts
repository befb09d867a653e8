import { fillSale, goPro, saveDraft, startDraft } from '../test/acceptance';
import { createStockedDeps } from '../test/support/shop';
import { expect, test } from './app';
import { restoreFrom } from './stock';

/** A clear picture of 1600 by 800, with a black square in the middle and one at its left edge. */
async function pickWideLogo(app) {
  const png = await app.page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 800 });
    for (const left of [0, 700]) canvas.getContext('2d').fillRect(left, 300, 200, 200);
    return canvas.toDataURL().split(',')[1];
  });
  await app.picks('choose-logo', Buffer.from(png, 'base64'), 'logo.png', 'image/png');
}

/** The logo in a frame: its size, and how opaque it is at its left edge and in its middle. */
async function readLogo(app, frame) {
  const src = await app.find(frame).contentFrame().getByAltText('Logo').getAttribute('src');
  return app.page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    const { width, height } = image;
    const pen = new OffscreenCanvas(width, height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const readAlpha = (x) => pen.getImageData(x, height / 2, 1, 1).data[3];
    return [width, height, readAlpha(5), readAlpha(width / 2)];
  }, src);
}

const WHOLE = [512, 256, 255, 255];
const SQUARE = [512, 512, 0, 255];

test('a wide logo is offered whole or square, and is on the next receipt', async ({ app }) => {
  await goPro(app);
  await app.tap('tab-settings');
  await app.tap('logo-setting');
  await app.picks('choose-logo', 'not a picture', 'logo.png', 'image/png');
  await app.sees('logo-error', /could not be read/);
  await pickWideLogo(app);
  await expect.poll(() => readLogo(app, 'sample-frame')).toEqual(SQUARE);
  await app.tap('logo-whole');
  await expect.poll(() => readLogo(app, 'sample-frame')).toEqual(WHOLE);
  await app.type('template-name', 'Brand');
  await app.type('template-accent', 'ff0');
  await app.type('template-footer', 'See you soon');
  await app.tap('save');
  await app.sees('logo-setting', /Brand/);

  await app.restart();
  await app.tap('new-receipt');
  await fillSale(app);
  await app.tap('preview');
  expect(await readLogo(app, 'pdf-frame')).toEqual(WHOLE);
  expect(await app.printed('share')).toContain('See you soon');
});

test('a template that is given a logo from Settings is used next', async ({ app }) => {
  await goPro(app);
  await restoreFrom(app, await createStockedDeps());
  await app.tap('tab-settings');
  await app.tap('logo-setting');
  await app.holds('template-name', 'Brand');
  await pickWideLogo(app);
  await app.tap('logo-square');
  await app.tap('save');
  await app.tap('tab-receipts');
  await startDraft(app);
  await app.tap('preview');
  expect(await readLogo(app, 'pdf-frame')).toEqual(SQUARE);
});

test('a name in use is an error beside the field, and a new template starts with a free one', async ({
  app,
}) => {
  await goPro(app);
  await app.tap('tab-templates');
  await app.tap('new-template');
  await app.tapNamed('Red');
  await app.holds('template-accent', '#A4262C');
  await app.tap('save');
  await app.counts('template-row', 4);
  await expect(app.page.getByTestId('template-picture').nth(3)).toHaveAttribute(
    'srcdoc',
    /#A4262C/,
  );

  await app.tap('new-template');
  await app.holds('template-name', 'My template 2');
  await app.type('template-name', ' my TEMPLATE');
  await app.sees('template-name-error', 'This name is in use. Choose another.');
});

test('a template that a Draft uses is refused before any question', async ({ app }) => {
  await goPro(app);
  await app.tap('tab-templates');
  await app.tap('new-template');
  await app.tap('save');
  await app.tap('tab-receipts');
  await saveDraft(app);
  await app.back();
  await app.tap('tab-templates');
  await app.all('template-row').nth(3).click();
  await app.tap('edit');
  await app.tap('delete');
  await app.sees('toast', /Draft R-0001 uses this template/);
  await app.counts('confirm', 0);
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
