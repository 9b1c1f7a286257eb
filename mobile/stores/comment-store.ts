import { create } from 'zustand';

/** Comments typed but not yet sent, by person and form, so that no failure, closed sheet or new sign-in loses one. */
export const useCommentStore = create<Record<string, string>>(() => ({}));
