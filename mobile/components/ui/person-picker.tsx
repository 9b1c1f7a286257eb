import type { Endpoint, PersonRef } from '@hr-approval/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/constants/theme';
import { useDebounced } from '@/hooks/use-debounced';
import { usePagedList, type ItemOf } from '@/hooks/use-paged-list';
import type { ApiInput } from '@/lib/api';

import { Avatar } from './avatar';
import { PagedList } from './paged-list';
import { RuledRow } from './rows';
import { Sheet } from './sheet';
import { EmptyState, NoMatches } from './states';
import { SearchField } from './text-field';

type Listed<E extends Endpoint> = ItemOf<E> & PersonRef & { unitName?: string | null };

interface PersonPickerProps<E extends Endpoint> {
  visible: boolean;
  title: string;
  /** Any paged list of people that takes `q`. */
  endpoint: E;
  input: ApiInput<E>;
  onPick(person: Listed<E>): void;
  /** Also called after a pick. */
  onClose(): void;
  excludeIds?: string[];
  /** The line under a name. The default is the unit. */
  describe?(person: Listed<E>): string | null | undefined;
  /** Above the people, such as a "No manager" row. */
  header?: ReactNode;
}

export function PersonPicker<E extends Endpoint>(props: PersonPickerProps<E>): ReactElement {
  return (
    <Sheet tall visible={props.visible} title={props.title} onClose={props.onClose}>
      <PeopleSearch {...props} />
    </Sheet>
  );
}

function PeopleSearch<E extends Endpoint>(props: PersonPickerProps<E>): ReactElement {
  const { endpoint, input, onPick, onClose, excludeIds = [], describe, header } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  const list = usePagedList(endpoint, { ...input, query: { ...(input as { query?: object }).query, q } });
  const people = (list.items as Listed<E>[]).filter((person) => !excludeIds.includes(person.id));

  return (
    <>
      <View style={styles.search}>
        <SearchField value={text} onChangeText={setText} />
      </View>
      <PagedList
        ruled
        list={{ ...list, items: people }}
        header={header}
        empty={q ? <NoMatches /> : <EmptyState icon="people-outline" title={t('common.nobodyToPick')} />}
        renderItem={(person) => (
          <RuledRow
            label={person.displayName}
            hint={describe ? describe(person) : person.unitName}
            leading={<Avatar name={person.displayName} size={36} />}
            onPress={() => {
              onPick(person);
              onClose();
            }}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
