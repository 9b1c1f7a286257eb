import { chainEndpoints, formEndpoints, peopleEndpoints, type StepRule } from '@hr-approval/core';

import type { Person, TestServer } from '../server/test/support';
import { button, expect, expectAccessible, openTab, sheet, shown, test } from './support';
import { addPersonStep, dragStep, pickIn, saveChain, sentence, slideFinger } from './support/chain-editor';

const manager: StepRule = { resolver: 'manager' };
const hr: StepRule = { resolver: 'role', roleName: 'hr' };

async function plant(newCompany: TestServer['company']) {
  const company = await newCompany({
    people: {
      director: { name: 'Selin Aksoy', unit: 'Plant' },
      boss: { name: 'Murat Kaya', manager: 'director', unit: 'Plant/Line' },
      worker: { name: 'Deniz Acar', manager: 'boss', unit: 'Plant/Line' },
      officer: { name: 'Elif Demir', roles: ['hr'], manager: 'director', unit: 'Office' },
      admin: { name: 'Ada Yalın', manager: 'director' },
      second: { name: 'Can Eren', roles: ['admin'], manager: 'director' },
    },
  });
  const params = { id: company.formTypeIds.leave };
  const { people } = company;
  const read = () => people.admin.call(chainEndpoints.get, { params });
  const saveAs = async (person: Person, steps: StepRule[]) =>
    person.call(chainEndpoints.save, { params, body: { steps, version: (await read()).version } });
  return { ...people, company, params, read, saveAs, path: `/admin/chains/${params.id}` };
}

test('a conditional step is added, tried, simulated for everyone and saved', async ({ newCompany, signIn }) => {
  const { admin, worker, director, company, params, read } = await plant(newCompany);
  const data = { leaveType: 'sick', startDate: '2027-04-05', endDate: '2027-04-05' } as const;
  await worker.call(formEndpoints.create, { body: { formTypeId: params.id, data, submit: true } });
  const page = await signIn(admin);
  await openTab(page, 'Admin');
  await button(page, 'Approval chains').click();
  await expectAccessible(page);
  await button(page, /Leave request.*Manager → Anyone in HR/).click();

  await addPersonStep(page, 'Selin Aksoy');
  await button(page, 'Add conditions').click();
  await page.getByRole('checkbox', { name: 'Annual leave' }).click();
  await page.getByRole('textbox', { name: 'Only from this many working days' }).fill('5,5');
  await pickIn(page, 'Only in this unit and those under it', 'Plant');
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Move step 3 up').click();
  await expect(sentence(page)).toHaveText(
    'Manager → Selin Aksoy, for annual leave of 5.5 days or more from Plant → Anyone in HR',
  );

  await pickIn(page, 'Requester', 'Deniz Acar');
  const tried = page.getByRole('list', { name: 'Who would approve' }).getByRole('listitem');
  await expect(tried).toContainText(['Murat Kaya', 'The leave is shorter than 5.5 days.', 'Elif Demir']);
  await page.getByRole('textbox', { name: 'Working days' }).fill('6');
  await expect(tried).toContainText(['Murat Kaya', /Selin Aksoy\s*Step 2/, 'Elif Demir']);
  await expectAccessible(page);

  await button(page, 'Review and save').click();
  await expect(shown(page, 'Tried for 6 people')).toBeVisible();
  await expect(shown(page, /^Step 2 added: Selin Aksoy/)).toBeVisible();
  await expect(shown(page, '1 pending form keeps the chain that it was submitted with.')).toBeVisible();
  await expectAccessible(page);
  // The director's own form goes to HR in her place, and then to HR again.
  await button(page, /Meet one approver twice.* 2$/).click();
  const twice = sheet(page, 'Meet one approver twice');
  await expect(twice).toContainText(/Murat Kaya\s*Line · For example: Annual leave, 5.5 days/);
  await expectAccessible(page);
  await button(twice, 'Close').click();
  expect((await read()).version).toBe(1);

  await button(page, 'Save chain').click();
  await expect(shown(page, 'Saved as version 2')).toBeVisible();
  expect((await read()).steps).toMatchObject([
    manager,
    { userId: director.id, when: { leaveTypes: ['annual'], minDays: 5.5, unitId: company.units.Plant } },
    hr,
  ]);
  await button(page, 'Back').click();
  await expect(button(page, /Version 2 · Ada Yalın.*Selin Aksoy/)).toBeVisible();
});

test('a long chain scrolls under a finger, and is dragged by its handles wherever it is scrolled to', async ({
  newCompany,
  signIn,
}) => {
  const { admin, director, boss, worker, officer, second, saveAs, path } = await plant(newCompany);
  const named = [director, boss, worker, officer, second].map(({ id }): StepRule => ({ resolver: 'user', userId: id }));
  await saveAs(admin, [manager, { resolver: 'manager2' }, hr, ...named]);
  const page = await signIn(admin, { path });

  await slideFinger(page, button(page, /^Edit step 5/), -400);
  await expect(sentence(page)).not.toBeInViewport();
  await expect(button(page, 'Undo')).toBeDisabled();

  await dragStep(page, 8, 6);
  await expect(sentence(page)).toHaveText(/Murat Kaya → Can Eren → Deniz Acar → Elif Demir$/);

  // A card that has grown pushes the others along.
  await button(page, /^Edit step 4/).click();
  await button(page, 'Add conditions').click();
  for (const type of ['Annual', 'Sick', 'Unpaid', 'Excuse'])
    await page.getByRole('checkbox', { name: `${type} leave` }).click();
  await pickIn(page, 'Only in this unit and those under it', 'Office');
  await button(page, 'Done').click();
  await dragStep(page, 3, 5);
  await expect(sentence(page)).toHaveText(/manager → Selin Aksoy, .* → Murat Kaya → Anyone in HR → Can Eren/);
});

test('a removed step comes back with Undo, and leaving with edits asks first', async ({ newCompany, signIn }) => {
  const { admin, read, path } = await plant(newCompany);
  const page = await signIn(admin, { path });
  const removeFirst = async () => {
    await button(page, /^Edit step 1/).click();
    await button(page, 'Remove').click();
  };
  await removeFirst();
  await removeFirst();
  await expect(sentence(page)).toHaveText('No steps: every form goes to HR');
  await button(page, 'Undo').click();
  await expect(sentence(page)).toHaveText('Anyone in HR');

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(sentence(page)).toHaveText('Anyone in HR');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(sentence(page)).toBeHidden();
  expect((await read()).version).toBe(1);
});

test('an unfinished step is shown instead of being saved', async ({ newCompany, signIn }) => {
  const { admin, path } = await plant(newCompany);
  const page = await signIn(admin, { path });
  await button(page, 'Add a step').click();
  await page.getByRole('radio', { name: 'Specific person' }).click();
  await button(page, 'Add conditions').click();
  await page.getByRole('textbox', { name: 'Only from this many working days' }).fill('many');
  await button(page, 'Done').click();
  await button(page, 'Review and save').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Choose who approves this step.',
    'Enter a number of days from 0.5 to 999.',
  ]);
  await expect(button(page, 'Save chain')).toBeHidden();
});

test('a second administrator saves first, and neither chain is lost', async ({ newCompany, signIn }) => {
  const { admin, second, params, saveAs, path } = await plant(newCompany);
  const page = await signIn(admin, { path, live: false });
  await button(page, 'Move step 1 down').click();
  await button(page, 'Review and save').click();
  await expect(shown(page, 'Tried for 6 people')).toBeVisible();
  await saveAs(second, [manager, { resolver: 'manager2' }, hr]);
  await button(page, 'Save chain').click();

  await expect(shown(page, 'Can Eren saved version 2 while you were editing')).toBeVisible();
  await expect(shown(page, "Step 2 added: Manager's manager")).toBeVisible();
  await expect(sentence(page)).toHaveText('Anyone in HR → Manager');
  await expectAccessible(page);
  await button(page, 'Use theirs').click();
  await expect(sentence(page)).toHaveText("Manager → Manager's manager → Anyone in HR");
  await button(page, 'Undo').click();
  await saveAs(second, [hr]);
  await button(page, 'Review and save').click();
  await button(page, 'Save chain').click();
  await button(page, 'Keep mine').click();
  await saveChain(page, 4);

  const { items } = await admin.call(chainEndpoints.versions, { params });
  expect(items.map(({ steps }) => steps.map(({ resolver }) => resolver).join())).toEqual([
    'role,manager',
    'role',
    'manager,manager2,role',
    'manager,role',
  ]);
});

test('an old version is restored, once someone has taken the place of a leaver in it', async ({
  newCompany,
  signIn,
}) => {
  const { admin, second, worker, read, saveAs, path } = await plant(newCompany);
  await saveAs(second, [manager, { resolver: 'user', userId: worker.id }]);
  await saveAs(admin, [hr]);
  await admin.call(peopleEndpoints.update, { params: { id: worker.id }, body: { active: false, version: 1 } });
  const page = await signIn(admin, { path });

  await button(page, 'Saved versions').click();
  await expect(sheet(page, 'Saved versions')).toContainText(
    /Version 2.*Can Eren.*Step 2 added: Deniz Acar.*Step 2 removed: Anyone in HR/,
  );
  await expectAccessible(page);
  await button(page, 'Restore version 2').click();
  await expect(sentence(page)).toHaveText('Manager → Deniz Acar');

  await button(page, 'Review and save').click();
  await button(page, 'Save chain').click();
  await button(page, 'Show the step').click();
  await expect(shown(page, 'This person is inactive. Choose someone else.')).toBeVisible();
  await pickIn(page, 'Person', 'Murat Kaya');
  await saveChain(page, 4);
  expect((await read()).steps).toMatchObject([manager, { userName: 'Murat Kaya' }]);
});

test('in Turkish on a small phone, a disciplinary chain keeps its subject out', async ({ newCompany, signIn }) => {
  const { admin, company, saveAs, director, path } = await plant(newCompany);
  await saveAs(admin, [
    manager,
    { resolver: 'user', userId: director.id, when: { minDays: 5, unitId: company.units.Plant } },
    hr,
  ]);
  const page = await signIn(admin, { path, language: 'tr', viewport: { width: 320, height: 640 } });
  await expect(sentence(page)).toHaveText(
    'Yöneticisi → Plant biriminden gelen 5 gün ve üzeri izin talepleri için Selin Aksoy → Herhangi bir İK yetkilisi',
  );

  await page.goto(`/app/admin/chains/${company.formTypeIds.disciplinary}`);
  await button(page, /^1. adımı düzenle/).click();
  await button(page, 'Koşul ekle').click();
  await expect(button(page, /^Yalnızca bu birimde/)).toBeVisible();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await pickIn(page, 'Talep sahibi', 'Selin Aksoy');
  await pickIn(page, 'İlgili çalışan', 'Elif Demir');
  await expect(page.getByRole('list', { name: 'Onaylayacak kişiler' })).toContainText('Ada Yalın veya Can Eren');
  await expectAccessible(page);
});
