import { addDrafts } from '../test/acceptance';
import { expect, test } from './app';

test('a second tab says that the app is open elsewhere, and opens once it is not', async ({
  app,
  context,
}) => {
  await addDrafts(app, 'Lena');
  const second = await context.newPage();
  await second.goto(process.env.APP_URL);
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await app.page.close();
  await second.getByTestId('try-again').click();
  await expect(second.getByTestId('receipt-row')).toContainText('Lena');
});
