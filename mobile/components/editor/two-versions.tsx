import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, LabelledValue, Sheet, Text } from '@/components/ui';
import type { ConflictChoice } from '@/hooks/use-draft-editor';
import { useFormat } from '@/hooks/use-format';
import { differingFields, type DraftField, type DraftValues } from '@/lib/draft';

interface TwoVersionsSheetProps {
  mine: DraftValues;
  theirs: DraftValues;
  onChoose(choice: ConflictChoice): void;
  onClose(): void;
}

/** Shows where a draft changed in two places differs, and lets the person keep either or both. */
export function TwoVersionsSheet({ mine, theirs, onChoose, onClose }: TwoVersionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  function show(values: DraftValues, field: DraftField): string | null | undefined {
    if (field === 'leaveType') return t(`words.leaveType.${values.leaveType}`);
    if (field === 'category') return t(`words.category.${values.category}`);
    if (field === 'halfDay') return t(values.halfDay ? 'editor.twoVersions.yes' : 'editor.twoVersions.no');
    if (field === 'subject') return values.subject?.displayName;
    if (field === 'reason' || field === 'description') return values[field];
    return values[field] && format.date(values[field]);
  }

  const version = (title: string, values: DraftValues): ReactElement => (
    <Card>
      <Text weight="semibold">{title}</Text>
      {differingFields(mine, theirs).map((field) => (
        <LabelledValue key={field} label={t(`words.field.${field}`)}>
          {show(values, field) || '—'}
        </LabelledValue>
      ))}
    </Card>
  );

  return (
    <Sheet
      visible
      title={t('editor.twoVersions.title')}
      onClose={onClose}
      footer={<Button label={t('editor.twoVersions.keepBoth')} onPress={() => onChoose('both')} />}
    >
      {version(t('editor.twoVersions.here'), mine)}
      <Button variant="outline" label={t('editor.twoVersions.keepMine')} onPress={() => onChoose('mine')} />
      {version(t('editor.twoVersions.elsewhere'), theirs)}
      <Button variant="outline" label={t('editor.twoVersions.keepTheirs')} onPress={() => onChoose('theirs')} />
    </Sheet>
  );
}
