import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Comments typed but not yet sent, by person and form, so that no failure, restart or expired sign-in loses one. */
export const useCommentStore = create<Record<string, string>>()(
  persist(() => ({}), { name: 'comments', storage: createJSONStorage(() => AsyncStorage), skipHydration: true }),
);

export function keepComment(key: string, text: string): void {
  useCommentStore.setState(({ [key]: _old, ...others }) => (text ? { ...others, [key]: text } : others), true);
}

/** A comment is about someone else, so unlike a draft it does not outlast signing out. */
export async function eraseComments(): Promise<void> {
  await useCommentStore.setState({}, true);
}
