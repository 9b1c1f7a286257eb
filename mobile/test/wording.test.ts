import { auditSentence } from '@/lib/audit-text';
import { formatsByLanguage } from '@/lib/format';
import { i18n } from '@/lib/i18n';
import '@/lib/later-wording';
import * as en from '@/locales/en';
import * as tr from '@/locales/tr';

function sentences(tree, path = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : sentences(value, `${path}${key}.`),
  );
}

test('each Turkish sentence has the values of its English one', () => {
  // "1" may be written out in a singular.
  const valuesByKey = (language) =>
    Object.fromEntries(
      sentences(language)
        .filter(([key]) => !key.endsWith('_one'))
        .map(([key, text]) => [key, [...new Set(text.match(/(?<={{)\w+/g))].sort()]),
    );
  expect(valuesByKey(tr)).toEqual(valuesByKey(en));
});

test.each([
  ['en', '2.5 days', '12 – 16 Aug 2099', '30 Dec 2098 – 2 Jan 2099'],
  ['tr', '2,5 gün', '12 – 16 Ağu 2099', '30 Ara 2098 – 2 Oca 2099'],
])('days and dates in %s', (language, days, withinMonth, acrossYears) => {
  const format = formatsByLanguage[language];
  expect(format.days(2.5)).toBe(days);
  expect(format.dateRange('2099-08-12', '2099-08-16')).toBe(withinMonth);
  expect(format.dateRange('2098-12-30', '2099-01-02')).toBe(acrossYears);
});

test.each([
  ['en', 'deniz', 'Deniz named a stand-in'],
  ['en', 'murat', 'Deniz named a stand-in for Murat'],
  ['tr', 'deniz', 'Deniz yerine vekil atadı'],
])('an audit entry in %s about %s names each person once', (language, targetId, sentence) => {
  const entry = { action: 'cover.given', actorId: 'deniz', actorName: 'Deniz', targetId, targetName: 'Murat' };
  expect(auditSentence(i18n.getFixedT(language), formatsByLanguage[language], entry)).toBe(sentence);
});
