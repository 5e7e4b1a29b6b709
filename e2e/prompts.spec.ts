import { addMember, addPerson, createFamily } from '../apps/server/test/account-fixtures';
import { readFixture } from '../apps/server/test/media-fixtures';
import { uploadRecording } from '../apps/server/test/upload-fixtures';
import { expect, test } from './support/fixtures';
import { createTellerFixture } from './support/teller-fixtures';
import { recordStory } from './support/recording';

test('acceptance 02: a person born in 1940 has every decade as a gap', async ({
  page,
  phone,
  backend,
}) => {
  backend.dependencies.clock.getNow = () => new Date('2027-01-10T12:00:00Z');
  const family = await createFamily(backend, { plan: 'keepsake' });
  await phone.signIn(family.owner);

  await page.getByRole('button', { name: 'Add person' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ada');
  await page.getByLabel('Year of birth').fill('1940');
  await page.getByRole('button', { name: 'Save' }).click();

  const treeNodes = page.getByRole('button', { name: /, born \d+/ });
  await expect(treeNodes).toHaveCount(1);
  await treeNodes.click();
  await page.getByRole('tab', { name: 'Gaps' }).click();
  await expect(page.getByText('0 of 9 decades told')).toBeVisible();
  for (const decade of [1940, 1950, 1960, 1970, 1980, 1990, 2000, 2010, 2020]) {
    await expect(
      page.getByRole('button', { name: `Record a story from the ${decade}s` }),
    ).toBeVisible();
  }

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: /^Prompts/ }).click();
  await expect(page.getByText('Ada · the 1950s')).toBeVisible();
});

test('acceptance 08: a mentioned person without a story gets a prompt', async ({
  page,
  phone,
  backend,
  fakeTranscriber,
}) => {
  const { family, adaId } = await createTellerFixture(backend);
  await addPerson(backend, family, { displayName: 'Ben' });
  fakeTranscriber.text = 'We came to Lisbon in 1962. Ben carried the trunk up the hill.';
  await uploadRecording(backend, family, {
    tellerPersonId: adaId,
    files: [readFixture('audio/tone.aac')],
    durationSec: 2,
  });

  await phone.signIn(family.owner, '/prompts');

  await expect(page.getByText('For Ben')).toBeVisible();
  await expect(page.getByText(/“.*Ben carried the trunk up the hill.”/)).toBeVisible();
});

test('an answer to a gap prompt is filed in its decade and closes the prompt', async ({
  page,
  phone,
  backend,
  fakeTranscriber,
}) => {
  const fixture = await createTellerFixture(backend);
  await fixture.runGapDetection();
  fakeTranscriber.text = 'That was a girl with red boots. We shared a desk.';
  await phone.signIn(fixture.family.owner, '/prompts');
  await expect(page.getByText('Ada · the 1950s')).toBeVisible();

  await page.getByRole('button', { name: 'Answer', exact: true }).click();
  await recordStory(page);
  await page.getByRole('button', { name: 'Keep' }).click();

  await page.getByRole('tab', { name: 'Gaps' }).click();
  await expect(page.getByLabel('1950s, 1 story')).toBeVisible();
  await page.goto('/prompts');
  await expect(page.getByText('Ada · the 1940s')).toBeVisible();
});

test("a free reader passes a prompt to the family's recorders", async ({
  page,
  phone,
  backend,
  openSecondPhone,
}) => {
  const fixture = await createTellerFixture(backend);
  const reader = await addMember(backend, fixture.family, { displayName: 'Ada' });
  await backend.database
    .updateTable('persons')
    .set({ linkedUserId: reader.userId })
    .where('id', '=', fixture.adaId)
    .execute();
  await fixture.runGapDetection();
  await phone.signIn(reader, '/prompts');
  await expect(page.getByText('Ada · the 1950s')).toBeVisible();

  await page.getByRole('button', { name: 'Answer', exact: true }).click();
  await page.getByRole('button', { name: 'Ask someone to record me' }).click();

  const recorderPhone = await openSecondPhone();
  await recorderPhone.signIn(fixture.family.owner, '/prompts');
  await expect(recorderPhone.page.getByText('Record Ada')).toBeVisible();
});
