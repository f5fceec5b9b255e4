// Shown on a conflicted copy and on its note, until the user merges them, keeps both or deletes one.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFavorites } from '../../hooks/useFavorites';
import { useOverlays } from '../../hooks/useOverlays';
import {
  applyMerge,
  findConflictedCopy,
  planMerge,
  type MergeChoice,
  type MergePlan,
} from '../../services/favorites/conflictResolution';
import { ActionButton } from '../common/ActionButton';
import { ActionNotice } from '../common/ActionNotice';
import { MergeForm } from './MergeForm';

export function ConflictNotice({ noteId }: { noteId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { favorites } = useAccountClient();
  const { openSheet, showToast, runWithErrorToast } = useOverlays();
  const { finishScreen } = useAppNavigation();
  const copyId = useFavorites((service) => findConflictedCopy(service, noteId)?.id);
  const originalId = useFavorites(({ getNote }) => getNote(getNote(copyId ?? '')?.conflict?.noteId ?? '')?.id);
  if (!copyId) return null;
  const isCopy = copyId === noteId;

  async function completeMerge(plan: MergePlan, choices: MergeChoice[]): Promise<void> {
    await applyMerge(favorites, plan, choices);
    if (isCopy) finishScreen('NoteEditor', { favoriteId: plan.note.id });
    showToast({ title: t('favorites.merge.done'), icon: 'git-merge' });
  }

  async function startMerge(): Promise<void> {
    const plan = planMerge(favorites, copyId!);
    if (plan.conflicts.length === 0) return completeMerge(plan, []);
    openSheet({
      title: t('favorites.merge.title'),
      renderContent: (closeSheet) => (
        <MergeForm
          conflicts={plan.conflicts}
          onSubmit={(choices) => runWithErrorToast(() => completeMerge(plan, choices)).then(closeSheet)}
        />
      ),
    });
  }

  return (
    <ActionNotice icon="copy-outline" text={t(isCopy ? 'favorites.conflictedNotice' : 'favorites.merge.notice')}>
      {originalId && (
        <ActionButton isCompact label={t('favorites.merge.action')} onPress={() => runWithErrorToast(startMerge)} />
      )}
      {originalId && (
        <ActionButton
          isCompact
          variant="text"
          label={t('favorites.merge.openOther')}
          onPress={() => finishScreen('NoteEditor', { favoriteId: isCopy ? originalId : copyId })}
        />
      )}
      <ActionButton
        isCompact
        variant="text"
        label={t('favorites.merge.keepBoth')}
        onPress={() => runWithErrorToast(() => favorites.detachCopy(copyId))}
      />
    </ActionNotice>
  );
}
