import { formEndpoints, payrollEndpoints } from '@hr-approval/core';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { startTestServer } from './support';
import { approveBy, askLeave, decideOn, leaveBody } from './support/forms';

let server;

beforeAll(async () => {
  server = await startTestServer({ now: '2027-01-04T09:00:00Z' });
});
afterAll(() => server.close());

async function companyOf(people, spec = {}) {
  const company = await server.company({ people: { hr: { roles: ['hr'] }, ...people }, ...spec });
  const approved = async (key, ...leave) =>
    approveBy(await askLeave(company, company.people[key], ...leave), company.people.hr);
  const fetchFile = (month) => company.people.admin.send(payrollEndpoints.leaveFile, { query: { month } });
  const rowsOf = async (month) => (await (await fetchFile(month)).text()).split('\r\n').slice(1, -1);
  return { company, ...company.people, approved, fetchFile, rowsOf };
}

it('splits leave at the end of the month, in a file for Turkish Excel', async () => {
  const { approved, fetchFile, rowsOf } = await companyOf({
    admin: { locale: 'tr' },
    ada: { name: 'Çağrı Işık', login: '0042', unit: 'Üretim', entitled: 14 },
  });
  await approved('ada', '2027-01-28', '2027-02-02', { leaveType: 'sick' });
  await approved('ada', '2027-01-11', '2027-01-11', { halfDay: true });

  const response = await fetchFile('2027-01');
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(response.headers.get('content-disposition')).toBe('attachment; filename="leave-2027-01.csv"');
  expect(Buffer.from(await response.arrayBuffer()).toString()).toBe(
    '\ufeffSicil No;Adı Soyadı;Birim;Yıllık İzin (İş Günü);Yıllık İzin (Takvim Günü);Hastalık İzni (İş Günü);' +
      'Hastalık İzni (Takvim Günü);Ücretsiz İzin (İş Günü);Ücretsiz İzin (Takvim Günü);Mazeret İzni (İş Günü);' +
      'Mazeret İzni (Takvim Günü);Onay Bekleyen Form\r\n' +
      '"=""0042""";Çağrı Işık;Üretim;0,5;0,5;2;4;0;0;0;0;0\r\n',
  );
  expect(await rowsOf('2027-02')).toEqual(['"=""0042""";Çağrı Işık;Üretim;0;0;2;2;0;0;0;0;0']);
  expect(await rowsOf('2027-03')).toEqual([]);
});

it('counts a month in the middle of long leave, and one that holds only its weekend', async () => {
  const { approved, rowsOf } = await companyOf({ ada: {} }, { holidays: ['2027-04-23'] });
  await approved('ada', '2027-03-31', '2027-05-02', { leaveType: 'unpaid' });
  expect(await rowsOf('2027-04')).toEqual(['ada;Ada;;0;0;0;0;21;30;0;0;0']);
  expect(await rowsOf('2027-05')).toEqual(['ada;Ada;;0;0;0;0;0;2;0;0;0']);
});

it('applies corrections, counts pending forms, and leaves out the rest', async () => {
  const { company, admin, ada, hr, approved, rowsOf } = await companyOf({
    ada: { entitled: 30 },
    bo: { entitled: 30 },
  });
  const correct = ({ id, version }, body) =>
    admin.call(formEndpoints.correct, { params: { id }, body: { ...body, version, comment: 'Came back.' } });
  await correct(await approved('ada', '2027-02-01', '2027-02-12'), { kind: 'shorten', endDate: '2027-02-08' });
  await correct(await approved('bo', '2027-02-01', '2027-02-05'), { kind: 'cancel' });
  await decideOn(hr, await askLeave(company, ada, '2027-02-15'), 'reject', 'Stock count.');
  await ada.call(formEndpoints.create, { body: leaveBody(company, '2027-02-16', '2027-02-16', {}, false) });
  await askLeave(company, ada, '2027-02-17');
  await askLeave(company, ada, '2027-02-26', '2027-03-01', { leaveType: 'excuse' });

  expect(await rowsOf('2027-02')).toEqual(['ada;Ada;;6;8;0;0;0;0;0;0;2']);
  expect(await rowsOf('2027-03')).toEqual(['ada;Ada;;0;0;0;0;0;0;0;0;1']);
});

it('keeps text as text', async () => {
  const { approved, rowsOf } = await companyOf({
    a: { name: '=HYPERLINK("x";"y")', login: '@a', unit: '+90' },
    b: { name: 'B', login: '3-12' },
    c: { name: 'C', login: '123456789012345678' },
    d: { name: 'D', login: '1042' },
  });
  for (const key of 'abcd') await approved(key, '2027-02-01', '2027-02-01', { leaveType: 'excuse' });
  expect((await rowsOf('2027-02')).map((row) => row.replace(';0;0;0;0;0;0;1;1;0', ''))).toEqual([
    `'@a;"'=HYPERLINK(""x"";""y"")";'+90`,
    '"=""3-12""";B;',
    '"=""123456789012345678""";C;',
    '1042;D;',
  ]);
});

it('is for administrators, needs a month, and is audited', async () => {
  const { company, admin, hr, fetchFile } = await companyOf({});
  expect((await hr.send(payrollEndpoints.leaveFile, { query: { month: '2027-01' } })).status).toBe(403);
  for (const month of [undefined, '2027-13', '2027-1', '0000-01']) expect((await fetchFile(month)).status).toBe(422);
  await fetchFile('2027-12');

  const entries = await company.transact(({ db }) =>
    db.selectFrom('audit_log').select(['actor_id', 'target_name']).where('action', '=', 'payroll.exported').execute(),
  );
  expect(entries).toEqual([{ actor_id: admin.id, target_name: '2027-12' }]);
});
