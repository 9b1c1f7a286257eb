import { Share } from 'react-native';

import { passOnLink } from '@/lib/link-sharing';
import { blankPerson, changedInput, faultyFields, inputOfDraft, withEdits, type PersonDraft } from '@/lib/person-draft';

const saved: PersonDraft = { ...blankPerson, displayName: 'Deniz', login: '7', unit: { id: 'u', name: 'Depot' } };

test("edits laid over someone else's change send only what was touched, and keep their roles", () => {
  const theirs: PersonDraft = { ...saved, unit: null, roles: ['employee', 'approver'] };
  const draft = withEdits(theirs, { displayName: 'Deniz Su', roles: { hr: true } });
  expect(changedInput(theirs, draft)).toEqual({ displayName: 'Deniz Su', roles: ['employee', 'approver', 'hr'] });
});

test('spaces alone are no change, and a cleared field is sent as null', () => {
  expect(changedInput(saved, withEdits(saved, { login: ' 7 ', email: ' ', unit: null }))).toEqual({ unitId: null });
});

test('every faulty field is named', () => {
  expect(faultyFields(inputOfDraft({ ...blankPerson, email: 'nobody' }))).toEqual(['displayName', 'login', 'email']);
});

test("an invitation goes to the phone's share sheet with its link", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await passOnLink('https://hr.example.com/link', 'Welcome.');
  expect(share).toHaveBeenCalledWith({ message: 'Welcome.\nhttps://hr.example.com/link' });
});
