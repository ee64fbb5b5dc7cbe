import type { MainPageSection } from '@dangol/domain';
import { useState } from 'react';
import { getErrorCode, type AppErrorCode } from '../../lib/appError';
import { getErrorMessage } from '../../locales';
import { saveMainPageSections } from '../../services/mainPageSections';
import type { FormStatus } from '../useForm';
import { useQuery, type QueryState } from '../useQuery';
import { useServices } from '../useServices';
import { useStrings } from '../useStrings';

interface MainPageEditor {
  query: QueryState;
  /** The unsaved edits if there are any, and otherwise the live documents. */
  sections: MainPageSection[];
  form: FormStatus;
  moveSection: (fromIndex: number, toIndex: number) => void;
  setVisible: (sectionId: string, visible: boolean) => void;
}

function getLayoutKey(sections: readonly MainPageSection[]): string {
  return sections.map(({ kind, visible }) => `${kind}:${visible}`).join();
}

export function useMainPageEditor(onSaved: () => void): MainPageEditor {
  const { firestore } = useServices();
  const strings = useStrings();
  const query = useQuery({ collection: 'main_page_sections' });
  const [editedSections, setEditedSections] = useState<MainPageSection[] | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorCode, setErrorCode] = useState<AppErrorCode | null>(null);
  const storedSections = [...query.documents].sort((left, right) => left.position - right.position);
  const sections = editedSections ?? storedSections;

  function submitSections(): void {
    setErrorCode(null);
    setIsSubmitting(true);
    void saveMainPageSections(firestore, sections)
      .then(
        () => {
          setEditedSections(null);
          onSaved();
        },
        (error: unknown) => setErrorCode(getErrorCode(error)),
      )
      .finally(() => setIsSubmitting(false));
  }

  // The SDK shows a pending write in `query` at once, so an unconfirmed save still counts as an edit.
  const isDirty = errorCode !== null || getLayoutKey(sections) !== getLayoutKey(storedSections);
  return {
    query,
    sections,
    form: {
      isDirty,
      isSubmitting,
      submitError: errorCode && getErrorMessage(strings, errorCode),
      submit: submitSections,
    },
    moveSection(fromIndex, toIndex) {
      const movedSections = [...sections];
      movedSections.splice(toIndex, 0, ...movedSections.splice(fromIndex, 1));
      setEditedSections(movedSections);
    },
    setVisible(sectionId, visible) {
      setEditedSections(
        sections.map((section) => (section.id === sectionId ? { ...section, visible } : section)),
      );
    },
  };
}
